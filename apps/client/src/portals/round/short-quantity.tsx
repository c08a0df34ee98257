import type { CargoLine } from "@iom/core/contract/deliveries";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "../../ui/icon";
import { MinusIcon, PlusIcon } from "../../ui/icons";
import { Input } from "../../ui/input";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { createStyles, LARGE_TOUCH_TARGET, RADIUS } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { useQuantityText } from "./use-quantity-text";

interface ShortQuantityProps {
  line: CargoLine;
  qty: number;
  onChange: (qty: number) => void;
}

/** Lowers a line's quantity, by cartons with the buttons or to any number of units by typing. */
export function ShortQuantity({ line, qty, onChange }: ShortQuantityProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getQuantityText = useQuantityText();
  const { name, unitsPerCarton } = line;

  function changeQty(value: number): void {
    onChange(Math.min(Math.max(value, 0), line.qty));
  }

  return (
    <Stack gap="xs">
      <Row gap="md" justify="space-between">
        <Text>{name}</Text>
        <Text variant="strong" align="right" color={qty < line.qty ? "warning" : "text"}>
          {getQuantityText({ qty, unitsPerCarton })}
        </Text>
      </Row>
      <Row gap="sm">
        <Touchable
          aria-label={t("roundPortals.fewer", { name })}
          onPress={() => changeQty(qty - unitsPerCarton)}
          style={styles.button}
        >
          <Icon shape={MinusIcon} size={24} />
        </Touchable>
        <Stack grow>
          <Input
            label={t("roundPortals.unitsOf", { name })}
            value={String(qty)}
            inputMode="numeric"
            selectTextOnFocus
            suffix={`/ ${line.qty}`}
            onChangeText={(text) => changeQty(Number(text.replace(/\D/g, "")))}
            style={styles.input}
          />
        </Stack>
        <Touchable
          aria-label={t("roundPortals.more", { name })}
          onPress={() => changeQty(qty + unitsPerCarton)}
          style={styles.button}
        >
          <Icon shape={PlusIcon} size={24} />
        </Touchable>
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: LARGE_TOUCH_TARGET,
    height: LARGE_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.borderStrong,
  },
  input: { height: LARGE_TOUCH_TARGET, textAlign: "right" },
}));
