import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MapPinIcon } from "../../ui/icons";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { PinStatus } from "./pin-status";
import { usePinEditing } from "./use-pin-editing";

export function AddressesScreen(): ReactNode {
  const { t } = useTranslation();
  const pinEditing = usePinEditing();
  const depotAction = {
    label: t("addresses.placeDepot"),
    icon: MapPinIcon,
    onPress: () => pinEditing.open(null),
  };

  return (
    <Screen title={t("addresses.title")} actions={[depotAction]} isFixed>
      <List
        endpoint="listStorePlaces"
        filters={[
          { value: "toCheck", label: t("addresses.toCheck") },
          { value: "all", label: t("common.all") },
        ]}
        columns={[
          { title: t("stores.one"), flex: 2, slot: "title", render: (row) => row.name },
          { title: t("stores.address"), flex: 3, slot: "subtitle", render: (row) => row.address },
          {
            title: t("addresses.pin"),
            flex: 2,
            slot: "status",
            render: (row) => <PinStatus pin={row.pin} />,
          },
        ]}
        getTarget={(row) => () => pinEditing.open(row.id)}
        empty={{ icon: MapPinIcon, title: t("addresses.empty"), hint: t("addresses.emptyHint") }}
      />
      {pinEditing.dialog}
    </Screen>
  );
}
