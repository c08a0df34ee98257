import getPort from "get-port";
import { MailDev } from "maildev";
import type { Inbox } from "./api-session";

const HOST = "127.0.0.1";

export interface MailInbox extends Inbox {
  smtpUrl: string;
  webUrl: string;
  /** Prints the subject of each email that arrives from now on. */
  printSubjects(): void;
  stop(): Promise<void>;
}

/** An SMTP server that keeps every email for a web page. */
export async function startMailInbox(): Promise<MailInbox> {
  const smtpPort = await getPort({ host: HOST });
  const webPort = await getPort({ host: HOST, port: 1080 });
  const maildev = new MailDev({
    smtp: smtpPort,
    web: webPort,
    ip: HOST,
    webIp: HOST,
    silent: true,
  });
  const { smtp } = await maildev.start();

  const waiters = new Map<string, (mail: { subject: string }) => void>();
  smtp.on("new", (mail) => {
    for (const { address } of mail.to) {
      waiters.get(address)?.(mail);
      waiters.delete(address);
    }
  });

  return {
    smtpUrl: `smtp://${HOST}:${smtpPort}`,
    webUrl: `http://${HOST}:${webPort}`,
    waitForMail: (address) => new Promise((resolve) => waiters.set(address, resolve)),
    printSubjects() {
      smtp.on("new", ({ to, subject }) => {
        for (const { address } of to) console.log(`Email to ${address}: ${subject}`);
      });
    },
    stop: () => maildev.stop(),
  };
}
