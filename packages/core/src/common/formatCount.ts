const NUMBER_FORMAT = new Intl.NumberFormat("en-US");

/** Formats `count` with a regular English noun: "1 item", "1,200 items". */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${NUMBER_FORMAT.format(count)} ${count === 1 ? noun : pluralNoun}`;
}
