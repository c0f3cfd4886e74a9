import { createTransport } from "nodemailer";
import { MINUTE_MS } from "../common/durations";
import type { CodePurpose, Mailer } from "./Mailer";

/** Short enough to report an unreachable SMTP server within the sign-in request. */
const CONNECTION_TIMEOUT_MS = 7_000;
/** RFC 5321's timeout for the acknowledgment of a message. */
const SOCKET_TIMEOUT_MS = 10 * MINUTE_MS;
const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

const CODE_NAMES: Record<CodePurpose, string> = {
  signIn: "sign-in code",
  accountDeletion: "account deletion code",
};

/** Credentials in `smtpUrl` are sent to another host only over TLS. */
export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const { hostname, username, password } = new URL(smtpUrl);
  const requiresTls = Boolean(username || password) && !LOOPBACK_HOSTNAMES.includes(hostname);
  const transport = createTransport({
    url: smtpUrl,
    ...(requiresTls && { requireTLS: true }),
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  return {
    async sendSignInCode({ email, code, purpose, lifetimeMinutes }): Promise<void> {
      await transport.sendMail({
        from: senderAddress,
        to: { name: "", address: email },
        subject: `${code} is your Joinery ${CODE_NAMES[purpose]}`,
        text: [
          `Your Joinery ${CODE_NAMES[purpose]} is ${code}.`,
          `It works once and expires in ${lifetimeMinutes} minutes. Don't share it with anyone.`,
          "If you didn't ask for it, you can ignore this email.",
        ].join("\n\n"),
      });
    },
  };
}
