import type { Import } from "@iom/core/contract/imports";
import {
  importLifecycle,
  OPEN_IMPORT_STATUSES,
  type OpenImportStatus,
} from "@iom/core/lifecycles/import-lifecycle";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { writes } from "../../data/writes";
import { runAction } from "../../ui/action";
import { OptionDialog } from "../../ui/form/select-field";
import { Section } from "../../ui/section";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";

const STAGES = [...OPEN_IMPORT_STATUSES, "received"] as const;

export function ImportTimeline({ order }: { order: Import }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const [isChanging, setIsChanging] = useState(false);
  const currentIndex = STAGES.findIndex((status) => status === order.status);
  const canChange = importLifecycle.allowsAction(order.status, "setStage");

  return (
    <Section
      title={t("imports.stages")}
      action={canChange && { label: t("imports.changeStage"), onPress: () => setIsChanging(true) }}
    >
      <View role="list" style={styles.timeline}>
        {STAGES.map((status, index) => {
          const isReached = index <= currentIndex;
          const reachedOn = order.stages.find((stage) => stage.status === status)?.reachedOn;
          return (
            <View key={status} role="listitem" style={[styles.stage, isReached && styles.reached]}>
              <Text
                variant={index === currentIndex ? "strong" : "body"}
                color={isReached ? "text" : "textMuted"}
              >
                {t(`imports.status.${status}`)}
              </Text>
              {isReached && (
                <Caption>
                  {reachedOn ? formatter.formatDate(reachedOn) : t("imports.skipped")}
                </Caption>
              )}
            </View>
          );
        })}
      </View>
      {isChanging && (
        <OptionDialog
          title={t("imports.changeStage")}
          options={OPEN_IMPORT_STATUSES.map((value) => ({
            value,
            label: t(`imports.status.${value}`),
          }))}
          value={order.status as OpenImportStatus}
          onSelect={(status) => runAction(() => writes.setImportStage({ id: order.id, status }))}
          onClose={() => setIsChanging(false)}
        />
      )}
    </Section>
  );
}

const useStyles = createStyles(({ colors, isWide }) => ({
  timeline: { flexDirection: isWide ? "row" : "column", gap: 2, paddingTop: SPACE.lg },
  stage: isWide
    ? { flex: 1, paddingTop: SPACE.sm, borderTopWidth: SPACE.xs, borderColor: colors.border }
    : {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        paddingLeft: SPACE.md,
        paddingVertical: SPACE.xs,
        borderLeftWidth: SPACE.xs,
        borderColor: colors.border,
      },
  reached: { borderColor: colors.text },
}));
