import type { AuthenticationCapabilities } from "@joinery/platform/deviceAuthentication";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/lib/services";

const NO_CAPABILITIES = { hasScreenLock: false, biometricType: null };

/** Returns undefined while loading. Reloads when the user returns from the system settings. */
export function useAuthenticationCapabilities(): AuthenticationCapabilities | undefined {
  const { deviceAuthentication, appLifecycle } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ["authenticationCapabilities"],
    queryFn: () => deviceAuthentication.getCapabilities(),
  });
  useEffect(
    () => appLifecycle.subscribe((isForeground) => isForeground && refetch()),
    [appLifecycle, refetch],
  );
  return isError ? NO_CAPABILITIES : data;
}
