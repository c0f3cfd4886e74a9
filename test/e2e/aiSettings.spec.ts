import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("a provider key is validated, saved with consent, trimmed, masked and removable", async ({
  app,
}) => {
  await app.launch("/settings");
  await app.tap("Provider keys None added");
  await app.tap(/^Claude/);
  await app.getField("API key").fill("two words");
  await app.tap("Save key");
  await expect(app.page.getByRole("alert")).toContainText("contains a space");
  await app.getField("API key").fill("  test-secret-key-1234 ");
  await app.tap("Save key");
  await expect(app.page.getByRole("dialog")).toContainText(/Anthropic receives.*text.*photos/);
  await app.tap("Cancel");
  expect(
    await app.page.evaluate(() => joinery.services.providerKeys.readKey("anthropic")),
  ).toBeNull();
  await app.tap("Save key");
  await app.tap("Agree and save");
  await expect(app.getButton(/^Claude/)).toContainText("••••1234");

  await app.relaunch();
  await app.tap(/^Claude.*1234$/);
  await expect(app.getField("New API key")).toHaveValue("");
  expect(await app.page.content()).not.toContain("test-secret-key");
  await app.tap("Remove key");
  await app.tap("Remove");
  await expect(app.getField("API key")).toBeVisible();
  expect(
    await app.page.evaluate(() => joinery.services.providerKeys.readKey("anthropic")),
  ).toBeNull();
});

test("each task has its own service and model, and says who receives what", async ({ app }) => {
  await app.launch("/settings");
  await app.tap("Service for each task");
  const titleTask = app.page.getByRole("group", { name: "Title suggestions" });
  await titleTask.getByRole("button", { name: "Service" }).click();
  await app.getRadio(/^Claude/).click();
  await expect(titleTask).toContainText("project's items are sent to Anthropic");
  await titleTask.getByRole("button", { name: "Model" }).click();
  await app.getField("Model").fill("two words");
  await app.tap("Save model");
  await expect(app.page.getByRole("alert")).toContainText("Enter a model name");
  await app.getField("Model").fill(" claude-custom ");
  await app.tap("Save model");
  await expect(titleTask.getByRole("button", { name: "Model claude-custom" })).toBeVisible();
  await expect(app.page.getByRole("group", { name: "Photo to text" })).toContainText("OpenAI");

  await titleTask.getByRole("button", { name: "Model" }).click();
  await app.getField("Model").clear();
  await app.tap("Save model");
  await expect(titleTask).toContainText("claude-haiku");
});
