import { describe, expect, it } from "vitest";
import type { ProjectItem } from "../items/projectItem";
import { ItemView } from "./ItemView";

function createItem(text: string, fields: Partial<ProjectItem> = {}): ProjectItem {
  return {
    id: text,
    projectId: "project",
    text,
    color: 0,
    selected: false,
    position: 0,
    ...fields,
  };
}

function getVisibleTexts(view: ItemView, items: ProjectItem[], revealedId?: string) {
  return view.filterItems(items, revealedId).map(({ text }) => text);
}

const fox = createItem("red fox", { selected: true, color: 1 });
const rimLight = createItem("rim light", { selected: true });
const moonlight = createItem("moonlight", { color: 1 });
const items = [fox, rimLight, moonlight];

describe("Find", () => {
  it.each([
    ["黒猫", ["窓辺で眠る黒猫の水彩画"]],
    ["街道\u3000雨夜", ["雨夜街道"]],
    ["BRULEE", ["warm crème brûlée"]],
    ["50%", ["50% off"]],
  ])("matches %s as Search does", (query, expectedTexts) => {
    const texts = [
      "窓辺で眠る黒猫の水彩画",
      "雨夜街道",
      "雨夜森林",
      "warm crème brûlée",
      "50% off",
      "500 off",
    ];
    const view = new ItemView().applyQuery(query);
    expect(
      getVisibleTexts(
        view,
        texts.map((text) => createItem(text)),
      ),
    ).toEqual(expectedTexts);
  });

  it("looks through every row, and the other filters resume after it", () => {
    const view = new ItemView().applyColors([1]).toggleSelectedOnly().applyQuery("light");
    expect(getVisibleTexts(view, items)).toEqual(["rim light", "moonlight"]);
    expect(getVisibleTexts(view.applyQuery(" "), items)).toEqual(["red fox"]);
  });

  it("follows an edited text", () => {
    const view = new ItemView().applyQuery("fox");
    expect(getVisibleTexts(view, items)).toEqual(["red fox"]);
    expect(
      getVisibleTexts(view, [
        { ...fox, text: "heron" },
        { ...rimLight, text: "fox" },
      ]),
    ).toEqual(["fox"]);
  });

  it("ends in Selected only when the count is tapped", () => {
    const view = new ItemView().toggleSelectedOnly().applyQuery("moon").toggleSelectedOnly();
    expect(getVisibleTexts(view, items)).toEqual(["red fox", "rim light"]);
  });
});

it("keeps an unticked row in Selected only until the view changes", () => {
  const view = new ItemView().toggleSelectedOnly();
  expect(getVisibleTexts(view, items)).toEqual(["red fox", "rim light"]);
  const nextItems = [{ ...fox, selected: false }, rimLight, moonlight];
  expect(getVisibleTexts(view, nextItems)).toEqual(["red fox", "rim light"]);
  expect(getVisibleTexts(view.applyQuery("a").applyQuery(""), nextItems)).toEqual(["rim light"]);
});

it("shows a revealed row despite the filter, also after the request has expired", () => {
  const view = new ItemView().applyColors([1]);
  expect(getVisibleTexts(view, items, rimLight.id)).toHaveLength(3);
  expect(getVisibleTexts(view, items)).toHaveLength(3);
});

it("ends only the color filter with the plan", () => {
  const view = new ItemView().applyColors([1]).toggleSelectedOnly();
  expect(view.applyPlan(true)).toBe(view);
  expect(getVisibleTexts(view.applyPlan(false), items)).toEqual(["red fox", "rim light"]);
});
