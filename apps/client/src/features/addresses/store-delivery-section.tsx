import type { Store } from "@iom/core/contract/stores";
import { formatHours } from "@iom/core/rules/opening-hours";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { Fact } from "../../ui/fact";
import { MapPinIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { PinStatus } from "./pin-status";
import { usePinEditing } from "./use-pin-editing";

export function StoreDeliverySection({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const { data: place } = useQuery("getPlace", { storeId: store.id });
  const pinEditing = usePinEditing();
  return (
    <Section
      title={t("addresses.delivery")}
      action={{
        label: t("addresses.place"),
        icon: MapPinIcon,
        onPress: () => pinEditing.open(store.id),
      }}
    >
      <Fact label={t("addresses.pin")}>{place && <PinStatus pin={place.pin} />}</Fact>
      <Fact label={t("addresses.hours")}>{formatHours(store)}</Fact>
      {pinEditing.dialog}
    </Section>
  );
}
