import { defineMessages } from "./define-messages";

export const phone = defineMessages({
  en: {
    server: "Server",
    changeServer: "Change",
    serverAddress: "Server address",
    serverAddressHint: "The address where you open this app in a browser.",
    linkForOtherServer: "This link is for another server. Sign out to change servers.",
    secureStoreFailed:
      "This phone could not save your sign-in details. They last until the app closes.",
    openSettings: "Open settings",
    cameraDenied: "The camera is not allowed",
    cameraDeniedHint: "Allow it in your phone’s settings, or choose a photo from your files.",
  },
  fr: {
    server: "Serveur",
    changeServer: "Changer",
    serverAddress: "Adresse du serveur",
    serverAddressHint: "L’adresse à laquelle vous ouvrez cette application dans un navigateur.",
    linkForOtherServer: "Ce lien mène à un autre serveur. Déconnectez-vous pour en changer.",
    secureStoreFailed:
      "Ce téléphone n’a pas pu enregistrer votre connexion. Elle dure jusqu’à la fermeture de l’application.",
    openSettings: "Ouvrir les réglages",
    cameraDenied: "L’appareil photo n’est pas autorisé",
    cameraDeniedHint:
      "Autorisez-le dans les réglages du téléphone, ou choisissez une photo dans vos fichiers.",
  },
});
