import type { Supplier } from "@iom/core/contract/suppliers";
import { checkBankDetails } from "@iom/core/rules/bank-check";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { BankVerdict } from "../suppliers/bank-verdict";
import type { ReviewControl } from "./review-values";

interface ReviewBankCheckProps {
  control: ReviewControl;
  suppliers: readonly Supplier[] | undefined;
  /** Without a document, a blank account is not worth a warning. */
  hasDocument: boolean;
}

export function ReviewBankCheck({
  control,
  suppliers,
  hasDocument,
}: ReviewBankCheckProps): ReactNode {
  const [supplierId, newSupplier, currency, bank] = useWatch({
    control,
    name: ["supplierId", "newSupplier", "currency", "bank"],
  });
  const supplier = suppliers?.find(({ id }) => id === supplierId);
  const { accountNumber = null, swift = null, beneficiary = null } = bank ?? {};
  if (!supplier && !newSupplier) return null;
  if (!hasDocument && !accountNumber) return null;

  const details = { accountNumber, swift, beneficiary };
  return (
    <BankVerdict
      check={checkBankDetails(details, supplier?.accounts ?? [], currency ?? null)}
      details={details}
      hasDocument={hasDocument}
      supplierCountry={supplier?.country ?? newSupplier?.country ?? null}
    />
  );
}
