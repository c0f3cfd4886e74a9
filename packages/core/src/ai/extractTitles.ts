import { truncateText } from "../common/strings";
import { splitByLines } from "../items/splitText";

export const TITLE_SUGGESTION_COUNT = 3;
export const MAX_SUGGESTED_TITLE_LENGTH = 60;

const LIST_MARKER =
  /^(?:[-*#]+\s|[•・]|\**\d{1,2}(?:[.)]\**\s+|[．、）])|(?:title|option) ?\d?:)\s*/i;
const NON_TITLE_LINE = /^```|[:：]\**$|^[^\p{L}\p{N}]*$/u;
const ENCLOSED_TITLE =
  /^(?:\*+([^*]+)\*+|"([^"]+)"|“([^”]+)”|'([^']+)'|«([^»]+)»|「([^」]+)」|`([^`]+)`)(?:\s[-–—(].*|[.,])?$/;

/** Returns the strings of a JSON answer, or null when `answer` holds no JSON. */
function parseJsonStrings(answer: string): string[] | null {
  const strings: string[] = [];
  try {
    JSON.parse(answer.replace(/^```\w*|```$/g, ""), (_key, value) => {
      if (typeof value === "string") strings.push(value);
      return value;
    });
  } catch {
    return null;
  }
  return strings;
}

/** When some lines are list entries, the others are commentary. */
function findTitleLines(answer: string): string[] {
  const lines = splitByLines(answer)
    .map((line) => line.trim())
    .filter((line) => !NON_TITLE_LINE.test(line));
  const entries =
    lines.length === 1 ? lines.flatMap((line) => line.split(/ \| |; | (?=[23][.)] )/)) : lines;
  const listEntries = entries.filter((entry) => LIST_MARKER.test(entry));
  return listEntries.length > 1 ? listEntries : entries;
}

function removeEnclosure(title: string): string {
  const innerTitle = ENCLOSED_TITLE.exec(title)?.slice(1).find(Boolean);
  return innerTitle ? removeEnclosure(innerTitle.trim()) : title;
}

/** Cuts at a word boundary where the script has one. */
function shortenTitle(title: string, maxLength: number): string {
  const spaceIndex = title.length > maxLength ? title.lastIndexOf(" ", maxLength - 1) : -1;
  return truncateText(title, spaceIndex > maxLength / 2 ? spaceIndex + 1 : maxLength);
}

function normalizeTitle(line: string): string {
  const title = removeEnclosure(line.replace(/\s+/g, " ").trim().replace(LIST_MARKER, ""));
  return shortenTitle(title.replaceAll("**", "").trim(), MAX_SUGGESTED_TITLE_LENGTH);
}

/**
 * Returns exactly three distinct titles. When `answer` has fewer, the rest are lines of
 * `projectText`, and after those, numbered variants of the first title.
 */
export function extractTitles(answer: string, projectText: string): string[] {
  const titlesByKey = new Map<string, string>();
  const addTitle = (title: string): void => {
    const key = title.toLowerCase();
    if (title !== "" && !titlesByKey.has(key)) titlesByKey.set(key, title);
  };
  const lines = parseJsonStrings(answer.trim()) ?? findTitleLines(answer);
  for (const line of [...lines, ...splitByLines(projectText)]) {
    if (titlesByKey.size === TITLE_SUGGESTION_COUNT) break;
    addTitle(normalizeTitle(line));
  }
  const [firstTitle = "Project"] = titlesByKey.values();
  for (let number = 2; titlesByKey.size < TITLE_SUGGESTION_COUNT; number += 1)
    addTitle(`${shortenTitle(firstTitle, MAX_SUGGESTED_TITLE_LENGTH - 2)} ${number}`);
  return [...titlesByKey.values()];
}
