import { useTranslation } from "react-i18next";
import type { OptionalAction } from "../action";
import { showToast } from "../toast";

interface DeleteOptions<Item> {
  /** Undefined while the form creates a record, which leaves nothing to delete. */
  record: Item | undefined;
  deletedText: string;
  remove: (record: Item) => Promise<unknown>;
  restore: (record: Item) => Promise<unknown>;
  onDeleted: () => void;
}

/** A form's Delete button. It asks nothing, and offers to undo. */
export function useDeleteAction<Item>(options: DeleteOptions<Item>): OptionalAction {
  const { record, deletedText, remove, restore, onDeleted } = options;
  const { t } = useTranslation();
  if (record === undefined) return undefined;
  return {
    label: t("common.delete"),
    isDestructive: true,
    async onPress() {
      await remove(record);
      onDeleted();
      showToast({ text: deletedText, onUndo: () => restore(record) });
    },
  };
}
