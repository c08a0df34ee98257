import { sumIntegers } from "@iom/core/collections";
import { ReceiptFields, type Lot } from "@iom/core/contract/receipts";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { useSnapshot } from "../../data/use-query";
import { writes } from "../../data/writes";
import type { RouteProps } from "../../navigation/routes";
import { useScreenPosition } from "../../navigation/use-screen-position";
import { FormScreen } from "../../ui/form/form-screen";
import { LineEditor, type LineColumn } from "../../ui/form/line-editor";
import { NumberField } from "../../ui/form/number-field";
import { useForm, type ControlOf } from "../../ui/form/use-form";
import { LoadingScreen } from "../../ui/loading-screen";
import { Text } from "../../ui/text";
import { showToast } from "../../ui/toast";
import { useFormatter } from "../../ui/use-formatter";
import { useCartonText } from "../products/use-carton-text";

const CONDITIONS = ["good", "damaged", "missing"] as const;

interface RemainderProps {
  control: ControlOf<typeof ReceiptFields>;
  lot: Lot;
  index: number;
}

function Remainder({ control, lot, index }: RemainderProps): ReactNode {
  const formatter = useFormatter();
  const line = useWatch({ control, name: `lines.${index}` });
  const quantities = CONDITIONS.map((condition) => Number(line?.[`${condition}Qty`]) || 0);
  const remainder = lot.outstandingQty - sumIntegers(quantities);
  return (
    <Text color={remainder === 0 ? "textMuted" : "warning"}>
      {formatter.formatNumber(remainder)}
    </Text>
  );
}

function ReceiveForm({ importId, lots }: { importId: string; lots: readonly Lot[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getCartonText = useCartonText();
  const { goBack } = useScreenPosition();
  const disabledReason = useDisabledReason("receiveImport");
  const [receiptId] = useState(randomUUID);
  const form = useForm({
    schema: ReceiptFields,
    initialValues: {
      lines: lots.map((lot) => ({
        lotId: lot.id,
        goodQty: lot.outstandingQty,
        damagedQty: 0,
        missingQty: 0,
      })),
    },
    async onSubmit({ lines }) {
      const outcome = await writes.receiveImport({ id: receiptId, importId, lines });
      showToast({ text: t(outcome === "saved" ? "receipts.done" : "outbox.queued") });
      goBack();
    },
  });
  const { control } = form;

  const columns: LineColumn<Lot>[] = [
    { title: t("products.one"), flex: 2, compact: "hidden", renderValue: (lot) => lot.name },
    {
      title: t("receipts.expected"),
      flex: 2,
      compact: "fullWidth",
      renderValue: ({ outstandingQty: qty, unitsPerCarton }) =>
        getCartonText({ qty, unitsPerCarton }) ?? formatter.formatNumber(qty),
    },
    ...CONDITIONS.map((condition): LineColumn<Lot> => ({
      title: t(`receipts.${condition}`),
      width: 96,
      align: "right",
      field: `${condition}Qty`,
      renderField: ({ index, label }) => (
        <NumberField
          control={control}
          name={`lines.${index}.${condition}Qty`}
          kind="integer"
          label={label}
        />
      ),
    })),
    {
      title: t("receipts.toCome"),
      width: 96,
      align: "right",
      renderValue: (lot, index) => <Remainder control={control} lot={lot} index={index} />,
    },
  ];

  return (
    <FormScreen
      title={t("receipts.receive")}
      form={form}
      submitAction={{ label: t("receipts.confirm"), disabledReason }}
      isFullWidth
    >
      <Text color="textMuted">{t("receipts.hint")}</Text>
      <LineEditor
        form={form}
        name="lines"
        lines={lots}
        columns={columns}
        getLineTitle={(lot) => lot.name}
      />
    </FormScreen>
  );
}

export function ReceiveScreen({ route }: RouteProps<"ReceiveImport">): ReactNode {
  const { t } = useTranslation();
  const importId = route.params.id;
  const query = useSnapshot("listLots", { importId });
  if (!query.data) return <LoadingScreen title={t("receipts.receive")} query={query} />;
  return (
    <ReceiveForm importId={importId} lots={query.data.filter((lot) => lot.outstandingQty > 0)} />
  );
}
