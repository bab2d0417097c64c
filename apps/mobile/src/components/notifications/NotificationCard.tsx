import type { NoticeTopic, Notification } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { Badge, Card, IconTile, Row, Stack, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { pathOfNotice } from '@/lib/push/notice.utils';

const looks: Record<NoticeTopic, { icon: IconName; tone: Tone }> = {
  orders: { icon: 'clipboard-outline', tone: 'info' },
  costs: { icon: 'cash-outline', tone: 'emerald' },
  parts: { icon: 'cube-outline', tone: 'violet' },
  alerts: { icon: 'alarm-outline', tone: 'warning' },
};

interface NotificationCardProps {
  notice: Notification;
  onRead: () => void;
}

export function NotificationCard({ notice, onRead }: NotificationCardProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { icon, tone } = looks[notice.topic];
  const unread = notice.readAt === null;
  return (
    <Card
      href={pathOfNotice(notice)}
      onPress={unread ? onRead : undefined}
      edge={unread ? tone : undefined}
      padding="md"
    >
      <Row gap="md" align="flex-start">
        <IconTile name={icon} tone={unread ? tone : 'slate'} size={36} />
        <Stack grow gap="xs">
          <Text variant="label">{notice.title}</Text>
          <Text variant="small" color="secondary" numberOfLines={3}>
            {notice.body}
          </Text>
          <Row justify="space-between">
            <Text variant="caption" color="muted">
              {formats.dateTime(notice.at)}
            </Text>
            {unread && <Badge label={t('inbox.unread')} tone={tone} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
