import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import type { AppDriver } from "./support/AppDriver";
import { test } from "./support/fixtures";
import { grantPremium } from "./support/grantPremium";
import { listRoutes } from "./support/listRoutes";

const TEXT_COLORS = { dark: "rgb(238, 238, 236)", light: "rgb(33, 32, 28)" };

async function expectNoSeriousViolations({ page }: AppDriver, screenName: string) {
  const heading = page.getByRole("heading").first();
  await expect(heading).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(heading).toHaveCSS("color", TEXT_COLORS[colorScheme]);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const findings = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(findings, `${screenName} in the ${colorScheme} theme`).toEqual([]);
  }
}

test("every route passes axe in both themes", async ({ app }) => {
  test.slow();
  const projectId = await app.launchWithProject([
    { text: "# Step %d", color: 3 },
    { text: "left out", selected: false },
  ]);
  const routes = listRoutes({ projectId, itemId: "" }).filter((route) => !route.includes("?"));
  expect(routes).toContain("/settings");
  for (const route of routes) {
    await app.launch(route);
    await expectNoSeriousViolations(app, route);
  }
});

test("the project's sheets pass axe in both themes", async ({ app }) => {
  await app.launchWithProject(["Step %d, then rest"]);
  await grantPremium(app);
  await app.tap("Copy output");
  const dialog = app.page.getByRole("dialog");
  for (const buttonName of [
    /^Edit Step/,
    /^Join/,
    "Color filter",
    "AI",
    "Project menu",
    "History",
  ]) {
    await app.tap(buttonName);
    const closeButton = dialog.getByRole("button", { name: /^(Done|Close)$/ });
    await closeButton.hover();
    await expectNoSeriousViolations(app, String(buttonName));
    await closeButton.click();
    await expect(dialog).toBeHidden();
  }
});
