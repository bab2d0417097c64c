import { routeUrl, type Alert } from '@after-sales/contract';
import { daysBetween } from '@after-sales/rules';
import type { ReactElement } from 'react';
import {
  Badge,
  Button,
  Card,
  Columns,
  IconButton,
  Row,
  Stack,
  Text,
  Touchable,
} from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';
import { groupTones, kindIcons } from './alert-looks';

interface AlertCardProps {
  alert: Alert;
  /** With these, the alert can be dismissed, alone or ticked among others. */
  dismissal?: { ticked: boolean; onTick: () => void; onDismiss: () => void };
}

export function AlertCard({ alert, dismissal }: AlertCardProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const today = useToday();
  const { kind, serialNo, equipmentId, dueDate, group, workOrderId } = alert;
  const days = daysBetween(today, dueDate);
  const name = `${t(`alertKind.${kind}`)} ${serialNo}`;
  const when = days === 0 ? 'alerts.today' : days < 0 ? 'alerts.daysAgo' : 'alerts.inDays';
  const query = {
    equipmentId,
    alertId: alert.id,
    type: kind === 'inspection' ? kind : 'maintenance',
    dueDate: days < 0 ? today : dueDate,
    description: t(`alerts.work.${kind}`, { date: formats.date(dueDate) }),
  };

  return (
    <Card padding="md" edge={groupTones[group]} role="group" aria-label={name}>
      <Columns minWidth={dismissal ? 280 : 200} gap="sm">
        <Touchable href={`/equipment/${equipmentId}`} style={{ gap: space.xs }}>
          <Text variant="plate">{serialNo}</Text>
          <Text variant="small" color="secondary" numberOfLines={2}>
            {alert.model} · {alert.customerName}
          </Text>
          <Row wrap>
            <Badge tone={groupTones[group]} icon={kindIcons[kind]} label={t(`alertKind.${kind}`)} />
            <Text variant="small">
              {formats.date(dueDate)} · {t(when, { count: Math.abs(days) })}
            </Text>
          </Row>
        </Touchable>
        <Stack grow justify="center">
          <Row wrap gap="xs" justify="flex-end">
            {dismissal && (
              <>
                <IconButton
                  role="checkbox"
                  aria-checked={dismissal.ticked}
                  icon={dismissal.ticked ? 'checkbox' : 'square-outline'}
                  color={dismissal.ticked ? 'accent' : 'secondary'}
                  label={name}
                  onPress={dismissal.onTick}
                />
                <Button
                  compact
                  variant="ghost"
                  label={t('alerts.dismiss')}
                  onPress={dismissal.onDismiss}
                />
              </>
            )}
            {workOrderId ? (
              <Button
                compact
                variant="ghost"
                icon="clipboard-outline"
                label={alert.orderNumber ?? t('field.order')}
                href={`/orders/${workOrderId}`}
              />
            ) : (
              <Button
                compact
                variant="outline"
                label={t('alerts.createOrder')}
                href={routeUrl({ path: '/orders/new' }, { query })}
              />
            )}
          </Row>
        </Stack>
      </Columns>
    </Card>
  );
}
