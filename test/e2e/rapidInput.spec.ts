import { expect, type Locator } from "@playwright/test";
import type { AppDriver } from "./support/AppDriver";
import { chooseFile } from "./support/chooseFile";
import { test } from "./support/fixtures";

/** Delivers two taps with no timer between them, as a busy JavaScript thread receives them. */
function dispatchDoubleTap(target: Locator) {
  return target.evaluate(async (element: HTMLElement) => {
    element.click();
    for (let index = 0; index < 10; index += 1) await Promise.resolve();
    element.click();
  });
}

/** Stops timers and animations. Requires `clock.install`. */
async function pauseClock({ page }: AppDriver) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
}

test("a double tap on Delete does not confirm the deletion", async ({ app }) => {
  await app.page.clock.install();
  await app.launchWithProject(["A"]);
  await app.tap("Project menu");
  await app.getButton("Delete").hover();
  await pauseClock(app);
  await app.tap("Delete");
  for (let index = 0; index < 14; index += 1) {
    await app.page.waitForTimeout(30);
    await app.page.clock.runFor(20);
  }
  await app.page.mouse.down();
  await app.page.mouse.up();
  await app.page.clock.resume();
  await app.tap("Cancel");
  await app.expectItems(["A"]);
});

test("a double tap opens a screen once and imports once", async ({ app }) => {
  await app.launchWithProject(["A"]);
  await dispatchDoubleTap(app.getButton("Preview"));
  await expect(app.getHeading("Preview")).toBeVisible();
  await app.tap("Back");
  await app.tap("Project menu");
  await chooseFile(app, "Import into this project", "tags.txt", "B");
  await dispatchDoubleTap(app.getButton("Import 1 item"));
  await expect(app.getButton("Add item")).toBeVisible();
  await app.relaunch();
  await app.expectItems(["A", "B"]);
  await app.launch("/settings/provider-keys");
  await dispatchDoubleTap(app.getButton(/^DeepL/));
  await expect(app.getHeading(/^DeepL/)).toBeVisible();
  await app.tap("Back");
  await expect(app.getHeading("Provider keys")).toBeVisible();
});

test("a double tap copies and pastes once, while a checkbox takes both taps", async ({ app }) => {
  await app.launchWithProject(["A", "B"]);
  await app.getCheckbox("A").dblclick();
  await app.getButton("Copy output").dblclick();
  await app.expectClipboard("A\nB");
  await app.tap("Back");
  await app.tap("Clipboard warehouse");
  await app.getButton("Paste from clipboard").dblclick({ delay: 60 });
  await expect(app.getButton("Paste from clipboard")).toBeEnabled();
  await expect(app.getButton(/^View /)).toHaveCount(1);
  expect(await app.page.evaluate(() => joinery.services.planPolicy.getRemainingCopyCount())).toBe(
    9,
  );
});

test("Copy during the drop animation uses the new order", async ({ app }) => {
  await app.launchWithProject(["A", "B", "C"], { delimiter: "," });
  await app.getButton("Copy output").evaluate((element: HTMLElement) => {
    addEventListener("pointerup", () => setTimeout(() => element.click(), 20), { once: true });
  });
  await app.dragItem("C", "A");
  await app.expectClipboard("C,A,B");
});

test("text typed after Add another reaches the next item while the database is busy", async ({
  app,
}) => {
  await app.launchWithProject([]);
  await app.tap("Add item");
  const blockingQuery = await app.page.evaluateHandle(
    () =>
      new Promise<{ release(): void }>((resolve) => {
        void joinery.services.database.runQuery(
          () => new Promise<void>((release) => resolve({ release })),
        );
      }),
  );
  await app.getField("Item text").fill("one");
  await app.tap("Add another");
  await app.page.keyboard.type("two");
  await blockingQuery.evaluate(({ release }) => release());
  await app.tap("Done");
  await app.expectItems(["one", "two"]);
});
