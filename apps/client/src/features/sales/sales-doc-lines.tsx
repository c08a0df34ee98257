import type { SalesDoc, SalesLine } from "@iom/core/contract/sales-docs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toRecord } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { BelowFold } from "../../ui/below-fold";
import type { Column } from "../../ui/list/columns";
import { Table } from "../../ui/list/table";
import { Section } from "../../ui/section";
import { Caption, Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { SettlementFacts } from "../payments/invoice-settlement";
import { useCartonText } from "../products/use-carton-text";
import { DocFooter } from "./doc-footer";
import { MarginAmount } from "./margin-amount";
import { TotalFacts } from "./sales-totals";
import { UnitPrice } from "./unit-price";

export function SalesDocLines({ doc }: { doc: SalesDoc }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getCartonText = useCartonText();

  function renderDescription(line: SalesLine): ReactNode {
    const reason =
      line.productId && line.creditReason && t(`creditNotes.reasons.${line.creditReason}`);
    const details = [line.sku, getCartonText(line), reason].filter(Boolean);
    return (
      <>
        <Text variant="strong">{line.description}</Text>
        {details.length > 0 && <Caption>{details.join(" · ")}</Caption>}
      </>
    );
  }

  const columns: (Column<SalesLine> | false)[] = [
    { title: t("sales.description"), flex: 1.5, slot: "title", render: renderDescription },
    {
      title: t("common.quantity"),
      width: 60,
      align: "right",
      slot: "detail",
      render: (line) => formatter.formatNumber(line.qty),
    },
    {
      title: t("sales.unitPrice"),
      width: 90,
      align: "right",
      slot: "detail",
      render: (line) => <UnitPrice {...line} />,
    },
    {
      title: t("sales.stockLeft"),
      width: 76,
      align: "right",
      slot: "detail",
      render: ({ onHand }) => onHand !== null && formatter.formatNumber(onHand),
    },
    !doc.isConverted && {
      title: t("sales.margin"),
      width: 100,
      align: "right",
      slot: "detail",
      render: ({ margin }) => margin && <MarginAmount margin={margin} />,
    },
    {
      title: t("sales.lineNet"),
      width: 92,
      align: "right",
      slot: "value",
      render: (line) => <Amount value={line.net} />,
    },
  ];
  return (
    <Section title={t("common.lines")}>
      <Table
        items={doc.lines}
        columns={columns.filter((column) => column !== false)}
        getTarget={({ productId }) => (productId ? toRecord("Product", productId) : undefined)}
      />
      <BelowFold>
        <DocFooter notes={doc.notes !== null && <Text color="textMuted">{doc.notes}</Text>}>
          <TotalFacts totals={doc} vatTreatment={doc.vatTreatment} />
          <SettlementFacts invoice={doc} />
        </DocFooter>
      </BelowFold>
    </Section>
  );
}
