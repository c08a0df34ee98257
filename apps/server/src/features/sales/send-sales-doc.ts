import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { Formatter } from "@iom/core/format";
import { LIMITS } from "@iom/core/limits";
import { getTranslator } from "@iom/core/locales/translator";
import type { Context } from "../../context";
import { updateRecord } from "../../db/records";
import { runAsSystem } from "../../jobs/company-scope";
import { enqueueJob, type Job } from "../../jobs/job";
import type { QueuedMail } from "../../mail/queue-mail";
import { consumeMailQuota } from "../../rate-limits";
import { lockSalesDoc } from "./lock-sales-doc";
import { printSalesDoc } from "./print/print-sales-doc";
import { loadParties } from "./sales-parties";
import { composeStoreMail } from "./store-mail";

export const sendSalesDocJob: Job<{ companyId: string; id: string; mail: QueuedMail }> = {
  name: "send-sales-doc",
  retryCount: LIMITS.mailRetryCount,
  async run(services, { companyId, id, mail }) {
    const pdf = await runAsSystem(services, companyId, (ctx) => printSalesDoc(ctx, id));
    await services.ports.mail.send({ ...mail, attachments: [pdf] });
  },
};

export async function sendSalesDoc(
  ctx: Context,
  { id, to, message }: InputOf<"sendSalesDoc">,
): Promise<Saved> {
  await consumeMailQuota(ctx);
  const { kind, number, storeId, total, dueOn } = await lockSalesDoc(ctx, id, "send");
  const parties = await loadParties(ctx, storeId);
  const t = getTranslator(parties.buyer.language);
  const formatter = new Formatter(parties.buyer.language);

  const title = `${t(`sales.${kind}.one`)} ${number}`;
  const introduction = t(`salesPrint.mail.${kind}`, {
    number,
    total: formatter.formatMoney(total, ctx.company.baseCurrency),
    date: dueOn && formatter.formatDate(dueOn),
  });
  const mail = composeStoreMail(ctx, parties, {
    to,
    subject: t("salesPrint.mail.subject", { title, company: parties.seller.name }),
    paragraphs: [introduction, message],
  });

  await enqueueJob(ctx.db, sendSalesDocJob, { companyId: ctx.company.id, id, mail });
  await updateRecord(ctx, "salesDocs", { id, emailedOn: ctx.today });
  return { id };
}
