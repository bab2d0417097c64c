import { notificationRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';

export function Bell(): ReactElement {
  const t = useT();
  const count = useApiQuery(notificationRoutes.unread).data?.count ?? 0;
  const label = count > 0 ? t('nav.unread', { count }) : t('nav.notifications');
  return (
    <IconButton icon="notifications-outline" href="/notifications" dot={count > 0} label={label} />
  );
}
