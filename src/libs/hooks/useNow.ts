import { useEffect, useState } from 'react';

// Short enough for text that shows whole minutes.
const DEFAULT_INTERVAL_MS = 10_000;

/**
 * Returns the current time in milliseconds and re-renders the caller every `intervalMs`.
 * Call it in the smallest component that shows the time, so that a tick re-renders no list.
 */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const [, setTickCount] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setTickCount(count => count + 1), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  // Read on each render: a time kept in state would lag behind a deadline that has just arrived.
  return Date.now();
}
