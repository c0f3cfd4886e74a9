import { setImmediate } from "node:timers/promises";
import { expect, it } from "vitest";
import { AdmissionController } from "./AdmissionController";

const createAmounts = (amount) => ({
  requestCount: amount,
  memoryBytes: amount,
  temporaryFileBytes: amount,
  exportCount: amount,
});

function createFixture() {
  const controller = new AdmissionController({
    process: createAmounts(100),
    client: createAmounts(30),
  });
  const leases = [];
  function admitRequest(network, accountId) {
    const lease = controller.admitRequest(network);
    leases.push(lease);
    if (accountId) lease.assignAccount(accountId);
    return lease;
  }
  function reserveMemory(network, accountId, byteCount) {
    try {
      admitRequest(network, accountId).reserveResource("memoryBytes", byteCount);
      return 200;
    } catch (error) {
      expect(error.headers).toEqual({ "Retry-After": "5" });
      return error.status;
    }
  }
  return { leases, admitRequest, reserveMemory };
}

it("limits an account across networks, and not other clients of its network", () => {
  const { reserveMemory } = createFixture();

  expect(reserveMemory("a", "first", 30)).toBe(200);
  expect(reserveMemory("b", "first", 1)).toBe(429);
  expect(reserveMemory("a", "second", 10)).toBe(200);
  expect(reserveMemory("a", undefined, 10)).toBe(200);
});

it("gives each network half of the capacity that the others do not use, until they release it", () => {
  const { reserveMemory, leases } = createFixture();

  for (let roundIndex = 0; roundIndex < 2; roundIndex += 1) {
    expect(
      [25, 25, 1].map((amount, index) => reserveMemory("a", `account${index}`, amount)),
    ).toEqual([200, 200, 429]);
    expect([26, 25].map((amount) => reserveMemory("b", undefined, amount))).toEqual([503, 200]);
    expect([13, 12].map((amount) => reserveMemory("c", undefined, amount))).toEqual([503, 200]);
    for (const lease of leases.splice(0)) lease.releaseResources();
  }
});

it.each([
  { scope: "account", getIdentity: (index) => [`${index}`, "account"], expected: [30, 429] },
  { scope: "signed-out client", getIdentity: () => ["a", undefined], expected: [30, 429] },
  { scope: "network", getIdentity: (index) => ["a", `${index}`], expected: [50, 429] },
  { scope: "process", getIdentity: (index) => [`${index}`, `${index}`], expected: [99, 503] },
])("limits the requests of one $scope", ({ getIdentity, expected }) => {
  const { reserveMemory } = createFixture();
  const statuses = Array.from({ length: 100 }, (_, index) =>
    reserveMemory(...getIdentity(index), 0),
  );
  const admittedCount = statuses.findIndex((status) => status !== 200);

  expect([admittedCount, statuses[admittedCount]]).toEqual(expected);
});

it("runs one operation per client and eight per network, and continues after a failure", async () => {
  const { admitRequest } = createFixture();
  const { promise, reject } = Promise.withResolvers();
  const startedClients = [];
  const results = Promise.allSettled(
    ["a0", "a0", "a1", "a2", "a3", "a4", "a5", "a6", "a7", "a8", "b0"].map((client) =>
      admitRequest(client[0], client).runExclusively(() => {
        startedClients.push(client);
        return promise;
      }),
    ),
  );
  await setImmediate();
  expect(startedClients.splice(0).join()).toBe("a0,a1,a2,a3,a4,a5,a6,a7,b0");

  reject(new Error("Operation failed"));
  await results;
  expect(startedClients.sort()).toEqual(["a0", "a8"]);
});

it("delays only the client whose operation blocked the event loop", async () => {
  const { admitRequest } = createFixture();
  await admitRequest("a").runExclusively(async () =>
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 200),
  );
  const events = [];
  await Promise.all([
    admitRequest("a").runExclusively(async () => events.push("same client")),
    setImmediate().then(() => events.push("event loop")),
    admitRequest("b").runExclusively(async () => events.push("other client")),
  ]);

  expect(events).toEqual(["other client", "event loop", "same client"]);
});
