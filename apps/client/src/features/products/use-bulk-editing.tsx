import { ProductChanges, type ProductSummary } from "@iom/core/contract/products";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import type { Action } from "../../ui/action";
import { FormDialog } from "../../ui/form/form-dialog";
import { useForm } from "../../ui/form/use-form";
import { ArchiveIcon, ArchiveRestoreIcon, PencilIcon } from "../../ui/icons";
import type { BulkActions, Selection } from "../../ui/list/selection";
import { OptionDialog } from "../../ui/option-dialog";
import { Caption } from "../../ui/text";
import { showToast } from "../../ui/toast";
import { FIELD_LABEL_KEYS, ProductField } from "./product-field";

const BULK_FIELDS = [
  "family",
  "threshold",
  "basePrice",
  "vatPct",
  "tariffCode",
  "dutyPct",
] as const;

type BulkField = (typeof BULK_FIELDS)[number];

interface BulkEditDialogProps {
  selection: Selection<ProductSummary>;
  field: BulkField;
  onClose: () => void;
}

function BulkEditDialog({ selection, field, onClose }: BulkEditDialogProps): ReactNode {
  const { t } = useTranslation();
  const ids = selection.items.map((product) => product.id);
  const form = useForm({
    schema: ProductChanges,
    initialValues: { [field]: null },
    async onSubmit(changes) {
      await writes.updateProducts({ ...changes, ids });
      showToast({ text: t("products.bulk.done", { count: ids.length }) });
      selection.clear();
      onClose();
    },
  });
  return (
    <FormDialog
      title={t("products.bulk.title", { count: ids.length })}
      form={form}
      onClose={onClose}
    >
      <ProductField control={form.control} name={field} />
      {field !== "vatPct" && <Caption>{t("products.bulk.blankHint")}</Caption>}
    </FormDialog>
  );
}

/** The actions on selected products, and the dialog that they open. */
export function useBulkEditing(): { bulk: BulkActions<ProductSummary>; dialog: ReactNode } {
  const { t } = useTranslation();
  const disabledReason = useDisabledReason("updateProducts");
  const [edit, setEdit] = useState<{ selection: Selection<ProductSummary>; field?: BulkField }>();
  const closeDialog = (): void => setEdit(undefined);

  async function setArchived(
    selection: Selection<ProductSummary>,
    isArchived: boolean,
  ): Promise<void> {
    const ids = selection.items.map((product) => product.id);
    await writes.updateProducts({ ids, isArchived });
    selection.clear();
    showToast({
      text: t("products.bulk.done", { count: ids.length }),
      onUndo: () => writes.updateProducts({ ids, isArchived: !isArchived }),
    });
  }

  function getActions(selection: Selection<ProductSummary>): Action[] {
    const isArchived = selection.items.every((product) => product.isArchived);
    return [
      {
        label: t("common.edit"),
        icon: PencilIcon,
        onPress: () => setEdit({ selection }),
        disabledReason,
      },
      {
        label: t(isArchived ? "common.restore" : "common.archive"),
        icon: isArchived ? ArchiveRestoreIcon : ArchiveIcon,
        onPress: () => setArchived(selection, !isArchived),
        disabledReason,
      },
    ];
  }

  function renderDialog({ selection, field }: NonNullable<typeof edit>): ReactNode {
    if (field) return <BulkEditDialog selection={selection} field={field} onClose={closeDialog} />;
    return (
      <OptionDialog<BulkField | undefined>
        title={t("products.bulk.chooseField")}
        options={BULK_FIELDS.map((value) => ({ value, label: t(FIELD_LABEL_KEYS[value]) }))}
        value={undefined}
        onSelect={(chosenField) => setEdit({ selection, field: chosenField })}
        onClose={closeDialog}
      />
    );
  }

  return {
    bulk: { getName: (product) => product.name, getActions },
    dialog: edit && renderDialog(edit),
  };
}
