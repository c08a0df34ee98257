import { defineMessages } from "./define-messages";

export const receipts = defineMessages({
  en: {
    receive: "Receive the goods",
    confirm: "Add to stock",
    hint: "Quantities are prefilled with what was shipped. The cost of damaged and missing units falls on the good ones.",
    expected: "Expected",
    good: "Good",
    damaged: "Damaged",
    missing: "Missing",
    toCome: "Still to come",
    done: "Goods added to stock",
    title: "Receiving",
    nothing: "Nothing received yet.",
    complete: "Everything was received in good condition.",
    nothingLeft: "Nothing is left to receive.",
  },
  fr: {
    receive: "Réceptionner",
    confirm: "Entrer en stock",
    hint: "Les quantités reprennent ce qui a été expédié. Le coût des unités abîmées ou manquantes se reporte sur les bonnes.",
    expected: "Attendu",
    good: "Bon état",
    damaged: "Abîmé",
    missing: "Manquant",
    toCome: "Reste à venir",
    done: "Marchandise entrée en stock",
    title: "Réception",
    nothing: "Rien n’a encore été réceptionné.",
    complete: "Tout a été réceptionné en bon état.",
    nothingLeft: "Il ne reste rien à réceptionner.",
  },
});
