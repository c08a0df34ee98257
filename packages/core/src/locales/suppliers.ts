import { defineMessages } from "./define-messages";

export const suppliers = defineMessages({
  en: {
    title: "Suppliers",
    one: "Supplier",
    new: "New supplier",
    edit: "Edit the supplier",
    addFirst: "Add your first supplier",
    emptyHint: "Save its usual bank details, and every proforma is checked against them.",
    accounts: {
      title: "Usual bank details",
      hint: "Take them from a source you trust, such as a past transfer. Every proforma is checked against them.",
      empty: "None yet, so every proforma is flagged as having new details.",
      add: "Add an account",
      replaceHint: "It replaces the usual account in this currency.",
      pending: "Account in {{currency}}, waiting for an owner’s approval",
      approved: "Usual account in {{currency}}",
      approve: "Approve",
      retire: "Remove",
      retireTitle: "Remove this account?",
      retireMessage: "Proformas that show {{accountNumber}} will be flagged.",
    },
    bank: {
      title: "Bank details",
      accountNumber: "IBAN or account number",
      account: "Account",
      swift: "SWIFT code",
      beneficiary: "Beneficiary",
      usual: "Usual",
      onProforma: "On the proforma",
      invalidIban: "This IBAN fails its checksum: a character is wrong or missing.",
      foreignCountry:
        "The bank’s country ({{bankCountry}}) is not the supplier’s ({{supplierCountry}}).",
    },
    verdict: {
      same: "Same bank details as usual",
      changed: "The bank details have changed",
      new: "New bank details",
      unreadable: "No bank account could be read",
    },
    noAccountEntered: "No bank account was entered",
    verdictHint: {
      changed: "Do not pay before calling the supplier on a number you already know.",
      new: "This supplier has no usual account yet. Confirm this one by phone before paying.",
      unreadable: "There is nothing to compare with the usual account.",
    },
  },
  fr: {
    title: "Fournisseurs",
    one: "Fournisseur",
    new: "Nouveau fournisseur",
    edit: "Modifier le fournisseur",
    addFirst: "Ajoutez votre premier fournisseur",
    emptyHint:
      "Enregistrez ses coordonnées bancaires habituelles : chaque proforma leur sera comparée.",
    accounts: {
      title: "Coordonnées bancaires habituelles",
      hint: "Prenez-les d’une source sûre, comme un ancien virement. Chaque proforma leur est comparée.",
      empty:
        "Aucune pour l’instant : chaque proforma sera signalée comme portant de nouvelles coordonnées.",
      add: "Ajouter un compte",
      replaceHint: "Il remplace le compte habituel dans cette devise.",
      pending: "Compte en {{currency}}, à approuver par un propriétaire",
      approved: "Compte habituel en {{currency}}",
      approve: "Approuver",
      retire: "Retirer",
      retireTitle: "Retirer ce compte ?",
      retireMessage: "Les proformas portant le compte {{accountNumber}} seront signalées.",
    },
    bank: {
      title: "Coordonnées bancaires",
      accountNumber: "IBAN ou numéro de compte",
      account: "Compte",
      swift: "Code SWIFT",
      beneficiary: "Bénéficiaire",
      usual: "Habituel",
      onProforma: "Sur la proforma",
      invalidIban: "La clé de cet IBAN est fausse : un caractère est erroné ou manquant.",
      foreignCountry:
        "Le pays de la banque ({{bankCountry}}) n’est pas celui du fournisseur ({{supplierCountry}}).",
    },
    verdict: {
      same: "Coordonnées bancaires habituelles",
      changed: "Les coordonnées bancaires ont changé",
      new: "Nouvelles coordonnées bancaires",
      unreadable: "Aucun compte bancaire n’a pu être lu",
    },
    noAccountEntered: "Aucun compte bancaire n’a été saisi",
    verdictHint: {
      changed:
        "Ne payez pas avant d’avoir appelé le fournisseur à un numéro que vous connaissez déjà.",
      new: "Ce fournisseur n’a pas encore de compte habituel. Confirmez celui-ci par téléphone avant de payer.",
      unreadable: "Il n’y a rien à comparer au compte habituel.",
    },
  },
});
