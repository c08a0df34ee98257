import { AppError } from "@iom/core/errors";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import type { WriteOutcome } from "../../data/outbox";
import { refreshQueries } from "../../data/query-cache";
import { showToast } from "../toast";
import { useForm, type DraftOf, type Form } from "./use-form";

interface Identity {
  id: string;
  version: number;
}

export interface SavedRecord {
  id: string;
  /** False while its creation waits in the outbox, so it has no page yet. */
  isOnServer: boolean;
  isNew: boolean;
}

interface RecordFormOptions<Schema extends z.ZodObject> {
  schema: Schema;
  /** The record to edit. Without it the form creates one from `blankValues`. */
  record: (DraftOf<Schema> & Identity) | undefined;
  blankValues?: DraftOf<Schema>;
  create?: (input: z.output<Schema> & Pick<Identity, "id">) => Promise<WriteOutcome>;
  update: (input: z.output<Schema> & Identity) => Promise<WriteOutcome>;
  onSaved: (saved: SavedRecord) => void;
}

/**
 * A form that creates or edits a versioned record. It follows the server until something is typed.
 * After a conflict it takes the colleague's changes, keeps the typed ones, and can be saved again.
 */
export function useRecordForm<Schema extends z.ZodObject>(
  options: RecordFormOptions<Schema>,
): Form<DraftOf<Schema>> {
  const { schema, record, blankValues, create, update, onSaved } = options;
  const { t } = useTranslation();
  const [id] = useState(() => record?.id ?? randomUUID());
  const [conflictCount, setConflictCount] = useState(0);
  const baseVersion = useRef(record?.version);

  async function saveRecord(fields: z.output<Schema>): Promise<WriteOutcome | undefined> {
    const version = baseVersion.current;
    try {
      return await (version === undefined
        ? create?.({ ...fields, id })
        : update({ ...fields, id, version }));
    } catch (error) {
      if (error instanceof AppError && error.code === "version_conflict") {
        await refreshQueries();
        setConflictCount((count) => count + 1);
      }
      throw error;
    }
  }

  const form = useForm({
    schema,
    initialValues: record ?? blankValues ?? ({} as DraftOf<Schema>),
    async onSubmit(fields) {
      const version = baseVersion.current ?? 0;
      const outcome = await saveRecord(fields);
      baseVersion.current = version + 1;
      form.reset(form.getValues());
      onSaved({ id, isNew: !record, isOnServer: Boolean(record) || outcome === "saved" });
      if (outcome === "queued") showToast({ text: t("outbox.queued") });
    },
  });

  // Reading `form.formState` instead would render the whole form at the first key in each field.
  const isEdited = useRef(false);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { dirtyFields: true },
        callback({ dirtyFields = {} }) {
          isEdited.current = Object.keys(dirtyFields).length > 0;
        },
      }),
    [subscribe],
  );

  const adoptRecord = useEffectEvent((cause: "refresh" | "conflict") => {
    if (!record || record.version === baseVersion.current) return;
    if (cause === "refresh" && isEdited.current) return;
    baseVersion.current = record.version;
    form.reset(record, { keepDirtyValues: true, keepDirty: true });
  });
  useEffect(() => adoptRecord("refresh"), [record?.version]);
  useEffect(() => {
    if (conflictCount > 0) adoptRecord("conflict");
  }, [conflictCount]);

  return form;
}
