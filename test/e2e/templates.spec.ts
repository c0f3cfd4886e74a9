import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import {
  hideProject,
  setPageVisibility,
  triggerAutoLock,
  unlockProjects,
} from "./support/lockActions";

const FRIDAY = "2027-01-08T15:04:00Z";
const CUSTOMERS = [
  { name: "Robin", topic: "ships by", offset: "+3b", date: "Jan 13, 2027" },
  { name: "Zoë", topic: "is refunded by", offset: "+7d", date: "Jan 15, 2027" },
  { name: "佐藤", topic: "can be returned until", offset: "+1m", date: "Feb 8, 2027" },
  { name: "O'Neil", topic: "is under warranty until", offset: "+1y", date: "Jan 8, 2028" },
  { name: "Amara", topic: "is ready for pickup on", offset: "mon", date: "Jan 11, 2027" },
  { name: "100%D Ltd", topic: "left our store on", offset: "-2w", date: "Dec 25, 2026" },
  { name: "Lars", topic: "is back in stock on", offset: "+3w", date: "Jan 29, 2027" },
  { name: "ليلى", topic: "is replaced by", offset: "+10b", date: "Jan 22, 2027" },
  { name: "Mateo", topic: "arrives on", offset: "+1d", date: "Jan 9, 2027" },
  { name: "Priya", topic: "is invoiced on", offset: "fri", date: "Jan 15, 2027" },
];

test("workflow replies: ten customers are answered in at most 50 gestures", async ({ app }) => {
  const { page } = app;
  await page.clock.setSystemTime(FRIDAY);
  const bodies = CUSTOMERS.map(({ topic, offset }) => `Order %{Order} ${topic} %{date ${offset}}.`);
  const texts = ["Hello %{Name},", ...bodies, "Thanks again, %{name}!"];
  await app.launch();
  const items = texts.map((text) => ({ text, selected: !bodies.includes(text) }));
  await app.seedProject("Support replies", items, "\\n\\n");
  const gestures = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener("pointerdown", () => counter.count++, true);
    addEventListener("keydown", ({ key }) => key === "Enter" && counter.count++, true);
    return counter;
  });

  await app.openProject("Support replies");
  for (const [index, { name, topic, date }] of CUSTOMERS.entries()) {
    if (index > 0) await app.getCheckbox(bodies[index - 1]).click();
    await app.getCheckbox(bodies[index]).click();
    await app.getOutputBar().getByRole("button", { name: "Copy output" }).click();
    for (const [label, value] of [
      ["Name", name],
      ["Order", `A-204${index}`],
    ]) {
      await expect(app.getField(label)).toBeFocused();
      await page.keyboard.insertText(value);
      await page.keyboard.press("Enter");
    }
    await app.expectClipboard(
      `Hello ${name},\n\nOrder A-204${index} ${topic} ${date}.\n\nThanks again, ${name}!`,
    );
  }

  const { count } = await gestures.jsonValue();
  expect(count).toBeGreaterThanOrEqual(3 * CUSTOMERS.length);
  expect(count).toBeLessThanOrEqual(50);
  await app.relaunch();
  await app.expectItems(texts);
});

test("a template is built without its syntax, filled in and copied from the preview", async ({
  app,
}) => {
  const { page } = app;
  await page.clock.setSystemTime(FRIDAY);
  await app.launchWithProject([]);
  await app.tap("Add item");
  await expect(app.getField("Item text")).toBeFocused();
  await page.keyboard.insertText('{{name}}: printf("%d") ');
  await app.tap("Keep % as typed");
  await app.tap("Field");
  await app.getField("Field name").fill("Tone");
  await app.getField("Default or choices (optional)").fill("warm\nformal");
  await app.tap("Insert field");
  await page.keyboard.type(" 50%");
  await app.tap("Later date");
  await app.getField("Number").fill("3");
  await app.getRadio("Business days").click();
  await app.tap("Insert date");
  await app.tap("Clipboard");
  await app.tap(/^Turn \{\{name\}\}/);
  await app.tap("Done");
  await app.expectItems(['%{name}: printf("%%d") %{Tone:warm|formal} 50%%%{date +3b}%{clipboard}']);

  await page.evaluate(() => navigator.clipboard.writeText(" <pasted>"));
  await app.tap("Preview");
  await app.tap("Fill in");
  await app.getField("name").fill("Robin\nLee");
  await app.getRadio("formal").click();
  await app.tap("Done");
  await expect(page.getByLabel("Result")).toBeHidden();
  await setPageVisibility(app, "hidden");
  await page.clock.setSystemTime("2027-01-11T08:00:00Z");
  await setPageVisibility(app, "visible");
  await expect(app.getText("formal 50%Jan 14, 2027 <pasted>")).toBeVisible();
  await app.tap("Copy");
  await app.expectClipboard('Robin\nLee: printf("%d") formal 50%Jan 14, 2027 <pasted>');
  await expect(app.getText('%{name}: printf("%d") warm')).toBeVisible();
});

test("an auto-lock clears Fill in, and keeps an unsaved title for after the unlock", async ({
  app,
}) => {
  const { page } = app;
  await page.clock.install();
  await app.launch();
  await hideProject(app, await app.seedProject("Secret", ["Dear %{Name}"]));
  await unlockProjects(app);
  await app.openProject("Secret");
  await app.tap("Copy output");
  await expect(app.getButton("Copy with 1 field empty")).toBeVisible();
  await app.getField("Name").fill("Robin");
  await triggerAutoLock(app);
  await expect(page.locator("body")).not.toContainText("Dear");
  await unlockProjects(app);
  await expect(app.getOutputBar()).toContainText("Dear %{Name}");

  await app.setStorageFull(true);
  await app.tap("Project menu");
  await app.tap("Rename");
  await app.getField("Title").fill("Secret plan");
  await app.tap("Done");
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("Couldn't save");
  await expect(app.getText("Project renamed")).toBeHidden();
  await triggerAutoLock(app);
  await expect(page.getByRole("dialog")).toBeHidden();
  await unlockProjects(app);
  await app.tap("Review");
  await app.tap("Copy text");
  await app.expectClipboard("Secret plan");
  await app.setStorageFull(false);
  await setPageVisibility(app, "hidden");
  await setPageVisibility(app, "visible");
  await expect(app.getHeading("Secret plan")).toBeVisible();
  await expect(app.getButton("Review")).toBeHidden();
});

test("Fill in keeps its button in view on a small phone", async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.launchWithProject(["%{Name}", "%{Order}", "%{Remedy:refund|credit}", "%{Note}"], {
    delimiter: "\\n\\n",
  });
  await app.tap("Copy output");
  await expect(app.getButton("Copy with 3 fields empty")).toBeInViewport({ ratio: 0.9 });
});
