import { parseInput } from "@iom/core/contract/field-errors";
import { AppError } from "@iom/core/errors";
import { useEffect, useRef, useState } from "react";
import {
  set,
  useForm as useHookForm,
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { describeError, describeFieldError } from "../describe-error";

/** A value while it is being typed: any field may be blank. */
export type Draft<Value> = Value extends readonly (infer Item)[]
  ? Draft<Item>[]
  : Value extends object
    ? DraftFields<Value>
    : Value;

type DraftFields<Value> = { [Key in keyof Value & string]?: Draft<Value[Key]> | null };

export type DraftOf<Schema extends z.ZodType> = DraftFields<z.input<Schema>>;

export type ControlOf<Schema extends z.ZodType> = Control<DraftOf<Schema>>;

export interface Form<Values extends FieldValues = FieldValues> extends UseFormReturn<Values> {
  /** Why the last submission failed. */
  errorText: string | null;
  /** Validates and saves. Failures end up at their fields and in `errorText`. */
  submit: () => Promise<void>;
}

export interface FormOptions<Schema extends z.ZodType> {
  /** The contract's schema, so that the form and the server apply the same rules. */
  schema: Schema;
  initialValues: DraftOf<Schema>;
  onSubmit: (values: z.output<Schema>) => Promise<unknown>;
}

function clearBlankText(_key: string, value: unknown): unknown {
  return typeof value === "string" && value.trim() === "" ? null : value;
}

function parseDraft<Schema extends z.ZodType>(schema: Schema, draft: unknown): z.output<Schema> {
  return parseInput(schema, JSON.parse(JSON.stringify(draft), clearBlankText));
}

function createResolver<Values extends FieldValues>(schema: z.ZodType): Resolver<Values> {
  return (values) => {
    try {
      parseDraft(schema, values);
      return { values, errors: {} };
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const errors: FieldErrors<Values> = {};
      for (const [path, field] of Object.entries(error.fields)) {
        set(errors, path, { type: field.code, message: describeFieldError(field) });
      }
      return { values: {}, errors };
    }
  };
}

export function useForm<Schema extends z.ZodType>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Schema>): Form<DraftOf<Schema>> {
  type Values = DraftOf<Schema>;
  const [failure, setFailure] = useState<unknown>(null);
  const isSubmitting = useRef(false);
  const form = useHookForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: createResolver(schema),
  });

  const { subscribe } = form;
  const hasFieldFailure = failure instanceof AppError && failure.code === "invalid_input";
  useEffect(() => {
    if (!hasFieldFailure) return undefined;
    return subscribe({
      formState: { errors: true },
      callback({ errors = {} }) {
        if (Object.keys(errors).length === 0) setFailure(null);
      },
    });
  }, [hasFieldFailure, subscribe]);

  function showFailure(error: unknown): void {
    setFailure(error);
    if (!(error instanceof AppError)) throw error;
    for (const [path, field] of Object.entries(error.fields)) {
      form.setError(
        path as FieldPath<Values>,
        { message: describeFieldError(field) },
        { shouldFocus: true },
      );
    }
  }

  async function submit(): Promise<void> {
    // Enter and the button can both fire before the next render.
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setFailure(null);
    try {
      await form.handleSubmit(
        (values) => onSubmit(parseDraft(schema, values)).catch(showFailure),
        () => setFailure(new AppError("invalid_input")),
      )();
    } finally {
      isSubmitting.current = false;
    }
  }

  return { ...form, submit, errorText: failure === null ? null : describeError(failure) };
}
