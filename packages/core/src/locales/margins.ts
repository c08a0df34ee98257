import { defineMessages } from "./define-messages";

export const margins = defineMessages({
  en: {
    title: "Margins",
    basis: "Goods excl. VAT, less credit notes",
    sales: "Sales",
    salesAndMargin: "Sales and margin",
    share: "Share of price",
    periods: { month: "This month", quarter: "3 months", year: "12 months", lastYear: "Last year" },
    groupings: { month: "Month", product: "Product", family: "Family", store: "Store" },
    breakdown: "Breakdown",
    cost: "Landed cost",
    leftOut: "Without a cost",
    noFamily: "No family",
    uncosted: "{{amount}} of sales left out: cost missing",
    empty: "No sale in this period.",
  },
  fr: {
    title: "Marges",
    basis: "Marchandises HT, avoirs déduits",
    sales: "Ventes HT",
    salesAndMargin: "Ventes et marge",
    share: "Taux de marque",
    periods: { month: "Ce mois", quarter: "3 mois", year: "12 mois", lastYear: "L’an dernier" },
    groupings: { month: "Mois", product: "Produit", family: "Famille", store: "Magasin" },
    breakdown: "Détail",
    cost: "Prix de revient",
    leftOut: "Dont sans coût",
    noFamily: "Sans famille",
    uncosted: "{{amount}} de ventes exclus : coût manquant",
    empty: "Aucune vente sur cette période.",
  },
});
