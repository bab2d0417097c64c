import { notificationRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { DataList } from '@/components/lists/DataList';
import { IconButton, InlineError } from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useT } from '@/hooks/useT';
import { NotificationCard } from './NotificationCard';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';

export function Inbox(): ReactElement {
  const t = useT();
  const list = useApiList(notificationRoutes.list);
  const markRead = useApiMutation(notificationRoutes.markRead);
  const markAll = list.items.some((notice) => notice.readAt === null) && (
    <IconButton
      icon="checkmark-done"
      label={t('inbox.markAllRead')}
      onPress={() => markRead.mutate({ body: {} })}
    />
  );

  return (
    <Screen title={t('inbox.title')} back="/" width="narrow" actions={markAll} scroll={false}>
      <DataList
        list={list}
        header={
          <>
            <NotificationPermissionNotice />
            <InlineError error={markRead.error} />
          </>
        }
        card={(notice) => (
          <NotificationCard
            notice={notice}
            onRead={() => markRead.mutate({ body: { ids: [notice.id] } })}
          />
        )}
        empty={{
          icon: 'notifications-outline',
          title: t('inbox.empty'),
          hint: t('inbox.emptyHint'),
        }}
      />
    </Screen>
  );
}
