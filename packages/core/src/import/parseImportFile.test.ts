import { describe, expect, it, vi } from "vitest";
import { EncodingError } from "./decodeText";
import { MAX_IMPORT_BYTES } from "./importLimits";
import { parseImportDocument, parseImportFile } from "./parseImportFile";

function parseFile(extension: string, input: string | Uint8Array, encoding?: string) {
  return parseImportFile({ fileName: `file.${extension}`, bytes: Buffer.from(input), encoding });
}

const SRT_TIMING = "00:00:01,000 --> 00:00:02,000";
const VTT_TIMING = "00:01.000 --> 00:02.000";

const CASES = [
  ...["txt", "log", "json", "yaml", "yml", "xml", "ini", "toml", "tex", "TXT"].map((format) => ({
    format,
    input: "<a>\n\n  \n\t  é: 黒猫 \nlast",
    expected: ["<a>", "\t  é: 黒猫 ", "last"],
  })),

  { format: "md", input: "# A\n\nb\nc\n \n\n- d\n- e\n", expected: ["# A", "b\nc", "- d\n- e"] },
  { format: "md", input: "```js\na\n\nb\n```\n\nc", expected: ["```js\na\n\nb\n```", "c"] },
  {
    format: "md",
    input: "````\n```\n\n~~~~\n\n````\n\nc",
    expected: ["````\n```\n\n~~~~\n\n````", "c"],
  },
  { format: "md", input: "~~~\n    ~~~\n\n~~~\n\nc", expected: ["~~~\n    ~~~\n\n~~~", "c"] },
  { format: "md", input: "10. ```\n\n    ```\n\nc", expected: ["10. ```\n\n    ```", "c"] },
  { format: "md", input: "```inline``` a\n\nb", expected: ["```inline``` a", "b"] },
  { format: "markdown", input: "```\nunclosed\n\na\n\n", expected: ["```\nunclosed\n\na"] },

  ...[",", ";", "\t", "|"].flatMap((separator) =>
    (separator === "\t" ? ["csv", "tsv"] : ["csv"]).map((format) => ({
      format,
      input: 'name_prompt_note\n mist _"a, b; ""c""\nd"_\n__\n'.replaceAll("_", separator),
      expected: ["name, prompt, note", 'mist, a, b; "c"\nd'],
    })),
  ),
  { format: "csv", input: "a;b\n\nc;d", expected: ["a, b", "c, d"] },
  { format: "csv", input: "mist;1,5\nfog;2,5", expected: ["mist, 1,5", "fog, 2,5"] },
  { format: "csv", input: 'Title\n\na;"b"\nc;d', expected: ["Title", "a, b", "c, d"] },
  { format: "csv", input: "{red|blue} car\n[cat|dog]", expected: ["{red|blue} car", "[cat|dog]"] },
  { format: "csv", input: "sep=;\na,b,c;d", expected: ["a,b,c, d"] },
  {
    format: "csv",
    input: "tag\nmist; fog\n{red|blue}",
    expected: ["tag", "mist; fog", "{red|blue}"],
  },
  { format: "csv", input: '007,5" disk,=A1', expected: ['007, 5" disk, =A1'] },
  { format: "tsv", input: "Title\n\na,b\tc", expected: ["Title", "a,b, c"] },
  { format: "tsv", input: '1\t"Hi," she said\n2\tb', expected: ['1, "Hi," she said', "2, b"] },

  {
    format: "html",
    input: "<p>jalape&ntilde;o &amp; <b>lime</b></p>",
    expected: ["jalapeño & lime"],
  },
  {
    format: "html",
    input: "<title>t</title><style>p{}</style><script>'<p>s'</script><!-- c -->a<br>b",
    expected: ["a", "b"],
  },
  {
    format: "html",
    input: "<UL><LI> a\n <i> b </i> c<LI>黒<b>猫</b></UL>d",
    expected: ["a b c", "黒猫", "d"],
  },
  { format: "html", input: "<pre>\na\n  <b>b</b></pre> c", expected: ["a", "  b", "c"] },
  {
    format: "html",
    input: "<table><tr> <th>a <th> b<tr><td>c<td>d</table>",
    expected: ["a\tb", "c\td"],
  },
  {
    format: "html",
    input:
      "<table><tr><td><p>a</p></td><td><p>b</p><p>c</p></td></tr><tr><td><p>&nbsp;</p></td><td>d</td></tr><tr><td>e<td><td>f</table>",
    expected: ["a\tb\nc", "\td", "e\t\tf"],
  },
  {
    format: "html",
    input: "<table><tr><td><p>a</p><p>b</p><table><tr><td>c<td>d</table>e</td></tr></table>",
    expected: ["a", "b", "c\td", "e"],
  },
  {
    format: "html",
    input:
      "<p style='mso-list:l0 level1 lfo1'><![if !supportLists]><span style='mso-list:\nIgnore'>·<span>&nbsp;&nbsp; </span></span><![endif]>Ink</p>",
    expected: ["Ink"],
  },
  {
    format: "html",
    input: 'a<p hidden>b<b>c</b></p><i style="display: none">d</i>e',
    expected: ["ae"],
  },
  { format: "htm", input: '<script src="a.js"/><p>a</p></div></p>b', expected: ["a", "b"] },

  {
    format: "srt",
    input: `1\n${SRT_TIMING}\n204\n\n2\n${SRT_TIMING}\na\nb\n`,
    expected: ["204", "a", "b"],
  },
  { format: "srt", input: `${SRT_TIMING}\n204\n\n${SRT_TIMING}\na`, expected: ["204", "a"] },
  { format: "srt", input: `1\n${SRT_TIMING}\n\n2\n${SRT_TIMING}\na\n\nb`, expected: ["a", "b"] },
  {
    format: "srt",
    input: `1\n${SRT_TIMING} X1:40\n{\\an8}<i>a</i> <font color="red">b</font>\n1 < 2 --> <sigh>`,
    expected: ["a b", "1 < 2 --> <sigh>"],
  },
  {
    format: "vtt",
    input: `WEBVTT\n\nSTYLE\n::cue {}\n\n${VTT_TIMING}\n<v Ana>a<00:01.500><c.red> &lt;b&gt;</c>\n\nNOTE x\ny\n\nintro\n${VTT_TIMING} line:0\nNOTE this`,
    expected: ["a <b>", "NOTE this"],
  },
  { format: "vtt", input: `WEBVTT\n\n${VTT_TIMING}\na\n${SRT_TIMING}\n \nb`, expected: ["a", "b"] },
  {
    format: "vtt",
    input: `WEBVTT\n\n${VTT_TIMING}\nsignificant at p<0.05 in both\n<i>if</i> a<b and c>d`,
    expected: ["significant at p<0.05 in both", "if a<b and c>d"],
  },

  {
    format: "rtf",
    input: "{\\rtf1 caf\\'e9\n au lait\\par\nb\\\nc}",
    expected: ["café au lait", "b", "c"],
  },
];

describe("parseImportFile", () => {
  it.each(CASES)(
    "parses $format $input with any line ending and BOM",
    async ({ format, input, expected }) => {
      for (const lineEnding of ["\n", "\r\n", "\r", "\r\r\n"]) {
        const text = input.replaceAll("\n", lineEnding);
        const utf16Bytes = Buffer.from(`\ufeff${text}`, "utf16le");
        for (const variant of [text, `\ufeff${text}`, utf16Bytes, Buffer.from(utf16Bytes).swap16()])
          expect(await parseFile(format, variant)).toEqual(expected);
      }
    },
  );

  it.each([
    { format: "txt", input: "", expected: "is empty" },
    { format: "csv", input: ",,\n", expected: "is empty" },
    { format: "rtf", input: "", expected: "is empty" },
    { format: "srt", input: "\n", expected: "is empty" },
    { format: "html", input: "<script>a</script>", expected: "no text" },
    { format: "pdf", input: "a", expected: "type isn't supported" },
    { format: "rtf", input: "plain", expected: "isn't an RTF document" },
    { format: "srt", input: "plain", expected: "no timed captions" },
    { format: "csv", input: 'a,"b\nb"\n\nc,"d\ne,f', expected: "quote in row 3" },
    { format: "csv", input: 'a,b\nc,"d\ne,"f"\n', expected: "quote in row 2" },
    { format: "tsv", input: 'a\tb\nc\t"d', expected: "quote in row 2" },
  ])("refuses $format $input", async ({ format, input, expected }) => {
    await expect(parseFile(format, input)).rejects.toThrow(expected);
  });

  it.each([
    { format: "txt", input: `a${"\n".repeat(MAX_IMPORT_BYTES - 1)}`, expected: "larger than 5 MB" },
    { format: "txt", input: "a\n".repeat(100_000), expected: "more than 100,000 items" },
    { format: "csv", input: "a\n".repeat(100_000), expected: "more than 100,000 items" },
    {
      format: "json",
      input: `a\n${"b".repeat(100_000)}`,
      expected: "Item 2 of this file is too long",
    },
  ])(
    "accepts $format at a limit and refuses past it: $expected",
    async ({ format, input, expected }) => {
      expect((await parseFile(format, input))[0]).toBe("a");
      await expect(parseFile(format, `${input}c`)).rejects.toThrow(expected);
    },
  );

  it.each([
    { input: "name,prompt\r\nmist,wait\x85", encoding: "windows-1252", expected: "mist, wait…" },
    { input: "\xea\xee\xf2", encoding: "windows-1251", expected: "кот" },
    { input: "\x94\x4c,\x83\x7c", encoding: "shift_jis", expected: "猫, ポ" },
    { input: "a\0b\0", encoding: "utf-16le", expected: "ab" },
  ])("refuses $encoding until it is chosen", async ({ input, encoding, expected }) => {
    const bytes = Buffer.from(input, "latin1");
    await expect(parseFile("csv", bytes)).rejects.toThrow(EncodingError);
    expect((await parseFile("csv", bytes, encoding)).at(-1)).toBe(expected);
  });

  it("decodes a file correctly after another ended inside a character", async () => {
    await expect(parseFile("txt", Uint8Array.of(0x94), "shift_jis")).rejects.toThrow(EncodingError);
    expect(await parseFile("txt", Uint8Array.of(0x4c), "shift_jis")).toEqual(["L"]);
  });

  it("prefers a byte order mark to the chosen encoding", async () => {
    expect(await parseFile("txt", "\ufeffé", "windows-1251")).toEqual(["é"]);
  });

  it.each([
    { format: "txt", input: "🌙 é\r\r\n", expected: "🌙 é" },
    { format: "md", input: "🌙\r\r\né\r\n\r\n", expected: "🌙\né" },
    { format: "csv", input: '"🌙\r\n""",é\r\n', expected: '🌙\n", é' },
    { format: "html", input: "<p>🌙  &amp; é</p>", expected: "🌙 & é" },
  ])("reads $format across chunk boundaries", async ({ format, input, expected }) => {
    const texts = await parseFile(format, input.repeat(33_000));
    expect(texts).toHaveLength(33_000);
    expect(new Set(texts)).toEqual(new Set([expected]));
  });

  it.each([
    { input: "---\ntitle: A\n\ntags: [b]\n---\n# C\n\nd", expected: ["# C", "d"] },
    { input: '+++\ntitle = "A"\n+++\n\nd', expected: ["d"] },
    { input: "---\n\nA rule\n\n---", expected: ["---", "A rule", "---"] },
  ])("skips only the front matter of $input", async ({ input, expected }) => {
    const file = { fileName: "a.md", bytes: Buffer.from(input), isHeaderSkipped: true };
    expect(await parseImportFile(file)).toEqual(expected);
  });

  it.each(["txt", "md", "csv", "json", "html", "rtf", "vtt"])(
    "reports the progress of %s and stops when canceled",
    async (format) => {
      let timeMs = 0;
      using _clock = vi.spyOn(Date, "now").mockImplementation(() => (timeMs += 50));
      const controller = new AbortController();
      const fractions: number[] = [];
      const onProgress = (fraction: number) => {
        fractions.push(fraction);
        if (fraction > 0.5) controller.abort();
      };
      const file = { fileName: `a.${format}`, bytes: Buffer.from('{\\rtf1 "a"\n'.repeat(4_000)) };
      const options = { includesKeys: true, signal: controller.signal, onProgress };
      await expect(parseImportDocument(file, options)).rejects.toThrow("canceled");
      expect(fractions.at(-1)).toBeLessThan(0.7);
    },
  );
});
