import { createTestDevice, launchTestApp } from "@joinery/test/support/createTestDevice";
import { expect, it, vi } from "vitest";
import { getUserMessage } from "./common/UserError";

it.each(["PRAGMA user_version", "PRAGMA journal_mode", "SELECT"])(
  "asks for free storage when %s fails at launch, and launches once there is some",
  async (input) => {
    const device = createTestDevice();
    await (await launchTestApp(device)).projects.createProject("Kept");
    const { executeStatement } = device.sqlDatabase;
    const spy = vi
      .spyOn(device.sqlDatabase, "executeStatement")
      .mockImplementation(async (sql, parameters) => {
        if (sql.startsWith(input)) throw new Error("disk I/O error");
        return executeStatement(sql, parameters);
      });
    expect(await launchTestApp(device).catch(getUserMessage)).toMatch("has free storage");
    spy.mockRestore();
    expect((await launchTestApp(device)).projectCatalog.store.getState().entries).toHaveLength(1);
  },
);
