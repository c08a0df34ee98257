import type { RecordKind, RecordLink } from "@iom/core/contract/audit";
import { useLinkProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { toRecord, type Destination, type RecordRouteName } from "../../navigation/routes";
import { createOpenAction } from "../../navigation/use-navigator";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { toSalesDoc } from "../sales/sales-navigation";

const SCREENS: Record<Exclude<RecordKind, "companies" | "sales_docs">, RecordRouteName> = {
  bank_lines: "BankLine",
  containers: "Container",
  imports: "Import",
  payment_drafts: "PaymentDraft",
  price_lists: "PriceList",
  products: "Product",
  rounds: "Round",
  stock_counts: "StockCount",
  store_orders: "Order",
  stores: "Store",
  suppliers: "Supplier",
};

function toDestination({ kind, recordId, salesDocKind }: RecordLink): Destination {
  if (kind === "companies") return { screen: "Settings" };
  if (kind === "sales_docs") return toSalesDoc({ kind: salesDocKind ?? "invoice", id: recordId });
  return toRecord(SCREENS[kind], recordId);
}

/** A Text rather than a Touchable, so that it wraps with its sentence. */
export function RecordTextLink({
  link,
  children,
}: {
  link: RecordLink;
  children: string;
}): ReactNode {
  const linkProps = useLinkProps({ action: createOpenAction(toDestination(link), useTheme()) });
  return (
    <Text {...linkProps} variant="strong" style={{ textDecorationLine: "underline" }}>
      {children}
    </Text>
  );
}
