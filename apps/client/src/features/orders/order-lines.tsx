import type { Order, OrderLine } from "@iom/core/contract/orders";
import { describeQuantity } from "@iom/core/locales/cartons";
import { computeOrderLineNet } from "@iom/core/rules/store-orders";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { toRecord } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import type { Column } from "../../ui/list/columns";
import { Table } from "../../ui/list/table";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { useProductColumns } from "../products/use-product-columns";

/** The earlier quantities of a line that has shrunk, or what keeps it from being confirmed. */
function describeShortfall(line: OrderLine, status: Order["status"], t: TFunction): string {
  const { qty, orderedQty, confirmedQty, pickedQty, available } = line;
  const isBetween = (value: number | null): boolean =>
    value !== null && qty < value && value < orderedQty;
  const notes = [
    status === "submitted" && qty > available && t("orders.available", { qty: available }),
    qty < orderedQty && t("orders.ordered", { qty: orderedQty }),
    isBetween(confirmedQty) && t("orders.confirmedQty", { qty: confirmedQty }),
    isBetween(pickedQty) && t("orders.pickedQty", { qty: pickedQty }),
    line.shortPickReason,
  ];
  return notes.filter(Boolean).join(" · ");
}

export function OrderLines({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const productColumns = useProductColumns();

  function renderQuantity(line: OrderLine): ReactNode {
    const shortfall = describeShortfall(line, order.status, t);
    return (
      <Stack style={{ maxWidth: "100%" }}>
        <Text>{describeQuantity(line, formatter)}</Text>
        {shortfall !== "" && <Caption color="warning">{shortfall}</Caption>}
      </Stack>
    );
  }

  function renderNet(line: OrderLine): ReactNode {
    const net = computeOrderLineNet(line, baseCurrency);
    return net === null ? (
      <Text color="warning">{t("portal.onRequest")}</Text>
    ) : (
      <Amount value={net} />
    );
  }

  const columns: Column<OrderLine>[] = [
    productColumns.name,
    { title: t("common.quantity"), flex: 2, slot: "subtitle", render: renderQuantity },
    {
      title: t("sales.unitPrice"),
      width: 96,
      align: "right",
      slot: "status",
      render: ({ unitPrice }) => unitPrice && formatter.formatUnitPrice(unitPrice, baseCurrency),
    },
    { title: t("sales.lineNet"), width: 96, align: "right", slot: "value", render: renderNet },
  ];
  return (
    <Section title={t("common.lines")}>
      <Table
        items={order.lines}
        columns={columns}
        getTarget={(line) => toRecord("Product", line.productId)}
      />
    </Section>
  );
}
