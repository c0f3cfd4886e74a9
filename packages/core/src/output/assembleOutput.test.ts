import { describe, expect, it } from "vitest";
import type { ProjectItem } from "../items/projectItem";
import { DELIMITER_PRESETS } from "../projects/delimiters";
import { assembleOutput, type OutputContext, resolveItemText } from "./assembleOutput";

function createItems(...fields: Partial<ProjectItem>[]): ProjectItem[] {
  return fields.map((itemFields, index) => ({
    id: `item-${index}`,
    projectId: "project",
    text: "",
    color: 0,
    selected: true,
    position: index,
    ...itemFields,
  }));
}

function createContext(items: ProjectItem[], overrides: Partial<OutputContext> = {}) {
  let uuidCount = 0;
  const randomNumbers = [0, 0.999_999_9];
  return {
    project: { title: "Sale %N $&", delimiter: "," },
    items,
    now: new Date(2027, 0, 7, 15, 4),
    locale: "en-US",
    generateRandomNumber: () => randomNumbers.shift() ?? 0.5,
    generateUuid: () => `uuid-${++uuidCount}`,
    ...overrides,
  };
}

describe("placeholders", () => {
  const resolveFirstItem = (text: string, overrides?: Partial<OutputContext>) =>
    assembleOutput(createContext(createItems({ text, color: 3 }, { selected: false }), overrides));

  it.each([
    { input: "%d of %C, %N in all", expected: "1 of 1, 2 in all" },
    { input: "%T", expected: "Jan 7, 2027, 3:04 PM" },
    { input: "%D at %t", expected: "Jan 7, 2027 at 3:04 PM" },
    { input: "%Y-%M %W", expected: "2027-01 Thursday" },
    { input: "%L", expected: "Yellow" },
    { input: "%R %R", expected: "1000 9999" },
    { input: "%U %U", expected: "uuid-1 uuid-2" },
    { input: "%%d", expected: "%d" },
    { input: "%%%d", expected: "%1" },
    { input: "[%P]", expected: "[Sale %N $&]" },
    { input: "https://example.com/page/%d", expected: "https://example.com/page/1" },
    {
      input: "%d. https://example.com/th%C3%A9?q=%D1%87%d0%b0",
      expected: "1. https://example.com/th%C3%A9?q=%D1%87%d0%b0",
    },
    { input: "https://example.com/%d0 and %d0", expected: "https://example.com/%d0 and 10" },
  ])("resolves $input", ({ input, expected }) => {
    expect(resolveFirstItem(input)).toBe(expected);
  });

  it.each(["80% fog, %z, zoom 150%", "th%C3%A9", "a\\nb", "👩‍👩‍👧 雪の灯台 مرحبا"])(
    "leaves %j unchanged",
    (input) => {
      expect(resolveFirstItem(input)).toBe(input);
    },
  );

  it("formats dates for the locale", () => {
    expect(resolveFirstItem("%W, %D %t", { locale: "de-DE" })).toBe("Donnerstag, 07.01.2027 15:04");
  });

  it("names the seven colors, and none for color 0", () => {
    const items = createItems(...Array.from({ length: 8 }, (_, color) => ({ text: "%L", color })));
    expect(assembleOutput(createContext(items))).toBe(",Red,Orange,Yellow,Green,Blue,Purple,Pink");
  });

  it("resolves an unselected item as if it were selected", () => {
    const items = createItems({}, { selected: false }, { selected: false, text: "%d/%C/%N" }, {});
    expect(resolveItemText(createContext(items), items[2])).toBe("2/3/4");
  });
});

describe("joining", () => {
  const joinWith = (delimiter: string) =>
    assembleOutput(
      createContext(createItems({ text: "A" }, { text: "B" }), {
        project: { title: "", delimiter },
      }),
    );

  it("numbers the selected items in (position, id) order", () => {
    const items = createItems(
      { id: "z", text: "C%d", position: 2 },
      { id: "y", text: "skipped", position: 0, selected: false },
      { id: "x", text: "B%d", position: 2 },
      { id: "w", text: "A%d", position: -1.5 },
    );
    expect(assembleOutput(createContext(items))).toBe("A1,B2,C3");
  });

  it("returns null when nothing is selected", () => {
    expect(assembleOutput(createContext(createItems({ selected: false })))).toBeNull();
  });

  it("offers the eight preset delimiters", () => {
    expect(DELIMITER_PRESETS.map(({ value }) => joinWith(value))).toEqual([
      "A\nB",
      "A\n\nB",
      "A,B",
      "A, B",
      "A\tB",
      "A B",
      "A;B",
      "A|B",
    ]);
  });

  it.each([
    { input: "\\n--\\t", expected: "A\n--\tB" },
    { input: " %d ", expected: "A %d B" },
    { input: "$&", expected: "A$&B" },
    { input: "", expected: "AB" },
  ])("joins by the custom delimiter $input", ({ input, expected }) => {
    expect(joinWith(input)).toBe(expected);
  });
});
