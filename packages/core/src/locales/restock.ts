import { defineMessages } from "./define-messages";

export const restock = defineMessages({
  en: {
    title: "Restock",
    subtitle_one: "To cover {{count, number}} month of sales",
    subtitle_other: "To cover {{count, number}} months of sales",
    cover: "Sales to cover",
    months_one: "{{count, number}} month",
    months_other: "{{count, number}} months",
    days_one: "{{count, number}} day",
    days_other: "{{count, number}} days",
    supplier: "Usual supplier",
    monthlySales: "Sales/month",
    lasts: "Lasts",
    toOrder: "To order",
    covered: "On order",
    noFamily: "No family",
    empty: "Nothing to reorder",
    emptyHint:
      "A product shows here once it is below its threshold, or will be at its current pace of sales.",
    startImport: "Start an import",
    chooseSupplier:
      "The import opens with the suggested quantities at the latest prices, for you to review.",
    noOrders: "Nothing is to be ordered from a supplier that you have bought from.",
  },
  fr: {
    title: "Réassort",
    subtitle_one: "Pour couvrir {{count, number}} mois de ventes",
    subtitle_other: "Pour couvrir {{count, number}} mois de ventes",
    cover: "Ventes à couvrir",
    months_one: "{{count, number}} mois",
    months_other: "{{count, number}} mois",
    days_one: "{{count, number}} jour",
    days_other: "{{count, number}} jours",
    supplier: "Fournisseur habituel",
    monthlySales: "Ventes/mois",
    lasts: "Couverture",
    toOrder: "À commander",
    covered: "Commandé",
    noFamily: "Sans famille",
    empty: "Rien à commander",
    emptyHint:
      "Un produit apparaît ici dès qu’il est sous son seuil, ou qu’il y passera au rythme actuel des ventes.",
    startImport: "Lancer un import",
    chooseSupplier:
      "L’import s’ouvre avec les quantités suggérées aux derniers prix, à vérifier avant d’enregistrer.",
    noOrders: "Rien n’est à commander chez un fournisseur où vous avez déjà acheté.",
  },
});
