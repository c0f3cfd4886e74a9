import { describe, expect, it } from "vitest";
import { analyzeImportFile, type PlanChoices, planImport } from "./planImport";

async function planFile(format: string, input: string, choices: PlanChoices = {}) {
  const file = { fileName: `file.${format}`, bytes: Buffer.from(input) };
  return planImport(await analyzeImportFile(file), choices);
}

describe("planImport", () => {
  it("shows the row that is skipped when the first row is blank", async () => {
    const plan = await planFile("csv", ",\nink,wet\noil,thick", { isHeaderSkipped: true });
    expect(plan).toMatchObject({ skippedTexts: ["ink, wet"], texts: ["oil, thick"] });
  });

  it("imports whole rows when another file lacks the chosen column", async () => {
    const plan = await planFile("csv", "a,b\nc,d", { column: "prompt" });
    expect(plan).toMatchObject({ column: undefined, texts: ["a, b", "c, d"] });
  });

  it.each([
    ...["txt", "md", "csv", "tsv"].map((format) => ({ format, expected: true })),
    ...["log", "json", "html", "tex"].map((format) => ({ format, expected: false })),
  ])("fills in the placeholders of $format by default: $expected", async ({ format, expected }) => {
    expect(await planFile(format, "Step %d")).toMatchObject({
      document: { hasPlaceholders: true },
      fillsPlaceholders: expected,
    });
    expect((await planFile(format, "50% off")).document.hasPlaceholders).toBe(false);
  });

  it.each([
    ["csv", 'Ink,"wet,"dry"\nOil,thick', "stray quotes in row 1."],
    ["csv", 'a,b\nc,"d"e\nf,"g"h', "stray quotes in row 2 and 1 other row."],
    ["csv", "a,b\nc,d,e\nf,g", "more cells than columns in row 2"],
    ["json", '["a",]', "couldn't be read as JSON"],
  ])("warns about %s %j", async (format, input, expected) => {
    expect((await planFile(format, input, { column: "b" })).warning).toContain(expected);
  });

  it("keeps a limit error in the form only when another choice can avoid it", async () => {
    const input = JSON.stringify(Array(30_000).fill("mist"));
    const plan = await planFile("json", input);
    expect(plan).toMatchObject({ texts: [], errorMessage: expect.stringContaining("too long") });
    await expect(planFile("txt", input)).rejects.toThrow("too long");
    await expect(planFile("csv", ",,\n")).rejects.toThrow("is empty");
  });
});
