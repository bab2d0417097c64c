import type { PartRequest, PartRequestStatus } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { Badge, Card, Columns, Row, Stack, Text, Touchable } from '@/components/ui';
import { sizes, type Tone } from '@/constants/theme';
import { useCan } from '@/hooks/useCan';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { RequestActions } from './RequestActions';

const tones: Record<PartRequestStatus, Tone> = {
  requested: 'warning',
  approved: 'info',
  issued: 'success',
  rejected: 'slate',
};

interface RequestCardProps {
  request: PartRequest;
  /** On its order's own screen, it leads to the part instead. */
  inOrder?: boolean;
}

export function RequestCard({ request, inOrder }: RequestCardProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const decides = useCan()('part.decide');
  const { status, quantity, unit, stock, returnedQuantity, note } = request;
  const orderId = inOrder ? null : request.workOrderId;
  const waiting = status === 'requested' || status === 'approved';
  const rejection = request.decidedBy ? request.rejectionReason : t('parts.orderClosed');

  return (
    <Card padding="md" edge={tones[status]} role="group" aria-label={request.partName}>
      <Columns minWidth={300} gap="sm">
        <Stack gap="xs">
          <Touchable
            href={orderId ? `/orders/${orderId}?tab=parts` : `/parts/${request.partId}`}
            style={{ minHeight: sizes.target }}
          >
            <Text variant="strong">{request.partName}</Text>
            <Text variant="small" color="secondary">
              {orderId ? `${request.partCode} · ${request.orderNumber}` : request.partCode}
            </Text>
            <Text variant="caption" color="muted">
              {request.requesterName} · {formats.dateTime(request.at)}
            </Text>
          </Touchable>
          <Row wrap>
            <Text variant="plate">
              {quantity} {unit}
            </Text>
            <Badge dot tone={tones[status]} label={t(`partRequest.${status}`)} />
            {waiting && (
              <Text variant="small" color={stock < quantity ? 'error' : 'secondary'}>
                {t('parts.stockNow', { stock })}
              </Text>
            )}
            {returnedQuantity > 0 && (
              <Badge label={t('parts.returned', { quantity: returnedQuantity })} />
            )}
          </Row>
          {note !== null && <Text variant="small">{note}</Text>}
          {status === 'rejected' && rejection !== null && (
            <Text variant="small" color="warning">
              {rejection}
            </Text>
          )}
        </Stack>
        {decides && status !== 'rejected' && <RequestActions request={request} />}
      </Columns>
    </Card>
  );
}
