import type { Import } from "@iom/core/contract/imports";
import type { CalendarDate } from "@iom/core/dates";
import {
  importLifecycle,
  isStageReached,
  OPEN_IMPORT_STATUSES,
  type OpenImportStatus,
} from "@iom/core/lifecycles/import-lifecycle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { runAction } from "../../ui/action";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE, TOUCH_TARGET } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { useFormatter } from "../../ui/use-formatter";
import { findStageDate } from "./stage-dates";

interface Step {
  label: string;
  date: CalendarDate | undefined;
  isReached: boolean;
  isCurrent: boolean;
  onPress: (() => unknown) | undefined;
}

function StepView({ label, date, isReached, isCurrent, onPress }: Step): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  return (
    <View role="listitem" style={[styles.step, isReached && styles.reached]}>
      <Touchable
        disabled={!onPress}
        onPress={() => onPress && runAction(onPress)}
        style={styles.content}
      >
        <Text
          variant={isCurrent ? "strong" : "body"}
          color={isReached ? "text" : "textMuted"}
          style={styles.label}
        >
          {label}
        </Text>
        {isReached && <Caption>{date ? formatter.formatDate(date) : t("imports.skipped")}</Caption>}
      </Touchable>
    </View>
  );
}

interface ImportTimelineProps {
  order: Import;
  /** When the first factory photo was added. */
  photoDate: CalendarDate | undefined;
  onStagePress: (status: OpenImportStatus) => void;
  onPhotosPress: () => unknown;
}

export function ImportTimeline({
  order,
  photoDate,
  onStagePress,
  onPhotosPress,
}: ImportTimelineProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const lastStatus =
    order.stages.filter((stage) => stage.status !== "cancelled").at(-1)?.status ?? "quoted";
  const isEditable = importLifecycle.allowsAction(order.status, "correctStage");

  function toStep(status: OpenImportStatus | "received"): Step {
    return {
      label: t(`imports.status.${status}`),
      date: findStageDate(order, status),
      isReached: isStageReached(lastStatus, status),
      isCurrent: status === order.status,
      onPress: isEditable && status !== "received" ? () => onStagePress(status) : undefined,
    };
  }

  const photoStep = {
    label: t("importFiles.photos"),
    date: photoDate,
    isReached: photoDate !== undefined || isStageReached(lastStatus, "shipped"),
    isCurrent: false,
    onPress: onPhotosPress,
  };
  const steps = [...OPEN_IMPORT_STATUSES, "received" as const].flatMap((status) =>
    status === "production" ? [toStep(status), photoStep] : toStep(status),
  );

  return (
    <View role="list" aria-label={t("imports.stages")} style={styles.timeline}>
      {steps.map((step) => (
        <StepView key={step.label} {...step} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, isWide }) => ({
  timeline: { flexDirection: "row", flexWrap: "wrap", gap: 2 },
  step: {
    flexGrow: 1,
    flexBasis: isWide ? "10%" : "24%",
    borderTopWidth: SPACE.xs,
    borderColor: colors.border,
  },
  reached: { borderColor: colors.text },
  content: {
    flexGrow: 1,
    justifyContent: "space-between",
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACE.sm,
  },
  label: { paddingRight: SPACE.sm, fontSize: isWide ? 14 : 13, lineHeight: isWide ? 20 : 16 },
}));
