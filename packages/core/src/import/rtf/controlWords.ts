const LINE_BREAK_CONTROLS = ["par", "line", "row", "nestrow", "sect", "page", "column", "\n", "\r"];

/** The controls that stand for text. */
export const TEXT_BY_CONTROL = new Map<string, string>([
  ...LINE_BREAK_CONTROLS.map((name) => [name, "\n"] as const),
  ["cell", "\t"],
  ["nestcell", "\t"],
  ["tab", "\t"],
  ["emdash", "—"],
  ["endash", "–"],
  ["emspace", "\u2003"],
  ["enspace", "\u2002"],
  ["qmspace", "\u2005"],
  ["bullet", "•"],
  ["lquote", "‘"],
  ["rquote", "’"],
  ["ldblquote", "“"],
  ["rdblquote", "”"],
  ["zwj", "\u200d"],
  ["zwnj", "\u200c"],
  ["~", "\u00a0"],
  ["_", "\u2011"],
]);

/** Where the text of a group goes. A `wrapper` has no text of its own, but a nested group may. */
export type Destination = "body" | "notes" | "fontTable" | "wrapper" | "ignored";

const IGNORED_GROUP_CONTROLS = [
  "colortbl stylesheet info filetbl revtbl listtable listoverridetable listtext pntext fldinst",
  "pict nonshppict objdata sp shprslt nonesttables xe tc txe",
  "header headerl headerr headerf footer footerl footerr footerf",
].flatMap((names) => names.split(" "));

/** The controls that set the destination of their group. An unlisted one after `\*` is ignored. */
export const DESTINATIONS_BY_CONTROL = new Map<string, Destination>([
  ...IGNORED_GROUP_CONTROLS.map((name) => [name, "ignored"] as const),
  ["fonttbl", "fontTable"],
  ["footnote", "notes"],
  // A text box is `\shptxt` inside `\shpinst`.
  ["shpinst", "wrapper"],
  ["shptxt", "notes"],
  // `\upr` holds a code page version of a text, then its Unicode version in `\ud`.
  ["upr", "wrapper"],
  ["ud", "body"],
]);
