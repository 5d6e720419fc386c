import { useEffect, useState } from 'react';

/** The phone's time in epoch milliseconds, read again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return nowMs;
}
