import { groupBy, listUnique } from "@iom/core/collections";
import type { CostEntry, CostSheet, CostSheetLine, CostSheetOrder } from "@iom/core/contract/costs";
import { omitHidden } from "@iom/core/permissions";
import type { CostBasis } from "@iom/core/rules/cost-sharing";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall } from "../../data/member";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import type { OptionalAction } from "../../ui/action";
import { Button } from "../../ui/button";
import { Row } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { SPACE } from "../../ui/theme";
import { RateDialog } from "../rates/rate-dialog";
import { useRateText } from "../rates/use-rate-text";

const MAX_GAP_COUNT = 5;

interface NoteProps {
  text: string;
  isWarning?: boolean;
  action?: OptionalAction;
}

interface BillNoteProps {
  textKey: "costs.estimatedBills" | "costs.billsAtReferenceRate";
  entries: readonly CostEntry[];
}

function Note({ text, isWarning, action }: NoteProps): ReactNode {
  return (
    <Row gap="md" justify="space-between" style={{ paddingTop: SPACE.sm }}>
      <Caption color={isWarning ? "warning" : "textMuted"}>{text}</Caption>
      {action && <Button {...action} />}
    </Row>
  );
}

/** Names each line that lacks a measure, and leads to the form that holds it. */
function MeasureNotes({ lines }: Pick<CostSheet, "lines">): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [isExpanded, setIsExpanded] = useState(false);
  const gaps = lines.flatMap((line) => line.missingMeasures.map((measure) => ({ line, measure })));
  const shownGaps = isExpanded ? gaps : gaps.slice(0, MAX_GAP_COUNT);

  function openForm(line: CostSheetLine, measure: CostBasis): void {
    const isOnProduct = measure === "weight" || measure === "duty";
    navigator.open(
      isOnProduct ? toRecord("EditProduct", line.productId) : toRecord("EditImport", line.importId),
    );
  }

  return (
    <>
      {shownGaps.map(({ line, measure }) => (
        <Note
          key={line.id + measure}
          text={t(`costs.missing.${measure}`, { name: line.name })}
          action={{ label: t("costs.complete"), onPress: () => openForm(line, measure) }}
          isWarning
        />
      ))}
      {shownGaps.length < gaps.length && (
        <Button variant="quiet" label={t("common.showMore")} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

/** `orders` share a currency and a rate date, and so a reference rate. */
function RateNote({ orders }: { orders: [CostSheetOrder, ...CostSheetOrder[]] }): ReactNode {
  const { currency, referenceRate, rateDate } = orders[0];
  const refs = orders.map((order) => order.ref).join(", ");
  const { t } = useTranslation();
  const getRateText = useRateText();
  const canType = useCanCall("setRate");
  const [isTyping, setIsTyping] = useState(false);

  const needsRate = !referenceRate || referenceRate.isStale;
  return (
    <>
      <Note
        text={
          referenceRate
            ? t("costs.orderRate", { refs, currency, rate: getRateText(referenceRate) })
            : t("costs.missing.rate", { currency })
        }
        isWarning={needsRate}
        action={
          needsRate && canType && { label: t("rates.type"), onPress: () => setIsTyping(true) }
        }
      />
      {isTyping && (
        <RateDialog draft={{ currency, date: rateDate }} onClose={() => setIsTyping(false)} />
      )}
    </>
  );
}

function BillNote({ textKey, entries }: BillNoteProps): ReactNode {
  const { t } = useTranslation();
  const types = listUnique(entries.map((entry) => t(`costs.type.${entry.type}`))).join(", ");
  return entries.length > 0 && <Note text={t(textKey, { types })} />;
}

/** Says what makes the sheet incomplete or estimated, with a way to put it right. */
export function CostNotes({ sheet }: { sheet: CostSheet }): ReactNode {
  const entries = omitHidden(sheet.entries) ?? [];
  const estimates = entries.filter((entry) => entry.isEstimate);
  const unconvertedBills = entries.filter((entry) => !entry.isEstimate && entry.referenceRate);
  const unconvertedOrders = sheet.orders.filter(
    (order) => order.referenceRate || order.rate === null,
  );
  const ordersByRate = groupBy(unconvertedOrders, (order) => `${order.currency} ${order.rateDate}`);
  return (
    <>
      <MeasureNotes lines={sheet.lines} />
      <BillNote textKey="costs.estimatedBills" entries={estimates} />
      <BillNote textKey="costs.billsAtReferenceRate" entries={unconvertedBills} />
      {[...ordersByRate].map(([key, orders]) => (
        <RateNote key={key} orders={orders} />
      ))}
    </>
  );
}
