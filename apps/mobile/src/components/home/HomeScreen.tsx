import type { ReactElement, ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';
import { Bell } from '@/components/navigation/Bell';
import { NewOrderButton } from '@/components/orders/NewOrderButton';
import { IconButton, Row } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useNow } from '@/hooks/useNow';
import { useT } from '@/hooks/useT';
import { refreshQueries } from '@/lib/query-client';

interface HomeScreenProps {
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** The greeting that every role's home shares. */
export function HomeScreen({
  onRefresh = refreshQueries,
  children,
}: HomeScreenProps): ReactElement {
  const t = useT();
  const desk = useIsDesk();
  const { user } = useAccount();
  const hour = useNow().getHours();
  const greeting = hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
  return (
    <Screen
      eyebrow={t(`home.${greeting}`)}
      title={user.name}
      onRefresh={onRefresh}
      actions={
        desk ? (
          <NewOrderButton />
        ) : (
          <Row gap="none">
            <IconButton icon="search-outline" label={t('common.search')} href="/search" />
            <Bell />
          </Row>
        )
      }
    >
      {children}
    </Screen>
  );
}
