import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import type { RouteParams, RouteProps } from "../../navigation/routes";
import { LoadingScreen } from "../../ui/loading-screen";
import { SalesDocEditor, toLineValues } from "./sales-doc-editor";
import type { DraftKind } from "./sales-navigation";

function NewSalesDoc({
  kind,
  storeId,
  copyOf,
}: { kind: DraftKind } & RouteParams["NewInvoice"]): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getSalesDoc", copyOf ? { id: copyOf } : null);
  const original = query.data;
  if (copyOf && !original) return <LoadingScreen title={t(`sales.${kind}.new`)} query={query} />;

  const blankValues = original
    ? { storeId: original.storeId, notes: original.notes, lines: toLineValues(original) }
    : { storeId, lines: [] };
  return <SalesDocEditor kind={kind} blankValues={blankValues} />;
}

export function NewInvoiceScreen({ route }: RouteProps<"NewInvoice">): ReactNode {
  return <NewSalesDoc {...route.params} kind="invoice" />;
}

export function NewQuoteScreen({ route }: RouteProps<"NewQuote">): ReactNode {
  return <NewSalesDoc {...route.params} kind="quote" />;
}
