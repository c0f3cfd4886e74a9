import { createOpenProject, launchTestApp } from "@joinery/test/support/createTestDevice";
import { expect, it } from "vitest";

it("copies the random values on display with the time of the tap, then replaces them", async () => {
  const app = await launchTestApp();
  const { projectId } = await createOpenProject(app, ["%U", "%Y"]);
  const [displayedUuid] = (await app.output.getOutput(projectId)).split("\n");
  app.clock.getTimeMs = () => new Date(2031, 5, 1).getTime();

  await app.output.sendOutput(projectId, "clipboard");

  expect(app.copiedTexts).toEqual([`${displayedUuid}\n2031`]);
  expect(await app.output.getOutput(projectId)).not.toContain(displayedUuid);
});

it("keeps the random values when the share sheet is dismissed", async () => {
  const app = await launchTestApp();
  const { projectId } = await createOpenProject(app, ["%U"]);
  const displayedOutput = await app.output.getOutput(projectId);
  app.shareSheet.shareText = async () => false;

  expect(await app.output.sendOutput(projectId, "shareSheet")).toBe(false);
  expect(await app.output.getOutput(projectId)).toBe(displayedOutput);
});

it("refuses an empty selection and leaves the clipboard untouched", async () => {
  const app = await launchTestApp();
  const { projectId } = await createOpenProject(app);

  await expect(app.output.sendOutput(projectId, "clipboard")).rejects.toThrow(
    "Select at least one item",
  );
  expect(app.copiedTexts).toEqual([]);
});

it("reports a clipboard that refuses the text", async () => {
  const app = await launchTestApp();
  app.clipboard.setText = async () => false;

  await expect(app.output.sendText("A", "clipboard")).rejects.toThrow("Couldn't copy");
});
