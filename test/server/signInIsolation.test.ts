import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { createUniqueEmail, postJson } from "../servers/apiRequests";
import { startTestServer } from "../servers/startTestServer";

const POLL_OPTIONS = { timeout: 30_000 };
const OWNER = 1;
const ATTACKER = 2;

const codes: string[] = [];
let acknowledgment: Promise<void>;
let email: string;
const server = await startTestServer({
  trustedProxies: ["127.0.0.1"],
  mailWaitMs: 1_000,
  mailer: {
    sendSignInCode({ code }) {
      codes.push(code);
      return acknowledgment;
    },
  },
});
afterAll(() => server.stop());
beforeEach(() => {
  email = createUniqueEmail();
  acknowledgment = Promise.resolve();
  return server.resetRateLimits();
});

async function postFromNetwork(networkIndex, route, body = {}) {
  const headers = { "X-Forwarded-For": `192.0.2.${networkIndex}` };
  return (await postJson(`${server.url}/auth/${route}`, { email, ...body }, headers)).status;
}

const verifyCode = (networkIndex, code) => postFromNetwork(networkIndex, "verify", { code });

async function issueCode(networkIndex) {
  expect(await postFromNetwork(networkIndex, "code")).toBe(204);
  return codes.at(-1);
}

/** Returns how many attempts the server compared before it answered 429. */
async function exhaustAttempts(networkIndex) {
  const wrongCode = ["000000", "000001"].find((code) => !codes.includes(code));
  for (let attemptCount = 0; attemptCount < 200; attemptCount += 1) {
    if ((await verifyCode(networkIndex, wrongCode)) === 429) return attemptCount;
  }
  throw new Error("200 attempts caused no 429");
}

describe("another network", () => {
  it("can neither invalidate the owner's code nor block a new one", async () => {
    const code = await issueCode(OWNER);
    for (let index = 0; index < 40; index += 1) {
      expect(await postFromNetwork(ATTACKER, "code")).toBe(index < 10 ? 204 : 429);
      await server.database.pool.query("DELETE FROM rate_limits WHERE key LIKE '%hour:%'");
    }
    for (let index = 0; index < 50; index += 1) await exhaustAttempts(ATTACKER);

    expect(await verifyCode(ATTACKER, code)).toBe(429);
    expect(await verifyCode(OWNER, code)).toBe(200);
    expect(await verifyCode(OWNER, await issueCode(OWNER))).toBe(200);
  });

  it("can redeem the code, as a phone does after it leaves Wi-Fi", async () => {
    const code = await issueCode(OWNER);
    await exhaustAttempts(ATTACKER);

    expect(await verifyCode(3, code)).toBe(200);
  });
});

it.each([1, 7])(
  "allows all networks under 100 guesses per window at %i valid codes",
  async (codeCount) => {
    for (let index = 0; index < codeCount; index += 1) await issueCode(index);
    let guessCount = 0;
    for (let index = 100; index < 110; index += 1)
      guessCount += codeCount * (await exhaustAttempts(index));

    expect(guessCount).toBeGreaterThan(90);
    expect(guessCount).toBeLessThan(100);
    expect(await verifyCode(200, codes.at(-1))).toBe(429);
  },
);

it("sends one address 35 codes a day from all networks", async () => {
  for (let index = 0; index < 35; index += 1) await issueCode(index);

  expect(await postFromNetwork(35, "code")).toBe(429);
});

describe("an unacknowledged message", () => {
  it("gets 204, and its code works", async () => {
    acknowledgment = new Promise(() => {});

    expect(await verifyCode(OWNER, await issueCode(OWNER))).toBe(200);
  });

  it("leaves the previous code valid when it fails later", async () => {
    const previousCode = await issueCode(OWNER);
    const { promise, reject } = Promise.withResolvers<void>();
    acknowledgment = promise;
    const undeliveredCode = await issueCode(OWNER);
    reject(new Error("Delivery failed"));
    const countCodes = async () =>
      (await server.database.pool.query("SELECT FROM sign_in_codes WHERE email = $1", [email]))
        .rowCount;
    await expect.poll(countCodes, POLL_OPTIONS).toBe(1);

    expect(await verifyCode(OWNER, undeliveredCode)).toBe(400);
    expect(await verifyCode(OWNER, previousCode)).toBe(200);
  });
});
