import type { Services } from "@joinery/core/createServices";
import { expect, it, onTestFinished, vi } from "vitest";
import { postSync, pullAllRecords, putMedia } from "../servers/apiRequests";
import { createRecord } from "../servers/recordFixtures";
import { startTestServer } from "../servers/startTestServer";
import { mockNativeModules } from "./mockNativeModules";

vi.mock("../../apps/mobile/src/features/shell/components/AppRoot", () => ({ AppRoot: () => null }));

it("syncs records and media in a background launch of the production entry point", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const device = mockNativeModules();
  vi.stubEnv("EXPO_PUBLIC_API_URL", server.url);

  /** Loads the bundle in a new module registry, and returns the loader that the screens would get. */
  async function startProcess(): Promise<() => Promise<Services>> {
    vi.resetModules();
    device.definedTasks.clear();
    await import("../../apps/mobile/index");
    return device.registerRootComponent.mock.lastCall?.[0]().props.loadServices;
  }

  const otherDevice = await server.signIn();
  const { email } = otherDevice;
  const logWarning = vi.spyOn(console, "warn").mockReturnValue();
  const foregroundServices = await (await startProcess())();
  foregroundServices.syncTriggers.stop();
  expect(device.registeredTasks.size).toBe(0);
  await foregroundServices.account.requestSignInCode(email);
  await foregroundServices.account.signIn(email, server.smtpServer.readCode(email));
  const projectId = await foregroundServices.projects.createProject("Unsent");
  expect([...device.registeredTasks.values()]).toEqual([{ minimumInterval: 15 }]);
  // The optional billing module is absent.
  expect(logWarning).toHaveBeenCalledWith("[plans] billing.entitlement failed", expect.any(Error));
  expect(foregroundServices.planPolicy.isPremium()).toBe(false);

  const photoBytes = Uint8Array.of(1, 2, 3);
  await putMedia(otherDevice, "photo.jpg", photoBytes);
  await postSync(otherDevice, { changes: [createRecord("projectImage", { projectId })] });
  expect(await pullAllRecords(otherDevice)).toHaveLength(1);

  device.isLocked = true;
  device.appState.currentState = "background";
  const loadServices = await startProcess();
  const [taskName] = device.registeredTasks.keys();
  expect(await device.definedTasks.get(taskName)?.()).toBe("success");

  expect(await pullAllRecords(otherDevice)).toContainEqual(
    expect.objectContaining({ id: projectId, title: "Unsent" }),
  );
  expect(device.files.get("photo.jpg")).toEqual(photoBytes);

  const backgroundServices = await loadServices();
  backgroundServices.syncTriggers.stop();
  await backgroundServices.account.deleteAccount();
  await vi.waitFor(() => expect(device.registeredTasks.size).toBe(0));
});
