import { createTestContext } from "@joinery/test/support/resolveTemplate";
import * as fc from "fast-check";
import { expect, it } from "vitest";
import { countCharacters, truncateText } from "../common/strings";
import { PLACEHOLDER_LABELS } from "../templates/definitions";
import { assembleOutput } from "./assembleOutput";
import { summarizeOutput } from "./summarizeOutput";

const INPUT_TOKENS = ["%{Name}", "%{Tone}", "%{Tone:🌙|b}", "%{Empty}", "%{clipboard}"];
const FRAGMENTS = [...Object.keys(PLACEHOLDER_LABELS), ...INPUT_TOKENS, "%{date +1y}", "🌙", "fog"];

const itemArbitrary = fc.record({
  fragments: fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 3 }),
  selected: fc.boolean(),
});

it("describes exactly the assembled output", () => {
  fc.assert(
    fc.property(fc.array(itemArbitrary, { maxLength: 40, size: "max" }), (rows) => {
      const context = createTestContext(
        rows.map(({ fragments }) => fragments.join(" ")),
        { project: { title: "雪🌙", delimiter: "🌙\\n" }, fieldValues: new Map([["name", "Zoë"]]) },
      );
      context.items = context.items.map((item, index) => ({
        ...item,
        selected: rows[index].selected,
      }));
      const selectedRows = rows.filter(({ selected }) => selected);
      const output = assembleOutput(context);
      expect(summarizeOutput(context, 60)).toEqual({
        excerpt: output && truncateText(output, 60),
        selectedCount: selectedRows.length,
        characterCount: countCharacters(output ?? ""),
        hasInputs: selectedRows.some(({ fragments }) =>
          fragments.some((fragment) => INPUT_TOKENS.includes(fragment)),
        ),
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
