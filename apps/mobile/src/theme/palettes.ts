import {
  amber,
  blue,
  grass,
  orange,
  pink,
  purple,
  red,
  redDark,
  sand,
  sandDark,
  teal,
  tealDark,
} from "@radix-ui/colors";

type ScaleStep = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;
type Scale<Name extends string> = Record<`${Name}-${ScaleStep}`, string>;

function createScale<Name extends string>(name: Name, steps: Record<string, string>): Scale<Name> {
  return Object.fromEntries(
    Object.values(steps).map((color, index) => [`${name}-${index + 1}`, color]),
  ) as Scale<Name>;
}

const LIGHT_PALETTE = {
  ...createScale("gray", sand),
  ...createScale("accent", teal),
  background: sand.sand3,
  card: "#ffffff",
  border: sand.sand5,
  foreground: sand.sand12,
  secondary: sand.sand11,
  // Primary and danger are darker than step 11, for a contrast of 4.5 on the tinted background.
  primary: "#007a69",
  "on-primary": "#ffffff",
  danger: "#c2242a",
  "danger-surface": red.red3,
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  ...createScale("gray", sandDark),
  ...createScale("accent", tealDark),
  background: sandDark.sand1,
  card: sandDark.sand3,
  border: sandDark.sand5,
  foreground: sandDark.sand12,
  secondary: sandDark.sand11,
  primary: tealDark.teal11,
  "on-primary": tealDark.teal1,
  danger: redDark.red11,
  "danger-surface": redDark.red3,
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** Indexed by `Item.color`. */
export const LABEL_COLORS = [
  undefined,
  red.red9,
  orange.orange9,
  amber.amber9,
  grass.grass9,
  blue.blue9,
  purple.purple9,
  pink.pink9,
];
