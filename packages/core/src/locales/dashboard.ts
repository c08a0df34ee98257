import { defineMessages } from "./define-messages";

export const dashboard = defineMessages({
  en: {
    welcome: "Start with your first import",
    welcomeHint:
      "Add a supplier with its usual bank details, then scan its proforma. We read the lines and warn you if the account has changed.",
    importsByStage: "Imports by stage",
    dueContainers: "Due within {{days}} days",
    arrivals: "Next arrivals",
    noDueContainers: "No container is due.",
    unpaidInvoices: "Unpaid invoices",
    invoiceCount_one: "{{count, number}} invoice",
    invoiceCount_other: "{{count, number}} invoices",
    overdueCount: "{{count, number}} overdue",
    stockAlerts: "Stock alerts",
    belowThreshold: "Products below their threshold",
    atLandedCost: "At landed cost",
    missingCosts_one: "Cost missing on {{count, number}} product",
    missingCosts_other: "Cost missing on {{count, number}} products",
  },
  fr: {
    welcome: "Commencez par votre premier import",
    welcomeHint:
      "Ajoutez un fournisseur avec ses coordonnées bancaires habituelles, puis scannez sa proforma. Nous lisons les lignes et vous alertons si le compte a changé.",
    importsByStage: "Imports par étape",
    dueContainers: "Attendus sous {{days}} jours",
    arrivals: "Prochaines arrivées",
    noDueContainers: "Aucun conteneur attendu.",
    unpaidInvoices: "Factures impayées",
    invoiceCount_one: "{{count, number}} facture",
    invoiceCount_other: "{{count, number}} factures",
    overdueCount: "{{count, number}} en retard",
    stockAlerts: "Alertes de stock",
    belowThreshold: "Produits sous leur seuil",
    atLandedCost: "Au prix de revient",
    missingCosts_one: "Coût manquant sur {{count, number}} produit",
    missingCosts_other: "Coût manquant sur {{count, number}} produits",
  },
});
