import type { CountLine } from "@iom/core/contract/counts";
import { optional, QuantityOrZero } from "@iom/core/contract/fields";
import { createFieldError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { writes } from "../../data/writes";
import { FieldRow } from "../../ui/form/field";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { useForm } from "../../ui/form/use-form";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { StoredImage } from "../files/stored-image";
import { useCartonText } from "../products/use-carton-text";

const PackedCount = z.object({
  cartons: optional(QuantityOrZero),
  units: optional(QuantityOrZero),
});
type PackedCount = z.output<typeof PackedCount>;

/** Null when both fields are blank: a blank is not a zero. */
function sumUnits({ cartons, units }: PackedCount, unitsPerCarton: number | null): number | null {
  if (cartons === null && units === null) return null;
  return (cartons ?? 0) * (unitsPerCarton ?? 0) + (units ?? 0);
}

interface CountLineDialogProps {
  stockCountId: string;
  line: CountLine;
  onClose: () => void;
}

/** The fields start blank, because an earlier figure saved again would pass for a new count. */
export function CountLineDialog({ stockCountId, line, onClose }: CountLineDialogProps): ReactNode {
  const { t } = useTranslation();
  const getCartonText = useCartonText();
  const { id: productId, unitsPerCarton, countedQty: earlierQty } = line;

  async function saveCount(countedQty: number | null): Promise<void> {
    const countedAt = new Date().toISOString();
    await writes.saveCountLine({ stockCountId, productId, countedQty, countedAt });
    onClose();
  }

  const form = useForm({
    schema: PackedCount,
    initialValues: { cartons: null, units: null },
    async onSubmit(packedCount) {
      const countedQty = sumUnits(packedCount, unitsPerCarton);
      if (countedQty === null) return onClose();
      if (countedQty > LIMITS.quantity) {
        throw createFieldError("units", "too_large", { maximum: LIMITS.quantity });
      }
      await saveCount(countedQty);
    },
  });
  const clearAction = { label: t("counts.clearLine"), onPress: () => saveCount(null) };
  const { control } = form;
  const typedCount = PackedCount.safeParse(useWatch({ control })).data;
  const total = (typedCount && sumUnits(typedCount, unitsPerCarton)) ?? earlierQty;

  return (
    <FormDialog
      title={line.name}
      form={form}
      secondaryAction={earlierQty !== null && clearAction}
      onClose={onClose}
    >
      <Row gap="lg">
        <StoredImage fileKey={line.thumbnailFileKey} style={styles.photo} />
        <Stack grow>
          <Caption>{line.sku}</Caption>
          <Text variant="figure" color={total === null ? "textMuted" : "text"}>
            {total === null ? t("counts.notCounted") : t("stock.unitCount", { count: total })}
          </Text>
          {earlierQty !== null && (
            <Caption>
              {t("counts.earlierCount", {
                quantity: getCartonText({ qty: earlierQty, unitsPerCarton }) ?? earlierQty,
              })}
            </Caption>
          )}
        </Stack>
      </Row>
      <FieldRow>
        {unitsPerCarton !== null && (
          <NumberField
            control={control}
            name="cartons"
            kind="integer"
            label={t("counts.cartonsOf", { size: unitsPerCarton })}
            autoFocus
          />
        )}
        <NumberField
          control={control}
          name="units"
          kind="integer"
          label={t(unitsPerCarton === null ? "stock.units" : "counts.looseUnits")}
          autoFocus={unitsPerCarton === null}
        />
      </FieldRow>
      <Caption>{t("counts.shelfHint")}</Caption>
    </FormDialog>
  );
}

const styles = StyleSheet.create({ photo: { width: 64, height: 64 } });
