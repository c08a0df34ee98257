import type { SalesDocKind } from "@iom/core/lifecycles/sales-lifecycle";
import { useTranslation } from "react-i18next";
import { toRecord, type Destination, type RouteParams } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import type { Action } from "../../ui/action";
import { PlusIcon } from "../../ui/icons";

export type DraftKind = Exclude<SalesDocKind, "credit">;

export const RECORD_SCREENS = { quote: "Quote", invoice: "Invoice", credit: "CreditNote" } as const;

export function toSalesDoc({ kind, id }: { kind: SalesDocKind; id: string }): Destination {
  return toRecord(RECORD_SCREENS[kind], id);
}

export function useNewSalesDocAction(kind: DraftKind, params?: RouteParams["NewInvoice"]): Action {
  const { t } = useTranslation();
  return useOpenAction({
    label: t(`sales.${kind}.new`),
    icon: PlusIcon,
    to: { screen: kind === "quote" ? "NewQuote" : "NewInvoice", params },
    endpoint: "createSalesDoc",
  });
}
