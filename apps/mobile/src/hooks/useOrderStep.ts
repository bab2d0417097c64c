import { orderRoutes, type eventInputSchema } from '@after-sales/contract';
import { useCallback } from 'react';
import type { z } from 'zod';
import { api } from '@/lib/api';
import { uploadFiles } from '@/lib/files/local-files';
import { newId } from '@/lib/ids';
import { enqueue } from '@/lib/offline';
import { queryClient, queryKeyOf, refreshQueries } from '@/lib/query-client';
import { useWorksOffline } from './useLocalData';
import { useT } from './useT';

export type StepInput = z.input<typeof eventInputSchema>;

/**
 * Returns `take`. An engineer's step is queued, and `take` resolves once it is on disk. Anyone
 * else's is sent at once, photos first, and a refusal is thrown as an ApiError.
 */
export function useOrderStep(orderId: string): (step: StepInput) => Promise<void> {
  const worksOffline = useWorksOffline();
  const t = useT();
  return useCallback(
    async (step) => {
      const params = { id: orderId };
      const route = orderRoutes.addEvent;
      const body = { ...step, id: step.id ?? newId() };
      const fileKeys = [
        ...(('photoKeys' in step && step.photoKeys) || []),
        ...('signatureKey' in step && step.signatureKey ? [step.signatureKey] : []),
      ];
      if (worksOffline) {
        await enqueue({
          route,
          input: { params, body: { ...body, at: step.at ?? new Date().toISOString() } },
          workOrderId: orderId,
          label: t(`sync.step.${step.kind}`),
          fileKeys,
          blocksOrder: step.kind !== 'note',
        });
        return;
      }
      await uploadFiles(fileKeys);
      try {
        const order = await api(route, { params, body });
        queryClient.setQueryData(queryKeyOf(orderRoutes.get, { params }), order);
      } finally {
        // A refusal usually means that the order on screen is out of date.
        void refreshQueries();
      }
    },
    [orderId, worksOffline, t]
  );
}
