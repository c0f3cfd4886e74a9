import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parseImportDocument, parseImportFile } from "../parseImportFile";

function createFile(input: string, format = "csv") {
  return { fileName: `file.${format}`, bytes: Buffer.from(input) };
}

function parseDocument(input: string) {
  return parseImportDocument(createFile(input), { includesKeys: false });
}

describe("tables", () => {
  it.each([
    ["tsv", "Write 1,000 words\nBudget is $2,500"],
    ["tsv", '"Less is more" - a motto'],
    ["tsv", 'a,b;c|d\n"Say ""hi""" twice'],
    ["csv", "Prompt\nBe concise; avoid jargon\nCite sources; never guess"],
    ["csv", "Home | Shop\nAbout | Team"],
    ["csv", "prompt\n1,000 stars\nfog"],
    ["csv", "red fox, 1,000 stars\nfog, sea,"],
    ["csv", 'Prompt\nHe said, "go" twice\nred fox,  snow,'],
    ["csv", "prompt\nred,fox\nfog\nrain"],
    ["csv", "fog\nrain\nsnow\nred|blue"],
    ["csv", "let a = 1;\nlet b = 2;"],
  ])("leaves %s %j unchanged", async (format, input) => {
    expect(await parseImportFile(createFile(input, format))).toEqual(input.split("\n"));
  });

  it.each([
    ["Editor,Fix the grammar; keep the tone", ["Editor, Fix the grammar; keep the tone"]],
    ['"Chef", "Say ""hi"""', ['Chef, Say "hi"']],
    [' "Chef" , """Hi"" ""all""" ,"""x"" "', ['Chef, "Hi" "all", "x"']],
    ["a,b,c\n1,2,3\n4,500,600", ["a, b, c", "1, 2, 3", "4, 500, 600"]],
    ["name,prompt\nsky,1,000 stars", ["name, prompt", "sky, 1,000 stars"]],
    ["name;prompt\nEditor;Fix it; be kind", ["name, prompt", "Editor, Fix it; be kind"]],
    ["name|prompt\ncar|{red|blue} car", ["name, prompt", "car, {red|blue} car"]],
    ["Editor,Write 1,000 words\nChef,Cook", ["Editor, Write 1,000 words", "Chef, Cook"]],
    ["Editor;Fix it; be kind", ["Editor, Fix it; be kind"]],
    ["a,1,2\nb,3,4", ["a, 1, 2", "b, 3, 4"]],
    ['"a, b",\n"c",', ["a, b", "c"]],
    ["a,b,c\nd,e\nf,g,h,i", ["a, b, c", "d, e", "f, g, h, i"]],
    ["name,note\nfog,\nrain,\nsnow,", ["name, note", "fog", "rain", "snow"]],
    ['prompt\n"red fox, snow"\n"a\nb"', ["prompt", "red fox, snow", "a\nb"]],
  ])("splits csv %j", async (input, expected) => {
    const document = await parseDocument(input);
    expect(document).toMatchObject({ texts: expected, strayQuoteRowNumbers: [] });
  });

  it("keeps stray quotes and reports their rows", async () => {
    expect(await parseDocument('\nInk,"wet,"dry"\nOil,thick')).toMatchObject({
      texts: ['Ink, "wet,"dry"', "Oil, thick"],
      strayQuoteRowNumbers: [2],
    });
  });

  it.each([
    { separator: ";", expected: ["a,b, c"] },
    { separator: ",", expected: ["a, b; c"] },
    { separator: "", expected: ["a,b; c"] },
  ])("splits at the chosen separator $separator", async ({ separator, expected }) => {
    expect(await parseImportFile({ ...createFile("a,b; c"), separator })).toEqual(expected);
  });

  it.each([
    ["no title", "", []],
    ["a blank first row", ",,\n", []],
    ["titles", "My styles\n\nMay 8, 2027\n", ["My styles", "May 8, 2027"]],
    ["a padded title", "My styles,,\n,,\n", ["My styles"]],
  ])("finds the header below %s", async (_name, prefix, titles) => {
    const input = `${prefix}name,prompt,negative_prompt\nink,"wet, dry",blur\nempty,,x\noil,thick,`;
    expect(await parseDocument(input)).toMatchObject({
      separator: ",",
      columnChoices: ["name", "prompt", "negative_prompt"],
      header: {
        texts: [...titles, "name, prompt, negative_prompt"],
        bodyTexts: ["ink, wet, dry, blur", "empty, x", "oil, thick"],
      },
    });
    const texts = await parseImportFile({ ...createFile(input), column: "Prompt" });
    expect(texts).toEqual(["wet, dry", "thick"]);
  });

  it("keeps the unquoted commas of a chosen column", async () => {
    const file = createFile("name,prompt\nfox,red fox, snow\nsea,calm sea, fog");
    const texts = await parseImportFile({ ...file, column: "prompt" });
    expect(texts).toEqual(["red fox, snow", "calm sea, fog"]);
  });

  it("numbers columns with an empty or repeated name, and refuses an unknown one", async () => {
    const input = ",a,a\n0,b,c";
    expect((await parseDocument(input)).columnChoices).toEqual(["Column 1", "a", "Column 3"]);
    await expect(parseImportFile({ ...createFile(input), column: "z" })).rejects.toThrow("“z”");
  });

  it("returns any quoted cell unchanged", async () => {
    const cell = fc.string({ unit: fc.constantFrom(...'ab1 ,;|\t\n"🌙') });
    const property = fc.asyncProperty(
      fc.array(fc.tuple(cell, cell), { minLength: 1 }),
      fc.constantFrom(",", ";", "|", "\t"),
      // A space before the first quote selects csv-parse instead of the fast path.
      fc.constantFrom("", " "),
      async (rows, separator, padding) => {
        const input = [["name", "text"], ["first", "first"], ...rows]
          .map((cells) => cells.map((text) => `"${text.replaceAll('"', '""')}"`).join(separator))
          .join("\n");
        const texts = await parseImportFile({ ...createFile(padding + input), column: "text" });
        expect(texts).toEqual(["first", ...rows.map(([, text]) => text.trim()).filter(Boolean)]);
      },
    );
    await fc.assert(property, { seed: 4180, numRuns: 300 });
  });
});
