import type { PaymentFields } from "@iom/core/contract/payments";
import type { SalesDocSummary } from "@iom/core/contract/sales-docs";
import { getMinorUnitDigits } from "@iom/core/money/currency";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCompany } from "../../data/member";
import { IsInTableContext } from "../../ui/form/field";
import { NumberField } from "../../ui/form/number-field";
import type { ControlOf } from "../../ui/form/use-form";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { useDueText } from "./use-due-text";

const FIELD_WIDTH = 112;

export type PayableInvoice = Pick<SalesDocSummary, "id" | "number" | "dueOn"> & {
  balance: DecimalString;
};

interface AllocationFieldsProps {
  control: ControlOf<typeof PaymentFields>;
  invoices: readonly PayableInvoice[];
}

export function AllocationFields({ control, invoices }: AllocationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getDueText = useDueText();
  const { baseCurrency } = useCompany();

  function renderInvoice({ id, number, dueOn, balance }: PayableInvoice, index: number): ReactNode {
    const isDeduction = toDecimal(balance).lt(0);
    const timing = isDeduction ? t("payments.toDeduct") : getDueText(dueOn);
    return (
      <Row key={id} gap="md" align="flex-start">
        <Stack grow>
          <Text variant="strong">{number}</Text>
          <Caption>{`${formatter.formatMoney(balance, baseCurrency)} · ${timing}`}</Caption>
        </Stack>
        <View style={{ width: FIELD_WIDTH }}>
          <NumberField
            control={control}
            name={`allocations.${index}.amount`}
            kind={isDeduction ? "signed" : "decimal"}
            minScale={getMinorUnitDigits(baseCurrency)}
            label={number ?? ""}
          />
        </View>
      </Row>
    );
  }

  return (
    <Section title={t("payments.allocations")} isPadded>
      <IsInTableContext value>{invoices.map(renderInvoice)}</IsInTableContext>
    </Section>
  );
}
