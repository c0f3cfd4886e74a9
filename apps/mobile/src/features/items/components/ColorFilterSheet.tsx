import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { ColorSwatches } from "@/components/ColorSwatches";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";

interface ColorFilterSheetProps {
  initialColors: readonly number[];
  onChange(colors: readonly number[]): void;
}

export function ColorFilterSheet({ initialColors, onChange }: ColorFilterSheetProps): ReactNode {
  const [colors, setColors] = useState(initialColors);

  function toggleColor(color: number): void {
    const nextColors = colors.includes(color)
      ? colors.filter((other) => other !== color)
      : [...colors, color];
    setColors(nextColors);
    onChange(nextColors);
  }

  function clearFilter(): void {
    onChange([]);
    closeSheet();
  }

  return (
    <Sheet
      title="Filter by color"
      actions={
        colors.length > 0 && <Button variant="text" label="Show all" onPress={clearFilter} />
      }
    >
      <ColorSwatches isMultiple selectedColors={colors} onPress={toggleColor} />
      <Text variant="caption" tone="secondary">
        The filter changes what you see. Ticked items stay in the output.
      </Text>
    </Sheet>
  );
}
