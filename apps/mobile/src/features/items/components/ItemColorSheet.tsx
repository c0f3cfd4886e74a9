import type { ProjectItem } from "@joinery/core/items/projectItem";
import type { ReactNode } from "react";
import { ColorSwatches } from "@/components/ColorSwatches";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet } from "@/components/sheet/sheetStore";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";

export function ItemColorSheet({ item }: { item: ProjectItem }): ReactNode {
  const { items } = useServices();
  return (
    <Sheet title="Color" closeLabel="Close">
      <ColorSwatches
        selectedColors={[item.color]}
        onPress={(color) => {
          closeSheet();
          void runAction(() => items.updateItem(item, { color }));
        }}
      />
    </Sheet>
  );
}
