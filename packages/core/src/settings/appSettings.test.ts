import { createTestDevice, launchTestApp } from "@joinery/test/support/createTestDevice";
import { expect, it } from "vitest";
import { createItemMenuSettings, ITEM_MENU_ACTIONS } from "./appSettings";

it("shows every item menu action by default", async () => {
  const app = await launchTestApp();
  expect(app.settingsStore.getState().menuActions).toEqual(ITEM_MENU_ACTIONS);
});

it("adds new actions once to a menu stored by 1.0, and keeps the hidden ones hidden", async () => {
  const device = createTestDevice();
  const state = { colorScheme: "dark", menuActions: ["copy", "edit", "moveToProject", "delete"] };
  await device.settingsStorage.setItem("settings", JSON.stringify({ state, version: 0 }));
  const { settingsStore } = await launchTestApp(device);
  expect(settingsStore.getState()).toMatchObject({
    colorScheme: "dark",
    menuActions: ["copy", "edit", "copyToProject", "moveToProject", "earlierVersions", "delete"],
  });

  const { menuActionOrder } = settingsStore.getState();
  settingsStore.setState(createItemMenuSettings(menuActionOrder, ["edit", "copy"]));
  const relaunchedApp = await launchTestApp(device);
  expect(relaunchedApp.settingsStore.getState()).toMatchObject({
    menuActions: ["copy", "edit"],
    menuActionOrder,
  });
});
