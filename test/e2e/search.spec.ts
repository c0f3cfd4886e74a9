import { expect } from "@playwright/test";
import type { AppDriver } from "./support/AppDriver";
import { PHONE_CONTEXT_OPTIONS, TABLET_VIEWPORT } from "./support/browserOptions";
import { test } from "./support/fixtures";
import { hideProject, unlockProjects } from "./support/lockActions";

function getResults({ page }: AppDriver) {
  return page.getByRole("main").getByRole("link");
}

async function startSearch(app: AppDriver, query: string) {
  await app.tap("Search all projects");
  await expect(app.getField("Search all projects")).toBeFocused();
  await app.page.keyboard.type(query);
}

for (const viewport of [PHONE_CONTEXT_OPTIONS.viewport, TABLET_VIEWPORT]) {
  test(`a result opens at row 4,000 and marks it, ${viewport.width} points wide`, async ({
    app,
  }) => {
    await app.page.setViewportSize(viewport);
    await app.launch();
    const suffixes = ["", "\na\nb", " wide".repeat(14), "黒猫".repeat(13)];
    const texts = Array.from({ length: 5_000 }, (_, index) => `row ${index}${suffixes[index % 4]}`);
    await app.seedProject(
      "Long",
      texts.with(3_999, "warm crème brûlée").with(4_999, "last brulee"),
    );
    await startSearch(app, "BRULEE");
    await expect(app.page.getByTestId("search-match")).toHaveText(["brûlée", "brulee"]);
    for (const text of ["warm crème brûlée", "last brulee"]) {
      await getResults(app).filter({ hasText: text }).click();
      const markedRow = app.page.getByRole("group", { name: "Search result" });
      await expect(markedRow).toHaveText(text);
      await expect(markedRow).toBeInViewport({ ratio: 0.95 });
      await app.tap("Back");
    }
  });
}

test("results are grouped, follow an edit, and load more on scrolling", async ({ app }) => {
  await app.launch();
  await app.seedProject(
    "Many",
    Array.from({ length: 120 }, (_, index) => `tag ${index}`),
  );
  await app.seedProject("Fog studies", ["heavy fog", "sun"]);
  await startSearch(app, "fog");
  await expect(getResults(app)).toHaveText(["Fog studies", "heavy fog"]);
  await expect(app.page.getByRole("heading")).toHaveText([
    "Search",
    "Project titles",
    "Fog studies",
  ]);
  await getResults(app).last().click();
  await app.editItem("sun", "sun in fog");
  await app.tap("Back");
  await expect(getResults(app)).toHaveText(["Fog studies", "heavy fog", "sun in fog"]);

  await app.getField("Search all projects").fill("fog tag");
  await expect(app.getHeading("No results")).toBeVisible();
  await app.tap("Clear search");
  await app.page.keyboard.type("tag");
  await getResults(app).filter({ hasText: "tag 0" }).hover();
  await expect
    .poll(
      async () => {
        await app.page.mouse.wheel(0, 2_000);
        return getResults(app).last().textContent();
      },
      { intervals: [100] },
    )
    .toBe("tag 119");
});

test("results of a hidden project appear on unlocking and disappear on locking", async ({
  app,
}) => {
  await app.launch();
  await app.seedProject("Open", ["public plan"]);
  await hideProject(app, await app.seedProject("Hidden plan", ["secret plan"]));
  await startSearch(app, "plan");
  await expect(getResults(app)).toHaveText(["public plan"]);
  await unlockProjects(app);
  await expect(getResults(app)).toHaveText(["Hidden plan", "secret plan", "public plan"]);
  await app.page.evaluate(() => joinery.services.lock.lockNow());
  await expect(getResults(app)).toHaveText(["public plan"]);

  await unlockProjects(app);
  await app.getField("Search all projects").fill("secret");
  await expect(getResults(app)).toHaveText(["secret plan"]);
  await app.page.evaluate(() => joinery.services.lock.lockNow());
  await expect(app.getField("Search all projects")).toHaveValue("");
});
