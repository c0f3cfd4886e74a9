import { expect } from "@playwright/test";
import ExifReader from "exifreader";
import type { AppDriver } from "./support/AppDriver";
import { test as apiTest, syncDevice } from "./support/apiFixtures";
import { test } from "./support/fixtures";
import {
  addExifSegment,
  drawPhoto,
  getImageTiles,
  pickPhotos,
  readDisplayedImage,
  seedImages,
} from "./support/photos";

async function launchImages(app: AppDriver) {
  const projectId = await app.launchWithProject([]);
  await app.tap("Images");
  await expect(app.getHeading("No images yet")).toBeVisible();
  return projectId;
}

const readMetadata = (file: Buffer) => ExifReader.load(file, { expanded: true });

test("acceptance 07: a project with 20 images refuses another", async ({ app }) => {
  await launchImages(app);
  await pickPhotos(app, "Add images", Array(20).fill(await drawPhoto(app)));
  await expect(app.getText("20 of 20")).toBeVisible();
  await app.tap("Add images");
  await expect(app.page.getByRole("alert")).toHaveText("Limit 20 images per project");
  await app.relaunch();
  await expect(getImageTiles(app)).toHaveCount(20);
});

test("picked and shared photos lose their location, turn upright and shrink", async ({ app }) => {
  await launchImages(app);
  const photo = addExifSegment(await drawPhoto(app, { width: 4096, height: 64 }));
  expect(readMetadata(photo.buffer).gps).toMatchObject({ Latitude: 48.85, Longitude: 2.35 });
  await pickPhotos(app, "Add images", [photo]);
  const pickedFile = await readDisplayedImage(app);
  await app.tap("Dev panel");
  await pickPhotos(app, "Share images", [photo]);
  await expect(app.getHeading("Clipboard warehouse")).toBeVisible();
  for (const file of [pickedFile, await readDisplayedImage(app)]) {
    const metadata = readMetadata(file);
    expect([metadata.exif, metadata.gps]).toEqual([undefined, undefined]);
    expect(metadata.file).toMatchObject({
      FileType: { value: "jpeg" },
      "Image Width": { value: 32 },
      "Image Height": { value: 2048 },
    });
  }
});

test("a transparent image with opaque corners stays a PNG, and a damaged file is reported", async ({
  app,
}) => {
  await launchImages(app);
  const photo = await drawPhoto(app, { isTransparent: true });
  await pickPhotos(app, "Add images", [{ ...photo, buffer: Buffer.from("not an image") }, photo]);
  await expect(app.page.getByRole("alert")).toContainText("An image couldn't be read");
  await expect(getImageTiles(app)).toHaveCount(1);
  expect(readMetadata(await readDisplayedImage(app)).png).toMatchObject({
    "Color Type": { description: "RGB with Alpha" },
  });
});

test("views images by button and swipe, deletes one and undoes it", async ({ app }) => {
  await seedImages(app, await launchImages(app), 3);
  await app.tap("View image 1");
  await app.tap("Next image");
  await app.page.getByRole("img", { name: "Image 2 of 3" }).hover();
  await app.page.mouse.down();
  await app.page.mouse.move(20, 400, { steps: 10 });
  await app.page.mouse.up();
  await expect(app.getHeading("Image 3 of 3")).toBeVisible();
  await app.tap("Delete");
  await expect(getImageTiles(app)).toHaveCount(2);
  await app.tap("Undo");
  await expect(getImageTiles(app)).toHaveCount(3);
});

apiTest("an image reaches a second device byte for byte", async ({ app, secondApp, signIn }) => {
  const projectId = await launchImages(app);
  await pickPhotos(app, "Add images", [await drawPhoto(app, { width: 400, height: 300 })]);
  const expectedFile = await readDisplayedImage(app);
  await signIn(app);
  await syncDevice(app);

  const downloadRelease = Promise.withResolvers<void>();
  await secondApp.page.route("**/media/*", async (route) => {
    await downloadRelease.promise;
    await route.continue();
  });
  await secondApp.launch(`/projects/${projectId}/images`);
  await signIn(secondApp);
  await expect(secondApp.getText("Waiting for sync")).toBeVisible();
  downloadRelease.resolve();
  expect(await readDisplayedImage(secondApp)).toEqual(expectedFile);

  await secondApp.openMenu(getImageTiles(secondApp));
  await secondApp.tap("Delete");
  await expect(secondApp.getHeading("No images yet")).toBeVisible();
  await syncDevice(secondApp);
  await syncDevice(app);
  await expect(app.getHeading("No images yet")).toBeVisible();
});
