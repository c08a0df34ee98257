import { defineMessages } from "./define-messages";

export const pricing = defineMessages({
  en: {
    title: "Price lists",
    one: "Price list",
    new: "New price list",
    emptyHint: "A price list sets the markup that its stores pay.",
    defaultListName: "Standard",
    default: "Default",
    markup: "Markup",
    markupHint: "Added to the landed cost to suggest a sale price.",
  },
  fr: {
    title: "Tarifs",
    one: "Tarif",
    new: "Nouveau tarif",
    emptyHint: "Un tarif fixe le taux de marge appliqué à ses magasins.",
    defaultListName: "Standard",
    default: "Par défaut",
    markup: "Taux de marge",
    markupHint: "Ajouté au prix de revient pour proposer un prix de vente.",
  },
});
