import {
  createOpenProject,
  launchTestApp,
  type TestApp,
} from "@joinery/test/support/createTestDevice";
import { describe, expect, it, vi } from "vitest";
import { groupSearchResults } from "./groupSearchResults";
import { SearchService } from "./SearchService";

async function findTexts(app: TestApp, query: string) {
  return (await new SearchService(app).findMatches(query)).items.map(({ text }) => text);
}

async function launchWithHiddenProject() {
  const app = await launchTestApp();
  await app.database.runTransaction(async (transaction) => {
    const id = await app.projects.insertProject(transaction, "Secret title", { isHidden: true });
    await app.items.appendItems(transaction, id, ["secret item"]);
  });
  return app;
}

describe("SearchService", () => {
  it.each([
    { input: "猫", expected: "窓辺で眠る黒猫の水彩画", other: "犬" },
    { input: "黒猫", expected: "窓辺で眠る黒猫の水彩画", other: "黒い猫" },
    { input: "街道 雨夜", expected: "雨夜街道", other: "雨夜森林" },
    { input: "街道\u3000雨夜", expected: "雨夜街道", other: "雨夜森林" },
    { input: "BRULEE", expected: "warm crème brûlée", other: "brule" },
    { input: "BRULEE", expected: "warm crème brûlée".normalize("NFD"), other: "brule" },
    { input: "Brûlée", expected: "BRULEE", other: "brule" },
    { input: "50%", expected: "50% off", other: "500 off" },
    { input: "５０％", expected: "50% off", other: "500 off" },
    { input: "a_b", expected: "a_b", other: "axb" },
    { input: "\\n", expected: "a\\n", other: "an" },
    { input: 'it\'s "x"', expected: "It’s “X”", other: "its x" },
    { input: "ガラス sdxl", expected: "ｶﾞﾗｽ ＳＤＸＬ", other: "カラス SDXL" },
    { input: "КОТ", expected: "Чёрный кот", other: "кит" },
    { input: "ΚΟΣ", expected: "κόσμος", other: "κομ" },
    { input: "STRASSE lodz", expected: "Straße in Łódź", other: "strasse" },
    { input: "고양이", expected: "검은 고양이".normalize("NFD"), other: "고양" },
    { input: "كتب", expected: "كَتَبَ", other: "كلب" },
    { input: "lighthouse", expected: "light\u00adhouse", other: "light-house" },
    {
      input: "lighthouse",
      expected: "li\u200bgh\u200dt\u2060ho\u200fu\ufeffse",
      other: "light house",
    },
    { input: "light\u00adhouse", expected: "lighthouse", other: "light house" },
    { input: "میخواهم", expected: "می\u200cخواهم", other: "خواهم" },
    { input: "جميل", expected: "جمـــيل", other: "جمل" },
    { input: "葛飾", expected: "葛\u{e0100}飾", other: "葛西" },
    { input: "e-mail", expected: "e\u2011mail", other: "email" },
    { input: "ねこ", expected: "ネコ", other: "ネゴ" },
    { input: "ネコ", expected: "ねこ", other: "ねご" },
    { input: "がらす", expected: "ｶﾞﾗｽ", other: "カラス" },
    { input: '"red fox"', expected: "a red fox", other: "the fox is red" },
    { input: "“red fox” snow", expected: "snow, red fox", other: "red fox" },
    { input: '"red fo', expected: "a red fox", other: "a red hen" },
    { input: "'red fox'", expected: "a red fox", other: "a red hen" },
    { input: "„roter Fuchs“", expected: "ein roter Fuchs", other: "Fuchs, roter" },
    { input: "« renard roux »", expected: "renard roux", other: "renard gris" },
    { input: "「黒猫」", expected: "眠る黒猫", other: "黒い猫" },
    { input: '27"', expected: 'a 27" screen', other: "27 screens" },
    { input: '"', expected: 'say "hi"', other: "say hi" },
  ])("finds $expected and not $other for $input", async ({ input, expected, other }) => {
    const app = await launchTestApp();
    await createOpenProject(app, [other, expected]);
    expect(await findTexts(app, input)).toEqual([expected]);
  });

  it.each(["", " \u3000", "\u0301", "\0"])(
    "finds nothing for the blank query %j",
    async (input) => {
      const app = await launchTestApp();
      await createOpenProject(app, ["a b"]);
      const results = await new SearchService(app).findMatches(input);
      expect(results).toMatchObject({ projectIds: [], items: [] });
    },
  );

  it("refuses a query over the length limit", async () => {
    await expect(findTexts(await launchTestApp(), "a".repeat(201))).rejects.toThrow("200");
  });

  it("groups titles first, then items by recent project and list order, in pages", async () => {
    const app = await launchTestApp();
    await createOpenProject(app, ["fog 4", "fog 5"], "Fog studies");
    app.clock.getTimeMs = () => Date.now() + 1_000;
    const { projectId, getItems } = await createOpenProject(
      app,
      ["fog 3", "fog 1", "fog 2"],
      "New",
    );
    await app.items.moveItemToEnd({ projectId, id: getItems()[0]?.id ?? "" });
    const search = new SearchService(app);
    const results = await search.findMatches("fog", { itemLimit: 4 });
    const groups = groupSearchResults(results, app.projectCatalog.store.getState().entriesById);
    expect(groups.map(({ title, matches }) => [title, matches.map(({ text }) => text)])).toEqual([
      ["Project titles", ["Fog studies"]],
      ["New", ["fog 1", "fog 2", "fog 3"]],
      ["Fog studies", ["fog 4"]],
    ]);
    expect(results.hasMoreItems).toBe(true);
    expect((await search.findMatches("fog", { itemLimit: 5 })).hasMoreItems).toBe(false);
  });

  it("follows edits, and leaves out items of deleted and missing projects", async () => {
    const app = await launchTestApp();
    const { projectId, getItems } = await createOpenProject(app, ["café"]);
    await app.items.updateItem({ projectId, id: getItems()[0]?.id ?? "" }, { text: "tea" });
    const deleted = await createOpenProject(app, ["tea of a deleted project"]);
    await app.database.runTransaction(async (transaction) => {
      await app.items.appendItems(transaction, app.generateId(), ["tea of a missing project"]);
      await app.recordWriter.saveRecords(transaction, [
        { entityType: "project", id: deleted.projectId, operation: "delete" },
      ]);
    });
    expect(await findTexts(app, "cafe")).toEqual([]);
    expect(await findTexts(app, "tea")).toEqual(["tea"]);
  });

  it("shows a hidden project only while unlocked, also in earlier results", async () => {
    const app = await launchWithHiddenProject();
    const search = new SearchService(app);
    expect(await search.findMatches("secret")).toMatchObject({ projectIds: [], items: [] });
    app.lockStore.setState({ isUnlocked: true });
    const results = await search.findMatches("secret");
    const getGroups = () =>
      groupSearchResults(results, app.projectCatalog.store.getState().entriesById);
    expect(getGroups()).toHaveLength(2);
    app.lockStore.setState({ isUnlocked: false });
    expect(getGroups()).toEqual([]);
  });

  it("leaves out a hidden project when the app locks during the scan", async () => {
    const app = await launchWithHiddenProject();
    app.lockStore.setState({ isUnlocked: true });
    const { executeStatement } = app.sqlDatabase;
    vi.spyOn(app.sqlDatabase, "executeStatement").mockImplementation((sql, parameters) => {
      app.lockStore.setState({ isUnlocked: false });
      return executeStatement(sql, parameters);
    });
    expect(await findTexts(app, "secret")).toEqual([]);
  });

  it("skips the scan of an aborted search", async () => {
    const app = await launchTestApp();
    const executeStatement = vi.spyOn(app.sqlDatabase, "executeStatement");
    await new SearchService(app).findMatches("a", { signal: AbortSignal.abort() });
    expect(executeStatement).not.toHaveBeenCalled();
  });
});
