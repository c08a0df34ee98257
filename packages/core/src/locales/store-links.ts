import { defineMessages } from "./define-messages";

export const storeLinks = defineMessages({
  en: {
    title: "Ordering link",
    hint: "With its own link, this store sees its prices and orders without an account.",
    archived: "The link does not work while the store is archived.",
    create: "Create the link",
    replace: "Replace",
    replaceTitle: "Replace this link?",
    replaceMessage:
      "The current link will stop working. You will have to send the store the new one.",
    email: "Email",
    emailTitle: "Email the link",
    message: "Message",
    send: "Send",
    sent: "Link sent to {{to}}",
    qrCode: "QR code",
    qrHint: "The store scans it with a phone’s camera.",
    mail: {
      subject: "Your link to order from {{company}}",
      body: "This link shows our products with the prices for {{store}}, and lets you order and follow your deliveries. It needs no password, so please keep it to your team.",
      open: "Open my ordering page",
    },
  },
  fr: {
    title: "Lien de commande",
    hint: "Avec son lien personnel, ce magasin voit ses prix et commande sans créer de compte.",
    archived: "Le lien ne fonctionne pas tant que le magasin est archivé.",
    create: "Créer le lien",
    replace: "Remplacer",
    replaceTitle: "Remplacer ce lien ?",
    replaceMessage:
      "Le lien actuel cessera de fonctionner. Il faudra envoyer le nouveau au magasin.",
    email: "E-mail",
    emailTitle: "Envoyer le lien par e-mail",
    message: "Message",
    send: "Envoyer",
    sent: "Lien envoyé à {{to}}",
    qrCode: "QR code",
    qrHint: "Le magasin le scanne avec l’appareil photo d’un téléphone.",
    mail: {
      subject: "Votre lien pour commander chez {{company}}",
      body: "Ce lien présente nos produits aux tarifs de {{store}}, et vous permet de commander et de suivre vos livraisons. Il s’ouvre sans mot de passe : réservez-le à votre équipe.",
      open: "Ouvrir mon espace de commande",
    },
  },
});
