import { DEFAULT_COVER_MONTHS, type RestockSuggestion } from "@iom/core/contract/restock";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { toRecord, type RouteProps } from "../../navigation/routes";
import { ArrowDownIcon, CircleCheckIcon, ShipIcon } from "../../ui/icons";
import type { Column } from "../../ui/list/columns";
import { FilterButton } from "../../ui/list/filter-button";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { FamilyFilter } from "../products/product-controls";
import { useProductColumns } from "../products/use-product-columns";
import { Units } from "../stock/units";
import { OrderByDate, RunOutDate } from "./forecast-dates";
import { RestockOrderDialog } from "./restock-order-dialog";

const COVER_MONTH_CHOICES = [1, 2, 3, 4, 6, 9, 12];
const DATE_LAYOUT = { width: 116, slot: "detail" } as const;
const UNITS_LAYOUT = { width: 76, align: "right" } as const;

function SuggestedQuantity({ suggestion }: { suggestion: RestockSuggestion }): ReactNode {
  const { t } = useTranslation();
  const { suggestedQty, unitsPerCarton, incoming, quoted, watcherCount } = suggestion;
  if (suggestedQty === 0) {
    return incoming > 0 ? (
      <Text color="textMuted">{t("restock.covered")}</Text>
    ) : (
      <Units value={0} />
    );
  }
  return (
    <Stack align="flex-end">
      <Units variant="strong" value={suggestedQty} />
      {unitsPerCarton !== null && (
        <Caption>{t("common.cartons", { count: suggestedQty / unitsPerCarton })}</Caption>
      )}
      {watcherCount > 0 && (
        <Caption align="right">{t("restock.watchers", { count: watcherCount })}</Caption>
      )}
      {quoted > 0 && (
        <Caption color="warning" align="right">
          {t("stock.quotedUnits", { count: quoted })}
        </Caption>
      )}
    </Stack>
  );
}

function useColumns(): Column<RestockSuggestion>[] {
  const { t } = useTranslation();
  const { name, sku } = useProductColumns();
  return [
    name,
    { ...sku, width: 72, isOptional: true },
    {
      title: t("restock.supplier"),
      flex: 1.6,
      isOptional: true,
      render: (row) => row.supplierName,
    },
    {
      ...DATE_LAYOUT,
      title: t("restock.orderBy"),
      render: (row) => <OrderByDate dates={row} variant="strong" />,
    },
    { ...DATE_LAYOUT, title: t("restock.runsOut"), render: (row) => <RunOutDate dates={row} /> },
    {
      ...UNITS_LAYOUT,
      title: t("stock.available"),
      slot: "detail",
      render: (row) => <Units value={row.available} color={row.isLow ? "warning" : "text"} />,
    },
    {
      ...UNITS_LAYOUT,
      title: t("stock.incoming"),
      render: (row) => <Units value={row.incoming} />,
    },
    {
      ...UNITS_LAYOUT,
      title: t("restock.monthlySales"),
      render: (row) => <Units value={row.monthlySales} />,
    },
    {
      title: t("restock.toOrder"),
      width: 130,
      align: "right",
      slot: "value",
      render: (row) => <SuggestedQuantity suggestion={row} />,
    },
  ];
}

export function RestockScreen({ route }: RouteProps<"Restock">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columns = useColumns();
  const [isOrdering, setIsOrdering] = useState(false);
  const coverMonths =
    COVER_MONTH_CHOICES.find((months) => String(months) === route.params?.months) ??
    DEFAULT_COVER_MONTHS;
  const sort = route.params?.sort === "urgency" ? "urgency" : "family";

  const orderAction = {
    label: t("restock.startImport"),
    icon: ShipIcon,
    onPress: () => setIsOrdering(true),
    disabledReason: useDisabledReason("createImport"),
  };
  const otherSort = sort === "family" ? "urgency" : "family";
  const sortAction = {
    label: t(`restock.sorts.${otherSort}`),
    icon: ArrowDownIcon,
    onPress: () => navigation.setParams({ sort: otherSort } as never),
  };
  const controls = (
    <>
      <FamilyFilter />
      <FilterButton
        label={t("restock.cover")}
        options={COVER_MONTH_CHOICES.map((count) => ({
          value: count,
          label: t("restock.months", { count }),
        }))}
        value={coverMonths}
        valueText={t("restock.months", { count: coverMonths })}
        onChange={(months) => navigation.setParams({ months: String(months) } as never)}
      />
    </>
  );

  return (
    <Screen
      title={t("restock.title")}
      subtitle={t("restock.subtitle", { count: coverMonths })}
      primaryAction={orderAction}
      actions={[sortAction]}
      isFixed
    >
      <List
        endpoint="listRestockSuggestions"
        input={{ coverMonths, sort }}
        controls={controls}
        columns={columns}
        getGroup={sort === "family" ? (row) => row.family ?? t("restock.noFamily") : undefined}
        getTarget={(row) => toRecord("Product", row.id)}
        empty={{ icon: CircleCheckIcon, title: t("restock.empty"), hint: t("restock.emptyHint") }}
      />
      {isOrdering && (
        <RestockOrderDialog coverMonths={coverMonths} onClose={() => setIsOrdering(false)} />
      )}
    </Screen>
  );
}
