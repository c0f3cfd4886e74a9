import type { Token } from "markdown-it";
import { MAX_BLOCK_LENGTH } from "../findBlockRanges";
import { UNSPACED_SCRIPT_CLASS } from "../textBoundaries";
import { createTextLeaves, type InlineParser, type LeafBlock } from "./leafBlocks";
import { createNode } from "./markdownNode";
import { createInlineNodes, findTextRuns } from "./textRuns";

const TEXT_ALIGNMENTS = ["left", "center", "right"] as const;
const MAX_BLOCK_CELL_COUNT = 60;

// Widths are multiples of the font size, rounded up so that a word fits in every typeface.
const NARROW_CHARACTER_WIDTH = 0.66;
const MAX_COLUMN_WIDTH = 30;
const WIDE_CHARACTERS = /[\p{Lu}mw@%æœжмфшщыю\u1100-\u{10ffff}]/gu;
const WORD = new RegExp(`(?:(?!${UNSPACED_SCRIPT_CLASS})\\S)+`, "gu");
const HIDDEN_MARKUP = /\]\([^()]*\)|\*\*/g;

export interface TableCell {
  openToken: Token;
  source: string;
}

function estimateWidth(text: string): number {
  const wideCount = text.match(WIDE_CHARACTERS)?.length ?? 0;
  return wideCount + (text.length - wideCount) * NARROW_CHARACTER_WIDTH;
}

/** A column fits its longest word, and widens with its longest cell, so that no row gets too tall. */
function estimateColumnWidths(rows: readonly TableCell[][]): number[] {
  const columnWidths: number[] = [];
  for (const cells of rows) {
    for (const [index, { source }] of cells.entries()) {
      let width = columnWidths[index] ?? 2;
      if (source.length > width) {
        const text = source.replace(HIDDEN_MARKUP, "");
        // No character is wider than 1, so a length rules out most cells and words.
        if (2 * text.length > width ** 2)
          width = Math.max(width, Math.sqrt(2 * estimateWidth(text)));
        for (const word of text.match(WORD) ?? [])
          if (word.length > width) width = Math.max(width, estimateWidth(word));
      }
      columnWidths[index] = Math.min(width, MAX_COLUMN_WIDTH);
    }
  }
  return columnWidths;
}

interface RowGroup {
  rows: TableCell[][];
  sourceText: string;
}

function groupRows(rows: readonly TableCell[][]): RowGroup[] {
  const groups: RowGroup[] = [];
  for (const cells of rows) {
    const sourceText = cells.map(({ source }) => source).join(" | ");
    const group = groups.at(-1);
    if (
      group &&
      group.rows.length * cells.length < MAX_BLOCK_CELL_COUNT &&
      group.sourceText.length + sourceText.length < MAX_BLOCK_LENGTH
    ) {
      group.rows.push(cells);
      group.sourceText += `\n${sourceText}`;
    } else groups.push({ rows: [cells], sourceText });
  }
  return groups;
}

/** Returns blocks of several rows each, which share their column widths. */
export function createTableLeaves(
  tableRows: readonly TableCell[][],
  parseInline: InlineParser,
): LeafBlock[] {
  let columnWidths: number[] | undefined;
  return groupRows(tableRows).flatMap(({ rows, sourceText }) => {
    // Columns cannot continue in another block, so an oversized row becomes paragraphs.
    if (sourceText.length > MAX_BLOCK_LENGTH * 2)
      return rows
        .flat()
        .flatMap(({ source }) => createTextLeaves("paragraph", source, parseInline));

    const createContent: LeafBlock["createContent"] = () => {
      columnWidths ??= estimateColumnWidths(tableRows);
      let text = "";
      const cellOffsets: number[] = [];
      const rowNodes = rows.map((cells) => {
        const cellNodes = cells.map(({ openToken, source }, index) => {
          const cell = findTextRuns(parseInline(source));
          const children = createInlineNodes(
            cell,
            { start: 0, end: cell.text.length },
            text.length,
          );
          const style = String(openToken.attrGet("style"));
          const textAlign = TEXT_ALIGNMENTS.find((alignment) => style.endsWith(alignment));
          cellOffsets.push(text.length);
          text += `${cell.text}\n`;
          return createNode(openToken.tag, children, {
            textAlign,
            columnWidth: columnWidths?.[index],
          });
        });
        return createNode("tr", cellNodes);
      });
      return { text, node: createNode("table", rowNodes, { columnWidths, cellOffsets }) };
    };
    return [{ sourceText, createContent }];
  });
}
