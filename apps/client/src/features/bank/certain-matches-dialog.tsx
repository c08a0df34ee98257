import type { OutputOf } from "@iom/core/contract/api";
import type { BankLine } from "@iom/core/contract/bank-lines";
import { acceptSuggestion } from "@iom/core/contract/bank-suggestions";
import { AppError } from "@iom/core/errors";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { refreshQueries } from "../../data/query-cache";
import { Button } from "../../ui/button";
import { Checkbox } from "../../ui/checkbox";
import { Dialog } from "../../ui/dialog";
import { LedgerRow } from "../../ui/ledger-row";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { LineAmount } from "./line-amount";
import { useLineActions } from "./use-line-actions";
import { useMatchText } from "./use-match-text";

interface CertainMatchesDialogProps {
  certain: OutputOf<"listCertainMatches">;
  onClose: () => void;
}

export function CertainMatchesDialog({ certain, onClose }: CertainMatchesDialogProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getLineTitle, joinTargetTitles } = useMatchText();
  const { confirmMatches } = useLineActions();
  // Frozen, so that a sync cannot add a line that the person has not seen.
  const [{ lines, count }] = useState(certain);
  const [skippedIds, setSkippedIds] = useState<readonly string[]>([]);
  const tickedLines = lines.filter((line) => !skippedIds.includes(line.id));

  async function confirmTicked(): Promise<void> {
    try {
      await confirmMatches(tickedLines.map(acceptSuggestion));
    } catch (error) {
      await refreshQueries();
      // Nothing is typed here, so an amount that no longer fits means that its target has changed.
      const isOutdated = error instanceof AppError && error.code === "invalid_input";
      throw isOutdated ? new AppError("version_conflict") : error;
    } finally {
      onClose();
    }
  }

  function renderLine(line: BankLine): ReactNode {
    const title = joinTargetTitles(line.suggestions.flatMap((suggestion) => suggestion.parts));
    const otherIds = skippedIds.filter((id) => id !== line.id);
    return (
      <Row key={line.id} gap="xs">
        <Checkbox
          label={t("common.select", { name: title })}
          isLabelHidden
          isChecked={!skippedIds.includes(line.id)}
          onChange={(isChecked) => setSkippedIds(isChecked ? otherIds : [...otherIds, line.id])}
        />
        <Stack grow>
          <LedgerRow label={title} details={[formatter.formatDate(line.date), getLineTitle(line)]}>
            <LineAmount line={line} />
          </LedgerRow>
        </Stack>
      </Row>
    );
  }

  const confirmButton = (
    <Button
      variant="primary"
      label={t("matching.certain.confirm", { count: tickedLines.length })}
      disabledReason={tickedLines.length === 0 ? t("matching.certain.noneTicked") : undefined}
      onPress={confirmTicked}
    />
  );
  return (
    <Dialog title={t("matching.certain.title")} onClose={onClose} footer={confirmButton}>
      <Text color="textMuted">{t("matching.certain.hint")}</Text>
      <Stack>{lines.map(renderLine)}</Stack>
      {count > lines.length && (
        <Text color="textMuted">{t("matching.certain.more", { count: count - lines.length })}</Text>
      )}
    </Dialog>
  );
}
