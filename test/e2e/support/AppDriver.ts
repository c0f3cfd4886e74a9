import type { ServiceGraph } from "@joinery/core/createServices";
import { expect, type Locator, type Page } from "@playwright/test";

declare global {
  /** The dev build's test hooks, available inside `page.evaluate`. */
  var joinery: { apiUrl?: string; services: ServiceGraph; isStorageFull?: boolean };
}

type SeedItem = string | { text: string; color?: number; selected?: boolean };

/** Drives one device. Elements are located by role and accessible name. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Applies from the next launch. */
  async setApiUrl(apiUrl: string) {
    await this.page.addInitScript(`globalThis.joinery = ${JSON.stringify({ apiUrl })}`);
  }

  async launch(path = "/") {
    await this.page.goto(path);
    await this.waitUntilStarted();
  }

  /** Reloads the current screen once the writes already begun have committed. */
  async relaunch() {
    await this.page.evaluate(() => joinery.services.database.runQuery(async () => undefined));
    await this.page.reload();
    await this.waitUntilStarted();
  }

  /** Applies after the writes already begun have settled. */
  setStorageFull(isStorageFull: boolean) {
    return this.page.evaluate(
      (hooks) => joinery.services.database.runQuery(async () => void Object.assign(joinery, hooks)),
      { isStorageFull },
    );
  }

  /** Creates a project through the services, for tests that are about something else. Returns its id. */
  seedProject(title: string, items: SeedItem[] = [], delimiter?: string) {
    return this.page.evaluate(
      async (seed) => {
        const { projects, items } = joinery.services;
        const projectId = await projects.createProject(seed.title);
        if (seed.delimiter !== undefined) await projects.setDelimiter(projectId, seed.delimiter);
        if (seed.items.every((item) => typeof item === "string")) {
          await items.addItems(projectId, seed.items);
          return projectId;
        }
        for (const item of seed.items) {
          const { text, ...options } = typeof item === "string" ? { text: item } : item;
          await items.addItems(projectId, [text], options);
        }
        return projectId;
      },
      { title, items, delimiter },
    );
  }

  /** Launches the app with one project and opens it. Returns its id. */
  async launchWithProject(
    items: SeedItem[],
    { title = "Test", delimiter }: { title?: string; delimiter?: string } = {},
  ) {
    await this.launch();
    const projectId = await this.seedProject(title, items, delimiter);
    await this.openProject(title);
    return projectId;
  }

  async createProject(title: string) {
    await this.tap("New project");
    await this.getField("Title").fill(title);
    await this.tap("Create project");
    await expect(this.getHeading(title)).toBeVisible();
  }

  async openProject(title: string) {
    await this.getProjectRow(title).click();
    await expect(this.getButton("Add item")).toBeVisible();
  }

  async addItems(texts: string[]) {
    await this.tap("Add item");
    for (const [index, text] of texts.entries()) {
      await expect(this.getField("Item text")).toHaveValue("");
      await this.getField("Item text").fill(text);
      await this.tap(index < texts.length - 1 ? "Add another" : "Done");
    }
    await expect(this.page.getByRole("dialog")).toBeHidden();
  }

  async editItem(text: string, nextText: string) {
    await this.tap(`Edit ${text}`);
    await this.getField("Item text").fill(nextText);
    await this.tap("Done");
    await expect(this.page.getByRole("dialog")).toBeHidden();
  }

  /** Presses and holds `target` until its menu opens. */
  async openMenu(target: Locator) {
    await target.hover();
    await this.page.mouse.down();
    await expect(this.page.getByRole("dialog")).toBeVisible();
    await this.page.mouse.up();
  }

  async runItemAction(text: string, actionName: string) {
    await this.openMenu(this.getButton(`Edit ${text}`));
    await this.tap(actionName);
  }

  /** Drags an item's handle onto the row of `targetText` with the pointer. */
  async dragItem(text: string, targetText: string) {
    await this.getButton(`Reorder ${text}`).hover();
    const target = await this.getButton(`Reorder ${targetText}`).boundingBox();
    if (!target) throw new Error(`Drag target is not visible: targetText=${targetText}`);
    await this.page.mouse.down();
    await this.page.waitForTimeout(200);
    await this.page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, {
      steps: 25,
    });
    await this.page.waitForTimeout(200);
    await this.page.mouse.up();
  }

  tap(buttonName: string | RegExp) {
    return this.getButton(buttonName).click();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  getCheckbox(name: string | RegExp) {
    return this.page.getByRole("checkbox", { name, exact: true });
  }

  getRadio(name: string | RegExp) {
    return this.page.getByRole("radio", { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole("heading", { name, exact: true });
  }

  /** Screens below the top one stay in the page, so this matches visible text only. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getProjectRow(title: string) {
    return this.page.getByRole("link").filter({ has: this.page.getByText(title, { exact: true }) });
  }

  getOutputBar() {
    return this.page.getByRole("region", { name: "Output", exact: true });
  }

  /** Returns the texts of the rendered item rows, in order. */
  readItemTexts() {
    return this.page.getByRole("button", { name: /^Edit / }).allTextContents();
  }

  expectItems(expectedTexts: string[]) {
    return expect.poll(() => this.readItemTexts()).toEqual(expectedTexts);
  }

  readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  expectClipboard(expectedText: string) {
    return expect.poll(() => this.readClipboard()).toBe(expectedText);
  }

  private async waitUntilStarted() {
    await this.page.waitForFunction(() => Boolean(globalThis.joinery?.services));
  }
}
