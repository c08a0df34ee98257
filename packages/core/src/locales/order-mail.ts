import { defineMessages } from "./define-messages";

export const orderMail = defineMessages({
  en: {
    confirmed: {
      subject: "Order {{number}} confirmed",
      body: "Your order {{number}} is confirmed.",
    },
    reduced: {
      subject: "Order {{number}} changed",
      body: "We have had to reduce your order {{number}}.",
    },
    scheduled: {
      subject: "Delivery date of order {{number}}",
      body: "Your order {{number}} has a new delivery date.",
    },
    rejected: {
      subject: "Order {{number}} declined",
      body: "We are sorry that we cannot accept your order {{number}}.",
    },
    cancelled: {
      subject: "Order {{number}} cancelled",
      body: "Your order {{number}} is cancelled.",
    },
    delivery: "Delivery is planned for {{date}}.",
    noDelivery: "We will let you know the delivery date.",
    reducedLine: "{{quantity}}, instead of the {{orderedQty, number}} ordered",
    missingLine: "Cannot be supplied",
    total: "Total excl. VAT",
    restockSubject_one: "Back in stock: {{name}}",
    restockSubject_other: "{{count, number}} products are back in stock",
    restockBody_one: "You asked to be told when this product could be ordered again:",
    restockBody_other: "You asked to be told when these products could be ordered again:",
  },
  fr: {
    confirmed: {
      subject: "Commande {{number}} confirmée",
      body: "Votre commande {{number}} est confirmée.",
    },
    reduced: {
      subject: "Commande {{number}} modifiée",
      body: "Nous avons dû réduire votre commande {{number}}.",
    },
    scheduled: {
      subject: "Date de livraison de la commande {{number}}",
      body: "Votre commande {{number}} a une nouvelle date de livraison.",
    },
    rejected: {
      subject: "Commande {{number}} refusée",
      body: "Nous sommes au regret de ne pas pouvoir accepter votre commande {{number}}.",
    },
    cancelled: {
      subject: "Commande {{number}} annulée",
      body: "Votre commande {{number}} est annulée.",
    },
    delivery: "La livraison est prévue le {{date}}.",
    noDelivery: "Nous vous communiquerons la date de livraison.",
    reducedLine: "{{quantity}}, au lieu de {{orderedQty, number}}",
    missingLine: "Ne peut pas être livré",
    total: "Total HT",
    restockSubject_one: "De retour en stock : {{name}}",
    restockSubject_other: "{{count, number}} produits sont de retour en stock",
    restockBody_one: "Vous souhaitiez savoir quand ce produit serait de nouveau disponible :",
    restockBody_other:
      "Vous souhaitiez savoir quand ces produits seraient de nouveau disponibles :",
  },
});
