import { getCACertificates, setDefaultCACertificates } from "node:tls";
import { createSmtpMailer } from "@joinery/server/mail/createSmtpMailer";
import { generate as generateCertificate } from "selfsigned";
import { afterAll, expect, it, onTestFinished } from "vitest";
import { startSmtpServer } from "../servers/startSmtpServer";

/** A loopback address in a spelling that the mailer treats as another host. */
const REMOTE_HOST = "[::ffff:7f00:1]";
const PASSWORD = "p@ss:word/1";
const MESSAGE = {
  email: "user@example.com",
  code: "123456",
  purpose: "signIn",
  lifetimeMinutes: 10,
};

async function createTlsOptions() {
  const altNames = ["127.0.0.1", "::ffff:7f00:1"].map((ip) => ({ type: 7, ip }));
  const extensions = [{ name: "subjectAltName", altNames }];
  const { private: key, cert } = await generateCertificate(
    [{ name: "commonName", value: crypto.randomUUID() }],
    { keyType: "ec", algorithm: "sha256", extensions },
  );
  return { key, cert };
}

const trustedTlsOptions = await createTlsOptions();
const untrustedTlsOptions = await createTlsOptions();
const defaultCertificates = getCACertificates();
setDefaultCACertificates([trustedTlsOptions.cert]);
afterAll(() => setDefaultCACertificates(defaultCertificates));

async function sendMessage({ options = {}, host = REMOTE_HOST, password = PASSWORD, query = "" }) {
  const logins = [];
  const server = await startSmtpServer({
    ...trustedTlsOptions,
    disabledCommands: [],
    allowInsecureAuth: true,
    onAuth(credentials, session, callback) {
      logins.push(session.secure ? "encrypted" : "plaintext");
      if (credentials.password !== PASSWORD) return callback(new Error("Invalid password"));
      callback(null, { user: credentials.username });
    },
    ...options,
  });
  onTestFinished(server.stop);
  const authority = `user:${encodeURIComponent(password)}@${host}:${new URL(server.url).port}`;
  const mailer = createSmtpMailer(
    `${options.secure ? "smtps" : "smtp"}://${authority}${query}`,
    "sign-in@example.com",
  );
  const errorCode = await mailer.sendSignInCode(MESSAGE).catch(({ code }) => code);
  return { errorCode, logins, messageCount: server.messages.length };
}

const WITHOUT_TLS = { disabledCommands: ["STARTTLS"] };

it.each([
  { name: "STARTTLS", input: {}, expected: "encrypted" },
  { name: "implicit TLS", input: { options: { secure: true } }, expected: "encrypted" },
  {
    name: "a local relay without TLS",
    input: { options: WITHOUT_TLS, host: "127.0.0.1" },
    expected: "plaintext",
  },
])("authenticates and sends through $name", async ({ input, expected }) => {
  expect(await sendMessage(input)).toEqual({ logins: [expected], messageCount: 1 });
});

it.each([
  { name: "lacks STARTTLS", input: { options: WITHOUT_TLS }, expected: "ETLS" },
  {
    name: "lacks STARTTLS, whatever the URL's options",
    input: {
      options: WITHOUT_TLS,
      query: "?requireTLS=false&ignoreTLS=true&opportunisticTLS=true",
    },
    expected: "ETLS",
  },
  {
    name: "has an untrusted STARTTLS certificate",
    input: { options: untrustedTlsOptions },
    expected: "ESOCKET",
  },
  {
    name: "has an untrusted implicit TLS certificate",
    input: { options: { ...untrustedTlsOptions, secure: true } },
    expected: "ESOCKET",
  },
])("sends no credentials to another host that $name", async ({ input, expected }) => {
  expect(await sendMessage(input)).toEqual({ errorCode: expected, logins: [], messageCount: 0 });
});

it("fails on a wrong password", async () => {
  expect(await sendMessage({ password: "wrong" })).toMatchObject({
    errorCode: "EAUTH",
    messageCount: 0,
  });
});
