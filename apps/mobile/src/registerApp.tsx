import "../global.css";
import {
  createServices,
  type ServiceDependencies,
  type Services,
} from "@joinery/core/createServices";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { AppRoot } from "@/features/shell/components/AppRoot";

/** Starts the app on `dependencies`. `overlay` is drawn above every screen. */
export function registerApp(dependencies: ServiceDependencies, overlay?: ReactNode): void {
  let servicesPromise: Promise<Services> | undefined;
  /** Returns the process's one set of services. A failed start is attempted again on the next call. */
  const loadServices = (): Promise<Services> => {
    servicesPromise ??= createServices(dependencies).catch((error: unknown) => {
      servicesPromise = undefined;
      throw error;
    });
    return servicesPromise;
  };
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot loadServices={loadServices} overlay={overlay} />);
}
