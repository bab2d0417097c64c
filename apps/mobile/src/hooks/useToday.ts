import { calendarDateAt } from '@after-sales/rules';
import { useMemo } from 'react';
import { useAccount } from './useAccount';
import { useNow } from './useNow';

/** Today's calendar date in the organisation's time zone. */
export function useToday(): string {
  const now = useNow();
  const { timeZone } = useAccount().organisation;
  return useMemo(() => calendarDateAt(now, timeZone), [now, timeZone]);
}
