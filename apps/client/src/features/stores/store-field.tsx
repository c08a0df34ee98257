import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { runAction } from "../../ui/action";
import type { FieldProps } from "../../ui/form/field";
import { RecordField } from "../../ui/form/record-field";
import { NewStoreDialog } from "./new-store-dialog";

interface StoreFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, "label"> {
  onSelect?: (storeId: string) => unknown;
}

/** Picks a store, or creates one on the spot. */
export function StoreField<Values extends FieldValues>({
  onSelect,
  ...props
}: StoreFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: props.control, name: props.name });
  const { data: store } = useQuery("getStore", field.value ? { id: field.value } : null);
  const [newStoreName, setNewStoreName] = useState<string | null>(null);

  function selectNewStore(storeId: string): void {
    field.onChange(storeId);
    void runAction(() => onSelect?.(storeId));
  }

  return (
    <>
      <RecordField
        {...props}
        label={t("stores.one")}
        valueText={store?.name}
        source={{
          endpoint: "listStores",
          describe: ({ name, city }) => ({ label: name, detail: city }),
          creation: { label: t("stores.new"), onPress: setNewStoreName },
        }}
        onSelect={({ id }) => onSelect?.(id)}
      />
      {newStoreName !== null && (
        <NewStoreDialog
          initialName={newStoreName}
          onCreated={selectNewStore}
          onClose={() => setNewStoreName(null)}
        />
      )}
    </>
  );
}
