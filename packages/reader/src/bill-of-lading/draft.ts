import type { ReadingEvidence } from "../positioned-text";

/** A field that is not printed is null. Dates are YYYY-MM-DD. */
export interface BillOfLadingDraft extends ReadingEvidence {
  number: string | null;
  containers: string[];
  vesselName: string | null;
  vesselImo: string | null;
  voyage: string | null;
  portLoading: string | null;
  portDischarge: string | null;
  /** The on-board date. */
  etd: string | null;
  eta: string | null;
  telexRelease: boolean;
}
