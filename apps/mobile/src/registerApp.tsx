import "../global.css";
import { createServiceLoader } from "@joinery/core/createServiceLoader";
import type { ServiceDependencies } from "@joinery/core/createServices";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { AppRoot } from "@/features/shell/components/AppRoot";

/** Starts the app on `dependencies`. `overlay` is drawn above every screen. */
export function registerApp(dependencies: ServiceDependencies, overlay?: ReactNode): void {
  const loadServices = createServiceLoader(dependencies);
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot loadServices={loadServices} overlay={overlay} />);
}
