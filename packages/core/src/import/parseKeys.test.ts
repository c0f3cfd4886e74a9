import { describe, expect, it } from "vitest";
import { parseImportDocument, parseImportFile } from "./parseImportFile";

function createFile(format: string, input: string) {
  return { fileName: `file.${format}`, bytes: Buffer.from(input) };
}

describe("keys of JSON and YAML files", () => {
  it.each([
    {
      format: "json",
      input:
        '{"v":1,"a":[{"name":"x","prompt":"ink\\r\\nwash"},{"b":{"name":"y","prompt":"oil "}}]}',
      choices: ["name", "prompt"],
      expected: ["ink\nwash", "oil "],
    },
    { format: "json", input: '["a", "", null, 2]', choices: ["Values"], expected: ["a", "2"] },
    {
      format: "json",
      input: String.raw`[1.10, "a \"2\" \\", 12345678901234567890, -1E+3, true]`,
      choices: ["Values"],
      expected: ["1.10", 'a "2" \\', "12345678901234567890", "-1E+3", "true"],
    },
    {
      format: "yaml",
      input: "warm: [red, no]\ncold:\n  - 007\n---\n- 1.50",
      choices: ["warm", "Values"],
      expected: ["red", "no", "007", "1.50"],
    },
    {
      format: "yml",
      input:
        'matches:\n- trigger: ":a"\n  replace: &x |\n    Hi,\n      all\n- trigger: b\n  replace: *x',
      choices: ["trigger", "replace"],
      expected: ["Hi,\n  all", "Hi,\n  all"],
    },
  ])("offers $choices for $format", async ({ format, input, choices, expected }) => {
    const file = createFile(format, input);
    const document = await parseImportDocument(file, { includesKeys: true });
    expect(document.columnChoices).toEqual(choices);
    expect(await parseImportFile({ ...file, column: choices.at(-1) })).toEqual(expected);
  });

  it("takes a key from minified JSON whose one line is too long for an item", async () => {
    const file = createFile("json", JSON.stringify(Array(9_000).fill({ prompt: "mist" })));
    await expect(parseImportFile(file)).rejects.toThrow("too long");
    expect(await parseImportFile({ ...file, column: "prompt" })).toHaveLength(9_000);
  });

  it.each([
    ["json", '[{"a": 1},\n{"a": 2'],
    ["yaml", "a: [b\na: c"],
    ["yaml", `a: &a x\nb:\n${"- *a\n".repeat(1_001).trim()}`],
  ])("imports %s that does not parse by line", async (format, input) => {
    const texts = await parseImportFile({ ...createFile(format, input), column: "a" });
    expect(texts).toEqual(input.split("\n"));
  });

  it("does not expand nested aliases", async () => {
    const levels = Array.from({ length: 60 }, (_, n) => `k${n + 1}: &k${n + 1} [*k${n}, *k${n}]`);
    const file = createFile("yaml", ["k0: &k0 [x]", ...levels].join("\n"));
    expect(await parseImportFile({ ...file, column: "Values" })).toEqual(["x"]);
  });
});
