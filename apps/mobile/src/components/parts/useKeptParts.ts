import { partRoutes, type Part } from '@after-sales/contract';
import { useWorksOffline } from '@/hooks/useLocalData';
import { useOfflineCatalogue } from '@/hooks/useOfflineCatalogue';
import { useOnline } from '@/hooks/useOnline';

/** The catalogue on an engineer's device, while the server cannot be reached. */
export function useKeptParts(): Part[] | undefined {
  const online = useOnline();
  const { data } = useOfflineCatalogue(partRoutes.list, { enabled: false });
  return useWorksOffline() && !online ? data : undefined;
}
