import type { RequestOf } from "@iom/core/contract/api";
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { readQuery } from "../../data/reads";
import { usePagedQuery, type ItemOf, type ListName } from "../../data/use-paged-query";
import { runAction } from "../action";
import { Button } from "../button";
import { Dialog } from "../dialog";
import { EmptyNote } from "../empty-state";
import { PlusIcon } from "../icons";
import { SearchInput } from "../input";
import { OptionRow } from "../option-row";
import { QueryPlaceholder } from "../query-placeholder";
import { Stack } from "../stack";
import { UnsentMark } from "../unsent-mark";

export interface RecordSource<Name extends ListName> {
  endpoint: Name;
  query?: Partial<RequestOf<Name>>;
  describe: (item: ItemOf<Name>) => { label: string; detail?: string };
  /** A first row that creates a record, given what was searched for. */
  creation?: { label: string; onPress: (search: string) => void };
}

interface RecordPickerProps<Name extends ListName> extends RecordSource<Name> {
  title: string;
  onSelect: (item: ItemOf<Name>) => unknown;
  onClose: () => void;
}

/** Searches on the server as the person types. Enter takes the first match. */
export function RecordPicker<Name extends ListName>(props: RecordPickerProps<Name>): ReactNode {
  const { title, endpoint, query, describe, creation, onSelect, onClose } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const input = { ...query, search } as RequestOf<Name>;
  const results = usePagedQuery(endpoint, input);

  const selectItem = useCallback(
    (item: ItemOf<Name> | undefined) => {
      if (!item) return;
      onClose();
      void runAction(() => onSelect(item));
    },
    [onClose, onSelect],
  );

  // A keystroke renders no row. Its response does, in a render that the next key can interrupt.
  const items = useDeferredValue(results.data);
  const rows = useMemo(
    () =>
      items?.map((item) => (
        <OptionRow
          key={item.id}
          {...describe(item)}
          accessory={<UnsentMark record={item} />}
          onPress={() => selectItem(item)}
        />
      )),
    [items, describe, selectItem],
  );

  /** Asks again, because the rows on screen may still be those of the previous keystroke. */
  async function selectFirstMatch(): Promise<void> {
    selectItem((await readQuery(endpoint, input)).items[0]);
  }

  function createRecord(): void {
    onClose();
    creation?.onPress(search.trim());
  }

  const toolbar = (
    <SearchInput
      autoFocus
      onChangeText={setSearch}
      onSubmitEditing={() => runAction(selectFirstMatch)}
    />
  );
  return (
    <Dialog title={title} onClose={onClose} toolbar={toolbar}>
      <Stack>
        {creation && <OptionRow icon={PlusIcon} label={creation.label} onPress={createRecord} />}
        {rows}
        {!items && <QueryPlaceholder query={results} />}
        {items?.length === 0 && search !== "" && <EmptyNote>{t("common.noResults")}</EmptyNote>}
        {items && results.hasMore && (
          <Button variant="quiet" label={t("common.showMore")} onPress={results.loadMore} />
        )}
      </Stack>
    </Dialog>
  );
}
