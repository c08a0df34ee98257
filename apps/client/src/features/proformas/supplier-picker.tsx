import { DEFAULT_PAGE_SIZE } from "@iom/core/contract/paging";
import type { Supplier } from "@iom/core/contract/suppliers";
import { getCountryName } from "@iom/core/locales/countries";
import { toComparisonKey } from "@iom/core/text";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { PlusIcon } from "../../ui/icons";
import { SearchInput } from "../../ui/input";
import { OptionRow } from "../../ui/option-row";
import { Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";

interface SupplierPickerProps {
  suppliers: readonly Supplier[];
  onSelect: (supplier: Supplier) => void;
  onCreate: (search: string) => void;
  onClose: () => void;
}

/** Searches on this device, so that a name from an unconfirmed proforma stays on it. */
export function SupplierPicker({
  suppliers,
  onSelect,
  onCreate,
  onClose,
}: SupplierPickerProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [search, setSearch] = useState("");
  const [shownCount, setShownCount] = useState(DEFAULT_PAGE_SIZE);
  const searchKey = toComparisonKey(search);
  const matches = suppliers.filter(
    ({ name, isArchived }) => !isArchived && toComparisonKey(name).includes(searchKey),
  );

  const toolbar = (
    <SearchInput
      autoFocus
      onChangeText={setSearch}
      onSubmitEditing={() => matches[0] && onSelect(matches[0])}
    />
  );
  return (
    <Dialog title={t("suppliers.one")} onClose={onClose} toolbar={toolbar}>
      <Stack>
        <OptionRow
          icon={PlusIcon}
          label={t("suppliers.new")}
          onPress={() => onCreate(search.trim())}
        />
        {matches.slice(0, shownCount).map((supplier) => (
          <OptionRow
            key={supplier.id}
            label={supplier.name}
            detail={getCountryName(supplier.country, language)}
            onPress={() => onSelect(supplier)}
          />
        ))}
        {matches.length > shownCount && (
          <Button
            variant="quiet"
            label={t("common.showMore")}
            onPress={() => setShownCount(shownCount + DEFAULT_PAGE_SIZE)}
          />
        )}
      </Stack>
    </Dialog>
  );
}
