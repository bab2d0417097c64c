import type { LocalData } from '@/db/local-data';

const LEASE_MS = 3000;
const PLACE = { shelf: 'marks', key: 'sender' } as const;

/**
 * Lets one tab send at a time. It lives in the storage because plain HTTP has no Web Locks, and
 * it runs out by itself when its tab dies. Should two tabs overlap, client ids make that harmless.
 */
export async function whileSender(
  data: LocalData,
  tabId: string,
  work: () => Promise<void>
): Promise<boolean> {
  const guard = {
    ...PLACE,
    allows(stored: unknown): boolean {
      if (typeof stored !== 'string') return true;
      const [holder, renewedAt] = stored.split(' ');
      return holder === tabId || Math.abs(Date.now() - Number(renewedAt)) > LEASE_MS;
    },
  };
  const take = (): Promise<boolean> =>
    data.write([{ ...PLACE, value: `${tabId} ${Date.now()}` }], guard);

  if (!(await take())) return false;
  const renewal = setInterval(() => void take().catch(() => false), LEASE_MS / 3);
  try {
    await work();
    return true;
  } finally {
    clearInterval(renewal);
    await data.write([PLACE], guard);
  }
}
