import { createReading, doubtIf, type Reading } from "../evidence";
import { listSpans } from "../layout/build-layout";
import { findIdentifier, readCode } from "../layout/identifier";
import { readFormValues, type Form } from "./form";
import {
  DOCUMENT_NUMBER_LABEL,
  HOUSE_NUMBER_LABEL,
  MASTER_NUMBER_LABEL,
  NUMBER_LABEL,
} from "./vocabulary";

/** The consignee's own bill is the house bill, where there is one. */
const NUMBER_LABELS = [
  HOUSE_NUMBER_LABEL,
  NUMBER_LABEL,
  MASTER_NUMBER_LABEL,
  DOCUMENT_NUMBER_LABEL,
];
const MIN_NUMBER_LENGTH = 5;
const UNLABELLED_NUMBER = /^(?!TEL|FAX|[A-Z]{3}U\d{7}$)[A-Z]{3,10}\d{6,12}[A-Z]?$/;
const HEAD_ROW_COUNT = 10;

export function readBillNumber(form: Form): Reading<string> | undefined {
  const candidates = NUMBER_LABELS.flatMap((pattern) =>
    readFormValues(form, pattern, (value, label) => {
      const span = findIdentifier(value);
      return span && span.text.length >= MIN_NUMBER_LENGTH ? { span, label } : undefined;
    }),
  );
  // A title such as "House bill of lading" may merely stand next to some other number.
  const labelled =
    candidates.find(({ label }) => !/(?:LADING|WAYBILL)$/.test(label.span.folded)) ?? candidates[0];
  if (labelled) return readCode(labelled.span);

  const unlabelled = listSpans(form.layout.rows.slice(0, HEAD_ROW_COUNT)).find(({ folded }) =>
    UNLABELLED_NUMBER.test(folded.replace(/ (?=\d)/g, "")),
  );
  return (
    unlabelled && doubtIf(true, createReading(unlabelled.folded.replace(/ /g, ""), unlabelled))
  );
}
