import { useEffect, useState } from 'react';

/** Renders the component again every `intervalMs`. Null stops the interval. */
export function useIntervalRender(intervalMs: number | null): void {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    if (intervalMs === null) {
      return undefined;
    }
    const intervalId = setInterval(() => {
      setTickCount((count) => count + 1);
    }, intervalMs);
    return () => {
      clearInterval(intervalId);
    };
  }, [intervalMs]);
}
