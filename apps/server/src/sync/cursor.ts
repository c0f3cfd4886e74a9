/** Formats microseconds since the Unix epoch as an ISO timestamp with six fractional digits. */
export function formatCursor(timeUs: number): string {
  const microseconds = timeUs % 1000;
  const timestamp = new Date((timeUs - microseconds) / 1000).toISOString();
  return `${timestamp.slice(0, -1)}${String(microseconds).padStart(3, "0")}Z`;
}

/** Converts an ISO timestamp to microseconds since the Unix epoch; `null` is the epoch. */
export function parseCursor(cursor: string | null): number {
  if (cursor === null) return 0;
  const microsecondDigits = cursor.match(/\.\d{3}(\d{1,3})/)?.[1] ?? "";
  return Date.parse(cursor) * 1000 + Number(microsecondDigits.padEnd(3, "0"));
}
