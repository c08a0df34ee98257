import { createTransport } from "nodemailer";
import type { Mailer } from "../ports";

/** A mail server's refusal may quote the recipient, or the subject with its sign-in code. */
function omitSmtpResponse(error: Error & { command?: string; responseCode?: number }): never {
  if (!error.responseCode) throw error;
  throw new Error(`the SMTP server answered ${error.command} with code ${error.responseCode}`);
}

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport(url, { from });
  return {
    async send({ attachments = [], ...mail }) {
      const message = {
        ...mail,
        attachments: attachments.map(({ name, contentType, bytes }) => ({
          filename: name,
          contentType,
          content: Buffer.from(bytes),
        })),
      };
      await transport.sendMail(message).catch(omitSmtpResponse);
    },
  };
}
