import { titlesAnswerSchema } from "@joinery/shared/providers/payloads";
import { removeUnstorableCharacters } from "@joinery/shared/storableText";
import { truncateText } from "../common/strings";
import { splitByLines } from "../items/splitText";

export const TITLE_SUGGESTION_COUNT = 3;
export const MAX_SUGGESTED_TITLE_LENGTH = 60;

/** Ignores any remark or code fence around the JSON object. An answer in prose has no titles. */
function parseTitles(answer: string): string[] {
  try {
    const json = answer.slice(answer.indexOf("{"), answer.lastIndexOf("}") + 1);
    return titlesAnswerSchema.parse(JSON.parse(json)).titles;
  } catch {
    return [];
  }
}

/** Cuts at a word boundary where the script has one. */
function shortenTitle(title: string, maxLength: number): string {
  const spaceIndex = title.length > maxLength ? title.lastIndexOf(" ", maxLength - 1) : -1;
  return truncateText(title, spaceIndex > maxLength / 2 ? spaceIndex + 1 : maxLength);
}

function normalizeTitle(title: string): string {
  const line = removeUnstorableCharacters(title).replace(/\s+/g, " ").trim();
  return shortenTitle(line, MAX_SUGGESTED_TITLE_LENGTH);
}

/**
 * Returns three distinct titles, or none when `answer` has none. When it has one or two, the rest
 * are lines of `projectText`, and after those, numbered variants of the first title.
 */
export function extractTitles(answer: string, projectText: string): string[] {
  const titlesByKey = new Map<string, string>();
  const addTitle = (text: string): void => {
    const title = normalizeTitle(text);
    const key = title.toLowerCase();
    if (title !== "" && !titlesByKey.has(key) && titlesByKey.size < TITLE_SUGGESTION_COUNT)
      titlesByKey.set(key, title);
  };
  parseTitles(answer).forEach(addTitle);
  const [firstTitle] = titlesByKey.values();
  if (!firstTitle) return [];
  splitByLines(projectText).forEach(addTitle);
  for (let number = 2; titlesByKey.size < TITLE_SUGGESTION_COUNT; number += 1)
    addTitle(`${shortenTitle(firstTitle, MAX_SUGGESTED_TITLE_LENGTH - 2)} ${number}`);
  return [...titlesByKey.values()];
}
