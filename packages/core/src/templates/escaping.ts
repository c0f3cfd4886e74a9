import {
  applyEdits,
  findPlaceholders,
  type Placeholder,
  planEscapes,
  type TextEdit,
} from "./placeholders";

export interface EditedTemplate {
  text: string;
  /** The index in `text` after the last replacement. */
  cursorIndex: number;
}

/**
 * Replaces the ascending ranges of `template` with other templates. The text around a range keeps
 * its output: `50%` before `%D` becomes `50%%%D`, and `%d` before `st` becomes `%{d}st`.
 */
export function replaceTemplateRanges(
  template: string,
  replacements: readonly TextEdit[],
): EditedTemplate {
  const remainingPlaceholders = findPlaceholders(template).reverse();
  const keptPlaceholders: Placeholder[] = [];
  let shift = 0;

  /** Keeps the placeholders that end before `start`, and drops those that overlap the range. */
  function passRange(start: number, end: number): void {
    let placeholder = remainingPlaceholders.at(-1);
    while (placeholder && placeholder.index < end) {
      if (placeholder.index + placeholder.token.length <= start)
        keptPlaceholders.push({ ...placeholder, index: placeholder.index + shift });
      remainingPlaceholders.pop();
      placeholder = remainingPlaceholders.at(-1);
    }
  }

  for (const { start, end, text } of replacements) {
    passRange(start, end);
    for (const placeholder of findPlaceholders(text))
      keptPlaceholders.push({ ...placeholder, index: placeholder.index + start + shift });
    shift += text.length - (end - start);
  }
  passRange(template.length, template.length);

  const unescapedText = applyEdits(template, replacements);
  const escapes = planEscapes(unescapedText, keptPlaceholders);
  const endIndex = (replacements.at(-1)?.end ?? 0) + shift;
  return {
    text: applyEdits(unescapedText, escapes),
    cursorIndex: escapes
      .filter(({ start }) => start < endIndex)
      .reduce((index, { start, end, text }) => index + text.length - (end - start), endIndex),
  };
}

/** Concatenates `templates` so that the output of the whole is the outputs of the parts. */
export function joinTemplates(templates: readonly string[]): string {
  const insertions = templates.map((text) => ({ start: 0, end: 0, text }));
  return replaceTemplateRanges("", insertions).text;
}

/** Returns the template of an output, in which only `keptTokens` are still placeholders. */
export function escapeOutput(text: string, keptTokens?: ReadonlySet<string>): string {
  const keptPlaceholders = findPlaceholders(text).filter(({ token }) => keptTokens?.has(token));
  return applyEdits(text, planEscapes(text, keptPlaceholders));
}

/** Replaces each `%%` with `%` for display, and leaves other placeholders as typed. */
export function unescapePlaceholders(template: string): string {
  const escapes = findPlaceholders(template).filter(({ token }) => token === "%%");
  return applyEdits(
    template,
    escapes.map(({ index }) => ({ start: index, end: index + 1, text: "" })),
  );
}
