import { globSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { createRecord } from "../servers/recordFixtures";
import { createDevice, createPremiumDevice } from "./mocks/createDevice";
import { isAndroid } from "./mocks/nativeModule";
import { importInNode, launchApp, openNewProject, startProcess } from "./support/launchApp";

const IMAGE_BYTES = Uint8Array.of(0, 1, 255);

async function addImage({ database, fileStorage, images }, projectId: string) {
  await fileStorage.writeFile("local.jpg", IMAGE_BYTES);
  await database.runTransaction((transaction) =>
    images.appendImage(transaction, projectId, { objectKey: "local.jpg", width: 1, height: 1 }),
  );
}

it("stores each incoming share once: at a cold start, when running and after a remount", async () => {
  const device = createDevice();
  device.incomingShares.sendShare({ text: "cold" });
  const app = await launchApp(device);
  await app.screen.findByText("cold");
  await app.goHome();
  device.incomingShares.sendShare({ text: "warm" });
  await app.screen.findByText("warm");

  await app.remount();
  await app.openLink("/warehouse");
  expect(await app.screen.findAllByText(/^(cold|warm)$/)).toHaveLength(2);
});

it("opens the link and reads the plan when a scene connects before the app is active", async () => {
  const device = createPremiumDevice();
  device.setAppState("background");
  device.openUrl("joinery://settings");
  const app = await launchApp(device);
  device.setAppState("active");
  await app.waitFor(() => expect(app.services.planPolicy.isPremium()).toBe(true));
  await app.findHeading("Settings");
  await app.tap("Back");
  await app.findButton("New project");
});

it("shares a backup as a file, and restores it on another phone", async () => {
  const app = await launchApp();
  const { fileSharing, fileSystem } = app.device;
  await addImage(app.services, await openNewProject(app, ["黒猫 🌙"], "Replies"));
  await app.openLink("/settings");
  await app.tap("Back up");
  await app.tap("Share zip file");
  await app.waitFor(() => expect(fileSharing.dialog.isOpen()).toBe(true));
  const sharedFile = new fileSystem.File(fileSharing.dialog.requests[0]);
  const bytes = await sharedFile.bytes();
  await app.answerDialog(fileSharing.dialog);
  // On Android the receiving app reads the file after the sheet closes.
  expect(sharedFile.exists).toBe(isAndroid);

  const otherApp = await launchApp();
  const { File, Paths } = otherApp.device.fileSystem;
  const { dialog } = otherApp.device.documentPicker;
  const file = new File(Paths.cache, "backup.zip");
  file.write(bytes);
  await otherApp.openLink("/import");
  await otherApp.answerDialog(dialog, null);
  await otherApp.tap("Choose a file");
  await otherApp.answerDialog(dialog, { name: file.name, uri: file.uri, size: file.size });
  await otherApp.tap("Restore backup");
  await otherApp.tap(/Replies/, "link");
  await otherApp.findButton("Edit 黒猫 🌙");
  expect(await otherApp.services.fileStorage.readFile("local.jpg")).toEqual(IMAGE_BYTES);
});

describe("with the real server", () => {
  let server: Awaited<ReturnType<typeof import("../servers/startTestServer").startTestServer>>;

  beforeAll(async () => {
    server = await (await importInNode("servers/startTestServer")).startTestServer();
    process.env.EXPO_PUBLIC_API_URL = server.url;
  });
  afterAll(() => server.stop());

  it("syncs records and media in a background launch of a locked phone", async () => {
    const { postSync, pullAllRecords, putMedia } = await importInNode("servers/apiRequests");
    const otherDevice = await server.signIn();
    const { email } = otherDevice;
    const device = createDevice();
    const { optionsByTaskName, runTask } = device.backgroundTasks;
    const services = await (await startProcess(device)).loadServices();
    services.syncTriggers.stop();
    expect(optionsByTaskName.size).toBe(0);
    await services.account.requestSignInCode(email);
    await services.account.signIn(email, server.smtpServer.readCode(email));
    const text = "黒猫 🌙 ".repeat(200);
    const projectId = await services.projects.createProject("Unsent");
    await services.items.addItems(projectId, [text]);
    await addImage(services, projectId);
    expect([...optionsByTaskName.values()]).toEqual([{ minimumInterval: 15 }]);

    // It takes several range requests.
    const photoBytes = Uint8Array.from({ length: 300_000 }, (_, index) => index % 251);
    await putMedia(otherDevice, "photo.jpg", photoBytes);
    await postSync(otherDevice, { changes: [createRecord("projectImage", { projectId })] });
    expect(await pullAllRecords(otherDevice)).toHaveLength(1);

    device.state.isScreenLocked = true;
    device.state.appState = "background";
    const { loadServices } = await startProcess(device);
    const { BackgroundTaskResult } = require("expo-background-task");
    expect(await runTask([...optionsByTaskName.keys()][0])).toBe(BackgroundTaskResult.Success);

    expect(await pullAllRecords(otherDevice)).toContainEqual(expect.objectContaining({ text }));
    const { account, fileStorage } = await loadServices();
    expect((await fileStorage.readFile("photo.jpg"))?.join()).toBe(photoBytes.join());
    const { sentRequests } = device.networking;
    expect(sentRequests.find(({ data }) => data.string?.includes(text))).toMatchObject({
      headers: { "content-encoding": "gzip" },
    });
    expect(sentRequests.find(({ method }) => method === "PUT")).toMatchObject({
      data: { uri: await fileStorage.getFileUri("local.jpg") },
    });
    const storedPaths = globSync(join(server.mediaDirectory, otherDevice.accountId, "*"));
    expect(storedPaths.map((path) => readFileSync(path).join())).toContain(IMAGE_BYTES.join());

    await account.deleteAccount();
    await new Promise(setImmediate);
    expect(optionsByTaskName.size).toBe(0);
  });
});
