import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

export type TestSmtpServer = Awaited<ReturnType<typeof startSmtpServer>>;

/** Starts a loopback SMTP server that keeps the messages it receives. */
export async function startSmtpServer(options: SMTPServerOptions = {}) {
  const messages: { recipients: string[]; source: string }[] = [];
  const rejectedRecipients = new Set<string>();
  /** A message to one of these recipients is acknowledged when its promise resolves. */
  const pendingAcknowledgments = new Map<string, Promise<Error | undefined>>();
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(rejectedRecipients.has(address) ? new Error(`No mailbox ${address}`) : undefined);
    },
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await text(stream) });
      callback(await pendingAcknowledgments.get(recipients.join()));
    },
    ...options,
  });
  // A client that rejects the certificate resets the connection.
  server.on("error", () => {});
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    rejectedRecipients,
    pendingAcknowledgments,
    /** Returns the code in the last message to `email`. */
    readCode(email: string) {
      const message = messages.findLast(({ recipients }) => recipients.includes(email));
      const code = message?.source.match(/code is (\d{6})/)?.[1];
      if (!code) throw new Error(`No sign-in code was sent to ${email}`);
      return code;
    },
    stop: () => new Promise<void>((resolve) => server.close(() => resolve())),
  };
}
