import type { BankLineDetails } from "@iom/core/contract/bank-lines";
import { toDecimal } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Columns } from "../../ui/columns";
import { Fact } from "../../ui/fact";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Status } from "../../ui/status";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { HistorySection } from "../audit/record-history";
import { hasMatches } from "./has-matches";
import { LineAmount } from "./line-amount";
import { LineMatches } from "./line-matches";
import { LineProof } from "./line-proof";

const STATUS_TONES = { unmatched: "warning", matched: "success", set_aside: undefined } as const;

function LineFacts({ line }: { line: BankLineDetails }): ReactNode {
  const { accountName, currency, foreignAmount, foreignCurrency, fxRate, fees } = line;
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Section title={t("common.details")}>
      <Fact label={t("bank.account")}>{accountName}</Fact>
      <Fact label={t("matching.sent")}>
        {foreignAmount && foreignCurrency && formatter.formatMoney(foreignAmount, foreignCurrency)}
      </Fact>
      <Fact label={t("matching.bankRate")}>{fxRate && formatter.formatRate(fxRate)}</Fact>
      <Fact label={t("matching.fees")}>
        {fees && toDecimal(fees).gt(0) && formatter.formatMoney(fees, currency)}
      </Fact>
    </Section>
  );
}

interface LineLayoutProps {
  line: BankLineDetails;
  children?: ReactNode;
}

/** The line as the bank gave it and what it is matched with, around the editor if any. */
export function LineLayout({ line, children }: LineLayoutProps): ReactNode {
  const { t } = useTranslation();
  const aside = (
    <>
      <LineFacts line={line} />
      <LineProof line={line} />
    </>
  );
  return (
    <Stack gap="xl">
      <Stack gap="xs">
        <Row gap="lg">
          <LineAmount line={line} variant="figure" />
          <Status tone={STATUS_TONES[line.status]} label={t(`matching.status.${line.status}`)} />
        </Row>
        <Text selectable>{line.reference}</Text>
      </Stack>
      <Columns aside={aside}>
        {hasMatches(line) && <LineMatches line={line} />}
        {children}
      </Columns>
      <HistorySection kind="bank_lines" recordId={line.id} />
    </Stack>
  );
}
