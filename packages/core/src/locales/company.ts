import { defineMessages } from "./define-messages";

export const company = defineMessages({
  en: {
    setupTitle: "Set up your company",
    setupHint: "You can change all of this later in the settings.",
    create: "Create the company",
    name: "Company name",
    baseCurrency: "Base currency",
    baseCurrencyHint: "Costs and invoices are in this currency. It locks with your first amounts.",
    depotAddress: "Depot address",
    timeZone: "Time zone",
    markup: "Usual markup",
    defaultVat: "Default VAT rate",
    settings: "Settings",
    account: "Your account",
  },
  fr: {
    setupTitle: "Créez votre société",
    setupHint: "Vous pourrez modifier ces informations dans les réglages.",
    create: "Créer la société",
    name: "Nom de la société",
    baseCurrency: "Devise de base",
    baseCurrencyHint:
      "Les coûts et les factures sont dans cette devise. Elle se fige dès vos premiers montants.",
    depotAddress: "Adresse du dépôt",
    timeZone: "Fuseau horaire",
    markup: "Taux de marge habituel",
    defaultVat: "TVA par défaut",
    settings: "Réglages",
    account: "Votre compte",
  },
});
