import { afterAll, beforeEach, expect, it } from "vitest";
import { createUniqueEmail, postJson, readFailure } from "../servers/apiRequests";
import { startTestServer } from "../servers/startTestServer";

const server = await startTestServer();
const proxiedServer = await startTestServer({ trustedProxies: ["127.0.0.0/8"] });
afterAll(() => Promise.all([server.stop(), proxiedServer.stop()]));
beforeEach(() => server.resetRateLimits());

function requestCode({ url }, email, forwardedFor = "192.0.2.1") {
  return postJson(`${url}/auth/code`, { email }, { "X-Forwarded-For": forwardedFor });
}

async function countAcceptedRequests(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  return responses.filter(({ ok }) => ok).length;
}

function advanceWindows(hours) {
  return server.database.pool.query("UPDATE rate_limits SET expire = expire - $1", [
    hours * 3_600_000,
  ]);
}

it("sends 5 codes an hour and 10 a day to one address for one network", async () => {
  const email = createUniqueEmail();
  const acceptedCounts = [];
  for (const hours of [0, 1, 1, 22]) {
    await advanceWindows(hours);
    acceptedCounts.push(await countAcceptedRequests(7, () => requestCode(server, email)));
  }
  const response = await requestCode(server, email.toUpperCase());

  expect(acceptedCounts).toEqual([5, 5, 0, 5]);
  expect(server.smtpServer.messages).toHaveLength(15);
  expect(await readFailure(response)).toBe("429 rate_limited");
  expect(Number(response.headers.get("Retry-After"))).toBeGreaterThan(3_000);
});

it("does not count undelivered codes against the address", async () => {
  const email = createUniqueEmail();
  const sendRequest = () => requestCode(server, email);
  server.smtpServer.rejectedRecipients.add(email);
  expect(await countAcceptedRequests(5, sendRequest)).toBe(0);
  expect(await countAcceptedRequests(5, sendRequest)).toBe(0);
  server.smtpServer.rejectedRecipients.clear();

  expect(await countAcceptedRequests(6, sendRequest)).toBe(5);
});

it("sends 60 codes an hour per IP address and ignores an untrusted X-Forwarded-For", async () => {
  const sendRequest = (index) => requestCode(server, createUniqueEmail(), `192.0.2.${index}`);

  expect(await countAcceptedRequests(63, sendRequest)).toBe(60);
});

it.each([
  { name: "distinct clients", createHeader: (index) => `192.0.2.${index}`, expected: 63 },
  {
    name: "a client-supplied prefix",
    createHeader: (index) => `192.0.2.${index}, 198.51.100.1`,
    expected: 60,
  },
  { name: "one IPv6 /64", createHeader: (index) => `2001:db8::${index}`, expected: 60 },
  {
    name: "IPv4-mapped clients",
    createHeader: (index) => `::ffff:203.0.113.${index}`,
    expected: 63,
  },
])(
  "behind a trusted proxy, accepts $expected requests with $name",
  async ({ createHeader, expected }) => {
    const sendRequest = (index) =>
      requestCode(proxiedServer, createUniqueEmail(), createHeader(index));

    expect(await countAcceptedRequests(63, sendRequest)).toBe(expected);
  },
);

it("deletes only expired counters", async () => {
  await requestCode(server, createUniqueEmail());
  await advanceWindows(2);
  await server.deleteExpiredData();
  const { rows } = await server.database.pool.query("SELECT key FROM rate_limits ORDER BY key");

  expect(rows).toEqual([
    { key: expect.stringMatching(/^code_email_day:/) },
    { key: expect.stringMatching(/^code_requester_day:/) },
  ]);
});
