import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import type { z } from "zod";
import { useQuery } from "../../data/use-query";
import { useForm } from "../../ui/form/use-form";
import { useFieldEdits } from "../../ui/form/use-field-edits";
import { toFieldId } from "./field-ids";
import { LineStore } from "./line-store";
import type { ReviewStart } from "./review-start";
import { LINE_FIELDS, ReviewFields, type ReviewForm } from "./review-values";
import { useLinePages, type LinePages } from "./use-line-pages";

export type ReviewedImport = z.output<typeof ReviewFields>;

interface ImportFormState {
  form: ReviewForm;
  store: LineStore;
  pages: LinePages;
}

export function useImportForm(
  start: ReviewStart,
  onSubmit: (fields: ReviewedImport) => Promise<void>,
): ImportFormState {
  const form = useForm({ schema: ReviewFields, initialValues: start.values, onSubmit });
  const [store] = useState(() => new LineStore(form, start.facts));
  const pages = useLinePages(form);

  const knownSupplierId = useWatch({
    control: form.control,
    name: ["supplierId", "newSupplier"],
    compute: ([supplierId, newSupplier]) => (newSupplier ? null : supplierId),
  });
  const { data: items } = useQuery(
    "listSupplierProducts",
    knownSupplierId ? { id: knownSupplierId } : null,
  );
  useEffect(() => store.setSupplierItems(items ?? []), [items, store]);

  useFieldEdits(form, (name) => {
    const fieldId = toFieldId(form.getValues(), name);
    const [lineId, field] = fieldId.split(".");
    start.evidence.clearDoubt(fieldId);
    if (field && name.startsWith("lines.")) store.recordEdit(lineId, field);
  });

  /** A refused line may be on a page that is not shown. */
  async function submit(): Promise<void> {
    await form.submit();
    const index = store
      .listLines()
      .findIndex((_, position) => form.getFieldState(`lines.${position}`).invalid);
    if (index === -1) return;
    const field = LINE_FIELDS.find(
      (candidate) => form.getFieldState(`lines.${index}.${candidate}`).invalid,
    );
    pages.focusField(`lines.${index}.${field ?? "supplierCode"}`);
  }

  return { form: { ...form, submit }, store, pages };
}
