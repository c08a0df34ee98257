import type { BankCheck, BankDetails } from "@iom/core/rules/bank-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/banner";
import { Fact } from "../../ui/fact";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

const TONES = {
  same: "success",
  changed: "danger",
  new: "warning",
  unreadable: "warning",
} as const;

/** How a proforma's bank details compare with the supplier's usual ones. */
export function BankVerdict({
  check,
  details,
}: {
  check: BankCheck;
  details: BankDetails;
}): ReactNode {
  const { t } = useTranslation();
  const { verdict, usual, changedFields } = check;
  return (
    <Banner tone={TONES[verdict]} title={t(`suppliers.verdict.${verdict}`)}>
      {verdict !== "same" && <Text>{t(`suppliers.verdictHint.${verdict}`)}</Text>}
      {changedFields.map((field) => (
        <Stack key={field}>
          <Text variant="strong">{t(`suppliers.bank.${field}`)}</Text>
          <Fact label={t("suppliers.bank.usual")}>{usual?.[field]}</Fact>
          <Fact label={t("suppliers.bank.onProforma")}>{details[field]}</Fact>
        </Stack>
      ))}
    </Banner>
  );
}
