import { indexById } from "@iom/core/collections";
import { OrderFields } from "@iom/core/contract/orders";
import type { ProductSummary } from "@iom/core/contract/products";
import { addDays } from "@iom/core/dates";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDisabledReason, useToday } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import type { RouteProps } from "../../navigation/routes";
import { useLeaveForm } from "../../navigation/use-leave-form";
import { DateField } from "../../ui/form/date-field";
import { FieldRow } from "../../ui/form/field";
import { FormScreen } from "../../ui/form/form-screen";
import { NotesField } from "../../ui/form/notes-field";
import { RecordPicker } from "../../ui/form/record-picker";
import { useForm, type DraftOf, type Form } from "../../ui/form/use-form";
import { StoreField } from "../stores/store-field";
import { OrderLineEditor } from "./order-line-editor";

const HEADER_MAX_WIDTH = 640;

function NewOrderLines({ form }: { form: Form<DraftOf<typeof OrderFields>> }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });
  const [isPicking, setIsPicking] = useState(false);
  const [pickedProducts, setPickedProducts] = useState<readonly ProductSummary[]>([]);
  const products = indexById(pickedProducts);
  const request = {
    storeId: useWatch({ control, name: "storeId" }),
    productIds: [...products.keys()],
  };
  const offers = indexById(useQuery("findOffers", request, { keepPreviousData: true }).data ?? []);

  const lines = fields.flatMap(({ id, productId }) => {
    const product = products.get(productId ?? "");
    if (!product) return [];
    const { name, sku, unitsPerCarton, available } = product;
    const price = offers.get(product.id)?.price ?? null;
    return {
      id,
      name,
      details: sku,
      unitsPerCarton: unitsPerCarton ?? 1,
      available,
      price,
      isPriceFrozen: false,
      isNew: true,
    };
  });

  function addProduct(product: ProductSummary): void {
    const qty = product.unitsPerCarton ?? 1;
    setPickedProducts([...pickedProducts, product]);
    // The cartons field, where there is one, takes the focus by itself.
    append({ productId: product.id, qty, unitPrice: null }, { shouldFocus: qty === 1 });
  }

  const notes = <NotesField control={control} name="notes" hint={t("orders.notesHint")} />;
  const addAction = { label: t("sales.addProduct"), onPress: () => setIsPicking(true) };
  return (
    <>
      <OrderLineEditor
        form={form}
        lines={lines}
        notes={notes}
        addAction={addAction}
        onRemove={remove}
      />
      {isPicking && (
        <RecordPicker
          title={addAction.label}
          endpoint="listProducts"
          describe={({ name, sku, available }) => ({
            label: name,
            detail: `${sku} · ${t("orders.available", { qty: available })}`,
          })}
          onSelect={addProduct}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** An order for a store that phoned. Saving confirms it. */
export function NewOrderScreen({ route }: RouteProps<"NewOrder">): ReactNode {
  const { t } = useTranslation();
  const leaveForm = useLeaveForm("Order");
  const disabledReason = useDisabledReason("createOrder");
  const [id] = useState(randomUUID);
  const form = useForm({
    schema: OrderFields,
    initialValues: {
      storeId: route.params?.storeId,
      deliveryDate: addDays(useToday(), 1),
      lines: [],
    },
    async onSubmit(fields) {
      const outcome = await writes.createOrder({ ...fields, id });
      leaveForm({ id, isNew: true, isOnServer: outcome === "saved" });
    },
  });

  const submitAction = { label: t("orders.confirmOrder"), disabledReason };
  return (
    <FormScreen title={t("orders.new")} form={form} submitAction={submitAction} isFullWidth>
      <View style={{ maxWidth: HEADER_MAX_WIDTH }}>
        <FieldRow>
          <StoreField control={form.control} name="storeId" />
          <DateField
            control={form.control}
            name="deliveryDate"
            label={t("orders.deliveryDate")}
            isOptional
          />
        </FieldRow>
      </View>
      <NewOrderLines form={form} />
    </FormScreen>
  );
}
