import type { PaymentDraft } from "@iom/core/contract/payment-drafts";
import { getCountryName } from "@iom/core/locales/countries";
import { getMinorUnitDigits } from "@iom/core/money/currency";
import { formatAccountNumber } from "@iom/core/rules/bank-codes";
import type { Payee } from "@iom/core/rules/payee";
import { isSepaTransfer } from "@iom/core/rules/transfer-formats";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { runAction } from "../../ui/action";
import { IconButton } from "../../ui/button";
import { CopyIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { showToast } from "../../ui/toast";
import { useFormatter } from "../../ui/use-formatter";

interface TransferField {
  label: string;
  /** What is copied: a bank's form takes no spaces in a number. */
  value: string;
  shownValue?: string;
}

/** What a bank's transfer form asks for, each field with its copy button. */
export function TransferFields({ draft, payee }: { draft: PaymentDraft; payee: Payee }): ReactNode {
  const { amount, currency } = draft;
  const { accountNumber } = payee;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();

  const scale = getMinorUnitDigits(currency);
  const fields: TransferField[] = [
    { label: t("suppliers.bank.beneficiary"), value: payee.beneficiary },
    {
      label: t("common.country"),
      value: getCountryName(draft.supplierCountry, formatter.language),
    },
    {
      label: t("suppliers.bank.accountNumber"),
      value: accountNumber,
      shownValue: formatAccountNumber(accountNumber),
    },
    { label: t("suppliers.bank.swift"), value: payee.swift ?? "" },
    {
      label: t("common.amount"),
      value: formatter.formatEditableNumber(amount, scale),
      shownValue: formatter.formatNumber(amount, scale),
    },
    { label: t("common.currency"), value: currency },
    { label: t("paymentDrafts.reference"), value: draft.reference },
  ].filter(({ value }) => value !== "");

  async function copyText(text: string): Promise<void> {
    const isCopied = await setStringAsync(text);
    showToast({ text: t(isCopied ? "paymentDrafts.copied" : "paymentDrafts.notCopied") });
  }

  return (
    <Section
      title={t(
        isSepaTransfer(accountNumber, currency)
          ? "paymentDrafts.sepa"
          : "paymentDrafts.international",
      )}
      action={{
        label: t("paymentDrafts.copyAll"),
        onPress: () => copyText(fields.map(({ label, value }) => `${label}\t${value}`).join("\n")),
      }}
    >
      {fields.map(({ label, value, shownValue = value }) => (
        <Row key={label} gap="md" style={styles.row}>
          <Stack grow>
            <Caption>{label}</Caption>
            <Text selectable>{shownValue}</Text>
          </Stack>
          <IconButton
            label={t("paymentDrafts.copy", { label })}
            icon={CopyIcon}
            onPress={() => void runAction(() => copyText(value))}
          />
        </Row>
      ))}
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: SPACE.sm, borderBottomWidth: 1, borderColor: colors.border },
}));
