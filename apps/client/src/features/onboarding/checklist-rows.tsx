import type { Checklist } from "@iom/core/contract/onboarding";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../ui/icon";
import { ChevronRightIcon, CircleCheckIcon, CircleIcon } from "../../ui/icons";
import { RowTouchable } from "../../ui/list/table-row";
import { Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { listSteps, type ChecklistStep } from "./checklist-steps";
import { NextNumberDialog } from "./next-number-dialog";

interface ChecklistRowsProps {
  checklist: Checklist;
  hidesDoneSteps?: boolean;
}

export function ChecklistRows({ checklist, hidesDoneSteps }: ChecklistRowsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSettingNumber, setIsSettingNumber] = useState(false);
  const number = checklist.nextInvoiceNumber;
  const steps = listSteps(checklist).filter((step) => !(hidesDoneSteps && step.isDone));

  function describeStep({ name, isDone, recordCount }: ChecklistStep): string {
    if (recordCount) return t("onboarding.recordCount", { recordCount });
    return isDone && name === "nextNumber" ? number : t(`onboarding.hints.${name}`, { number });
  }

  return (
    <View>
      <View role="list">
        {steps.map((step) => (
          <View key={step.name} role="listitem">
            <RowTouchable
              target={step.destination ?? (() => setIsSettingNumber(true))}
              style={styles.row}
            >
              <View role="img" aria-label={t(step.isDone ? "onboarding.done" : "onboarding.toDo")}>
                <Icon
                  shape={step.isDone ? CircleCheckIcon : CircleIcon}
                  color={step.isDone ? "success" : "textMuted"}
                />
              </View>
              <Stack grow>
                <Text variant={step.isDone ? "body" : "strong"}>
                  {t(`onboarding.steps.${step.name}`)}
                </Text>
                <Caption>{describeStep(step)}</Caption>
              </Stack>
              <Icon shape={ChevronRightIcon} color="textMuted" size={16} />
            </RowTouchable>
          </View>
        ))}
      </View>
      {isSettingNumber && (
        <NextNumberDialog checklist={checklist} onClose={() => setIsSettingNumber(false)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
