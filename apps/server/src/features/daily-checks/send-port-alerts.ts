import type { PortAlert } from "@iom/core/contract/daily-checks";
import type { PortCountdown } from "@iom/core/contract/port-countdowns";
import { Formatter } from "@iom/core/format";
import type { Language } from "@iom/core/language";
import { getTranslator } from "@iom/core/locales/translator";
import { describePortAlert } from "@iom/core/rules/container-text";
import { describePortCountdown } from "@iom/core/rules/port-countdown";
import { sql } from "kysely";
import type { Context } from "../../context";
import { queueMails } from "../../mail/queue-mail";
import { renderMail, type MailBlock } from "../../mail/render-mail";
import type { Mail } from "../../ports";
import { isContainerDue } from "../containers/read-containers";
import { listPortCountdowns } from "../port-countdowns/read-countdowns";
import { IS_ACTIVE_MEMBER } from "../team/user-status";
import { announcedEta, listPortAlerts } from "./port-alerts";

interface Recipient {
  email: string;
  language: Language;
}

/** Returns the ids of the new alerts. A concurrent run waits on the unique key, and inserts none. */
async function insertDueAlerts(ctx: Context): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    insert into port_alerts (container_id, eta, previous_eta)
    select id, eta, ${announcedEta} from containers
    where ${isContainerDue(ctx)} and eta > coalesce(${announcedEta}, '-infinity')
    order by id
    on conflict do nothing
    returning id
  `.execute(ctx.db);
  return new Set(rows.map((row) => row.id));
}

function composeMail(
  ctx: Context,
  alert: PortAlert,
  countdown: PortCountdown | undefined,
  { email, language }: Recipient,
): Mail {
  const t = getTranslator(language);
  const { id, vesselName, portDischarge } = alert.container;
  const formatter = new Formatter(language);
  const subject = describePortAlert(alert, t, formatter);
  const paragraphs = [
    `${subject}.`,
    vesselName && t("dailyChecks.mailVessel", { name: vesselName }),
    portDischarge && t("dailyChecks.mailPort", { name: portDischarge }),
    countdown ? describePortCountdown(countdown, t, formatter) : t("dailyChecks.advice"),
  ];
  const html = renderMail(ctx.company.name, [
    ...paragraphs.flatMap((text): MailBlock[] => (text ? [{ kind: "paragraph", text }] : [])),
    { kind: "link", text: t("dailyChecks.open"), url: `${ctx.publicUrl}/containers/${id}` },
  ]);
  return { to: email, subject, html };
}

/** Emails the owners about each container that is newly due or delayed. Returns how many there are. */
export async function sendPortAlerts(ctx: Context): Promise<number> {
  const newIds = await insertDueAlerts(ctx);
  if (newIds.size === 0) return 0;

  const alerts = (await listPortAlerts(ctx)).filter((alert) => newIds.has(alert.id));
  const owners = await ctx.db
    .selectFrom("users")
    .select(["email", "language"])
    .where("role", "=", "owner")
    .where(IS_ACTIVE_MEMBER)
    .execute();
  const countdowns = await listPortCountdowns(ctx);
  const mails = alerts.flatMap((alert) => {
    const countdown = countdowns.find(({ container }) => container.id === alert.container.id);
    return owners.map((owner) => composeMail(ctx, alert, countdown, owner));
  });
  await queueMails(ctx, mails);
  return alerts.length;
}
