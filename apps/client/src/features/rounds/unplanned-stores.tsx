import type { UnplannedStore } from "@iom/core/contract/rounds";
import type { CalendarDate } from "@iom/core/dates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button";
import { MapPinIcon, PlusIcon } from "../../ui/icons";
import { LedgerRow } from "../../ui/ledger-row";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";

interface UnplannedStoresProps {
  date: CalendarDate;
  stores: readonly UnplannedStore[];
  onPlacePin: (storeId: string) => void;
  onAdd?: (storeId: string) => Promise<unknown>;
}

export function UnplannedStores({
  date,
  stores,
  onPlacePin,
  onAdd,
}: UnplannedStoresProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (stores.length === 0) return null;

  return (
    <Section title={t("rounds.unplanned")}>
      {stores.map(({ id, name, address, pin, dueOn, cartonCount }) => (
        <LedgerRow
          key={id}
          label={name}
          details={[
            pin ? address : t("addresses.precision.none"),
            t("common.cartons", { count: cartonCount }),
            dueOn < date && t("rounds.dueOn", { date: formatter.formatDate(dueOn) }),
          ]}
        >
          {!pin && (
            <Button label={t("addresses.place")} icon={MapPinIcon} onPress={() => onPlacePin(id)} />
          )}
          {pin && onAdd && (
            <Button label={t("common.add")} icon={PlusIcon} onPress={() => onAdd(id)} />
          )}
        </LedgerRow>
      ))}
    </Section>
  );
}
