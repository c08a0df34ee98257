import type { FieldPath } from "react-hook-form";
import type { ReviewValues } from "./review-values";

// A row's field is named by the row's index in the form, and by the row's id in the evidence.

const ROW_ARRAYS = ["lines", "charges"] as const;

export function toFieldId(values: ReviewValues, name: string): string {
  const [root, index, field] = name.split(".");
  const array = ROW_ARRAYS.find((candidate) => candidate === root);
  return array ? `${values[array]?.[Number(index)]?.id}.${field}` : name;
}

export function toFieldName(values: ReviewValues, fieldId: string): FieldPath<ReviewValues> {
  const [rowId, field] = fieldId.split(".");
  const [rowName] = ROW_ARRAYS.flatMap((array) => {
    const index = (values[array] ?? []).findIndex((row) => row.id === rowId);
    return index === -1 ? [] : [`${array}.${index}.${field}`];
  });
  return (rowName ?? fieldId) as FieldPath<ReviewValues>;
}
