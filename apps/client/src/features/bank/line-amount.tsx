import type { BankLine } from "@iom/core/contract/bank-lines";
import { toDecimal } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { Text, type TextVariant } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

export function LineAmount({
  line,
  variant,
}: {
  line: BankLine;
  variant?: TextVariant;
}): ReactNode {
  const text = useFormatter().formatMoney(line.amount, line.currency);
  const isCredit = toDecimal(line.amount).gt(0);
  return (
    <Text variant={variant} color={isCredit ? "success" : "text"}>
      {isCredit ? `+${text}` : text}
    </Text>
  );
}
