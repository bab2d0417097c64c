import { useMemo } from 'react';
import { viewOfQueue, type QueueView } from '@/lib/offline/steps';
import { useLocalData } from './useLocalData';

export function useQueue(): QueueView {
  const steps = useLocalData((shelves) => shelves.steps);
  return useMemo(() => viewOfQueue(steps), [steps]);
}
