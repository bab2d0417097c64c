import { notificationRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { NoData } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { Button, EmptyState, IconButton, InlineError, Stack } from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useT } from '@/hooks/useT';
import { NotificationCard } from './NotificationCard';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';

export function Inbox(): ReactElement {
  const t = useT();
  const list = useApiList(notificationRoutes.list, { query: { limit: 30 } });
  const markRead = useApiMutation(notificationRoutes.markRead);
  const markAll = list.items.some((notice) => notice.readAt === null) && (
    <IconButton
      icon="checkmark-done"
      label={t('inbox.markAllRead')}
      onPress={() => markRead.mutate({ body: {} })}
    />
  );

  return (
    <Screen
      title={t('inbox.title')}
      back="/"
      width="narrow"
      actions={markAll}
      onRefresh={list.refetch}
    >
      <NotificationPermissionNotice />
      <InlineError error={markRead.error} />
      {!list.data && <NoData query={list} />}
      {list.data && list.items.length === 0 && (
        <EmptyState
          icon="notifications-outline"
          title={t('inbox.empty')}
          hint={t('inbox.emptyHint')}
        />
      )}
      <Stack gap="sm">
        {list.items.map((notice) => (
          <NotificationCard
            key={notice.id}
            notice={notice}
            onRead={() => markRead.mutate({ body: { ids: [notice.id] } })}
          />
        ))}
      </Stack>
      {list.hasNextPage && (
        <Button
          variant="outline"
          label={t('inbox.more')}
          loading={list.isFetchingNextPage}
          onPress={() => void list.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
