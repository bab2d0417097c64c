import type { ReactElement } from 'react';
import { Button, Notice, Row } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useT } from '@/hooks/useT';

/** Offers system notifications, or says that they were denied. Once allowed, it shows nothing. */
export function NotificationPermissionNotice(): ReactElement | null {
  const t = useT();
  const { status, request } = useNotificationPermission();
  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        message={t('inbox.permissionDenied')}
      />
    );
  }
  if (status !== 'undetermined') return null;
  return (
    <Notice icon="notifications-outline" message={t('inbox.permissionAsk')}>
      <Row>
        <Button compact variant="outline" label={t('inbox.allow')} onPress={() => void request()} />
      </Row>
    </Notice>
  );
}
