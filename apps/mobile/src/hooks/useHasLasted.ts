import { useEffect, useState } from 'react';

/** Whether a condition has held for this long without a break. */
export function useHasLasted(condition: boolean | undefined, ms: number): boolean {
  const [elapsed, setElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(setElapsed, ms, true);
    return () => {
      clearTimeout(timer);
      setElapsed(false);
    };
  }, [condition, ms]);
  return Boolean(condition) && elapsed;
}
