import { defineMessages } from "./define-messages";

export const creditNotes = defineMessages({
  en: {
    new: "Make a credit note",
    creditAll: "Credit everything",
    cancelled: "Cancelled",
    remaining: "of {{quantity, number}}",
    reason: "Reason",
    reasons: {
      returned: "Returned",
      not_returned: "Damaged or not returned",
      price_only: "Price reduction",
    },
    restocks: "Goes back into stock",
    unitReduction: "Off each unit",
    reductionHint: "Enter what comes off each unit",
    nothingLeft: "Nothing is left to credit on this invoice",
    issue: "Issue the credit note",
    issueTitle: "Issue this credit note?",
    issueMessage:
      "It gets its number, returned goods go back into stock, and it can no longer be changed.",
  },
  fr: {
    new: "Faire un avoir",
    creditAll: "Tout créditer",
    cancelled: "Annulation",
    remaining: "sur {{quantity, number}}",
    reason: "Motif",
    reasons: {
      returned: "Retour",
      not_returned: "Abîmé ou non retourné",
      price_only: "Réduction de prix",
    },
    restocks: "Revient en stock",
    unitReduction: "Réduction HT",
    reductionHint: "Saisissez la réduction par unité",
    nothingLeft: "Il ne reste rien à créditer sur cette facture",
    issue: "Émettre l’avoir",
    issueTitle: "Émettre cet avoir ?",
    issueMessage:
      "Il reçoit son numéro, les retours reviennent en stock et il ne pourra plus être modifié.",
  },
});
