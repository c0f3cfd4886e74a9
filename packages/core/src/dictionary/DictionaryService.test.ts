import { launchTestApp } from "@joinery/test/support/createTestDevice";
import { expect, it } from "vitest";
import { DictionaryService } from "./DictionaryService";
import type { DictionaryEntry } from "./dictionaryEntry";

const FIELDS = { term: "SQL", reading: "sequel", caseSensitive: true };

async function createDictionary() {
  const app = await launchTestApp();
  const dictionary = new DictionaryService(app);
  await dictionary.saveEntry(FIELDS);
  return { app, dictionary, entry: (await dictionary.loadEntries())[0] as DictionaryEntry };
}

it.each([
  { input: { term: " \0" }, expected: "Enter a term" },
  { input: { term: "a", reading: " " }, expected: "Enter how to say it" },
  { input: { term: "a".repeat(501) }, expected: "Use up to 500 characters" },
  { input: { term: " SQL " }, expected: "already in your dictionary" },
  { input: { term: "sql", caseSensitive: false }, expected: "already in your dictionary" },
])("refuses an entry with: $expected", async ({ input, expected }) => {
  const { dictionary } = await createDictionary();
  await expect(dictionary.saveEntry({ ...FIELDS, ...input })).rejects.toThrow(expected);
  expect(await dictionary.loadEntries()).toMatchObject([FIELDS]);
});

it("stores edits, and lists entries by term after a relaunch", async () => {
  const { app, dictionary, entry } = await createDictionary();
  await dictionary.saveEntry({ ...FIELDS, reading: "ess cue ell" }, entry.id);
  await dictionary.saveEntry({ ...FIELDS, term: " api " });
  expect(await new DictionaryService(app).loadEntries()).toMatchObject([
    { term: "api" },
    { term: "SQL", reading: "ess cue ell" },
  ]);
});

it("accepts case-sensitive terms that differ only by case", async () => {
  const { dictionary } = await createDictionary();
  await dictionary.saveEntry({ ...FIELDS, term: "sql" });
  expect(await dictionary.loadEntries()).toHaveLength(2);
});

it("undoes a delete", async () => {
  const { dictionary, entry } = await createDictionary();
  const undoDelete = await dictionary.deleteEntry(entry);
  expect(await dictionary.loadEntries()).toEqual([]);
  await undoDelete();
  expect(await dictionary.loadEntries()).toMatchObject([{ ...FIELDS, id: entry.id }]);
});
