import { sumIntegers } from "@iom/core/collections";
import { ReceiptFields, type Lot } from "@iom/core/contract/receipts";
import { randomUUID } from "expo-crypto";
import { useRef, useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import type { RouteProps } from "../../navigation/routes";
import { useScreenPosition } from "../../navigation/use-screen-position";
import { FormScreen } from "../../ui/form/form-screen";
import { LineEditor, type LineColumn } from "../../ui/form/line-editor";
import { NumberField } from "../../ui/form/number-field";
import { useFieldEdits } from "../../ui/form/use-field-edits";
import { useForm, type ControlOf } from "../../ui/form/use-form";
import { showWriteOutcome } from "../../ui/show-write-outcome";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { OutstandingLotsLoader, type OutstandingLots } from "../imports/outstanding-lots";
import { useLotLocation } from "../imports/use-lot-location";
import { useCartonText } from "../products/use-carton-text";
import { listDeliveredLots } from "./delivered-lots";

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

function ReceiveForm({ order, lots }: OutstandingLots): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getCartonText = useCartonText();
  const { goBack } = useScreenPosition();
  const disabledReason = useDisabledReason("receiveImport");
  const [receiptId] = useState(randomUUID);
  const getLocation = useLotLocation(order);
  const isSplit = lots.some((lot) => lot.containerId !== lots[0].containerId);
  const getTitle = (lot: Lot): string => (isSplit ? `${lot.name} · ${getLocation(lot)}` : lot.name);
  const deliveredLots = new Set(listDeliveredLots({ order, lots }));
  const form = useForm({
    schema: ReceiptFields,
    initialValues: {
      lines: lots.map((lot) => ({
        lotId: lot.id,
        goodQty: deliveredLots.has(lot) ? lot.outstandingQty : 0,
        damagedQty: 0,
        missingQty: 0,
      })),
    },
    async onSubmit({ lines }) {
      const outcome = await writes.receiveImport({ id: receiptId, importId: order.id, lines });
      showWriteOutcome(outcome, { text: t("receipts.done") });
      goBack();
    },
  });
  const { control } = form;

  // A good quantity that was typed is a count, and the rest of its lot is still to come.
  const countedIndexes = useRef(new Set<number>());
  useFieldEdits(form, (name) => {
    const index = Number(name.split(".")[1]);
    const lot = lots[index];
    if (name.endsWith("goodQty")) countedIndexes.current.add(index);
    if (!lot || !deliveredLots.has(lot) || countedIndexes.current.has(index)) return;

    const line = form.getValues(`lines.${index}`);
    const lostQty = (Number(line?.damagedQty) || 0) + (Number(line?.missingQty) || 0);
    form.setValue(`lines.${index}.goodQty`, Math.max(lot.outstandingQty - lostQty, 0));
  });

  const columns: LineColumn<Lot>[] = [
    { title: t("products.one"), flex: 2, compact: "hidden", renderValue: getTitle },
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
      subtitle={order.ref}
      form={form}
      submitAction={{ label: t("receipts.confirm"), disabledReason }}
      isFullWidth
    >
      <Text color="textMuted">{t("receipts.hint")}</Text>
      <LineEditor form={form} name="lines" lines={lots} columns={columns} getLineTitle={getTitle} />
    </FormScreen>
  );
}

export function ReceiveScreen({ route }: RouteProps<"ReceiveImport">): ReactNode {
  const { t } = useTranslation();
  return (
    <OutstandingLotsLoader
      importId={route.params.id}
      title={t("receipts.receive")}
      renderForm={(outstanding) => <ReceiveForm {...outstanding} />}
    />
  );
}
