import { ContainerNumber } from "@iom/core/contract/containers";
import { randomUUID } from "expo-crypto";
import { use, type ReactNode } from "react";
import { useController, useFieldArray, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/banner";
import { IconButton } from "../../ui/button";
import { Checkbox } from "../../ui/checkbox";
import { PlusIcon, XIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { ContainerNumberField } from "../containers/container-number-field";
import { EvidenceContext, SourcedField } from "../documents/sourced-field";
import type { BillValues } from "./bill-values";

/** The import or the container that the bill of lading was opened from. */
export interface BillTarget {
  /** Labels the choice of its container among several. */
  choiceLabel: string;
  /** The number of its container so far. */
  currentNumber: string | null;
}

interface BillContainersProps {
  control: Control<BillValues>;
  target: BillTarget | null;
}

export function BillContainers({ control, target }: BillContainersProps): ReactNode {
  const { t } = useTranslation();
  const evidence = use(EvidenceContext);
  const { fields, append, remove } = useFieldArray({ control, name: "containers" });
  const { field: targetField } = useController({ control, name: "targetIndex" });
  const targetIndex = targetField.value ?? 0;
  const rows = useWatch({ control, name: "containers" }) ?? [];
  const numbers = rows.map((row) => ContainerNumber.safeParse(row.number).data);
  const currentNumber = target?.currentNumber ?? null;

  function removeRow(index: number, rowId: string): void {
    evidence.clearDoubt(rowId);
    remove(index);
    if (index <= targetIndex) targetField.onChange(Math.max(targetIndex - 1, 0));
  }

  function renderRow({ id, rowId }: (typeof fields)[number], index: number): ReactNode {
    const title = t("billsOfLading.container", { number: index + 1 });
    return (
      <Stack key={id} role="group" aria-label={title}>
        <SourcedField fieldId={rowId ?? id}>
          <ContainerNumberField control={control} name={`containers.${index}.number`} />
        </SourcedField>
        {fields.length > 1 && (
          <Row>
            <Stack grow>
              {target && (
                <Checkbox
                  label={target.choiceLabel}
                  isChecked={index === targetIndex}
                  onChange={() => targetField.onChange(index)}
                />
              )}
            </Stack>
            <IconButton
              label={t("common.removeLine", { line: title })}
              icon={XIcon}
              onPress={() => removeRow(index, rowId ?? id)}
            />
          </Row>
        )}
      </Stack>
    );
  }

  const addAction = {
    label: t("billsOfLading.addContainer"),
    icon: PlusIcon,
    onPress: () => append({ number: null, rowId: randomUUID() }),
  };
  return (
    <Section title={t("containers.title")} action={addAction} isPadded>
      {fields.map(renderRow)}
      {currentNumber !== null && !numbers.includes(currentNumber) && (
        <Banner tone="warning" title={t("billsOfLading.notListed", { number: currentNumber })}>
          {t("billsOfLading.notListedHint")}
        </Banner>
      )}
    </Section>
  );
}
