import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** Returns "just now", "2 min ago", "3 h ago", "yesterday" or a date. */
export function formatRelativeTime(time: string | number, nowMs: number): string {
  const minuteCount = differenceInMinutes(nowMs, time);
  if (minuteCount < 1) return "just now";
  if (minuteCount < 60) return `${minuteCount} min ago`;
  const dayCount = differenceInCalendarDays(nowMs, time);
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`;
  if (dayCount === 1) return "yesterday";
  return format(time, isSameYear(nowMs, time) ? "MMM d" : "MMM d, yyyy");
}
