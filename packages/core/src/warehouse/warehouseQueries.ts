import { desc, type SQL, sql } from "drizzle-orm";
import { truncateText } from "../common/truncateText";
import type { Connection } from "../database/Database";
import { warehouseEntriesTable as table } from "../database/schema";
import type { ImageFile } from "../images/imageFiles";

const EXCERPT_LENGTH = 300;

export type WarehouseRow = typeof table.$inferInsert;

type EntryContent = { kind: "text"; text: string } | { kind: "image"; file: ImageFile };

/** An entry as the list shows it. `WarehouseService.readText` returns the whole text. */
export type WarehouseEntry = { id: string; capturedAt: string } & (
  | { kind: "text"; excerpt: string }
  | { kind: "image"; file: ImageFile }
);

export function getRowContent({ text, objectKey, width, height }: WarehouseRow): EntryContent {
  return objectKey
    ? { kind: "image", file: { objectKey, width: width ?? 0, height: height ?? 0 } }
    : { kind: "text", text: text ?? "" };
}

/** Returns entries newest first. Ids sort by time, so the query reads only the rows it returns. */
export async function readEntries(
  { orm }: Connection,
  condition: SQL | undefined,
  maxCount: number,
): Promise<WarehouseEntry[]> {
  const { id, kind, capturedAt, objectKey, width, height } = table;
  const text = sql<
    string | null
  >`substr(ltrim(${table.text}, ${" \t\r\n"}), 1, ${EXCERPT_LENGTH + 1})`;
  const rows = await orm
    .select({ id, kind, capturedAt, objectKey, width, height, text })
    .from(table)
    .where(condition)
    .orderBy(desc(id))
    .limit(maxCount);
  return rows.map((row): WarehouseEntry => {
    const content = getRowContent(row);
    const identity = { id: row.id, capturedAt: row.capturedAt };
    if (content.kind === "image") return { ...identity, ...content };
    const excerpt = truncateText(content.text, EXCERPT_LENGTH).replace(/\s+/g, " ").trim();
    return { ...identity, kind: "text", excerpt };
  });
}
