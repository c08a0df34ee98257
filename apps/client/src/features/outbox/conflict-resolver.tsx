import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Fields } from "../../data/fields";
import { useCompany } from "../../data/member";
import { mergeEdits, toEditedFields, type Side } from "../../data/merge-edits";
import type { OutboxEntry } from "../../data/outbox-entry";
import { listRecords, type ReadRequest } from "../../data/response-cache";
import { useUncachedQuery } from "../../data/use-query";
import { getOutbox } from "../../data/writes";
import { describeError } from "../../ui/describe-error";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { DifferenceChoice } from "./difference-choice";
import { EntryActions } from "./entry-actions";
import { getDifferenceLabel, TypedFields } from "./typed-fields";
import { useFieldTexts } from "./use-field-texts";

interface ConflictProps {
  entry: OutboxEntry;
  /** The read that returns the edited record. */
  source: ReadRequest;
}

function MergeForm({ entry, source, record }: ConflictProps & { record: Fields }): ReactNode {
  const { t } = useTranslation();
  const texts = useFieldTexts(entry);
  const [choices, setChoices] = useState<Record<string, Side>>({});
  const mine = toEditedFields(entry.endpointName, entry.input);
  const theirs = toEditedFields(entry.endpointName, record);
  const { fields, differences } = mergeEdits({ base: entry.origin?.fields, mine, theirs }, choices);
  const count = differences.filter(({ path, changedBy }) => !changedBy && !choices[path]).length;

  function saveMerge(): Promise<void> {
    return getOutbox().retryEntry(entry, {
      id: randomUUID(),
      input: { ...fields, version: record.version },
      origin: { fields: theirs, source },
    });
  }

  return (
    <>
      {differences.map((difference) => (
        <DifferenceChoice
          key={difference.path}
          label={getDifferenceLabel(difference, texts)}
          changedBy={difference.changedBy}
          getText={(side) => texts.formatValue(difference.fieldName, difference[side])}
          value={choices[difference.path] ?? difference.changedBy}
          onChange={(side) => setChoices({ ...choices, [difference.path]: side })}
        />
      ))}
      {differences.length === 0 && <Text>{t("outbox.noDifference")}</Text>}
      <EntryActions
        outbox={getOutbox()}
        entry={entry}
        primaryAction={{
          label: t("outbox.saveMerge"),
          onPress: saveMerge,
          disabledReason: count > 0 ? t("outbox.choicesLeft", { count }) : undefined,
        }}
      />
    </>
  );
}

/** Compares a parked edit with the record as a colleague left it, and saves a merge of the two. */
export function ConflictResolver({ entry, source }: ConflictProps): ReactNode {
  const { t } = useTranslation();
  const companyId = useCompany().id;
  const query = useUncachedQuery(source.name, source.input as never);
  const record = listRecords(query.data).find(
    ({ id, version }) => id === (entry.input.id ?? companyId) && version,
  );

  // A choice holds only for the version that it was made on.
  if (record) {
    return <MergeForm key={Number(record.version)} entry={entry} source={source} record={record} />;
  }
  if (!query.data && !query.error) return <QueryPlaceholder query={query} />;
  return (
    <>
      <Text>{query.error ? describeError(query.error) : t("errors.not_found")}</Text>
      <Stack>
        <TypedFields entry={entry} />
      </Stack>
      <EntryActions outbox={getOutbox()} entry={entry} />
    </>
  );
}
