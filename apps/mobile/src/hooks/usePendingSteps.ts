import type { RouteBody } from '@after-sales/contract';
import { useMemo } from 'react';
import type { Step } from '@/db/stored.schema';
import { inQueueOrder, isStepOf, type WriteRoute } from '@/lib/offline/steps';
import { useLocalData } from './useLocalData';

export interface PendingStep<R extends WriteRoute> extends Pick<
  Step,
  'id' | 'label' | 'path' | 'workOrderId' | 'createdAt' | 'fileKeys' | 'refusal'
> {
  state: 'waiting' | 'refused';
  body: RouteBody<R>;
}

/**
 * The user's steps whose result the cached copies may not show yet, oldest first. One stays
 * `waiting` for a moment after it is sent, so skip those whose id your list already has.
 */
export function usePendingSteps<R extends WriteRoute>(
  route?: R,
  workOrderId?: string
): PendingStep<R>[] {
  const steps = useLocalData((shelves) => shelves.steps);
  return useMemo(
    () =>
      inQueueOrder(steps).flatMap((step): PendingStep<R>[] => {
        if (route && !isStepOf(route, step)) return [];
        if (workOrderId && step.workOrderId !== workOrderId) return [];
        const parsed = route?.body?.safeParse(step.body);
        if (parsed?.error) return [];
        const body = (parsed ? parsed.data : step.body) as RouteBody<R>;
        return [{ ...step, body, state: step.state === 'refused' ? 'refused' : 'waiting' }];
      }),
    [steps, route, workOrderId]
  );
}
