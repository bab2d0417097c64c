import { Fragment, useState, type ReactElement } from 'react';
import { Button, Card, Divider, IconButton, Notice, Row, Text, toast } from '@/components/ui';
import type { Step } from '@/db/stored.schema';
import { useAccount } from '@/hooks/useAccount';
import { useLocalData } from '@/hooks/useLocalData';
import { useQueue } from '@/hooks/useQueue';
import { useT } from '@/hooks/useT';
import { photosOf, typedValuesOf } from '@/lib/offline/step-content';
import { EditStepSheet } from './EditStepSheet';
import { StepRow } from './StepRow';
import { useQueueActions } from './useQueueActions';

interface RefusedStepsProps {
  /** Undefined stands for the steps that belong to no order. */
  workOrderId: string | undefined;
  /** Adds a link to the order, for use away from it. */
  linked?: boolean;
}

/** Why the server refused an order's steps, the work that they hold, and what can be done. */
export function RefusedSteps({ workOrderId, linked }: RefusedStepsProps): ReactElement | null {
  const t = useT();
  const { user } = useAccount();
  const order = useLocalData((shelves) => shelves.orders.get(workOrderId ?? ''));
  const steps = useQueue().stopped.filter((step) => step.workOrderId === workOrderId);
  const { change, discard } = useQueueActions();
  const [editing, setEditing] = useState<Step>();
  if (steps.length === 0) return null;

  const refused = steps.filter((step) => step.state === 'refused');
  const reasons = new Set(refused.map((step) => step.refusal?.message));
  const blocker = refused.find((step) => step.blocksOrder);
  const mustAcceptAgain =
    order?.status === 'dispatched' &&
    order.assigneeId === user.id &&
    blocker !== undefined &&
    blocker.body?.kind !== 'accepted';

  const retry = (): void =>
    change(async (queue) => {
      if (mustAcceptAgain) await queue.acceptAgain(order.id, blocker, t('sync.step.accepted'));
      for (const step of refused) if (!mustAcceptAgain || step !== blocker) await queue.retry(step);
    });
  const sendAsNote = (orderId: string): void =>
    change(async (queue) => {
      await queue.sendAsNote(orderId, steps, t('sync.noteHeading'));
      toast(t('sync.noteQueued'));
    });

  return (
    <Card edge="error" role="group" aria-label={t('sync.refused')}>
      {linked && order && (
        <Row justify="space-between">
          <Text variant="small" color="secondary" grow>
            {[order.serialNo, order.customerName].filter(Boolean).join(' · ')}
          </Text>
          <Button compact variant="ghost" label={order.number} href={`/orders/${order.id}`} />
        </Row>
      )}
      {[...reasons].map((reason) => (
        <Notice key={reason} tone="error" title={reason} message={t('sync.kept')} />
      ))}
      {steps.map((step) => (
        <Fragment key={step.id}>
          <StepRow step={step} detail={t(step.state === 'refused' ? 'sync.refused' : 'sync.held')}>
            {(typedValuesOf(step).length > 0 || photosOf(step)) && (
              <IconButton
                icon="create-outline"
                color="secondary"
                label={t('sync.edit', { label: step.label })}
                onPress={() => setEditing(step)}
              />
            )}
          </StepRow>
          {Object.entries(step.refusal?.fields ?? {}).map(([field, message]) => (
            <Text key={field} variant="small" color="error">
              {message}
            </Text>
          ))}
          <Divider />
        </Fragment>
      ))}
      <Row wrap>
        {workOrderId !== undefined && (
          <Button
            compact
            grow
            variant={mustAcceptAgain ? 'outline' : 'primary'}
            label={t('sync.sendAsNote')}
            onPress={() => sendAsNote(workOrderId)}
          />
        )}
        <Button
          compact
          grow
          variant={mustAcceptAgain ? 'primary' : 'outline'}
          label={t(mustAcceptAgain ? 'sync.acceptAgain' : 'sync.retry')}
          onPress={retry}
        />
        {steps.length > 1 && (
          <Button
            compact
            grow
            variant="ghost"
            label={t('sync.discardAll')}
            onPress={() => discard(steps)}
          />
        )}
      </Row>
      {editing && <EditStepSheet step={editing} onClose={() => setEditing(undefined)} />}
    </Card>
  );
}
