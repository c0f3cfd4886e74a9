import { expect, type Locator } from "@playwright/test";
import { test } from "./support/fixtures";
import { grantPremium } from "./support/grantPremium";

const STYLES =
  "misty golden frozen woven rusty velvet faded neon quiet stormy carved glazed dusty lunar mossy".split(
    " ",
  );
const SUBJECTS =
  "fox heron harbor birch lantern meadow cliff orchard canal temple dune glacier market bridge garden attic".split(
    " ",
  );
const TAGS = STYLES.flatMap((style) => SUBJECTS.map((subject) => `${style} ${subject}`));

test("workflow variations", async ({ app }) => {
  const baseTags = TAGS.slice(0, 4);
  const variationTags = STYLES.map((_, index) => TAGS[15 + index * 16] ?? "");
  const createOutput = (tag?: string) => [...baseTags, tag].join(", ");
  await app.launchWithProject(TAGS, { delimiter: ", " });
  await app.tap("Clear selection");
  for (const tag of TAGS.slice(0, 5)) await app.getCheckbox(tag).click();

  let tapCount = 0;
  async function tapInView(target: Locator) {
    await expect(target).toBeInViewport({ ratio: 0.9 });
    await target.click();
    tapCount += 1;
  }

  await tapInView(app.getButton("5 of 240 selected"));
  for (const [index, tag] of variationTags.entries()) {
    // The free plan ends after ten copies.
    if (index === 10) await grantPremium(app);
    await tapInView(app.getCheckbox(variationTags[index - 1] ?? "misty lantern"));
    await tapInView(app.getButton("Find"));
    await expect(app.getField("Find in this project")).toBeFocused();
    await app.page.keyboard.insertText(tag);
    await tapInView(app.getCheckbox(tag));
    await expect(app.getField("Find in this project")).toBeFocused();
    await tapInView(app.getButton("Done"));
    await tapInView(app.getButton("Copy output"));
    await app.expectClipboard(createOutput(tag));
  }
  expect(tapCount).toBeLessThanOrEqual(80);

  await app.relaunch();
  await app.tap("History");
  await app.tap(new RegExp(`^${createOutput(variationTags[2])}`));
  await expect(app.getText("5 items ticked")).toBeVisible();
  await app.tap("Copy output");
  await app.expectClipboard(createOutput(variationTags[2]));
});

test("Selected only and Find filter in place, with dragging, adding and Undo", async ({ app }) => {
  await app.launchWithProject(
    [..."abcde"].map((text) => ({ text, selected: "bd".includes(text) })),
  );
  await app.tap("2 of 5 selected");
  await expect(app.getText("3 unticked items not shown")).toBeVisible();
  await app.dragItem("d", "b");
  await app.expectItems(["d", "b"]);
  await app.tap("Clear selection");
  await expect(app.getButton("0 of 5 selected")).toBeVisible();
  await app.expectItems(["d", "b"]);
  await app.tap("Undo");
  await app.tap("Find");
  await app.getField("Find in this project").fill("fog ");
  await app.tap("Add “fog”");
  await app.expectItems(["fog"]);
  await app.tap("Done");
  await app.expectItems(["d", "b", "fog"]);
  await app.tap("Show all");
  await app.expectItems(["a", "d", "b", "c", "e", "fog"]);
});

test("the example's field is asked for again from History, and a selection is saved", async ({
  app,
}) => {
  await app.launch();
  await app.tap("Try an example");
  await app.tap("Copy output");
  await app.getField("Name").fill("Robin");
  await app.getField("Name").press("Enter");
  await expect.poll(() => app.readClipboard()).toMatch(/^Hello Robin,/);
  await app.tap("History");
  await app.tap("Save as a selection");
  await app.getField("Name").fill("Short reply");
  await app.tap("Save");
  await expect(app.getButton(/^Hello %{Name},/)).toBeVisible();
  await app.tap("Copy again");
  await app.getField("Name").fill("Sam");
  await app.getField("Name").press("Enter");
  await expect.poll(() => app.readClipboard()).toMatch(/^Hello Sam,/);
  await app.tap("Select all");
  await app.tap("History");
  await app.tap("Short reply 3 items");
  await expect(app.getButton("3 of 5 selected")).toBeVisible();

  await app.tap("Project menu");
  await app.tap("Selected items");
  await app.tap("Delete");
  await expect(app.getButton("0 of 2 selected")).toBeVisible();
  await app.tap("Undo");
  await expect(app.getButton("3 of 5 selected")).toBeVisible();
});
