import { type DateExpression, isValidDateFormat, isValidDateOffset } from "./dates";

/** The label of each short token, in the order in which the editor offers them. */
export const PLACEHOLDER_LABELS = {
  "%d": "Item number",
  "%D": "Date",
  "%t": "Time",
  "%P": "Project title",
  "%R": "Random number",
  "%T": "Date and time",
  "%W": "Weekday",
  "%M": "Month",
  "%Y": "Year",
  "%C": "Selected count",
  "%N": "Total items",
  "%L": "Color name",
  "%U": "Unique ID",
  "%%": "Percent sign",
} as const;

export const CLIPBOARD_TOKEN = "%{clipboard}";

export type ShortToken = keyof typeof PLACEHOLDER_LABELS;

export interface Field {
  /** The name in lowercase. */
  key: string;
  name: string;
  /** Empty without a default. The first is the default, and several make the field a choice. */
  choices: readonly string[];
}

/** What a token stands for. The kind of `%d` and of `%{d}` is `"%d"`. */
export type PlaceholderDefinition =
  | { kind: ShortToken }
  | { kind: "clipboard" }
  | ({ kind: "date" } & DateExpression)
  | ({ kind: "field" } & Field);

/** Keyed by the character after the percent sign. */
export const SHORT_DEFINITIONS = new Map(
  Object.keys(PLACEHOLDER_LABELS).map((token) => [token.charAt(1), { kind: token as ShortToken }]),
);

export const FIELD_NAME_PATTERN = /^[\p{L}\p{M}\p{Nd}\u200c _-]{1,60}$/u;

function parseDate(name: string, format: string | undefined): DateExpression | undefined {
  if (name === "date") return { format };
  const offset = name.slice("date ".length);
  return name.startsWith("date ") && isValidDateOffset(offset) ? { offset, format } : undefined;
}

/**
 * Undefined for ordinary text. `"invalid"` is a date with an unknown format, which stays as typed
 * together with any `%Y` inside it.
 */
type ParseResult = PlaceholderDefinition | "invalid" | undefined;

function parseTokenBody(body: string): ParseResult {
  const colonIndex = body.indexOf(":");
  const name = (colonIndex === -1 ? body : body.slice(0, colonIndex)).trim();
  const argument = colonIndex === -1 ? undefined : body.slice(colonIndex + 1);
  if (argument?.startsWith(" ")) return undefined;

  const reservedDefinition =
    name === "clipboard" ? ({ kind: name } as const) : SHORT_DEFINITIONS.get(name);
  if (reservedDefinition)
    return argument === undefined && name !== "%" ? reservedDefinition : undefined;

  const date = parseDate(name, argument);
  if (date)
    return argument === undefined || isValidDateFormat(argument)
      ? { kind: "date", ...date }
      : "invalid";

  if (!FIELD_NAME_PATTERN.test(name)) return undefined;
  const choices = argument?.split("|") ?? [];
  return {
    kind: "field",
    key: name.toLowerCase(),
    name,
    choices: choices.length > 1 ? choices.map((choice) => choice.trim()) : choices,
  };
}

const MAX_CACHED_TOKEN_COUNT = 256;
/** A project repeats a few tokens in many items. */
const parseCache = new Map<string, ParseResult>();

/** `token` has the form `%{…}`. */
export function parseBracedToken(token: string): ParseResult {
  let result = parseCache.get(token);
  if (!result) {
    if (parseCache.size >= MAX_CACHED_TOKEN_COUNT) parseCache.clear();
    result = parseTokenBody(token.slice(2, -1));
    parseCache.set(token, result);
  }
  return result;
}
