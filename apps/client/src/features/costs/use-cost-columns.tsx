import type { CostSheetLine } from "@iom/core/contract/costs";
import { UNIT_PRICE_SCALE } from "@iom/core/money/decimal";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import type { Column } from "../../ui/list/columns";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

/** `getLocation` adds a column for an import that is split between containers. */
export function useCostColumns(
  getLocation?: (line: CostSheetLine) => string | undefined,
): Column<CostSheetLine>[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return [
    {
      title: t("products.one"),
      flex: 1.5,
      slot: "title",
      render: (line) => line.name,
    },
    ...(getLocation
      ? [{ title: t("containers.one"), width: 104, slot: "subtitle", render: getLocation } as const]
      : []),
    {
      title: t("common.quantity"),
      width: 56,
      align: "right",
      slot: "detail",
      render: (line) => formatter.formatNumber(line.qty),
    },
    {
      title: t("costs.perUnit"),
      width: 100,
      align: "right",
      slot: "detail",
      render: (line) =>
        line.qty === 0 ? (
          <Text color="warning">{t("costs.lost")}</Text>
        ) : (
          // The total alone says that the cost is missing.
          line.unitCost !== null && (
            <Amount
              variant="strong"
              value={line.unitCost}
              minScale={UNIT_PRICE_SCALE}
              isUnitPrice
            />
          )
        ),
    },
    {
      title: t("costs.perCarton"),
      width: 92,
      align: "right",
      slot: "detail",
      render: (line) =>
        line.qty > 0 && line.cartonCost !== null && <Amount value={line.cartonCost} />,
    },
    {
      title: t("costs.landedTotal"),
      width: 100,
      align: "right",
      slot: "value",
      render: (line) => <Amount value={line.total} />,
    },
  ];
}
