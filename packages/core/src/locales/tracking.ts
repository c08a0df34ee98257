import { defineMessages } from "./define-messages";

export const tracking = defineMessages({
  en: {
    title: "Voyage",
    map: "Map of the voyage: {{route}}",
    justNow: "less than an hour ago",
    hoursAgo_one: "{{count}} hour ago",
    hoursAgo_other: "{{count}} hours ago",
    daysAgo_one: "{{count}} day ago",
    daysAgo_other: "{{count}} days ago",
    notConnected: "Vessel tracking is not connected. Enter the ETA that your forwarder gives.",
    unavailable: "Vessel tracking is not answering",
    unavailableHint:
      "The position and ETA may be out of date. The app tries again every hour, and you can type an ETA meanwhile.",
    needsImo: "The vessel is followed by its IMO number.",
    enterImo: "Enter the IMO number",
    noPosition: "No position yet. The vessel is followed from its departure.",
    history: "ETA history",
    shift: "{{days}} d",
    typedEtaHint: "A date typed here wins over tracking and documents until you clear it.",
    source: {
      typed: "Typed by hand",
      tracked: "From vessel tracking",
      document: "From the document",
    },
    position: "Last position: {{age}}",
    etaWithSource: "ETA {{date}} · {{source}}",
  },
  fr: {
    title: "Suivi du navire",
    map: "Carte du trajet : {{route}}",
    justNow: "il y a moins d’une heure",
    hoursAgo_one: "il y a {{count}} heure",
    hoursAgo_other: "il y a {{count}} heures",
    daysAgo_one: "il y a {{count}} jour",
    daysAgo_other: "il y a {{count}} jours",
    notConnected:
      "Le suivi des navires n’est pas connecté. Saisissez l’ETA donnée par votre transitaire.",
    unavailable: "Le suivi des navires ne répond pas",
    unavailableHint:
      "La position et l’ETA ne sont peut-être plus à jour. L’application réessaie toutes les heures, et vous pouvez saisir une ETA en attendant.",
    needsImo: "Le navire est suivi grâce à son numéro OMI.",
    enterImo: "Saisir le numéro OMI",
    noPosition: "Pas encore de position. Le navire est suivi dès son départ.",
    history: "Historique de l’ETA",
    shift: "{{days}} j",
    typedEtaHint:
      "Une date saisie ici l’emporte sur le suivi et les documents tant qu’elle n’est pas effacée.",
    source: {
      typed: "Saisie à la main",
      tracked: "D’après le suivi du navire",
      document: "D’après le document",
    },
    position: "Dernière position : {{age}}",
    etaWithSource: "ETA {{date}} · {{source}}",
  },
});
