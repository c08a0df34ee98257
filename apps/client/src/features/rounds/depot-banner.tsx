import type { Place } from "@iom/core/contract/addresses";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { MapPinIcon } from "../../ui/icons";
import { Row } from "../../ui/stack";

export function DepotBanner({ depot, onPlace }: { depot: Place; onPlace: () => void }): ReactNode {
  const { t } = useTranslation();
  if (depot.pin) return null;
  return (
    <Banner tone="warning" title={t("rounds.depotNotFound", { address: depot.address })}>
      <Row>
        <Button label={t("addresses.placeDepot")} icon={MapPinIcon} onPress={onPlace} />
      </Row>
    </Banner>
  );
}
