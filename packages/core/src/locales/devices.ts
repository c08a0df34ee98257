import { defineMessages } from "./define-messages";

export const devices = defineMessages({
  en: {
    title: "Signed-in devices",
    phoneApp: "{{system}} app",
    browser: "{{browser}} on {{system}}",
    unknown: "Unknown device",
    current: "This device",
    signedInOn: "Signed in on {{date}}",
    lastActive: "Last active {{time}}",
    signOut: "Sign it out",
    signOutOthers: "Sign out all other devices",
    signedOut: "Device signed out",
    othersSignedOut: "All other devices signed out",
  },
  fr: {
    title: "Appareils connectés",
    phoneApp: "Application {{system}}",
    browser: "{{browser}} sur {{system}}",
    unknown: "Appareil inconnu",
    current: "Cet appareil",
    signedInOn: "Connecté le {{date}}",
    lastActive: "Dernière activité le {{time}}",
    signOut: "Déconnecter",
    signOutOthers: "Déconnecter tous les autres appareils",
    signedOut: "Appareil déconnecté",
    othersSignedOut: "Tous les autres appareils sont déconnectés",
  },
});
