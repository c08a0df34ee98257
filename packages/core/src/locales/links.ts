import { defineMessages } from "./define-messages";

export const links = defineMessages({
  en: {
    copy: "Copy",
    copied: "Link copied",
    notCopied: "The link could not be copied. Select it and copy it by hand.",
    share: "Share",
    open: "Open",
    revoke: "Revoke",
    revokeTitle: "Revoke this link?",
    revokeMessage: "It will stop working for everyone who has it. This cannot be undone.",
  },
  fr: {
    copy: "Copier",
    copied: "Lien copié",
    notCopied: "Le lien n’a pas pu être copié. Sélectionnez-le pour le copier.",
    share: "Partager",
    open: "Ouvrir",
    revoke: "Révoquer",
    revokeTitle: "Révoquer ce lien ?",
    revokeMessage: "Il cessera de fonctionner pour tous ceux qui l’ont reçu. C’est définitif.",
  },
});
