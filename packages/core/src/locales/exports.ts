import { defineMessages } from "./define-messages";

export const dataExports = defineMessages({
  en: {
    export: "Export",
    listHint: "Every row of this list, with its search, filter and order.",
    withoutLinks: "The links themselves are left out, since anyone who has one can open it.",
    formats: { xlsx: "Excel workbook (.xlsx)", csv: "CSV file (.csv)" },
    formatHints: { xlsx: "To read, sort and add up", csv: "For other software" },
    preparing: "Preparing the file…",
    received: "{{megabytes}} MB received",
    keepOpen: "Keep the app open. The file is saved once it is complete.",
    interrupted: "The download was interrupted. Check your connection, then try again.",
    nothingSaved: "No file was saved.",
    done: "{{name}} is ready",
    company: {
      title: "All your data",
      hint: "One archive with every record as CSV, the activity log, and all your documents and photos.",
    },
  },
  fr: {
    export: "Exporter",
    listHint: "Toutes les lignes de cette liste, avec sa recherche, son filtre et son tri.",
    withoutLinks:
      "Les liens eux-mêmes n’y figurent pas, car quiconque en détient un peut l’ouvrir.",
    formats: { xlsx: "Classeur Excel (.xlsx)", csv: "Fichier CSV (.csv)" },
    formatHints: { xlsx: "Pour lire, trier et additionner", csv: "Pour un autre logiciel" },
    preparing: "Préparation du fichier…",
    received: "{{megabytes}} Mo reçus",
    keepOpen: "Gardez l’application ouverte. Le fichier est enregistré une fois complet.",
    interrupted: "Le téléchargement a été interrompu. Vérifiez votre connexion, puis réessayez.",
    nothingSaved: "Aucun fichier n’a été enregistré.",
    done: "{{name}} est prêt",
    company: {
      title: "Toutes vos données",
      hint: "Une archive avec toutes les fiches en CSV, le journal d’activité, et tous vos documents et photos.",
    },
  },
});
