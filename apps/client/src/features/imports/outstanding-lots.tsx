import type { Import } from "@iom/core/contract/imports";
import type { Lot } from "@iom/core/contract/receipts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery, useSnapshot } from "../../data/use-query";
import { EmptyNote } from "../../ui/empty-state";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";

export interface OutstandingLots {
  order: Import;
  lots: readonly [Lot, ...Lot[]];
}

interface OutstandingLotsLoaderProps {
  importId: string;
  title: string;
  renderForm: (outstanding: OutstandingLots) => ReactNode;
}

/** Loads what is still to come of an import, as the initial values of a form. */
export function OutstandingLotsLoader({
  importId,
  title,
  renderForm,
}: OutstandingLotsLoaderProps): ReactNode {
  const { t } = useTranslation();
  const order = useQuery("getImport", { id: importId });
  const lots = useSnapshot("listLots", { importId });
  if (!order.data) return <LoadingScreen title={title} query={order} />;
  if (!lots.data) return <LoadingScreen title={title} query={lots} />;

  const [firstLot, ...otherLots] = lots.data.filter((lot) => lot.outstandingQty > 0);
  if (firstLot) return renderForm({ order: order.data, lots: [firstLot, ...otherLots] });
  return (
    <Screen title={title} subtitle={order.data.ref}>
      <EmptyNote>{t("receipts.nothingLeft")}</EmptyNote>
    </Screen>
  );
}
