import type { MatchSuggestion } from "@iom/core/contract/bank-lines";
import { getMinorUnitDigits, type Currency } from "@iom/core/money/currency";
import { toDecimal } from "@iom/core/money/decimal";
import { isTypedPayment, overpaysInvoice } from "@iom/core/rules/bank/match-targets";
import { getPartCurrency } from "@iom/core/rules/bank/transfer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Action } from "../../ui/action";
import { IconButton } from "../../ui/button";
import { IsInTableContext } from "../../ui/form/field";
import { NumberField } from "../../ui/form/number-field";
import { XIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { MatchTotals } from "./match-totals";
import type { MatchForm } from "./use-match-form";
import { useMatchText } from "./use-match-text";

type Part = MatchSuggestion["parts"][number];

interface AmountRowProps {
  match: MatchForm;
  name: "fee" | `parts.${number}.amount`;
  label: string;
  notes?: readonly string[];
  warning?: string;
  currency: Currency;
  onRemove?: () => void;
}

function AmountRow({ match, notes, currency, onRemove, ...field }: AmountRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap align="flex-start" justify="flex-end" style={styles.row}>
      <Row align="flex-start" gap="xs" style={[styles.label, notes && styles.longLabel]}>
        <Stack grow justify="center" style={styles.text}>
          <Text>{field.label}</Text>
          {notes?.map((note) => (
            <Caption key={note}>{note}</Caption>
          ))}
        </Stack>
        {onRemove && (
          <IconButton
            label={t("common.removeLine", { line: field.label })}
            icon={XIcon}
            onPress={onRemove}
          />
        )}
      </Row>
      <View style={styles.field}>
        <NumberField
          {...field}
          control={match.form.control}
          kind="decimal"
          suffix={currency}
          minScale={getMinorUnitDigits(currency)}
        />
      </View>
    </Row>
  );
}

interface MatchPartsProps {
  match: MatchForm;
  addAction: Action;
}

export function MatchParts({ match, addAction }: MatchPartsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getTargetTitle, describeTarget } = useMatchText();
  const { transfer, parts } = match;

  function describeExcess({ target, amount }: Part): string | undefined {
    const { kind, balance, currency } = target;
    const excess = toDecimal(amount ?? 0).minus(balance);
    if (overpaysInvoice(target, amount)) {
      return t("payments.overpaid", { amount: formatter.formatMoney(excess, currency) });
    }
    if (kind !== "import" || excess.lte(0)) return undefined;
    return t("matching.overpaid", { amount: formatter.formatMoney(balance, currency) });
  }

  function renderPart(part: Part, index: number): ReactNode {
    const { target } = part;
    const hints = isTypedPayment(target) ? [t("matching.linkHint")] : [];
    return (
      <AmountRow
        key={`${index}/${target.id}`}
        match={match}
        name={`parts.${index}.amount`}
        label={getTargetTitle(target)}
        notes={[describeTarget(target), ...hints]}
        warning={describeExcess(part)}
        currency={getPartCurrency(transfer, target)}
        onRemove={() => match.removeTarget(target)}
      />
    );
  }

  return (
    <Section title={t("matching.parts")} action={addAction}>
      <IsInTableContext value>
        {parts.map(renderPart)}
        <AmountRow
          match={match}
          name="fee"
          label={t("matching.feeInside")}
          currency={transfer.currency}
        />
      </IsInTableContext>
      <MatchTotals match={match} />
    </Section>
  );
}

const useStyles = createStyles(({ colors, controlHeight }) => ({
  row: {
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  label: { flexGrow: 1, flexBasis: 120 },
  longLabel: { flexBasis: 280 },
  text: { minHeight: controlHeight },
  field: { width: 160 },
}));
