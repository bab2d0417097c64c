import { faultEntryRoutes, type FaultEntry, type Order } from '@after-sales/contract';
import { similarFaults } from '@after-sales/rules';
import { useDeferredValue, useMemo } from 'react';
import { useOfflineCatalogue } from '@/hooks/useOfflineCatalogue';

/** Searches the device's copy of the fault library. */
export function useSimilarFaults(
  { model }: Pick<Order, 'model'>,
  typed: string,
  limit: number
): { similar: FaultEntry[]; library: FaultEntry[] } {
  const { items: library } = useOfflineCatalogue(faultEntryRoutes.list);
  const text = useDeferredValue(typed);
  const similar = useMemo(
    () => similarFaults(library, { model, text }, limit),
    [library, model, text, limit]
  );
  return { similar, library };
}
