import { getRequired, groupBy } from "@iom/core/collections";
import type { CostEntry, CostSheet, CostSheetLine, CostSheetOrder } from "@iom/core/contract/costs";
import { omitHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { Amount } from "../../ui/amount";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { EmptyNote } from "../../ui/empty-state";
import { LedgerRow } from "../../ui/ledger-row";
import { Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";
import { FileLink } from "../files/file-link";
import { listParts, sumFigures, sumKind, type CostKind, type CostSelection } from "./cost-figures";
import { OrderRate } from "./order-rate";
import { useEntryDetails } from "./use-entry-details";

interface DetailProps {
  sheet: CostSheet;
  selection: CostSelection;
}

function GoodsRow({
  order,
  lines,
}: {
  order: CostSheetOrder;
  lines: readonly CostSheetLine[];
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const netAmount = sumFigures(lines.map((line) => line.netAmount));
  const rate = omitHidden(order.rate);
  const conversion =
    netAmount &&
    rate &&
    `${formatter.formatMoney(netAmount, order.currency)} × ${formatter.formatRate(rate)}`;
  return (
    <LedgerRow
      label={t("costs.type.goods")}
      details={[order.ref, order.currency !== baseCurrency && conversion]}
    >
      <Amount value={sumKind(lines, "goods")} />
    </LedgerRow>
  );
}

function BillRows({
  sheet,
  selection,
  entries,
}: DetailProps & { entries: readonly CostEntry[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const getDetails = useEntryDetails(sheet);
  const partsByEntry = groupBy(listParts(selection.lines), (part) => part.entryId);

  return entries.map((entry) => {
    const { label, conversion, sharing } = getDetails(entry);
    const share = sumFigures(getRequired(partsByEntry, entry.id).map((part) => part.amount));
    const partText =
      !share?.eq(entry.cost) &&
      t("costs.partOf", { amount: formatter.formatMoney(entry.cost, baseCurrency) });
    return (
      <LedgerRow
        key={entry.id}
        label={t(`costs.type.${entry.type}`)}
        details={[entry.isEstimate && t("costs.estimate"), label, sharing, partText, conversion]}
      >
        <Amount value={share} />
      </LedgerRow>
    );
  });
}

function UnitRows({ line }: { line: CostSheetLine }): ReactNode {
  const { t } = useTranslation();
  const { qty, lostQty, unitsPerCarton } = line;
  if (qty === 0) return <EmptyNote>{t("costs.lossHint")}</EmptyNote>;
  return (
    <>
      <LedgerRow
        label={t("costs.perUnit")}
        details={[
          t("costs.unitCount", { count: qty }),
          lostQty > 0 && t("costs.lostCount", { count: lostQty }),
        ]}
      >
        <Amount value={line.unitCost} isUnitPrice />
      </LedgerRow>
      {unitsPerCarton !== null && (
        <LedgerRow label={t("costs.perCarton")} details={[`× ${unitsPerCarton}`]}>
          <Amount value={line.cartonCost} />
        </LedgerRow>
      )}
    </>
  );
}

/** The goods, bills, transfers and rates behind a figure of the cost sheet. */
export function CostDetailDialog({
  sheet,
  selection,
  onClose,
}: DetailProps & { onClose: () => void }): ReactNode {
  const { title, lines, kind } = selection;
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const navigator = useNavigator();

  const includesKind = (candidate: CostKind): boolean => kind === undefined || kind === candidate;
  const linesByOrder = groupBy(lines, (line) => line.importId);
  const orders = sheet.orders.filter(
    (order) => includesKind("goods") && linesByOrder.has(order.id),
  );
  const entryIds = new Set(listParts(lines).map((part) => part.entryId));
  const entries = (omitHidden(sheet.entries) ?? []).filter(
    (entry) => includesKind(entry.type) && entryIds.has(entry.id),
  );
  const total = kind ? sumKind(lines, kind) : sumFigures(lines.map((line) => line.total));
  const soleLine = lines.length === 1 && kind === undefined ? lines[0] : undefined;

  function openProduct({ productId }: CostSheetLine): void {
    onClose();
    navigator.open(toRecord("Product", productId));
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        soleLine && <Button label={t("costs.openProduct")} onPress={() => openProduct(soleLine)} />
      }
    >
      <Stack>
        {orders.map((order) => (
          <GoodsRow key={order.id} order={order} lines={getRequired(linesByOrder, order.id)} />
        ))}
        <BillRows sheet={sheet} selection={selection} entries={entries} />
        <LedgerRow label={t("common.total")} isStrong>
          <Amount variant="strong" value={total} />
        </LedgerRow>
        {soleLine && <UnitRows line={soleLine} />}
        {entries.map(
          ({ id, type, file }) =>
            file && <FileLink key={id} label={t(`costs.type.${type}`)} file={file} />,
        )}
      </Stack>
      {orders.map(
        (order) => order.currency !== baseCurrency && <OrderRate key={order.id} order={order} />,
      )}
    </Dialog>
  );
}
