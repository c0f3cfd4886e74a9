import { readdir } from "node:fs/promises";
import { DAY_MS, MINUTE_MS } from "@joinery/server/common/durations";
import { afterAll, beforeEach, describe, expect, it, vi } from "vitest";
import {
  createUniqueEmail,
  postJson,
  postSync,
  pullAllRecords,
  putMedia,
  readFailure,
} from "../servers/apiRequests";
import { createItems } from "../servers/recordFixtures";
import { startTestServer } from "../servers/startTestServer";

let timeMs = Date.now();
const server = await startTestServer({ getTimeMs: () => timeMs });
afterAll(() => server.stop());
beforeEach(() => server.resetRateLimits());

const requestCode = (email) => postJson(`${server.url}/auth/code`, { email });
const verifyCode = (email, code) => postJson(`${server.url}/auth/verify`, { email, code });

async function issueCode(email = createUniqueEmail()) {
  await requestCode(email);
  const code = server.smtpServer.readCode(email);
  return { email, code, wrongCode: code === "000000" ? "000001" : "000000" };
}

async function readAllColumnValues() {
  const { pool } = server.database;
  const { rows: tables } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const results = await Promise.all(
    tables.map(({ tablename }) => pool.query(`TABLE ${tablename}`)),
  );
  return results.flatMap(({ rows }) => rows.flatMap(Object.values));
}

describe("sign-in codes", () => {
  it("trims and lowercases the address", async () => {
    const { email, accountId } = await server.signIn();
    await requestCode(`  ${email.toUpperCase()} `);
    const response = await verifyCode(email.toUpperCase(), server.smtpServer.readCode(email));

    expect(await response.json()).toEqual({ accountId, token: expect.any(String) });
    expect(server.smtpServer.messages.at(-1).source).toContain(
      "From: Joinery <sign-in@example.com>",
    );
  });

  it.each(["", "name", "a@example.com\r\nBcc: b@example.com", "a@example.com,b@example.com", 1])(
    "answers 400 to the address %j",
    async (email) => {
      expect(await readFailure(requestCode(email))).toBe("400 invalid_request");
    },
  );

  it("answers identically for known and unknown addresses", async () => {
    const summarizeResponse = async (response) => [
      response.status,
      [...response.headers].filter(([name]) => name !== "date"),
      await response.text(),
    ];
    const known = await requestCode((await server.signIn()).email);
    const unknown = await requestCode(createUniqueEmail());

    expect(known.status).toBe(204);
    expect(await summarizeResponse(known)).toEqual(await summarizeResponse(unknown));
  });

  it("accepts a code once, even concurrently, and only for its address", async () => {
    const { email, code } = await issueCode();
    expect(await readFailure(verifyCode(createUniqueEmail(), code))).toBe("400 invalid_code");

    const responses = await Promise.all(Array.from({ length: 4 }, () => verifyCode(email, code)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  it.each([
    { ageMs: 10 * MINUTE_MS - 1, expected: 200 },
    { ageMs: 10 * MINUTE_MS, expected: 400 },
  ])("answers $expected to a code after $ageMs ms", async ({ ageMs, expected }) => {
    const { email, code } = await issueCode();
    timeMs += ageMs;

    expect((await verifyCode(email, code)).status).toBe(expected);
  });

  it.each([
    { attemptCount: 4, expected: 200 },
    { attemptCount: 5, expected: 400 },
    { attemptCount: 30, expected: 400 },
  ])(
    "answers $expected after $attemptCount concurrent wrong attempts",
    async ({ attemptCount, expected }) => {
      const { email, code, wrongCode } = await issueCode();
      await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)));

      expect((await verifyCode(email, code)).status).toBe(expected);
      expect((await verifyCode(email, (await issueCode(email)).code)).status).toBe(200);
    },
  );

  it("issues different codes and accepts only the newest", async () => {
    const { email, code } = await issueCode();
    const olderCodes = [code, (await issueCode(email)).code];
    const { code: newestCode } = await issueCode(email);
    const olderCode = olderCodes.find((candidate) => candidate !== newestCode);

    expect(await readFailure(verifyCode(email, olderCode))).toBe("400 invalid_code");
    expect((await verifyCode(email, newestCode)).status).toBe(200);
  });

  it("accepts a code before the SMTP server acknowledges its message", async () => {
    const email = createUniqueEmail();
    const { promise, resolve } = Promise.withResolvers();
    server.smtpServer.pendingAcknowledgments.set(email, promise);
    const pendingResponse = requestCode(email);
    const code = await vi.waitFor(() => server.smtpServer.readCode(email), 30_000);

    expect((await verifyCode(email, code)).status).toBe(200);
    resolve();
    expect((await pendingResponse).status).toBe(204);
    expect(await readFailure(verifyCode(email, code))).toBe("400 invalid_code");
  });

  it("answers 502 when SMTP refuses the message, and keeps the previous code", async () => {
    const { email, code } = await issueCode();
    server.smtpServer.rejectedRecipients.add(email);

    expect(await readFailure(requestCode(email))).toBe("502 mail_failed");
    expect((await verifyCode(email, code)).status).toBe(200);
  });
});

describe("tokens", () => {
  it("issues 256 bits and stores neither the token nor the code", async () => {
    const { token, accountId } = await server.signIn();
    const { code } = await issueCode();
    const values = await readAllColumnValues();

    expect(Buffer.from(token, "base64url")).toHaveLength(32);
    expect(values).toContain(accountId);
    expect(values).not.toContain(token);
    expect(values).not.toContain(code);
  });

  it("expires a token after 90 days without use", async () => {
    const account = await server.signIn();
    for (let useCount = 0; useCount < 2; useCount += 1) {
      timeMs += 90 * DAY_MS - 1;
      await postSync(account);
    }
    timeMs += 90 * DAY_MS;

    await expect(postSync(account)).rejects.toThrow("returned 401");
  });

  it.each(["POST /sync", "GET /media/a", "PUT /media/a", "POST /auth/logout", "DELETE /account"])(
    "requires a valid token for %s",
    async (route) => {
      const [method, path] = route.split(" ");
      for (const headers of [
        {},
        { Authorization: "Bearer unknown" },
        { Authorization: "Basic a" },
      ]) {
        expect(await readFailure(fetch(server.url + path, { method, headers }))).toBe(
          "401 unauthorized",
        );
      }
    },
  );

  it("revokes only the token that logs out", async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);
    const response = await fetch(`${server.url}/auth/logout`, {
      method: "POST",
      headers: phone.headers,
    });

    expect(response.status).toBe(204);
    await expect(postSync(phone)).rejects.toThrow("returned 401");
    expect(await pullAllRecords(tablet)).toEqual([]);
  });

  it("deletes expired codes and tokens, and keeps the others", async () => {
    await Promise.all([server.signIn(), issueCode()]);
    timeMs += 90 * DAY_MS;
    const [{ accountId }, { email }] = await Promise.all([server.signIn(), issueCode()]);
    await server.deleteExpiredData();
    const { rows } = await server.database.pool.query(
      "SELECT account_id, email FROM sessions, sign_in_codes",
    );

    expect(rows).toEqual([{ account_id: accountId, email }]);
  });
});

describe("account deletion", () => {
  it("removes the account's rows and files, even during writes, and no others", async () => {
    const [account, otherAccount] = await Promise.all([server.signIn(), server.signIn()]);
    const secondDevice = await server.signIn(account.email);
    const changes = createItems(3);
    for (const owner of [account, otherAccount]) {
      await postSync(owner, { changes });
      await putMedia(owner, "photo.jpg", "bytes");
    }
    const startWrites = () =>
      Array.from({ length: 5 }, (_, index) => [
        postSync(secondDevice, { changes: createItems(50) }),
        putMedia(secondDevice, `${index}.jpg`, "bytes"),
      ]).flat();
    const earlierWrites = startWrites();
    const deletion = fetch(`${server.url}/account`, { method: "DELETE", headers: account.headers });
    await Promise.allSettled([...earlierWrites, ...startWrites()]);

    expect((await deletion).status).toBe(204);
    const values = await readAllColumnValues();
    expect(values).not.toContain(account.accountId);
    expect(values).not.toContain(account.email);
    expect((await readdir(server.mediaDirectory)).sort()).toEqual([otherAccount.accountId, "tmp"]);
    await expect(postSync(secondDevice)).rejects.toThrow("returned 401");
    expect(await pullAllRecords(otherAccount)).toEqual(changes);
    expect((await server.signIn(account.email)).accountId).not.toBe(account.accountId);
  });
});
