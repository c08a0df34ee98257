import { BANK_FIELDS, type BankDetails } from "@iom/core/rules/bank-check";
import { formatAccountNumber } from "@iom/core/rules/bank-codes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "../../ui/fact";

/** The account's label is short, so that a whole IBAN fits beside it on a phone. */
const LABEL_KEYS = {
  accountNumber: "suppliers.bank.account",
  swift: "suppliers.bank.swift",
  beneficiary: "suppliers.bank.beneficiary",
} as const;

export function BankFacts({ details }: { details: BankDetails }): ReactNode {
  const { t } = useTranslation();
  const accountNumber = details.accountNumber && formatAccountNumber(details.accountNumber);
  const texts = { ...details, accountNumber };
  return BANK_FIELDS.map((field) => (
    <Fact key={field} label={t(LABEL_KEYS[field])}>
      {texts[field]}
    </Fact>
  ));
}
