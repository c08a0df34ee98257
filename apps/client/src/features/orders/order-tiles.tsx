import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyFigure } from "../../ui/key-figures";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { useOrderCounts } from "./use-order-counts";

const TILE_FILTERS = ["submitted", "toDeliver", "toInvoice"] as const;

export function OrderTiles(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const counts = useOrderCounts();
  if (!counts) return null;
  return TILE_FILTERS.map((filter) => (
    <KeyFigure
      key={filter}
      label={t(`orders.tiles.${filter}`)}
      note={t(`orders.tiles.${filter}Note`, { due: counts.due })}
      to={{ screen: "Orders", params: { filter } }}
    >
      {formatter.formatNumber(counts[filter])}
    </KeyFigure>
  ));
}

/** The number of orders to confirm, beside the inbox's name in the sidebar. */
export function SubmittedOrderCount(): ReactNode {
  const formatter = useFormatter();
  const count = useOrderCounts()?.submitted ?? 0;
  return (
    count > 0 && (
      <Text variant="strong" style={{ marginLeft: "auto" }}>
        {formatter.formatNumber(count)}
      </Text>
    )
  );
}
