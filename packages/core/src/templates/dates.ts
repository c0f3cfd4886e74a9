import type { Day } from "date-fns";
import { addBusinessDays } from "date-fns/addBusinessDays";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { addYears } from "date-fns/addYears";
import { lightFormat } from "date-fns/lightFormat";
import { nextDay } from "date-fns/nextDay";

const ADDERS_BY_UNIT = { d: addDays, b: addBusinessDays, w: addWeeks, m: addMonths, y: addYears };
export const WEEKDAY_NAMES = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"];
const FORMAT_SYMBOLS = new Set(["yyyy", "yy", "MM", "M", "dd", "d", "HH", "mm", "ss"]);

/** The body of a character class. It excludes `ª` and `º`, which follow a number. */
export const LATIN_LETTERS = "A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af\\u1e00-\\u1eff";
const LETTER_RUN_PATTERN = new RegExp(`([${LATIN_LETTERS}])\\1*`, "g");
const OFFSET_PATTERN = new RegExp(`^(?:[+-]\\d{1,5}[dbwmy]|${WEEKDAY_NAMES.join("|")})$`);

const FORMATTER_OPTIONS = {
  date: { dateStyle: "medium" },
  time: { timeStyle: "short" },
  dateTime: { dateStyle: "medium", timeStyle: "short" },
  weekday: { weekday: "long" },
  hour: { hour: "numeric" },
  // Hermes on iOS ignores `hourCycle` beside `timeStyle`.
  time12: { hour: "numeric", minute: "2-digit", hourCycle: "h12" },
  time24: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateUnit = keyof typeof ADDERS_BY_UNIT;

export interface DateSettings {
  locale: string;
  /** The device's setting. Without it, the locale decides. */
  uses24HourClock?: boolean;
}

export interface DateExpression {
  /** A signed count with a unit, such as `+3b`, or a weekday, such as `fri`. */
  offset?: string;
  format?: string;
}

export function isValidDateOffset(offset: string): boolean {
  return OFFSET_PATTERN.test(offset);
}

export function isValidDateFormat(format: string): boolean {
  return format.match(LETTER_RUN_PATTERN)?.every((run) => FORMAT_SYMBOLS.has(run)) ?? false;
}

/** Creating a formatter costs more than assembling a project. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(name: keyof typeof FORMATTER_OPTIONS, locale: string): Intl.DateTimeFormat {
  const cacheKey = `${name} ${locale}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, { ...FORMATTER_OPTIONS[name], timeZone: "UTC" });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

export function formatLocalizedDate(
  date: Date,
  style: "date" | "time" | "dateTime" | "weekday",
  { locale, uses24HourClock }: DateSettings,
): string {
  // A formatter keeps its time zone when the device's changes, so it receives the local time as UTC.
  const localTimeMs = date.getTime() - date.getTimezoneOffset() * 60_000;
  const formatDate = (name: keyof typeof FORMATTER_OPTIONS): string =>
    getFormatter(name, locale).format(localTimeMs).replaceAll("\u202f", " ");
  const overridesLocaleClock =
    (style === "time" || style === "dateTime") &&
    uses24HourClock !== undefined &&
    uses24HourClock === getFormatter("hour", locale).resolvedOptions().hour12;
  if (!overridesLocaleClock) return formatDate(style);
  const deviceTime = formatDate(uses24HourClock ? "time24" : "time12");
  return formatDate(style).replace(formatDate("time"), deviceTime);
}

function applyOffset(date: Date, offset: string): Date {
  const weekdayIndex = WEEKDAY_NAMES.indexOf(offset);
  if (weekdayIndex !== -1) return nextDay(date, ((weekdayIndex + 1) % 7) as Day);
  return ADDERS_BY_UNIT[offset.slice(-1) as DateUnit](date, Number.parseInt(offset, 10));
}

/** Returns undefined when the date is outside the years 1 to 9999. */
export function formatDateExpression(
  { offset, format }: DateExpression,
  now: Date,
  settings: DateSettings,
): string | undefined {
  const date = offset ? applyOffset(now, offset) : now;
  if (date.getFullYear() < 1 || date.getFullYear() > 9999) return undefined;
  return format
    ? format.replace(LETTER_RUN_PATTERN, (symbol) => lightFormat(date, symbol))
    : formatLocalizedDate(date, "date", settings);
}

/** The Later date chip's token and its value at `now`. `step` is a weekday, or the unit of `count`. */
export function createLaterDate(
  count: string,
  step: string,
  now: Date,
  settings: DateSettings,
): { token: string; text: string } | undefined {
  const offset = WEEKDAY_NAMES.includes(step) ? step : `+${count.trim().normalize("NFKC")}${step}`;
  const text = isValidDateOffset(offset) && formatDateExpression({ offset }, now, settings);
  return text ? { token: `%{date ${offset}}`, text } : undefined;
}
