import { getMinorUnitDigits } from "@iom/core/money/currency";
import { memo, useSyncExternalStore, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ViewStyle } from "react-native";
import { getOffscreenStyle } from "../../platform/layout-styles";
import { IconButton } from "../../ui/button";
import { NumberField } from "../../ui/form/number-field";
import { TextField } from "../../ui/form/text-field";
import { XIcon } from "../../ui/icons";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { SourcedField } from "../documents/sourced-field";
import { LineAmount, LineNotes } from "./line-notes";
import { LineProduct } from "./line-product";
import type { LineStore } from "./line-store";
import { LINE_FIELDS, type LineField, type ReviewControl, type ReviewLine } from "./review-values";

const ESTIMATED_HEIGHTS = { wide: 200, narrow: 300 };

const FIELDS = {
  supplierCode: { label: "imports.supplierCode", kind: "code" },
  description: { label: "imports.description", kind: "text" },
  pricedQty: { label: "common.quantity", kind: "decimal" },
  pricedUnit: { label: "imports.pricedUnit", kind: "code" },
  unitPrice: { label: "common.unitPrice", kind: "decimal" },
  unitsPerPricedUnit: { label: "imports.unitsPerPricedUnit", kind: "integer" },
  unitsPerCarton: { label: "imports.perCarton", kind: "integer" },
  cartonCm3: { label: "imports.cartonCm3", kind: "integer" },
} as const;

interface LineBlockProps {
  control: ReviewControl;
  store: LineStore;
  lineId: ReviewLine["id"];
  index: number;
  onRemove: (index: number) => void;
}

/** One line of an import. Typing in a field renders no other line. */
export const LineBlock = memo(function LineBlock({
  control,
  store,
  lineId,
  index,
  onRemove,
}: LineBlockProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const facts = useSyncExternalStore(store.facts.subscribe, () => store.getFacts(lineId));
  const productError = useController({ control, name: `lines.${index}.productId` }).fieldState
    .error;
  const currency = useWatch({ control, name: "currency" });
  const priceScale = currency ? getMinorUnitDigits(currency) : 0;
  const title = t("common.line", { number: index + 1 });

  function renderField(field: LineField): ReactNode {
    const { label, kind } = FIELDS[field];
    const props = { control, name: `lines.${index}.${field}`, label: t(label) } as const;
    return (
      <SourcedField key={field} fieldId={`${lineId}.${field}`} style={styles[field]}>
        {kind === "code" || kind === "text" ? (
          <TextField {...props} kind={kind} />
        ) : (
          <NumberField {...props} kind={kind} minScale={field === "unitPrice" ? priceScale : 0} />
        )}
      </SourcedField>
    );
  }

  const [code, description, ...figures] = LINE_FIELDS.map(renderField);
  return (
    <Stack role="group" aria-label={title} gap="sm" style={styles.line}>
      <Row gap="sm">
        <Text variant="strong" style={styles.number}>
          {index + 1}
        </Text>
        <Row grow>
          <LineProduct
            product={facts.product}
            onChange={(product) => store.chooseProduct(lineId, product)}
          />
        </Row>
        <LineAmount control={control} index={index} facts={facts} />
        <IconButton
          label={t("common.removeLine", { line: title })}
          icon={XIcon}
          onPress={() => onRemove(index)}
        />
      </Row>
      {productError && (
        <Caption role="alert" color="danger">
          {productError.message}
        </Caption>
      )}
      <Row gap="sm" align="flex-start">
        {code}
        {description}
      </Row>
      <Row gap="sm" align="flex-start" wrap>
        {figures}
      </Row>
      <LineNotes control={control} index={index} facts={facts} />
    </Stack>
  );
});

const useStyles = createStyles(({ colors, isWide }) => {
  const defineCell = (minWidth: number): ViewStyle => ({
    flexGrow: 1,
    flexBasis: isWide ? minWidth : "30%",
  });
  return {
    line: {
      ...getOffscreenStyle(ESTIMATED_HEIGHTS[isWide ? "wide" : "narrow"]),
      paddingVertical: SPACE.sm,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    number: { flexShrink: 0 },
    supplierCode: { flex: 1, maxWidth: 160 },
    description: { flex: 2.07 },
    pricedQty: defineCell(72),
    pricedUnit: defineCell(56),
    unitPrice: defineCell(76),
    unitsPerPricedUnit: defineCell(92),
    unitsPerCarton: defineCell(100),
    cartonCm3: defineCell(76),
  };
});
