import type { Currency } from "@iom/core/money/currency";
import { sumDecimals, toDecimal } from "@iom/core/money/decimal";
import type { AccountStatement } from "@iom/reader/statements/statement";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { Table } from "../../ui/list/table";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

const PAGE_LINE_COUNT = 25;

interface PreviewProps {
  statement: AccountStatement;
  currency: Currency;
}

export function StatementTotals({ statement, currency }: PreviewProps): ReactNode {
  const { lines, skippedLineCount, balanceGap } = statement;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const amounts = lines.map((line) => toDecimal(line.amount));
  const dates = lines.map((line) => line.date).sort();
  const period = [...new Set([...dates.slice(0, 1), ...dates.slice(-1)])];
  const gap = balanceGap === null ? null : toDecimal(balanceGap).abs();

  return (
    <Stack gap="lg">
      <KeyFigures>
        <KeyFigure label={t("statements.credits")}>
          <Amount
            variant="figure"
            value={sumDecimals(amounts.filter((amount) => amount.gt(0)))}
            currency={currency}
          />
        </KeyFigure>
        <KeyFigure label={t("statements.debits")}>
          <Amount
            variant="figure"
            value={sumDecimals(amounts.filter((amount) => amount.lt(0)))}
            currency={currency}
          />
        </KeyFigure>
      </KeyFigures>
      <Text>
        {[
          t("statements.lineCount", { count: lines.length }),
          period.map((date) => formatter.formatDate(date)).join(" – "),
          skippedLineCount > 0 && t("statements.skipped", { count: skippedLineCount }),
        ]
          .filter(Boolean)
          .join(" · ")}
      </Text>
      {gap?.eq(0) && <Banner tone="success" title={t("statements.balanced")} />}
      {gap?.gt(0) && (
        <Banner
          tone="warning"
          title={t("statements.unbalanced", { amount: formatter.formatMoney(gap, currency) })}
        >
          <Text>{t("statements.unbalancedHint")}</Text>
        </Banner>
      )}
    </Stack>
  );
}

export function StatementLines({ statement: { lines }, currency }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [shownCount, setShownCount] = useState(PAGE_LINE_COUNT);
  const items = lines.slice(0, shownCount).map((line, index) => ({ ...line, id: String(index) }));
  return (
    <Section title={t("statements.lines")}>
      <Table
        items={items}
        columns={[
          {
            title: t("common.date"),
            width: 110,
            slot: "subtitle",
            render: (line) => formatter.formatDate(line.date),
          },
          {
            title: t("statements.role.reference"),
            flex: 4,
            slot: "title",
            render: ({ counterparty, reference }) =>
              counterparty && !reference.includes(counterparty)
                ? `${counterparty} ${reference}`
                : reference,
          },
          {
            title: t("common.amount"),
            width: 130,
            align: "right",
            slot: "value",
            render: (line) => <Amount value={line.amount} currency={currency} />,
          },
        ]}
      />
      {shownCount < lines.length && (
        <Button
          variant="quiet"
          label={t("common.showMore")}
          onPress={() => setShownCount(shownCount + PAGE_LINE_COUNT)}
        />
      )}
    </Section>
  );
}
