/** Incoterms 2020. */
export const INCOTERMS = [
  "EXW",
  "FCA",
  "FAS",
  "FOB",
  "CFR",
  "CIF",
  "CPT",
  "CIP",
  "DAP",
  "DPU",
  "DDP",
] as const;

export type Incoterm = (typeof INCOTERMS)[number];

const FREIGHT_PAID_INCOTERMS: Incoterm[] = ["CFR", "CIF", "CPT", "CIP", "DAP", "DPU", "DDP"];

/** Whether the supplier's price covers the main carriage. */
export function includesFreight(incoterm: string | null): boolean {
  return FREIGHT_PAID_INCOTERMS.some((candidate) => candidate === incoterm);
}

export function includesDuty(incoterm: string | null): boolean {
  return incoterm === "DDP";
}
