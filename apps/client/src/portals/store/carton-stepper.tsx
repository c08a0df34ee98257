import type { StoreProduct } from "@iom/core/contract/store-portal";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";
import { SELECT_ON_FOCUS } from "../../platform/select-on-focus";
import { IconButton } from "../../ui/button";
import { MinusIcon, PlusIcon, TrashIcon } from "../../ui/icons";
import { Row, Stack } from "../../ui/stack";
import { useTextStyles } from "../../ui/text";
import { createStyles, RADIUS } from "../../ui/theme";

interface CartonStepperProps {
  product: StoreProduct;
  /** In units, like the argument of `onChange`. */
  qty: number;
  onChange: (qty: number) => void;
}

/** Counts cartons, or units for a product that has no carton size. A part carton counts as one. */
export function CartonStepper({ product, qty, onChange }: CartonStepperProps): ReactNode {
  const { name, unitsPerCarton, orderableQty } = product;
  const { t } = useTranslation();
  const styles = useStyles();
  const textStyles = useTextStyles();
  // Emptying the field to type another number must not remove the line.
  const [isBlank, setIsBlank] = useState(false);
  const cartonSize = unitsPerCarton ?? 1;
  const count = Math.ceil(qty / cartonSize);

  function handleChangeText(text: string): void {
    if (!/^\d*$/.test(text)) return;
    const typedCount = Number(text);
    setIsBlank(typedCount === 0);
    if (typedCount > 0) onChange(typedCount * cartonSize);
  }

  return (
    <Row style={styles.stepper}>
      <IconButton
        label={t("storePortal.decrease", { name })}
        icon={count > 1 ? MinusIcon : TrashIcon}
        onPress={() => onChange((count - 1) * cartonSize)}
      />
      <TextInput
        aria-label={t(unitsPerCarton ? "storePortal.cartonsOf" : "storePortal.unitsOf", { name })}
        value={isBlank ? "" : String(count)}
        inputMode="numeric"
        {...SELECT_ON_FOCUS}
        onChangeText={handleChangeText}
        onBlur={() => isBlank && onChange(0)}
        style={[textStyles.strong, styles.count]}
      />
      <Stack style={qty >= orderableQty && styles.exhausted}>
        <IconButton
          label={t("storePortal.increase", { name })}
          icon={PlusIcon}
          onPress={() => onChange((count + 1) * cartonSize)}
        />
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ colors, controlHeight }) => ({
  stepper: {
    height: controlHeight,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  count: { flex: 1, minWidth: 0, height: "100%", textAlign: "center", color: colors.text },
  exhausted: { opacity: 0.3 },
}));
