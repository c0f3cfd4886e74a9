import { createTestDocument } from "@joinery/test/support/createTestDocument";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { MAX_BLOCK_LENGTH } from "./findBlockRanges";
import type { MarkdownNode } from "./markdown/markdownNode";
import type { PreviewDocument } from "./previewDocument";

const getTexts = ({ blocks }: PreviewDocument) => blocks.map((block) => block.getContent().text);
const createMarkdown = (source: string) => createTestDocument(source, { isMarkdown: true });
const flattenNodes = (nodes: MarkdownNode[] = []): MarkdownNode[] =>
  nodes.flatMap((node) => [node, ...flattenNodes(node.children)]);
const findNodes = (source: string, type: string) =>
  createMarkdown(source)
    .blocks.flatMap((block) => flattenNodes(block.getContent().nodes))
    .filter((node) => node.type === type);

describe("styles", () => {
  it("shows style A exactly as it will be pasted", () => {
    const document = createTestDocument(["%d. **a**", "", "\tb "], { delimiter: "|\\n" });
    expect(document.outputText).toBe("1. **a**|\n|\n\tb ");
    expect(getTexts(document)).toEqual([document.outputText]);
  });

  it.each([false, true])("gives each item a card in style B: isMarkdown=%s", (isMarkdown) => {
    const document = createTestDocument(["a", "", "c %d"], { style: "B", isMarkdown });
    expect(getTexts(document)).toEqual(["a", "", "c 3"]);
    expect(document.blocks.map(({ card }) => [card?.itemNumber, card?.color])).toEqual([
      [1, 0],
      [2, 1],
      [3, 2],
    ]);
    expect(document.outputText).toBe("a\n\nc 3");
  });

  it("spreads a long item's card over several blocks", () => {
    const { blocks } = createTestDocument("line\n".repeat(30), { style: "B" });
    expect(blocks.map(({ card }) => [card?.isFirstBlock, card?.isLastBlock])).toEqual([
      [true, false],
      [false, false],
      [false, true],
    ]);
  });

  it("previews one item with its number in the output", () => {
    const document = createTestDocument(["a", "b %d"], { itemId: "1", style: "B" });
    expect(document).toMatchObject({ outputText: "b 2", style: "A" });
  });
});

describe("plain blocks", () => {
  it("keeps every line, blank ones included", () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom("", " ", "fog", "x".repeat(300)), { maxLength: 60, size: "max" }),
        (lines) => {
          expect(getTexts(createTestDocument(lines.join("\n"))).join("\n")).toBe(lines.join("\n"));
        },
      ),
      { seed: 1 },
    );
  });

  it.each([
    "The tide is low. ",
    "red fox, ",
    "tag,",
    "潮が引いた。",
    "x",
    "🌙",
    "e\u0301a\u0308\u0304",
    "👩🏽‍🚀",
  ])("splits a long line only between repetitions of %s", (input) => {
    const texts = getTexts(createTestDocument(input.repeat(5_001)));
    expect(texts.join("")).toBe(input.repeat(5_001));
    for (const text of texts) {
      expect(text.length).toBeLessThanOrEqual(MAX_BLOCK_LENGTH);
      expect(text.replaceAll(input, "")).toBe("");
    }
  });
});

describe("Markdown blocks", () => {
  it.each([
    { input: "## Plan\n**ship** it", expected: ["Plan", "ship it"] },
    { input: 'a -- "b" (c)\r\nnext', expected: ['a -- "b" (c)\nnext'] },
    { input: "\\*a\\* &amp; `b*` ~~c~~", expected: ["*a* & b* c"] },
    { input: "<b>a</b>\n\n<script>x()</script>", expected: ["<b>a</b>", "<script>x()</script>"] },
    { input: "mist, <lora:水彩:0.6>", expected: ["mist, <lora:水彩:0.6>"] },
    { input: "[docs][1] [top](#top)\n\n[1]: https://example.com", expected: ["docs top"] },
    { input: "```js\n# a\n\nb\n```", expected: ["# a\n\nb"] },
    { input: "> - a\n>   - b\n>\n> c", expected: ["a", "b", "c"] },
    { input: "| a | *b* |\n|-|-|\n| 1 | 2 |", expected: ["a\nb\n1\n2\n"] },
    { input: "[note]: remember", expected: ["[note]: remember"] },
    { input: "[Ann]: Hi\r\n[Bo]: Hello\r\nBye", expected: ["[Ann]: Hi\n[Bo]: Hello\nBye"] },
    { input: "Dear [Name]\n\n- [Name]: Ann", expected: ["Dear [Name]", "[Name]: Ann"] },
    { input: "[source]: https://a.test", expected: ["[source]: https://a.test"] },
    {
      input: "[a]\n\n[A]: https://a.test\n[a]: https://b.test",
      expected: ["a", "[a]: https://b.test"],
    },
  ])("displays $input", ({ input, expected }) => {
    expect(getTexts(createMarkdown(input))).toEqual(expected);
  });

  it.each([
    { input: "[a](https://example.com/x)", expected: ["https://example.com/x"] },
    { input: "<HTTP://example.com>", expected: ["HTTP://example.com"] },
    { input: "<me@example.com>", expected: ["mailto:me@example.com"] },
    { input: "[a][b]\n\n[b]: http://example.com", expected: ["http://example.com"] },
    {
      input: "[a](javascript:x()) [b](file:///x) [c](joinery://x) [d](tel:1) [e](/x)",
      expected: [],
    },
  ])("links only http, https and mailto in $input", ({ input, expected }) => {
    expect(findNodes(input, "link").map(({ attributes }) => attributes.url)).toEqual(expected);
  });

  it.each([
    { input: "**注意：**请看", type: "strong", expected: "注意：" },
    { input: "これは**「重要」**です", type: "strong", expected: "「重要」" },
    { input: "*사과(apple)*는", type: "em", expected: "사과(apple)" },
    { input: "~~旧价。~~新价", type: "s", expected: "旧价。" },
  ])("formats $input, which has no space after its punctuation", ({ input, type, expected }) => {
    expect(findNodes(input, type).map(({ children }) => children[0].content)).toEqual([expected]);
  });

  it("gives all blocks of a long table the widths that fit its longest words", () => {
    const source = `|a|b|c|\n|-|-|-|\n${"|1|2|3|\n".repeat(100)}|$1,299.00|[x](https://a.test/long/path)|1|`;
    const tables = findNodes(source, "table");
    expect(tables.map(({ children }) => children.length)).toEqual([20, 20, 20, 20, 20, 2]);
    for (const { attributes } of tables)
      expect(attributes.columnWidths.map(Math.ceil)).toEqual([6, 2, 2]);
  });

  it("gives only web images a URL", () => {
    const images = findNodes("![a](https://example.com/a.png) ![b](file:///b.png)", "image");
    expect(images.map(({ content, attributes }) => [content, attributes.url])).toEqual([
      ["a", "https://example.com/a.png"],
      ["b", undefined],
    ]);
  });

  it("numbers list items across blocks, and marks each item once", () => {
    const markers = findNodes("3. a\n\n   more\n   - b\n3.\n3. c", "list_item")
      .filter(({ attributes }) => !attributes.isContinuation)
      .map(({ attributes }) => attributes.marker);
    expect(markers).toEqual(["3.", "•", "4.", "5."]);
  });

  it("keeps a format that spans blocks", () => {
    const source = `**${"bold words ".repeat(500)}end**`;
    expect(getTexts(createMarkdown(source)).join("")).toBe(source.slice(2, -2));
    expect(findNodes(source, "strong")).toHaveLength(3);
  });

  it.each([
    { name: "paragraph", input: "a *b*\n".repeat(9_000) },
    { name: "list", input: "- a\n".repeat(9_000) },
    { name: "code block", input: `\`\`\`\n${"a\n".repeat(9_000)}` },
    { name: "table cell", input: `|a|\n|-|\n|${"b ".repeat(9_000)}|` },
    { name: "nested emphasis", input: `${"*".repeat(9_000)}a${"*".repeat(9_000)}` },
  ])("bounds the blocks of a long $name", ({ input }) => {
    for (const block of createMarkdown(input).blocks) {
      expect(block.getContent().text.length).toBeLessThanOrEqual(MAX_BLOCK_LENGTH);
      expect(flattenNodes(block.getContent().nodes).length).toBeLessThan(100);
    }
  });

  it("gives every text node its offset in the block's text", () => {
    const fragments = [
      "**",
      "*",
      "`",
      "\n",
      "\n\n",
      "# ",
      "- ",
      "> ",
      "|a|b|\n|-|-|\n",
      "|",
      "```",
      "[a](http://b)",
      "![a](b)",
      "🌙",
      "word ".repeat(150),
    ];
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...fragments), { maxLength: 40, size: "max" }),
        (parts) => {
          for (const block of createMarkdown(parts.join("")).blocks) {
            const { text, nodes } = block.getContent();
            for (const { type, content, attributes } of flattenNodes(nodes))
              if (type === "text") expect(text.startsWith(content, attributes.offset)).toBe(true);
          }
        },
      ),
      { seed: 2, numRuns: 300 },
    );
  });
});
