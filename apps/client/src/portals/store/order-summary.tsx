import { describeQuantity, type PackedQuantity } from "@iom/core/locales/cartons";
import {
  computeOrderLineNet,
  computeOrderTotal,
  findUnpricedLine,
  type PricedQuantity,
} from "@iom/core/rules/store-orders";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Picture } from "../../ui/picture";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { usePortalImage } from "../portal-api";
import { useShop } from "./shop";
import { usePriceText } from "./use-price-text";

interface OrderLineRowProps {
  line: PricedQuantity & PackedQuantity & { name: string; thumbnailFileKey: string | null };
  warnings: readonly string[];
  children?: ReactNode;
}

/** A line of the cart or of an order. */
export function OrderLineRow({ line, warnings, children }: OrderLineRowProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { currency } = useShop();
  const getPriceText = usePriceText();
  const thumbnail = usePortalImage(line.thumbnailFileKey);
  const net = computeOrderLineNet(line, currency);
  const price = getPriceText(line.unitPrice);

  return (
    <Row role="listitem" gap="md" align="flex-start" style={styles.row}>
      <Picture source={thumbnail} style={styles.picture} />
      <Stack grow>
        <Row gap="md" align="flex-start" justify="space-between">
          <Text>{line.name}</Text>
          {net !== null && line.qty > 0 && (
            <Text style={styles.net}>{formatter.formatMoney(net, currency)}</Text>
          )}
        </Row>
        {line.qty > 0 && <Caption>{`${describeQuantity(line, formatter)} · ${price}`}</Caption>}
        {warnings.map((warning) => (
          <Caption key={warning} color="warning">
            {warning}
          </Caption>
        ))}
        {children}
      </Stack>
    </Row>
  );
}

export function OrderTotal({ lines }: { lines: readonly PricedQuantity[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency } = useShop();
  return (
    <Stack role="group" aria-label={t("storePortal.netTotal")}>
      <Row justify="space-between">
        <Text variant="strong">{t("storePortal.netTotal")}</Text>
        <Text variant="figure">
          {formatter.formatMoney(computeOrderTotal(lines, currency), currency)}
        </Text>
      </Row>
      {findUnpricedLine(lines) && <Caption>{t("storePortal.unpricedHint")}</Caption>}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: SPACE.md, borderBottomWidth: 1, borderColor: colors.border },
  picture: { width: 48, height: 48 },
  net: { flexShrink: 0 },
}));
