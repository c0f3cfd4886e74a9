import { expect, it } from "vitest";
import { syncResponseSchema } from "./syncPayloads";

const MINIMAL_RESPONSE = { serverTime: "2024-01-01T00:00:00.123456Z", changes: [] };

it("keeps the cursor's microseconds and defaults the optional fields", () => {
  expect(syncResponseSchema.parse(MINIMAL_RESPONSE)).toEqual({
    ...MINIMAL_RESPONSE,
    hasMore: false,
    rejectedChanges: [],
    isCursorUnknown: false,
  });
});

it("reads an unknown rejection reason as invalid_record", () => {
  const rejection = { entityType: "item", id: "1", reason: "unknown_reason" };
  const response = syncResponseSchema.parse({ ...MINIMAL_RESPONSE, rejectedChanges: [rejection] });

  expect(response.rejectedChanges).toEqual([{ ...rejection, reason: "invalid_record" }]);
});
