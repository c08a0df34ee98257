import { defineMessages } from "./define-messages";

export const importFiles = defineMessages({
  en: {
    photos: "Factory photos",
    addPhotos: "Add photos",
    takePhoto: "Take a photo",
    noPhotos: "Keep here the photos that the factory sends before shipping.",
    photo: "Photo {{number}} of {{total}}",
    previous: "Previous photo",
    next: "Next photo",
    documents: "Documents",
    addDocument: "Add a document",
    noDocuments: "Add the commercial invoice, certificates or inspection report.",
    removed: "File removed",
    kind: {
      factory_photo: "Factory photo",
      shipping_document: "Document without prices",
      proforma: "Document with prices",
    },
    readers: {
      shipping_document: "The whole team can open it.",
      proforma: "Only those who see purchase prices can open it.",
    },
  },
  fr: {
    photos: "Photos d’usine",
    addPhotos: "Ajouter des photos",
    takePhoto: "Prendre une photo",
    noPhotos: "Conservez ici les photos que l’usine envoie avant l’expédition.",
    photo: "Photo {{number}} sur {{total}}",
    previous: "Photo précédente",
    next: "Photo suivante",
    documents: "Documents",
    addDocument: "Ajouter un document",
    noDocuments: "Ajoutez la facture commerciale, les certificats ou le rapport d’inspection.",
    removed: "Fichier retiré",
    kind: {
      factory_photo: "Photo d’usine",
      shipping_document: "Document sans prix",
      proforma: "Document avec prix",
    },
    readers: {
      shipping_document: "Toute l’équipe peut l’ouvrir.",
      proforma: "Seuls ceux qui voient les prix d’achat peuvent l’ouvrir.",
    },
  },
});
