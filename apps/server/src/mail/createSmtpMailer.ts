import { createTransport } from "nodemailer";
import type { Mailer } from "./Mailer";

/** Shorter than the app's request timeout, so that the app receives the error. */
const SMTP_TIMEOUT_MS = 8_000;

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode({ email, code, lifetimeMinutes }): Promise<void> {
      await transport.sendMail({
        from: senderAddress,
        to: { name: "", address: email },
        subject: `${code} is your Joinery sign-in code`,
        text: [
          `Your Joinery sign-in code is ${code}.`,
          `It works once and expires in ${lifetimeMinutes} minutes.`,
          "If you didn't ask for it, you can ignore this email.",
        ].join("\n\n"),
      });
    },
  };
}
