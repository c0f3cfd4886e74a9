import { join } from "node:path";
import { expect } from "@playwright/test";
import type { AppDriver } from "./support/AppDriver";
import { TABLET_VIEWPORT } from "./support/browserOptions";
import { test } from "./support/fixtures";
import { grantPremium } from "./support/grantPremium";
import { getDocument, getHighlight, selectFakeVoice } from "./support/speechActions";

/** Moves two fingers from `startGap` to `endGap` points apart. */
async function pinchText({ page }: AppDriver, startGap: number, endGap: number) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 12; step += 1) {
    const gap = startGap + ((endGap - startGap) * step) / 12;
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [-1, 1].map((side, id) => ({ id, x: 195 + (side * gap) / 2, y: 300 })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("pinch and buttons resize the text, and every choice persists", async ({ app }) => {
    await app.launchWithProject(["# Harbor", "Low tide"]);
    await app.tap("Preview");
    const text = getDocument(app).getByText("Low tide");
    await expect(text).toHaveCSS("font-size", "16px");
    await pinchText(app, 40, 340);
    await expect(text).toHaveCSS("font-size", "32px");
    await pinchText(app, 340, 40);
    await expect(text).toHaveCSS("font-size", "11px");

    await app.tap("Appearance");
    await expect(app.getButton("Decrease text size")).toBeDisabled();
    await app.tap("Increase text size");
    await app.tap("Increase line spacing");
    await app.getRadio("Paper").click();
    await app.tap("Done");
    await app.getRadio(/^Style B/).click();

    await app.relaunch();
    await expect(app.getRadio("Markdown")).toBeChecked();
    await expect(app.getRadio(/^Style B/)).toBeChecked();
    await expect(app.getHeading("Harbor")).toBeVisible();
    await expect(text).toHaveCSS("font-size", "13px");
    await expect(text).toHaveCSS("line-height", "21px");
    await expect(text).toHaveCSS("font-family", "Lora-Regular");
  });
});

test("style A is the pasted text, style B has cards, and both send the text shown", async ({
  app,
}) => {
  await app.page.setViewportSize(TABLET_VIEWPORT);
  await app.launchWithProject(
    ["**%R** %t", { text: "skipped", selected: false }, { text: "%U", color: 5 }],
    { delimiter: " | " },
  );
  await app.tap("Preview");
  const shownText = await getDocument(app).innerText();
  expect(shownText).toMatch(/^\*\*\d{4}\*\* \d+:\d\d [AP]M \| [\da-f-]{36}$/);
  await app.page.clock.setSystemTime(Date.now() + 5 * 60_000);
  await app.tap("Copy");
  await app.expectClipboard(shownText);
  await expect(getDocument(app)).not.toContainText(shownText.slice(-36));
  const refreshedText = await getDocument(app).innerText();

  await app.getRadio(/^Style B/).click();
  const [firstText, secondText] = refreshedText.split(" | ");
  await expect(app.page.getByTestId("block")).toHaveText([
    `1${firstText}`,
    `2 · Blue${secondText}`,
  ]);
  await app.tap("Share");
  await expect(app.page.getByRole("dialog")).toContainText(refreshedText);
  await app.tap("Cancel");

  await app.tap("Fullscreen");
  await expect(app.getHeading("Preview")).toBeHidden();
  await expect(app.page.getByRole("navigation")).toBeHidden();
  await app.tap("Exit fullscreen");
  await app.tap("Fullscreen");
  await app.page.goBack();
  await expect(app.page.getByRole("navigation")).toBeVisible();
});

test("Markdown shows HTML as text, loads an image on a tap and opens only safe links", async ({
  app,
  webUrl,
}) => {
  let imageRequestCount = 0;
  await app.page.context().route(`${webUrl}/remote/*`, (route) => {
    imageRequestCount += 1;
    return route.fulfill({ path: join(import.meta.dirname, "../../apps/mobile/assets/icon.png") });
  });
  await app.launchWithProject([
    `<img src="${webUrl}/remote/raw.png"> ![Chart](${webUrl}/remote/chart.png)`,
    `[guide](${webUrl}/remote/guide) [call](tel:555)`,
  ]);
  await app.tap("Preview");
  await app.getRadio("Markdown").click();
  await expect(getDocument(app).getByRole("link")).toHaveText(["guide"]);
  await expect(getDocument(app)).toContainText("<img src=");
  expect(imageRequestCount).toBe(0);

  await app.tap(/^Chart/);
  await expect(app.page.getByRole("img", { name: "Chart" })).toBeVisible();
  await expect.poll(() => imageRequestCount).toBeGreaterThan(0);

  const popupPromise = app.page.context().waitForEvent("page");
  await getDocument(app).getByRole("link").click();
  await expect(await popupPromise).toHaveURL(`${webUrl}/remote/guide`);
});

test("a long output renders only the blocks in view, and resizing keeps the top line", async ({
  app,
}) => {
  await app.launchWithProject([
    Array.from({ length: 5_000 }, (_, index) => `Line ${index}`).join("\n"),
  ]);
  await app.tap("Preview");
  await expect(getDocument(app)).toContainText("Line 50");
  await getDocument(app).evaluate((element) => element.scrollBy(0, 3_003 * 24));
  const topBlock = getDocument(app).getByText("Line 3003");
  await expect(topBlock).toBeInViewport();
  expect(await app.page.getByTestId("block").count()).toBeLessThan(30);

  await app.page.evaluate(() => joinery.services.previewSettingsStore.setState({ fontStep: 9 }));
  await expect(topBlock).toHaveCSS("font-size", "32px");
  await expect(topBlock).toBeInViewport({ ratio: 0.5 });
});

test("a wide table keeps its words whole, and all its rows scroll sideways", async ({ app }) => {
  const header = "| Name | Category | Price | Warehouse | Quantity | Status |\n|-|-|-|-|-|-|\n";
  const row = "| Workbench | Furniture | $1,299.00 | MEMMINGEN | 12 | Available |\n";
  await app.launchWithProject([header + row.repeat(12)]);
  await app.tap("Preview");
  await app.getRadio("Markdown").click();
  const cells = getDocument(app).getByText(/^\S+$/);
  await expect(cells).toHaveCount(78);
  const lineCounts = await cells.evaluateAll((elements) =>
    elements.map((element) => element.getClientRects().length),
  );
  expect(new Set(lineCounts)).toEqual(new Set([1]));
  await expect(cells.last()).not.toBeInViewport();
  await cells.first().hover();
  await app.page.mouse.wheel(1_000, 0);
  await expect(cells.last()).toBeInViewport({ ratio: 1 });

  await grantPremium(app);
  await selectFakeVoice(app);
  await app.tap("Read aloud");
  await expect(getHighlight(app)).toBeInViewport({ ratio: 1 });
});
