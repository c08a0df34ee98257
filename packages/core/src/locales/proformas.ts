import { defineMessages } from "./define-messages";

export const proformas = defineMessages({
  en: {
    pickTitle: "Choose the supplier’s proforma",
    pickHint: "It is read on this device. Nothing is saved until you have checked it.",
    pickFile: "Choose a file",
    typeByHand: "Type it by hand",
    reading: "Reading the document",
    reviewTitle: "Check the proforma",
    save: "Save the import",
    printedTotal: "Printed total",
    unreadable: "This file could not be read. Type its content below.",
  },
  fr: {
    pickTitle: "Choisissez la proforma du fournisseur",
    pickHint: "Elle est lue sur cet appareil. Rien n’est enregistré avant votre vérification.",
    pickFile: "Choisir un fichier",
    typeByHand: "Saisir à la main",
    reading: "Lecture du document",
    reviewTitle: "Vérifier la proforma",
    save: "Enregistrer l’import",
    printedTotal: "Total imprimé",
    unreadable: "Ce fichier n’a pas pu être lu. Saisissez son contenu ci-dessous.",
  },
});
