import { defineMessages } from "./define-messages";

export const navigation = defineMessages({
  en: {
    home: "Home",
    stock: "Stock",
    sales: "Sales",
    more: "More",
    buying: "Buying",
    company: "Company",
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
    notFound: "Cette page n’existe pas",
    notFoundHint: "Le lien est peut-être incomplet ou périmé.",
  },
});
