import { useEffect, useEffectEvent } from "react";
import type { FieldValues } from "react-hook-form";
import type { Form } from "./use-form";

/** Calls `onEdit` when the person changes a field, but not when the code does. */
export function useFieldEdits<Values extends FieldValues>(
  { subscribe }: Form<Values>,
  onEdit: (name: string) => void,
): void {
  const notifyEdit = useEffectEvent(onEdit);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type }) {
          if (name && type === "change") notifyEdit(name);
        },
      }),
    [subscribe],
  );
}
