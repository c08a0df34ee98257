import { BANK_FIELDS, type BankDetails } from "@iom/core/rules/bank-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "../../ui/fact";

export function BankFacts({ details }: { details: BankDetails }): ReactNode {
  const { t } = useTranslation();
  return BANK_FIELDS.map((field) => (
    <Fact key={field} label={t(`suppliers.bank.${field}`)}>
      {details[field]}
    </Fact>
  ));
}
