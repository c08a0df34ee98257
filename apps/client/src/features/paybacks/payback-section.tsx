import { sumIntegers } from "@iom/core/collections";
import type { ContainerSummary } from "@iom/core/contract/containers";
import type { ContainerPayback } from "@iom/core/contract/paybacks";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import { isHidden, type Hidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { Amount } from "../../ui/amount";
import { useListExport } from "../../ui/download/use-export";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Section } from "../../ui/section";
import { ShareBar } from "../../ui/share-bar";
import { Status } from "../../ui/status";
import { Caption } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { PaybackHeadline } from "./payback-headline";
import { UnsoldProducts } from "./unsold-products";

const UNIT_STATES = ["soldQty", "inStockQty", "incomingQty", "lostQty"] as const;

function PaybackView({ payback }: { payback: ContainerPayback }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { cost, invoiced, collection, products } = payback;
  const collected = isHidden(collection) ? collection : collection.collected;
  const unitShares = UNIT_STATES.map((key) => {
    const count = sumIntegers(products.map((product) => product[key]));
    return {
      key,
      label: t(`paybacks.${key}`),
      weight: count,
      valueText: t("common.units", { count }),
    };
  });

  function describeShareOfCost(amount: DecimalString | Hidden): string | undefined {
    if (isHidden(amount) || cost === null || toDecimal(cost).lte(0)) return undefined;
    const percent = toDecimal(amount).times(100).div(cost).toFixed(1);
    return t("paybacks.shareOfCost", { percent: formatter.formatPercent(percent) });
  }

  return (
    <>
      <PaybackHeadline payback={payback} />
      <KeyFigures>
        <KeyFigure label={t("paybacks.cost")}>
          <Amount variant="figure" value={cost} />
        </KeyFigure>
        <KeyFigure label={t("paybacks.invoiced")} note={describeShareOfCost(invoiced)}>
          <Amount variant="figure" value={invoiced} />
        </KeyFigure>
        <KeyFigure label={t("paybacks.collected")} note={describeShareOfCost(collected)}>
          <Amount variant="figure" value={collected} />
        </KeyFigure>
      </KeyFigures>
      <ShareBar shares={unitShares.filter((share) => share.weight > 0)} />
      <UnsoldProducts products={products} />
      <Caption>{t("paybacks.basis")}</Caption>
    </>
  );
}

/** Nothing shows before the first receipt, when the orders and their costs matter more. */
export function PaybackSection({ container }: { container: ContainerSummary }): ReactNode {
  const { t } = useTranslation();
  const isAllowed = useCanCall("getContainerPayback");
  const query = useQuery("getContainerPayback", isAllowed ? { id: container.id } : null);
  const listExport = useListExport("getContainerPayback", { id: container.id });
  if (!isAllowed) return null;

  const payback = query.data;
  const hasReceipts = payback?.products.some(
    ({ soldQty, inStockQty, lostQty }) => soldQty + inStockQty + lostQty > 0,
  );
  if (!payback && container.arrivedOn !== null) {
    return (
      <Section title={t("paybacks.title")}>
        <QueryPlaceholder query={query} />
      </Section>
    );
  }
  if (!payback || !hasReceipts) return null;
  return (
    <Section
      title={t("paybacks.title")}
      accessory={payback.isEstimated && <Status tone="warning" label={t("costs.estimated")} />}
      action={listExport.action}
      isPadded
    >
      <PaybackView payback={payback} />
      {listExport.dialog}
    </Section>
  );
}
