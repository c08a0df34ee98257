import type { OpenInvoice, Statement } from "@iom/core/contract/payments";
import { AppError } from "@iom/core/errors";
import { Formatter } from "@iom/core/format";
import type { Language } from "@iom/core/language";
import { LIMITS } from "@iom/core/limits";
import { getTranslator } from "@iom/core/locales/translator";
import { sumDecimals, toDecimal } from "@iom/core/money/decimal";
import type { Context } from "../../context";
import { runAsSystem } from "../../jobs/company-scope";
import { enqueueJob, type Job } from "../../jobs/job";
import type { QueuedMail } from "../../mail/queue-mail";
import type { MailBlock } from "../../mail/render-mail";
import { consumeMailQuota } from "../../rate-limits";
import { loadParties } from "../sales/sales-parties";
import { markInvoicesReminded } from "../sales/settle-invoices";
import { composeStoreMail } from "../sales/store-mail";
import { printStatement } from "./print-statement";
import { getStatement } from "./statements";

export const sendReminderJob: Job<{ companyId: string; storeId: string; mail: QueuedMail }> = {
  name: "send-reminder",
  retryCount: LIMITS.mailRetryCount,
  async run(services, { companyId, storeId, mail }) {
    const pdf = await runAsSystem(services, companyId, (ctx) => printStatement(ctx, storeId));
    await services.ports.mail.send({ ...mail, attachments: [pdf] });
  },
};

function listOverdueInvoices(ctx: Context, { openInvoices }: Statement): OpenInvoice[] {
  return openInvoices.filter(({ dueOn, balance }) => dueOn < ctx.today && toDecimal(balance).gt(0));
}

function composeParagraphs(
  ctx: Context,
  statement: Statement,
  language: Language,
): (string | MailBlock | null)[] {
  const t = getTranslator(language);
  const formatter = new Formatter(language);
  const currency = ctx.company.baseCurrency;
  const rows = listOverdueInvoices(ctx, statement).map(({ number, dueOn, balance }) => ({
    label: t("salesPrint.reminder.invoice", { number, date: formatter.formatDate(dueOn) }),
    value: formatter.formatMoney(balance, currency),
  }));
  const balances = statement.openInvoices.map((invoice) => toDecimal(invoice.balance));
  const credit = sumDecimals(balances.filter((balance) => balance.lt(0))).abs();
  const creditText = t("salesPrint.reminder.credit", {
    amount: formatter.formatMoney(credit, currency),
  });

  return [
    t("salesPrint.reminder.body", { count: rows.length }),
    { kind: "table", rows },
    t("salesPrint.reminder.request", {
      amount: formatter.formatMoney(statement.overdue, currency),
    }),
    credit.gt(0) ? creditText : null,
    t("salesPrint.reminder.footnote"),
  ];
}

export async function sendReminder(ctx: Context, storeId: string): Promise<void> {
  await consumeMailQuota(ctx);
  const statement = await getStatement(ctx, storeId);
  const overdueIds = listOverdueInvoices(ctx, statement).map((invoice) => invoice.id);
  if (overdueIds.length === 0) throw new AppError("nothing_overdue");

  const parties = await loadParties(ctx, storeId);
  const { email, language } = parties.buyer;
  if (email === null) throw new AppError("store_email_missing");

  const mail = composeStoreMail(ctx, parties, {
    to: email,
    subject: getTranslator(language)("salesPrint.reminder.subject", { company: ctx.company.name }),
    paragraphs: composeParagraphs(ctx, statement, language),
  });
  await enqueueJob(ctx.db, sendReminderJob, { companyId: ctx.company.id, storeId, mail });
  await markInvoicesReminded(ctx, overdueIds);
}
