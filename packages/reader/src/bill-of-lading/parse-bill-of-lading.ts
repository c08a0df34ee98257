import { z } from "zod";
import { createReading, EvidenceRecorder, type Reading } from "../evidence";
import { FIELD_SCHEMAS } from "../field-schemas";
import { buildLayout, type Layout } from "../layout/build-layout";
import { joinParagraphs } from "../layout/paragraphs";
import type { TextPage } from "../positioned-text";
import { terms } from "../text/terms";
import type { BillOfLadingDraft } from "./draft";
import { analyzeForm } from "./form";
import { readContainers } from "./read-containers";
import { readDates } from "./read-dates";
import { readBillNumber } from "./read-number";
import { readImoNumber, readPort, readVessel } from "./read-route";
import {
  DESTINATION_LABEL,
  DISCHARGE_PORT_LABEL,
  LOADING_PORT_LABEL,
  ORIGIN_LABEL,
  TELEX_RELEASE,
} from "./vocabulary";

/** Words that make a mention of telex release a condition, a fee or a refusal, not a stamp. */
const NOT_A_RELEASE = terms`
  OR, OU, IF, UNLESS, FEES?, CHARGES?, FRAIS, NOT, NON?\W*$, ^NO, PENDING, AWAITING, REQUIRED
  REQUEST\w*
`;

/** Reads a bill of lading, a sea waybill or an arrival notice. Odd content never throws. */
export function parseBillOfLading(pages: readonly TextPage[]): BillOfLadingDraft {
  const layout = buildLayout(pages);
  const form = analyzeForm(joinParagraphs(layout));
  const number = readBillNumber(form);
  const containers = readContainers(layout.rows, number?.value);
  const { vesselName, voyage } = readVessel(form);
  const portLoading = readPort(form, [LOADING_PORT_LABEL, ORIGIN_LABEL]);
  const portDischarge = readPort(form, [DISCHARGE_PORT_LABEL, DESTINATION_LABEL]);
  const { etd, eta } = readDates(form);

  const recorder = new EvidenceRecorder();
  const fields = {
    number: recorder.recordField("number", number, FIELD_SCHEMAS.code),
    containers: containers.flatMap(
      (container, index) =>
        recorder.recordField(`containers.${index}`, container, FIELD_SCHEMAS.containerNumber) ?? [],
    ),
    vesselName: recorder.recordField("vesselName", vesselName, FIELD_SCHEMAS.name),
    vesselImo: recorder.recordField("vesselImo", readImoNumber(form), FIELD_SCHEMAS.code),
    voyage: recorder.recordField("voyage", voyage, FIELD_SCHEMAS.code),
    portLoading: recorder.recordField("portLoading", portLoading, FIELD_SCHEMAS.name),
    portDischarge: recorder.recordField("portDischarge", portDischarge, FIELD_SCHEMAS.name),
    etd: recorder.recordField("etd", etd, FIELD_SCHEMAS.date),
    eta: recorder.recordField("eta", eta, FIELD_SCHEMAS.date),
    telexRelease:
      recorder.recordField("telexRelease", readTelexRelease(layout), z.boolean()) ?? false,
  };
  return { ...fields, ...recorder.getEvidence() };
}

function readTelexRelease(layout: Layout): Reading<boolean> | undefined {
  const stamp = layout.rows
    .flatMap((row) =>
      row.spans.filter((_, index) => !/^:? ?NON?$/.test(row.spans[index + 1]?.folded ?? "")),
    )
    .find(({ folded }) => TELEX_RELEASE.test(folded) && !NOT_A_RELEASE.test(folded));
  return stamp && createReading(true, stamp);
}
