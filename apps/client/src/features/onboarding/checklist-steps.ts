import type { Checklist } from "@iom/core/contract/onboarding";
import { SPREADSHEET_KINDS, type SpreadsheetKind } from "@iom/core/spreadsheets";
import type { Destination } from "../../navigation/routes";

export interface ChecklistStep {
  name: SpreadsheetKind | "legalDetails" | "nextNumber" | "containers";
  isDone: boolean;
  recordCount?: number;
  /** Null for the step that is a dialog. */
  destination: Destination | null;
}

export function listSteps(checklist: Checklist): ChecklistStep[] {
  const { hasLegalDetails, recordCounts, isInvoiceNumberSet, hasIssuedInvoice, containerCount } =
    checklist;
  const spreadsheetSteps = SPREADSHEET_KINDS.map((kind): ChecklistStep => ({
    name: kind,
    isDone: recordCounts[kind] > 0,
    recordCount: recordCounts[kind],
    destination: { screen: "SpreadsheetImport", params: { kind } },
  }));
  return [
    { name: "legalDetails", isDone: hasLegalDetails, destination: { screen: "LegalDetails" } },
    ...spreadsheetSteps,
    { name: "nextNumber", isDone: isInvoiceNumberSet || hasIssuedInvoice, destination: null },
    {
      name: "containers",
      isDone: containerCount > 0,
      recordCount: containerCount,
      destination: { screen: "NewImport" },
    },
  ];
}

export function countSteps(checklist: Checklist): { doneCount: number; stepCount: number } {
  const steps = listSteps(checklist);
  return { doneCount: steps.filter((step) => step.isDone).length, stepCount: steps.length };
}
