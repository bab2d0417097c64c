import { confirm, toast } from '@/components/ui';
import type { Step } from '@/db/stored.schema';
import { useT } from '@/hooks/useT';
import type { StepQueue } from '@/lib/offline/step-queue';
import { openWorkspace } from '@/stores/workspace.store';

interface QueueActions {
  change: (action: (queue: StepQueue) => Promise<void>) => void;
  discard: (steps: Step[]) => void;
}

export function useQueueActions(): QueueActions {
  const t = useT();
  const change: QueueActions['change'] = (action) => {
    openWorkspace()
      .then(({ queue }) => action(queue))
      .catch(() => toast(t('error.device_storage'), 'error'));
  };
  return {
    change,
    discard: (steps) =>
      change(async (queue) => {
        const agreed = await confirm({
          title: t('sync.discardTitle', { count: steps.length }),
          message: t('sync.discardMessage'),
          confirmLabel: t('sync.discard'),
          danger: true,
        });
        if (agreed) await queue.discard(steps);
      }),
  };
}
