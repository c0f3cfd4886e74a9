import { once } from "node:events";
import { request } from "node:http";
import { afterAll, expect, it } from "vitest";
import { postJson, readFailure } from "../servers/apiRequests";
import { createItems } from "../servers/recordFixtures";
import { startTestServer } from "../servers/startTestServer";

const server = await startTestServer();
afterAll(() => server.stop());

it("logs requests and failures without codes, tokens, addresses or user text", async () => {
  const { email, token, headers } = await server.signIn();
  const userText = "confidential";
  const changes = createItems(1, { text: `${userText}\n    at ${userText}` });
  // pg quotes the failing row, Drizzle the parameters, and the SMTP server the recipient.
  await server.database.pool.query(`
    ALTER TABLE records ADD CHECK (payload::int > 0);
    ALTER TABLE sign_in_codes ADD CONSTRAINT failing CHECK (false)`);

  const failures = [
    await readFailure(postJson(`${server.url}/sync`, { since: null, changes }, headers)),
    await readFailure(postJson(`${server.url}/auth/code`, { email })),
    await readFailure(fetch(`${server.url}/${userText}?token=${token}`)),
  ];
  await server.database.pool.query("ALTER TABLE sign_in_codes DROP CONSTRAINT failing");
  server.smtpServer.rejectedRecipients.add(email);
  failures.push(await readFailure(postJson(`${server.url}/auth/code`, { email })));

  expect(failures).toEqual([
    "500 internal_error",
    "500 internal_error",
    "404 not_found",
    "502 mail_failed",
  ]);
  const entries = server.logLines.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0 }));
  expect(entries).toContainEqual(
    expect.objectContaining({ method: "POST", route: "/sync", status: 500 }),
  );
  expect(entries.flatMap(({ error }) => error ?? [])).toMatchObject([
    { code: "22P02" },
    { cause: { code: "23514" } },
    { code: "EENVELOPE" },
  ]);
  for (const secret of [userText, email, token, server.smtpServer.readCode(email)]) {
    expect(JSON.stringify(entries)).not.toContain(secret);
  }
});

it("does not log a client's disconnect during an upload as a server error", async () => {
  const upload = request(`${server.url}/auth/verify`, {
    method: "POST",
    headers: { Expect: "100-continue" },
  });
  await once(upload, "continue");
  upload.on("error", () => {}).destroy();

  await expect.poll(() => JSON.parse(server.logLines.at(-1)).status, { timeout: 30_000 }).toBe(499);
});
