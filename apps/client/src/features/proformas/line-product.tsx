import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { readQuery } from "../../data/reads";
import { RecordPicker } from "../../ui/form/record-picker";
import { Icon } from "../../ui/icon";
import { ChevronDownIcon, PackageIcon, PlusIcon } from "../../ui/icons";
import { Text } from "../../ui/text";
import { createStyles, RADIUS, SPACE } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import type { LinkedProduct } from "./complete-line";

interface LineProductProps {
  product: LinkedProduct | null;
  onChange: (product: LinkedProduct | null) => void;
}

/** The product that a line will be stocked as. */
export function LineProduct({ product, onChange }: LineProductProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const text = product ? `${product.sku} · ${product.name}` : t("proformas.newProduct");
  const color = product ? "text" : "info";

  async function linkProduct({ id }: { id: string }): Promise<void> {
    onChange({ ...(await readQuery("getProduct", { id })), productId: id });
  }

  return (
    <>
      <Touchable
        aria-label={`${t("proformas.product")}, ${text}`}
        onPress={() => setIsPicking(true)}
        style={styles.button}
      >
        <Icon shape={product ? PackageIcon : PlusIcon} color={color} />
        <Text color={color} numberOfLines={1}>
          {text}
        </Text>
        <Icon shape={ChevronDownIcon} color="textMuted" />
      </Touchable>
      {isPicking && (
        <RecordPicker
          title={t("proformas.product")}
          endpoint="listProducts"
          describe={({ name, sku }) => ({ label: name, detail: sku })}
          creation={{ label: t("proformas.newProduct"), onPress: () => onChange(null) }}
          onSelect={linkProduct}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ controlHeight }) => ({
  button: {
    minHeight: controlHeight,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS,
  },
}));
