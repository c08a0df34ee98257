import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
import { areSameBankDetails } from "@iom/core/rules/payee";
import type { Context } from "../../context";
import { insertRecord } from "../../db/records";
import { getImport } from "../imports/get-import";

/** Refused when the import's details are no longer those that the owner had on screen. */
export async function acknowledgeBankDetails(
  ctx: Context,
  { bank: checkedDetails, ...acknowledgement }: InputOf<"acknowledgeBankDetails">,
): Promise<Saved> {
  const { userId } = ctx.actor;
  if (userId === null) throw new AppError("forbidden");

  const { bank } = await getImport(ctx, acknowledgement.importId);
  const { accountNumber } = bank;
  if (!areSameBankDetails(checkedDetails, bank)) throw new AppError("bank_details_edited");
  if (accountNumber === null) throw new AppError("bank_account_missing");

  return insertRecord(ctx, "bankAcknowledgements", {
    ...acknowledgement,
    ...bank,
    accountNumber,
    userId,
  });
}
