import { INCOTERMS, type Incoterm } from "@iom/core/rules/incoterms";
import { confirmReading, createReading, type Reading } from "../../evidence";
import { listSpans, type Layout } from "../../layout/build-layout";
import { findLabels, readLabelledValues } from "../../layout/labels";
import { hasWording, sliceMatch, type Span } from "../../layout/span";
import { findBest } from "../../statistics";
import { terms } from "../../text/terms";

const INCOTERM_LABEL = terms`
  INCOTERMS?, (?:PRICE|TRADE|DELIVERY|SHIPPING|SHIPMENT|SALES?) (?:TERMS?|CONDITIONS?|BASIS)
  TERMS? OF (?:DELIVERY|SALE|PRICE|TRADE), LIEFERBEDINGUNG\w*, RESA, TESLIM SEKLI, 价格条款, 贸易条款, 成交方式
`;

/** Includes the older names that suppliers still use. */
const INCOTERM_NAMES: Record<Incoterm, RegExp> = {
  EXW: terms`
    E\.?X\.?W, EX (?:WORKS?|FACTORY|WAREHOUSE|MILL)(?! (?:DATE|TIME)), AB WERK, DEPART USINE
    FRANCO FABBRICA
  `,
  FCA: terms`F\.?C\.?A, FREE CARRIER`,
  FAS: terms`F\.?A\.?S, FREE ALONGSIDE`,
  FOB: terms`F\.?O\.?B\w*, FREE ON BOARD`,
  CFR: terms`C\.?F\.?R\w*, C & F, C AND F, C\.?N\.?F, COST (?:AND|&) FREIGHT`,
  // In Spain, CIF also labels a tax number.
  CIF: terms`C\.?I\.?F(?:C\d)?(?!\W*(?:NIF|VAT|(?:ES)?\W?[A-Z]?\W?\d\d\.?\d{3})), COST\W+INSURANCE`,
  CPT: terms`C\.?P\.?T\w*, CARRIAGE PAID TO`,
  CIP: terms`C\.?I\.?P, CARRIAGE AND INSURANCE`,
  DAP: terms`D\.?A\.?P, DDU, DELIVERED AT PLACE(?! UNLOADED)`,
  DPU: terms`D\.?P\.?U, DELIVERED AT (?:PLACE UNLOADED|TERMINAL)`,
  DDP: terms`D\.?D\.?P\w*, DELIVERED DUTY PAID`,
};

/** Recognition may lose the space before the place: "CIFFOS". Trusted only after a label. */
const UNSPACED_INCOTERM = /^(?:EXW|FCA|FAS|CIF|CIP|DAP|DPU)/;

export function readIncoterm(layout: Layout): Reading<Incoterm> | undefined {
  const labels = findLabels(layout.rows, INCOTERM_LABEL);
  const [labelled] = readLabelledValues(layout, labels, (span) => {
    const folded = span.folded.replace(UNSPACED_INCOTERM, "$& ");
    return findIncoterms({ ...span, folded })[0];
  });
  if (labelled) return labelled;

  // A CIF invoice builds up from its FOB value, so the later mention wins a tie.
  const mentions = listSpans(layout.rows)
    .filter(hasWording)
    .flatMap(findIncoterms)
    .reverse()
    .slice(0, 100);
  const countMentions = ({ value }: Reading<Incoterm>): number =>
    mentions.filter((mention) => mention.value === value).length;
  const best = findBest(mentions, countMentions);
  return best && { ...best, isDoubtful: countMentions(best) <= mentions.length / 2 };
}

function findIncoterms(span: Span): Reading<Incoterm>[] {
  return INCOTERMS.flatMap((incoterm) => {
    const match = INCOTERM_NAMES[incoterm].exec(span.folded);
    return match ? confirmReading(createReading(incoterm, sliceMatch(span, match))) : [];
  });
}
