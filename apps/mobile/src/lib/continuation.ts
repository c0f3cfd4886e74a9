import { type Href, router } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { goBack } from "./navigation";

/** The screens that interrupt an action to obtain what it lacks. */
type InterruptingRoute = "/paywall" | "/lock" | "/settings/provider-keys";

const continuations = new Map<InterruptingRoute, (() => unknown)[]>();

/** Opens `pathname`. `continuation` runs once that screen has succeeded and closed. */
export function navigateWithContinuation(
  pathname: InterruptingRoute,
  params: Record<string, string>,
  continuation?: () => unknown,
): void {
  // One lock can interrupt several running actions. The Paywall names only the latest one.
  const earlierContinuations = (pathname === "/lock" && continuations.get(pathname)) || [];
  continuations.set(pathname, earlierContinuations.concat(continuation ?? []));
  router.navigate({ pathname, params });
}

/** Returns the function that the screen at `pathname` calls on success. Any other exit drops the continuation. */
export function useContinuation(pathname: InterruptingRoute, fallbackHref?: Href): () => void {
  const hasSucceededRef = useRef(false);
  useEffect(
    () => () => {
      const pendingContinuations = continuations.get(pathname) ?? [];
      continuations.delete(pathname);
      if (!hasSucceededRef.current) return;
      // Deferred, because the route change closes any sheet that is open.
      for (const continuation of pendingContinuations) setTimeout(continuation, 0);
    },
    [pathname],
  );
  return useCallback(() => {
    if (hasSucceededRef.current) return;
    hasSucceededRef.current = true;
    goBack(fallbackHref);
  }, [fallbackHref]);
}
