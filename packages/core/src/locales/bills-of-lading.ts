import { defineMessages } from "./define-messages";

export const billsOfLading = defineMessages({
  en: {
    scan: "Scan a bill of lading",
    reviewTitle: "Check the bill of lading",
    confirm: "Confirm",
    number: "Bill of lading number",
    container: "Container {{number}}",
    addContainer: "Add a container",
    holdsImport: "Holds {{ref}}",
    isThisContainer: "The container you opened",
    notListed: "{{number}} is not on this bill of lading",
    notListedHint:
      "Confirming replaces it with the container above. Check that this is the right document.",
    imoMissing: "Not on the document. Enter it to follow the vessel.",
    etaMissing: "Not on the document. Enter it to be alerted before arrival.",
    etaBeforeEtd: "This is before the departure.",
    telexRelease: "Telex release obtained",
    stageHint: "The imports on board move to “Shipped”, or to “Telex released” if this is ticked.",
    saved_one: "Container filled in",
    saved_other: "{{count}} containers filled in",
  },
  fr: {
    scan: "Scanner un connaissement",
    reviewTitle: "Vérifier le connaissement",
    confirm: "Confirmer",
    number: "Numéro de connaissement",
    container: "Conteneur {{number}}",
    addContainer: "Ajouter un conteneur",
    holdsImport: "Contient {{ref}}",
    isThisContainer: "Le conteneur que vous avez ouvert",
    notListed: "{{number}} ne figure pas sur ce connaissement",
    notListedHint:
      "En confirmant, il sera remplacé par le conteneur ci-dessus. Vérifiez que c’est le bon document.",
    imoMissing: "Absent du document. Saisissez-le pour suivre le navire.",
    etaMissing: "Absente du document. Saisissez-la pour être alerté avant l’arrivée.",
    etaBeforeEtd: "Cette date précède le départ.",
    telexRelease: "Telex release obtenu",
    stageHint:
      "Les imports à bord passent à « Expédié », ou à « Telex release » si la case est cochée.",
    saved_one: "Conteneur renseigné",
    saved_other: "{{count}} conteneurs renseignés",
  },
});
