import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import type { OutboxEntry } from "../../data/outbox-entry";
import { RECORD_TYPES } from "../../data/record-types";
import type { ReadRequest } from "../../data/response-cache";
import { getOutbox } from "../../data/writes";
import { useNavigator } from "../../navigation/use-navigator";
import { runAction } from "../../ui/action";
import { Banner } from "../../ui/banner";
import { describeErrorBody, describeFieldError } from "../../ui/describe-error";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Status } from "../../ui/status";
import { Caption, Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { findEntryScreen, findSubjectName } from "./cited-records";
import { ConflictResolver } from "./conflict-resolver";
import { EntryActions } from "./entry-actions";
import { CORRECTION_DIALOGS } from "./entry-correction";
import { TypedFields } from "./typed-fields";
import { useFieldTexts } from "./use-field-texts";

/** An entry has no `origin` when its record was not in the cache. */
function findSource({ endpointName, input, origin }: OutboxEntry): ReadRequest | undefined {
  if (origin) return origin.source;
  if (input.version && !input.id) return { name: "getCompany", input: {} };
  const name = RECORD_TYPES.find(({ update }) => update === endpointName)?.read;
  return name && { name, input: { id: input.id } };
}

function Refusal({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { getLabel } = useFieldTexts(entry);
  if (!entry.refusal) return null;

  /** "lines.2.qty" gives "Lines, 3, Quantity". */
  function describePath(path: string): string {
    const parts = path.split(".");
    return parts.map((part) => (/^\d+$/.test(part) ? Number(part) + 1 : getLabel(part))).join(", ");
  }

  return (
    <Banner tone="danger" title={describeErrorBody(entry.refusal)}>
      {Object.entries(entry.refusal.fields).map(([path, error]) => (
        <Text key={path}>
          {t("outbox.field", { label: describePath(path), text: describeFieldError(error) })}
        </Text>
      ))}
    </Banner>
  );
}

interface EntrySectionProps {
  entry: OutboxEntry;
  /** It waits for a parked entry. */
  isBlocked: boolean;
}

export function EntrySection({ entry, isBlocked }: EntrySectionProps): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const formatter = useFormatter();
  const { timeZone } = useCompany();
  const action = t(`writeTitles.${entry.endpointName}`, t("outbox.change"));
  const title = [action, findSubjectName(entry.input)].filter(Boolean).join(" · ");
  const conflictSource = entry.refusal?.code === "version_conflict" && findSource(entry);
  const screen = entry.refusal && findEntryScreen(entry);
  const CorrectionDialog = entry.refusal && CORRECTION_DIALOGS[entry.endpointName];
  const [isCorrecting, setIsCorrecting] = useState(false);
  const primaryAction = CorrectionDialog
    ? { label: t("outbox.correct"), onPress: () => setIsCorrecting(true) }
    : screen && { label: t("outbox.reopen"), onPress: () => navigator.open(screen) };

  return (
    <Section title={title} isPadded>
      <Row gap="md" justify="space-between">
        {entry.refusal ? (
          <Status tone="danger" label={t(conflictSource ? "outbox.conflict" : "outbox.refused")} />
        ) : (
          <Status tone="warning" label={t(isBlocked ? "outbox.blocked" : "outbox.waiting")} />
        )}
        <Caption align="right">
          {formatter.formatDateTime(new Date(entry.createdAt).toISOString(), timeZone)}
        </Caption>
      </Row>
      {conflictSource ? (
        <ConflictResolver entry={entry} source={conflictSource} />
      ) : (
        <>
          <Refusal entry={entry} />
          <Stack>
            <TypedFields entry={entry} />
          </Stack>
          <EntryActions outbox={getOutbox()} entry={entry} primaryAction={primaryAction} />
        </>
      )}
      {isCorrecting && CorrectionDialog && (
        <CorrectionDialog
          entry={entry}
          onSaved={() => runAction(() => getOutbox().discardEntry(entry))}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Section>
  );
}
