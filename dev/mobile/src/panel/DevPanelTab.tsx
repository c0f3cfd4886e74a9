import type { ServiceGraph } from "@joinery/core/createServices";
import { type ReactNode, useEffect } from "react";
import { Pressable, View } from "react-native";
import { openSheet } from "@/components/sheet/sheetStore";
import { useServices } from "@/lib/services";
import { testHooks } from "../testHooks";
import { DevPanel } from "./DevPanel";

/** A tab inside the screen margin, where it covers no control. */
export function DevPanelTab(): ReactNode {
  const services = useServices();
  useEffect(() => {
    testHooks.services = services as ServiceGraph;
  }, [services]);
  return (
    <Pressable
      role="button"
      aria-label="Dev panel"
      onPress={() => openSheet(<DevPanel />)}
      className="absolute top-[45%] right-0 h-14 w-4 items-end justify-center"
    >
      <View className="h-10 w-1.5 rounded-l-md bg-gray-8" />
    </Pressable>
  );
}
