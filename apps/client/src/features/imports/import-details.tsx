import type { Import } from "@iom/core/contract/imports";
import { isHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextLink } from "../../navigation/link";
import { toRecord } from "../../navigation/routes";
import { HIDDEN_TEXT } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";
import { BankFacts } from "../suppliers/bank-facts";

export function ImportDetails({ order }: { order: Import }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { depositPct } = order;
  return (
    <Section title={t("common.details")}>
      <Fact label={t("suppliers.one")}>
        <TextLink to={toRecord("Supplier", order.supplierId)}>{order.supplierName}</TextLink>
      </Fact>
      <Fact label={t("imports.incoterm")}>{order.incoterm}</Fact>
      <Fact label={t("imports.deposit")}>
        {isHidden(depositPct) ? HIDDEN_TEXT : depositPct && formatter.formatPercent(depositPct)}
      </Fact>
      <BankFacts details={order.bank} />
    </Section>
  );
}
