import type { InputOf } from "@iom/core/contract/api";
import type { Context } from "../../context";
import { updateRecord } from "../../db/records";
import { lockCosts } from "../costs/cost-lock";
import { assertStoredFiles } from "../files/stored-files";
import { listMatches } from "./match-rows";
import { refreshSupplierPayments } from "./match-supplier-payments";

export async function attachBankProof(
  ctx: Context,
  { id, fileKey }: InputOf<"attachBankProof">,
): Promise<void> {
  await assertStoredFiles(ctx, [fileKey], "proof");
  await lockCosts(ctx);
  await updateRecord(ctx, "bankLines", { id, proofFileKey: fileKey, proofDownloadStatus: null });
  await refreshSupplierPayments(ctx, await listMatches(ctx, "bankLineId", [id]));
}
