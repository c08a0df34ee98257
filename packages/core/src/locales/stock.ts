import { defineMessages } from "./define-messages";

export const stock = defineMessages({
  en: {
    moves: "Movements",
    move: "Movement",
    noMoves: "No movements yet. Receiving an import adds the first.",
    value: "Value",
    balance: "Stock after",
    kind: {
      receipt: "Receipt",
      sale: "Sale",
      credit: "Return",
      count: "Stock count",
      opening: "Opening stock",
      adjustment: "Adjustment",
    },
  },
  fr: {
    moves: "Mouvements",
    move: "Mouvement",
    noMoves: "Aucun mouvement. La réception d’un import créera le premier.",
    value: "Valeur",
    balance: "Stock après",
    kind: {
      receipt: "Réception",
      sale: "Vente",
      credit: "Retour",
      count: "Inventaire",
      opening: "Stock initial",
      adjustment: "Ajustement",
    },
  },
});
