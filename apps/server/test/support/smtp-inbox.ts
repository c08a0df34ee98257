import { EventEmitter, once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback that keeps what it receives, and can be told to fail. */
export async function startSmtpInbox() {
  const arrivals = new EventEmitter();
  const mails: { to: string; subject: string; html: string; attachments: unknown[] }[] = [];
  const failuresLeft = new Map<string, number>();
  const failureListeners = new Map<string, (() => void) | undefined>();
  const attemptCounts = new Map<string, number>();

  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      attemptCounts.set(address, (attemptCounts.get(address) ?? 0) + 1);
      const failureCount = failuresLeft.get(address) ?? 0;
      failuresLeft.set(address, failureCount - 1);
      if (failureCount > 0) failureListeners.get(address)?.();
      done(failureCount > 0 ? new Error("mailbox unavailable") : null);
    },
    async onData(stream, session, done) {
      const { subject, html, replyTo, attachments } = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo) {
        const mail = { to: address, subject, html, replyTo: replyTo?.text, attachments };
        mails.push(mail);
        arrivals.emit(address, mail);
      }
      done();
    },
  });
  // A sender that is killed resets its connection.
  server.on("error", (error) => {
    if (!["ECONNRESET", "EPIPE"].includes(error.code)) throw error;
  });
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    mails,
    listMails: (address: string) => mails.filter((mail) => mail.to === address),
    waitForMail: async (address: string) => (await once(arrivals, address))[0],
    failDeliveries(address: string, count: number, onFailure?: () => void) {
      failuresLeft.set(address, count);
      failureListeners.set(address, onFailure);
    },
    countAttempts: (address: string) => attemptCounts.get(address) ?? 0,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
