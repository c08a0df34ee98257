import { SplitFields } from "@iom/core/contract/imports";
import type { Lot } from "@iom/core/contract/receipts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import type { RouteProps } from "../../navigation/routes";
import { useScreenPosition } from "../../navigation/use-screen-position";
import { FormScreen } from "../../ui/form/form-screen";
import { LineEditor, type LineColumn } from "../../ui/form/line-editor";
import { NumberField } from "../../ui/form/number-field";
import { useForm } from "../../ui/form/use-form";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { ContainerField } from "../containers/container-field";
import { useCartonText } from "../products/use-carton-text";
import { OutstandingLotsLoader, type OutstandingLots } from "./outstanding-lots";
import { useLotLocation } from "./use-lot-location";

function SplitForm({
  order,
  lots,
  containerId,
}: OutstandingLots & { containerId?: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getCartonText = useCartonText();
  const getLocation = useLotLocation(order);
  const { goBack } = useScreenPosition();
  const form = useForm({
    schema: SplitFields,
    initialValues: { containerId, lines: lots.map((lot) => ({ lotId: lot.id, qty: null })) },
    onSubmit: (fields) => writes.splitImport({ ...fields, id: order.id }).then(goBack),
  });
  const { control } = form;

  function fillAllUnits(): void {
    for (const [index, lot] of lots.entries()) {
      form.setValue(`lines.${index}.qty`, lot.outstandingQty, { shouldDirty: true });
    }
  }

  const columns: LineColumn<Lot>[] = [
    { title: t("products.one"), flex: 2, compact: "hidden", renderValue: (lot) => lot.name },
    {
      title: t("common.quantity"),
      flex: 2,
      compact: "fullWidth",
      renderValue: ({ outstandingQty: qty, unitsPerCarton }) =>
        getCartonText({ qty, unitsPerCarton }) ?? formatter.formatNumber(qty),
    },
    { title: t("imports.splitSource"), renderValue: getLocation },
    {
      title: t("imports.splitQty"),
      width: 128,
      align: "right",
      field: "qty",
      renderField: ({ index, label }) => (
        <NumberField control={control} name={`lines.${index}.qty`} kind="integer" label={label} />
      ),
    },
  ];

  return (
    <FormScreen
      title={t("imports.split")}
      subtitle={order.ref}
      form={form}
      submitAction={{ label: t("imports.splitConfirm") }}
      actions={[{ label: t("imports.splitAll"), onPress: fillAllUnits }]}
      isFullWidth
    >
      <Text color="textMuted">{t("imports.splitHint")}</Text>
      <Stack style={{ maxWidth: 400 }}>
        <ContainerField control={control} name="containerId" label={t("imports.splitTarget")} />
      </Stack>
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

export function SplitImportScreen({ route }: RouteProps<"SplitImport">): ReactNode {
  const { t } = useTranslation();
  const { id, containerId } = route.params;
  return (
    <OutstandingLotsLoader
      importId={id}
      title={t("imports.split")}
      renderForm={(outstanding) => <SplitForm {...outstanding} containerId={containerId} />}
    />
  );
}
