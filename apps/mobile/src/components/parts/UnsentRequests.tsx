import { partRequestRoutes, type PartRequest } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { Badge, Card, Row, Text } from '@/components/ui';
import { usePendingSteps, type PendingStep } from '@/hooks/usePendingSteps';
import { useT } from '@/hooks/useT';

type UnsentRequest = PendingStep<typeof partRequestRoutes.create>;

/** The requests on this device that the server's list does not have yet. */
export function useUnsentRequests(
  saved: readonly PartRequest[],
  orderId?: string
): UnsentRequest[] {
  return usePendingSteps(partRequestRoutes.create, orderId).filter(
    ({ body }) => !saved.some(({ id }) => id === body.id)
  );
}

export function UnsentRequests({ requests }: { requests: UnsentRequest[] }): ReactElement[] {
  const t = useT();
  return requests.map(({ id, label, state }) => (
    <Card
      key={id}
      href="/sync"
      padding="md"
      gap="xs"
      edge={state === 'refused' ? 'error' : 'slate'}
    >
      <Text variant="strong">{label}</Text>
      <Row>
        {state === 'refused' ? (
          <Badge tone="error" icon="alert-circle-outline" label={t('parts.notSent')} />
        ) : (
          <Badge icon="time-outline" label={t('parts.waitingToSend')} />
        )}
      </Row>
    </Card>
  ));
}
