import type { Container, ContainerOrder } from "@iom/core/contract/containers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { runAction } from "../../ui/action";
import { Dialog } from "../../ui/dialog";
import { OptionRow } from "../../ui/option-row";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { showToast } from "../../ui/toast";

export function RemoveImportDialog({
  container,
  onClose,
}: {
  container: Container;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();

  async function removeImport({ id, ref, isPartial }: ContainerOrder): Promise<void> {
    const link = { id, containerId: container.id };
    onClose();
    await writes.removeFromContainer(link);
    showToast({
      text: t("containers.removed", { ref }),
      onUndo: isPartial ? undefined : () => writes.assignContainer(link),
    });
  }

  return (
    <Dialog title={t("containers.removeImport")} onClose={onClose}>
      <Text color="textMuted">{t("containers.removeMessage")}</Text>
      <Stack>
        {container.orders.map((order) => (
          <OptionRow
            key={order.id}
            label={order.ref}
            detail={order.supplierName}
            onPress={() => runAction(() => removeImport(order))}
          />
        ))}
      </Stack>
    </Dialog>
  );
}
