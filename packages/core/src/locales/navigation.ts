import { defineMessages } from "./define-messages";

export const navigation = defineMessages({
  en: {
    home: "Home",
    stock: "Stock",
    sales: "Sales",
    more: "More",
    buying: "Buying",
    company: "Company",
    // For the screens whose own texts are not in the first load.
    menu: {
      accounting: "Accounting",
      audit: "Activity log",
      catalogue: "Catalogue",
      counts: "Stock counts",
      paymentDrafts: "Payment drafts",
      rates: "Exchange rates",
      restock: "Restock",
      rounds: "Rounds",
      stores: "Stores",
      receivables: "Receivables",
    },
    notFound: "This page does not exist",
    notFoundHint: "The link may be incomplete or out of date.",
  },
  fr: {
    home: "Accueil",
    stock: "Stock",
    sales: "Ventes",
    more: "Plus",
    buying: "Achats",
    company: "Société",
    menu: {
      accounting: "Comptabilité",
      audit: "Journal d’activité",
      catalogue: "Catalogue",
      counts: "Inventaires",
      paymentDrafts: "Virements préparés",
      rates: "Taux de change",
      restock: "Réassort",
      rounds: "Tournées",
      stores: "Magasins",
      receivables: "Encours clients",
    },
    notFound: "Cette page n’existe pas",
    notFoundHint: "Le lien est peut-être incomplet ou périmé.",
  },
});
