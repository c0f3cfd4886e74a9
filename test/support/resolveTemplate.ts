import { assembleOutput, type OutputContext } from "@joinery/core/output/assembleOutput";

/** Creates the context of one selected item for each of `texts`, on Friday, January 8, 2027 at 15:04. */
export function createTestContext(texts: string[], overrides: Partial<OutputContext> = {}) {
  const items = texts.map((text, index) => ({
    id: String(index),
    projectId: "project",
    text,
    color: index % 8,
    selected: true,
    position: index,
  }));
  return {
    project: { title: "Test", delimiter: "\\n" },
    items,
    now: new Date(2027, 0, 8, 15, 4),
    locale: "en-US",
    generateRandomNumber: () => 0,
    generateUuid: () => "00000000-0000-4000-8000-000000000000",
    ...overrides,
  };
}

export function resolveTemplate(template: string, overrides?: Partial<OutputContext>) {
  return assembleOutput(createTestContext([template], overrides));
}
