import { BANK_FIELDS, type BankDetails } from "@iom/core/rules/bank-check";
import { formatAccountNumber } from "@iom/core/rules/bank-codes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "../../ui/fact";

export function BankFacts({ details }: { details: BankDetails }): ReactNode {
  const { t } = useTranslation();
  const accountNumber = details.accountNumber && formatAccountNumber(details.accountNumber);
  const texts = { ...details, accountNumber };
  return BANK_FIELDS.map((field) => (
    <Fact key={field} label={t(`suppliers.bank.${field}`)}>
      {texts[field]}
    </Fact>
  ));
}
