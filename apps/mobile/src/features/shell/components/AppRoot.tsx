import type { Services } from "@joinery/core/createServices";
import { notifyManager, QueryClient, QueryClientProvider, useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { ServicesContext } from "@/lib/services";
import { FONT_ASSETS } from "@/theme/fonts";
import { ErrorScreen } from "./ErrorScreen";
import { OverlayContext } from "./RootLayout";

const routeContext = require.context("../../../app");

// With the default `setTimeout`, a second Return key can precede the render of `isPending`.
notifyManager.setScheduler(queueMicrotask);

// Services decide what "offline" means and when to retry, and a refetch can cost the user money.
// A result can hold text of a hidden project, so it is cached only while it is displayed.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false, gcTime: 0 },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

interface AppRootProps {
  loadServices(): Promise<Services>;
  overlay: ReactNode;
}

/** Keeps the splash screen until the services and fonts have loaded, then mounts the router. */
export function AppRoot({ loadServices, overlay }: AppRootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const servicesQuery = useQuery(
    { queryKey: ["services"], queryFn: loadServices, structuralSharing: false },
    queryClient,
  );
  const isReady = !servicesQuery.isPending && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (servicesQuery.isError)
    return <ErrorScreen error={servicesQuery.error} retry={servicesQuery.refetch} />;
  return (
    <ServicesContext value={servicesQuery.data}>
      <QueryClientProvider client={queryClient}>
        <OverlayContext value={overlay}>
          <ExpoRoot context={routeContext} />
        </OverlayContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
