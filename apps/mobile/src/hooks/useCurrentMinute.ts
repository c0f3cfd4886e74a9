import { useEffect, useState } from "react";

const MINUTE_MS = 60_000;

/** Returns the current time in milliseconds, updated at the start of each minute. */
export function useCurrentMinute(): number {
  const [timeMs, setTimeMs] = useState(() => Date.now());
  useEffect(() => {
    const timer = setTimeout(() => setTimeMs(Date.now()), MINUTE_MS - (timeMs % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [timeMs]);
  return timeMs;
}
