import { defineMessages } from "./define-messages";

export const catalogue = defineMessages({
  en: {
    title: "Catalogue",
    empty: "Share your catalogue",
    hint: "Anyone with a link sees your products and their photos, with no account. Suppliers, costs and stock are never shown.",
    newLink: "New link",
    createLink: "Create the link",
    pricesHint: "Without a price list, the catalogue shows no prices.",
    ownerOnly: "Only the owner can share prices.",
    withoutPrices: "Without prices",
    withPrices: "With prices: {{name}}",
  },
  fr: {
    title: "Catalogue",
    empty: "Partagez votre catalogue",
    hint: "Avec un lien, chacun voit vos produits et leurs photos, sans compte. Fournisseurs, coûts et stock n’y figurent jamais.",
    newLink: "Nouveau lien",
    createLink: "Créer le lien",
    pricesHint: "Sans tarif, le catalogue n’affiche aucun prix.",
    ownerOnly: "Seul le propriétaire peut partager des prix.",
    withoutPrices: "Sans prix",
    withPrices: "Avec prix : {{name}}",
  },
});
