import { Id } from "@iom/core/contract/fields";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import type { OutboxEntry } from "../../data/outbox";
import { useObservable } from "../../data/use-observable";
import { getOutbox, outboxEntries } from "../../data/writes";
import { describeErrorBody } from "../../ui/describe-error";
import { EmptyState } from "../../ui/empty-state";
import { CircleCheckIcon } from "../../ui/icons";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Status } from "../../ui/status";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { EntryActions } from "./entry-actions";

/** The texts and numbers of a write, without its ids. */
function listTypedValues(value: unknown): string[] {
  if (typeof value === "number") return [String(value)];
  if (typeof value === "string") return Id.safeParse(value).success ? [] : [value];
  return Object.entries(value ?? {}).flatMap(([key, child]) =>
    key === "version" ? [] : listTypedValues(child),
  );
}

function EntrySection({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const time = formatter.formatDateTime(
    new Date(entry.createdAt).toISOString(),
    useCompany().timeZone,
  );

  return (
    <Section title={t("outbox.change", { time })} isPadded>
      {entry.refusal ? (
        <Status tone="danger" label={describeErrorBody(entry.refusal)} />
      ) : (
        <Status tone="warning" label={t("outbox.waiting")} />
      )}
      <Text selectable>{listTypedValues(entry.input).join(" · ")}</Text>
      <EntryActions outbox={getOutbox()} entry={entry} />
    </Section>
  );
}

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const entries = useObservable(outboxEntries);
  return (
    <Screen title={t("outbox.title")}>
      {entries.map((entry) => (
        <EntrySection key={entry.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <EmptyState icon={CircleCheckIcon} title={t("outbox.empty")} hint={t("outbox.emptyHint")} />
      )}
    </Screen>
  );
}
