import { getCountryName } from "@iom/core/locales/countries";
import type { BankCheck, BankDetails, BankField } from "@iom/core/rules/bank-check";
import {
  findForeignBankCountry,
  formatAccountNumber,
  isInvalidIban,
  markDifferences,
} from "@iom/core/rules/bank-codes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/banner";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, RADIUS, SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";

const TONES = {
  same: "success",
  changed: "danger",
  new: "warning",
  unreadable: "warning",
} as const;

interface ComparedValueProps {
  label: string;
  field: BankField;
  value: string | null;
  other: string | null;
}

function ComparedValue({ label, field, value, other }: ComparedValueProps): ReactNode {
  const styles = useStyles();
  const shownValue = field === "accountNumber" ? formatAccountNumber(value ?? "") : (value ?? "");
  return (
    <Stack style={styles.value}>
      <Caption>{label}</Caption>
      <Text selectable>
        {markDifferences(field, shownValue, other ?? "").map(({ text, isDifferent }, index) =>
          isDifferent ? (
            <Text
              key={index}
              variant="strong"
              color="danger"
              testID="bank-difference"
              style={styles.difference}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Stack>
  );
}

interface BankVerdictProps {
  check: BankCheck;
  details: BankDetails;
  supplierCountry: string | null;
  /** False when the details were typed, not read from a proforma. */
  hasDocument: boolean;
  children?: ReactNode;
}

/** How a proforma's bank details compare with the supplier's usual ones. */
export function BankVerdict({
  check,
  details,
  supplierCountry,
  hasDocument,
  children,
}: BankVerdictProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language } = useFormatter();
  const { verdict, usual, changedFields } = check;
  const bankCountry =
    supplierCountry === null ? null : findForeignBankCountry(details, supplierCountry);
  const hasInvalidIban = isInvalidIban(details.accountNumber);
  const tone = verdict === "same" && hasInvalidIban ? "warning" : TONES[verdict];
  const title =
    verdict === "unreadable" && !hasDocument
      ? t("suppliers.noAccountEntered")
      : t(`suppliers.verdict.${verdict}`);

  return (
    <Banner tone={tone} title={title}>
      {verdict !== "same" && <Text>{t(`suppliers.verdictHint.${verdict}`)}</Text>}
      {usual &&
        changedFields.map((field) => (
          <Stack key={field} gap="xs" style={styles.field}>
            <Caption color="text">{t(`suppliers.bank.${field}`)}</Caption>
            <Row gap="xs" align="stretch" wrap>
              <ComparedValue
                label={t("suppliers.bank.usual")}
                field={field}
                value={usual[field]}
                other={details[field]}
              />
              <ComparedValue
                label={t("suppliers.bank.onProforma")}
                field={field}
                value={details[field]}
                other={usual[field]}
              />
            </Row>
          </Stack>
        ))}
      {bankCountry !== null && supplierCountry !== null && (
        <Text variant="strong">
          {t("suppliers.bank.foreignCountry", {
            bankCountry: getCountryName(bankCountry, language),
            supplierCountry: getCountryName(supplierCountry, language),
          })}
        </Text>
      )}
      {hasInvalidIban && <Text variant="strong">{t("suppliers.bank.invalidIban")}</Text>}
      {children}
    </Banner>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { paddingVertical: SPACE.xs },
  value: {
    flexGrow: 1,
    flexBasis: 200,
    padding: SPACE.sm,
    borderRadius: RADIUS,
    backgroundColor: colors.background,
  },
  difference: { textDecorationLine: "underline", backgroundColor: colors.dangerSurface },
}));
