import { Fragment, type ReactElement } from 'react';
import { Card, Divider, EmptyState, SectionHeading, Skeleton, Text } from '@/components/ui';
import { useLocalData, useLocalDataRead } from '@/hooks/useLocalData';
import { useQueue } from '@/hooks/useQueue';
import { useT } from '@/hooks/useT';
import { RefusedSteps } from './RefusedSteps';
import { StepRow } from './StepRow';

/** The list is drawn again after each step that is sent, so a long one would slow the sending. */
const SHOWN_STEPS = 20;

/** Refused steps by order, then the waiting ones in the order in which they will be sent. */
export function QueueList(): ReactElement {
  const t = useT();
  const { waiting, stopped } = useQueue();
  const orders = useLocalData((shelves) => shelves.orders);
  if (!useLocalDataRead()) return <Skeleton />;
  if (waiting.length + stopped.length === 0) {
    return (
      <EmptyState icon="cloud-done-outline" title={t('sync.empty')} hint={t('sync.emptyHint')} />
    );
  }
  return (
    <>
      {stopped.length > 0 && <SectionHeading title={t('sync.refused')} />}
      {[...new Set(stopped.map((step) => step.workOrderId))].map((workOrderId) => (
        <RefusedSteps key={workOrderId ?? ''} workOrderId={workOrderId} linked />
      ))}
      {waiting.length > 0 && (
        <>
          <SectionHeading title={t('sync.waiting')} />
          <Card edge="warning" role="group" aria-label={t('sync.waiting')}>
            {waiting.slice(0, SHOWN_STEPS).map((step, index) => (
              <Fragment key={step.id}>
                {index > 0 && <Divider />}
                <StepRow step={step} detail={orders.get(step.workOrderId ?? '')?.number} />
              </Fragment>
            ))}
          </Card>
          {waiting.length > SHOWN_STEPS && (
            <Text color="secondary">
              {t('sync.andMore', { count: waiting.length - SHOWN_STEPS })}
            </Text>
          )}
        </>
      )}
    </>
  );
}
