import type { RecordKey } from "@iom/core/contract/audit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePagedQuery } from "../../data/use-paged-query";
import { Button } from "../../ui/button";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { FieldChanges } from "./field-changes";

interface EventChangesProps {
  eventId: string;
  /** Keeps to the changes of this record and its parts. */
  record: RecordKey | undefined;
}

export function EventChanges({ eventId, record }: EventChangesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language } = useFormatter();
  const endpoint = record ? "listHistoryChanges" : "listActivityChanges";
  const query = usePagedQuery(endpoint, { ...record, eventId, language });
  if (!query.data) return <QueryPlaceholder query={query} />;

  return (
    <Stack gap="md" style={styles.changes}>
      {query.data.map(({ id, action, title, name, fields }) => (
        <Stack key={id}>
          <Text color="textMuted">
            {name !== null && <Text variant="strong">{name} </Text>}
            {title} · {t(`audit.actions.${action}`)}
          </Text>
          <FieldChanges action={action} fields={fields} />
        </Stack>
      ))}
      {query.hasMore && (
        <Button variant="quiet" label={t("common.showMore")} onPress={query.loadMore} />
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  changes: { marginTop: SPACE.sm, padding: SPACE.md, backgroundColor: colors.surface },
}));
