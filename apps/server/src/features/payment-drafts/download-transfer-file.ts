import type { InputOf } from "@iom/core/contract/api";
import type { Download } from "@iom/core/contract/files";
import { AppError, createFieldError } from "@iom/core/errors";
import {
  findTransferFileRefusal,
  hasLatinLetters,
  isSepaTransfer,
} from "@iom/core/rules/transfer-formats";
import type { Context } from "../../context";
import { buildPain001 } from "./build-pain-001";
import { getPaymentDraft } from "./read-drafts";

export async function downloadTransferFile(
  ctx: Context,
  { id, ...fields }: InputOf<"downloadTransferFile">,
): Promise<Download> {
  const draft = await getPaymentDraft(ctx, id);
  const { payee } = draft;
  if (!payee) throw new AppError("draft_not_ready");
  const refusal = findTransferFileRefusal(payee);
  if (refusal) throw new AppError(refusal);
  if (
    !isSepaTransfer(payee.accountNumber, draft.currency) &&
    !hasLatinLetters(fields.creditorTown ?? "")
  ) {
    throw createFieldError("creditorTown", "required");
  }

  const xml = buildPain001({
    ...fields,
    draft,
    payee,
    debtorName: ctx.company.name,
    createdAt: ctx.now,
    executionDate: ctx.today,
  });
  return {
    name: `${draft.importRef.replace(/[^\w-]+/g, "-")}-${draft.purpose}.xml`,
    contentType: "application/xml",
    bytes: new TextEncoder().encode(xml),
  };
}
