import type { Import } from "@iom/core/contract/imports";
import type { TypedAssumptions } from "@iom/core/contract/verdicts";
import { useState, type ReactNode } from "react";
import { useCanCall } from "../../data/member";
import { useQuery } from "../../data/use-query";
import type { ReviewForm } from "../proformas/review-values";
import { useReviewQuote } from "./use-review-quote";
import { VerdictSection } from "./verdict-section";

const NO_ASSUMPTIONS: TypedAssumptions = { order: null, lines: [] };

interface ReviewVerdictProps {
  form: ReviewForm;
  /** The import being edited, if it is not a new one. */
  savedImport: Import | undefined;
}

function DraftVerdict({ form, savedImport }: ReviewVerdictProps): ReactNode {
  const quote = useReviewQuote(form);
  const saved = useQuery("getImportAssumptions", savedImport ? { id: savedImport.id } : null);
  const [edited, setEdited] = useState<TypedAssumptions | null>(null);
  const typed = edited ?? (savedImport ? saved.data : NO_ASSUMPTIONS);
  if (!quote || !typed) return null;

  const applyChange = (change: TypedAssumptions): void => {
    const lines = [...typed.lines, ...change.lines];
    const linesById = new Map(lines.map((line) => [line.importLineId, line]));
    const assumptions = { order: change.order ?? typed.order, lines: [...linesById.values()] };
    setEdited(assumptions);
    form.setValue("assumptions", assumptions, { shouldDirty: true });
  };

  return <VerdictSection quote={quote} typed={typed} onChange={applyChange} />;
}

/** The verdict on an import's form. What is typed for it is saved with the import. */
export function ReviewVerdict(props: ReviewVerdictProps): ReactNode {
  const isQuote = (props.savedImport?.status ?? "quoted") === "quoted";
  return useCanCall("getVerdictDefaults") && isQuote && <DraftVerdict {...props} />;
}
