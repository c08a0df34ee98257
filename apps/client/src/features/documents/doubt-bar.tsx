import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useObservable } from "../../data/use-observable";
import { Button } from "../../ui/button";
import { CheckIcon, ChevronRightIcon } from "../../ui/icons";
import { Row } from "../../ui/stack";
import { Status } from "../../ui/status";
import { createStyles, RADIUS, SPACE } from "../../ui/theme";
import { EvidenceContext } from "./sourced-field";

/** Counts the doubtful fields, and goes through them one by one. */
export function DoubtBar({ onFocusField }: { onFocusField: (fieldId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const evidence = use(EvidenceContext);
  const doubtfulIds = useObservable(evidence.doubtfulIds);
  const activeId = useObservable(evidence.activeId);
  if (doubtfulIds.length === 0) return null;
  const isOnDoubt = activeId !== null && doubtfulIds.includes(activeId);

  function showNextDoubt(): void {
    if (isOnDoubt) evidence.clearDoubt(activeId);
    const [nextId] = evidence.doubtfulIds.getValue();
    if (nextId === undefined) return;
    evidence.showField(nextId);
    onFocusField(nextId);
  }

  return (
    <Row justify="space-between" style={styles.bar}>
      <Status tone="warning" label={t("documents.doubts", { count: doubtfulIds.length })} />
      <Button
        variant="quiet"
        label={t(isOnDoubt ? "documents.confirmDoubt" : "documents.showDoubt")}
        icon={isOnDoubt ? CheckIcon : ChevronRightIcon}
        onPress={showNextDoubt}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, gutter }) => ({
  bar: {
    marginHorizontal: gutter,
    marginBottom: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS,
    backgroundColor: colors.warningSurface,
  },
}));
