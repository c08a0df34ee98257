import { defineMessages } from "./define-messages";

export const proformas = defineMessages({
  en: {
    reviewTitle: "Check the proforma",
    newTitle: "New import",
    editTitle: "Edit {{ref}}",
    repeat: "Repeat an earlier import",
    save: "Save the import",
    suppliersUnavailable:
      "Your suppliers cannot be loaded now, so the bank details have not been compared.",
    truncated: "Only the first {{maximum}} lines were read. Enter the others as a second import.",
    linesInDoubt:
      "The lines that were read did not add up to the printed total. Check the document for a missing line.",
    product: "Product",
    newProduct: "New product",
    nextLines: "Next lines",
    chargeLabel: "Label",
    printed: "Printed: {{amount}}",
    stockQty: "{{qty}} × {{unitSize}} = {{stockQty}} pieces",
    unitSize: {
      question: "How many of your pieces are in one {{unit}}?",
      unknown_one: "{{count}} line is priced by a unit of unknown size",
      unknown_other: "{{count}} lines are priced by a unit of unknown size",
      hint: "Enter the pieces per unit, unless you stock and sell these sets or cartons whole.",
      stockAsPriced: "I stock them whole",
    },
    price: {
      same: "Same price as last time",
      last: "Last time: {{price}}",
      up: "Up {{percent}} since last time ({{price}})",
      down: "Down {{percent}} since last time ({{price}})",
    },
    packing: {
      add: "Add a packing list",
      missing_one: "{{count}} line has no carton volume",
      missing_other: "{{count}} lines have no carton volume",
      hint: "Freight is shared by volume. Add the packing list or type it, now or later.",
      noMatch: "No packing was found for these lines in this document",
      filled_one: "Packing filled in for {{count}} line out of {{lineCount}}",
      filled_other: "Packing filled in for {{count}} lines out of {{lineCount}}",
    },
    total: {
      computed: "Lines and charges",
      printed: "Printed total",
      difference: "Difference",
      matches: "{{amount}}, as printed",
      differs: "{{amount}}, but {{printed}} is printed",
    },
    received: {
      title: "These goods have been received",
      hint: "Products and quantities are fixed. A corrected price, charge or packing revalues the stock and past margins.",
    },
    conflict: {
      title: "A colleague has just changed this import",
      message: "Saving replaces their changes with what is on your screen.",
      confirm: "Replace",
    },
  },
  fr: {
    reviewTitle: "Vérifier la proforma",
    newTitle: "Nouvel import",
    editTitle: "Modifier {{ref}}",
    repeat: "Reprendre un ancien import",
    save: "Enregistrer l’import",
    suppliersUnavailable:
      "Vos fournisseurs ne peuvent pas être chargés : les coordonnées bancaires n’ont pas été comparées.",
    truncated:
      "Seules les {{maximum}} premières lignes ont été lues. Saisissez les autres dans un second import.",
    linesInDoubt:
      "Les lignes lues ne donnaient pas le total imprimé. Vérifiez sur le document qu’il n’en manque aucune.",
    product: "Produit",
    newProduct: "Nouveau produit",
    nextLines: "Lignes suivantes",
    chargeLabel: "Libellé",
    printed: "Imprimé : {{amount}}",
    stockQty: "{{qty}} × {{unitSize}} = {{stockQty}} pièces",
    unitSize: {
      question: "Combien de vos pièces dans 1 {{unit}} ?",
      unknown_one: "{{count}} ligne a un prix par unité de taille inconnue",
      unknown_other: "{{count}} lignes ont un prix par unité de taille inconnue",
      hint: "Indiquez les pièces par unité, sauf si vous stockez et vendez ces lots ou cartons entiers.",
      stockAsPriced: "Je les stocke entiers",
    },
    price: {
      same: "Même prix que la dernière fois",
      last: "Dernier prix : {{price}}",
      up: "En hausse de {{percent}} (dernier prix : {{price}})",
      down: "En baisse de {{percent}} (dernier prix : {{price}})",
    },
    packing: {
      add: "Ajouter le colisage",
      missing_one: "{{count}} ligne sans volume de carton",
      missing_other: "{{count}} lignes sans volume de carton",
      hint: "Le fret se répartit au volume. Ajoutez la liste de colisage ou saisissez-la, maintenant ou plus tard.",
      noMatch: "Ce document ne donne le colisage d’aucune de ces lignes",
      filled_one: "Colisage renseigné pour {{count}} ligne sur {{lineCount}}",
      filled_other: "Colisage renseigné pour {{count}} lignes sur {{lineCount}}",
    },
    total: {
      computed: "Lignes et frais",
      printed: "Total imprimé",
      difference: "Écart",
      matches: "{{amount}}, comme imprimé",
      differs: "{{amount}} au lieu de {{printed}}",
    },
    received: {
      title: "Cette marchandise a été réceptionnée",
      hint: "Les produits et les quantités sont figés. Corriger un prix, des frais ou le colisage revalorise le stock et les marges passées.",
    },
    conflict: {
      title: "Un collègue vient de modifier cet import",
      message: "En enregistrant, vous remplacez ses modifications par ce qui est à l’écran.",
      confirm: "Remplacer",
    },
  },
});
