import type { PickList } from "@iom/core/contract/deliveries";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StopNumber } from "../../features/deliveries/stop-number";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { useConfirm } from "../../ui/confirm";
import { Row, Stack } from "../../ui/stack";
import { Status } from "../../ui/status";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import type { RoundWrite } from "../round/round-outbox";
import { PickLine } from "./pick-line";
import type { Ticks } from "./use-ticks";

interface PickOrderProps {
  order: PickList["orders"][number];
  ticks: Ticks;
  onValidate: (pick: RoundWrite<"validatePick">) => Promise<void>;
}

export function PickOrder({ order, ticks, onValidate }: PickOrderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const askConfirmation = useConfirm();
  const isOpen = order.status === "confirmed";
  const lines = order.lines.flatMap((line) => {
    const tick = ticks.getTick(line);
    return tick ? [{ lineId: line.id, ...tick }] : [];
  });
  const remainingCount = order.lines.length - lines.length;

  async function validateOrder(): Promise<void> {
    const isConfirmed =
      lines.some((line) => line.qty > 0) ||
      (await askConfirmation({
        title: t("roundPortals.picker.cancelTitle"),
        message: t("roundPortals.picker.cancelMessage"),
        confirmLabel: t("roundPortals.picker.validate"),
        isDestructive: true,
      }));
    if (isConfirmed) await onValidate({ orderId: order.id, lines });
  }

  return (
    <View role="group" aria-label={`${order.storeName}, ${order.number}`}>
      <Row gap="md" style={[styles.header, isOpen && styles.openHeader]}>
        <StopNumber number={order.stopNumber} tone={isOpen ? null : "success"} />
        <Stack grow>
          <Text variant="heading">{order.storeName}</Text>
          <Caption>{`${order.number} · ${t("common.cartons", { count: order.cartonCount })}`}</Caption>
        </Stack>
        {!isOpen && <Status tone="success" label={t("roundPortals.picker.prepared")} />}
      </Row>
      {isOpen && (
        <Stack gap="md">
          <View>
            {order.lines.map((line) => (
              <PickLine key={line.id} line={line} ticks={ticks} />
            ))}
          </View>
          {order.notes && <Banner tone="info" title={order.notes} />}
          <Button
            variant="primary"
            isLarge
            label={t("roundPortals.picker.validate")}
            disabledReason={
              remainingCount > 0
                ? t("roundPortals.picker.remaining", { count: remainingCount })
                : undefined
            }
            onPress={validateOrder}
          />
        </Stack>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingBottom: SPACE.sm, borderBottomWidth: 1, borderColor: colors.border },
  openHeader: { borderBottomWidth: 2, borderColor: colors.text },
}));
