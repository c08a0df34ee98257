import { defineMessages } from "./define-messages";

export const deliveryNote = defineMessages({
  en: {
    title: "Delivery note",
    date: "Delivered on",
    time: "At",
    cartons: "Cartons",
    product: "Product",
    ordered: "Ordered",
    delivered: "Delivered",
    remarks: "Remarks",
    receivedBy: "Received by",
  },
  fr: {
    title: "Bon de livraison",
    date: "Livré le",
    time: "Heure",
    cartons: "Cartons",
    product: "Produit",
    ordered: "Commandé",
    delivered: "Livré",
    remarks: "Réserves",
    receivedBy: "Réceptionné par",
  },
});
