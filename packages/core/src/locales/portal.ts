import { defineMessages } from "./define-messages";

export const portal = defineMessages({
  en: {
    invalidHint: "Ask the person who sent it for a new one.",
    invalidRoundHint:
      "Ask for a new link and open it on this phone. Anything not yet sent is kept, and will be sent then.",
    call: "Call {{phone}}",
    write: "Write to {{email}}",
    noProducts: "This catalogue is empty for now",
    onRequest: "On request",
    perUnit: "each, excl. VAT",
    cartonOf: "Carton of {{size, number}}",
    sku: "SKU",
    barcode: "Barcode",
    packing: "Packing",
  },
  fr: {
    invalidHint: "Demandez-en un nouveau à la personne qui vous l’a envoyé.",
    invalidRoundHint:
      "Demandez un nouveau lien et ouvrez-le sur ce téléphone. Ce qui n’a pas été envoyé est conservé, et partira à ce moment-là.",
    call: "Appeler le {{phone}}",
    write: "Écrire à {{email}}",
    noProducts: "Ce catalogue est vide pour l’instant",
    onRequest: "Sur demande",
    perUnit: "HT l’unité",
    cartonOf: "Carton de {{size, number}}",
    sku: "Référence",
    barcode: "Code-barres",
    packing: "Colisage",
  },
});
