import { getContainerName } from "@iom/core/rules/container-text";
import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import type { FieldProps } from "../../ui/form/field";
import { RecordField } from "../../ui/form/record-field";
import { NewContainerDialog } from "./new-container-dialog";
import { useContainerSource } from "./use-container-source";

export function ContainerField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: props.control, name: props.name });
  const { data: selected } = useQuery("getContainer", field.value ? { id: field.value } : null);
  const [newNumber, setNewNumber] = useState<string | null>(null);
  const source = useContainerSource();
  return (
    <>
      <RecordField
        {...props}
        valueText={selected && getContainerName(selected, t)}
        source={{
          ...source,
          creation: { label: t("containers.new"), onPress: setNewNumber },
        }}
      />
      {newNumber !== null && (
        <NewContainerDialog
          number={newNumber}
          onCreated={field.onChange}
          onClose={() => setNewNumber(null)}
        />
      )}
    </>
  );
}
