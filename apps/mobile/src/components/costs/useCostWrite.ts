import { useWorksOffline } from '@/hooks/useLocalData';
import { api } from '@/lib/api';
import { uploadFiles } from '@/lib/files';
import { enqueue } from '@/lib/offline';
import type { StepRequest, WriteRoute } from '@/lib/offline/steps';
import { refreshQueries } from '@/lib/query-client';

type CostWrite = <R extends WriteRoute>(request: StepRequest<R>) => Promise<void>;

const sendNow: CostWrite = async ({ route, input, fileKeys = [] }) => {
  await uploadFiles(fileKeys);
  await api(route, input);
  await refreshQueries();
};

/** An engineer's write joins the queue; a manager's is sent at once and may throw a refusal. */
export function useCostWrite(): CostWrite {
  return useWorksOffline() ? enqueue : sendNow;
}
