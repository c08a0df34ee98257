import type { InputOf } from "@iom/core/contract/api";
import type { ReferenceRate } from "@iom/core/contract/rates";
import { AppError, createFieldError } from "@iom/core/errors";
import { assertWholeMinorUnits } from "@iom/core/money/currency";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import { appliesToLot } from "@iom/core/rules/cost-sharing";
import type { Context } from "../../context";
import { assertStoredFiles } from "../files/stored-files";
import { loadReferenceRates } from "../rates/load-reference-rates";
import { listLots } from "../receipts/list-lots";

type BillInput = Omit<InputOf<"createCostEntry">, "id" | "replacesId">;

interface CheckedBill {
  vatAmount: DecimalString | null;
  referenceRate: ReferenceRate | null;
}

/** People type the VAT of a credit with or without its minus sign. */
function normalizeVat({ amount, vatAmount, currency }: BillInput): DecimalString | null {
  if (vatAmount === null) return null;
  assertWholeMinorUnits(vatAmount, currency, "vatAmount");
  const total = toDecimal(amount);
  const vat = toDecimal(vatAmount).abs();
  if (vat.gt(total.abs())) throw createFieldError("vatAmount", "vat_exceeds_amount");
  return (total.lt(0) ? vat.neg() : vat).toString();
}

/** A missing rate is asked for, never taken as 1. */
async function requireRate(ctx: Context, bill: BillInput): Promise<ReferenceRate | null> {
  if (bill.currency === ctx.company.baseCurrency || bill.fxRate !== null) return null;
  const request = { currency: bill.currency, date: bill.billedOn };
  const findRate = await loadReferenceRates(ctx, [request]);
  const rate = findRate(request);
  if (!rate) throw createFieldError("fxRate", "rate_missing");
  return rate;
}

async function assertScope(ctx: Context, bill: BillInput): Promise<void> {
  const { containerId, importId, importLineId, type, basis } = bill;
  if (basis === "duty" && (type !== "customs" || containerId === null)) {
    throw createFieldError("basis", "invalid");
  }
  if (importId === null) {
    if (containerId === null || importLineId !== null) {
      throw createFieldError("importId", "required");
    }
    return;
  }
  const lots = await listLots(ctx, importId);
  if (!lots.some((lot) => appliesToLot(bill, { ...lot, importId }))) {
    throw new AppError("invalid_reference");
  }
}

/** Throws at the field that is wrong. Returns the values that the server derives. */
export async function checkBill(ctx: Context, bill: BillInput): Promise<CheckedBill> {
  assertWholeMinorUnits(bill.amount, bill.currency, "amount");
  await assertScope(ctx, bill);
  await assertStoredFiles(ctx, [bill.fileKey], "bill");
  return { vatAmount: normalizeVat(bill), referenceRate: await requireRate(ctx, bill) };
}
