import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { NoData } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { useLocalDataRead } from '@/hooks/useLocalData';
import { useOrder } from '@/hooks/useOrder';
import { useT } from '@/hooks/useT';
import type { OrderProps } from './order.utils';

interface WithOrderProps {
  screen: ComponentType<OrderProps & { onRefresh: () => unknown }>;
}

/** Shows a screen once the address's order, and the device's drafts for it, are at hand. */
export function WithOrder({ screen: Loaded }: WithOrderProps): ReactElement {
  const t = useT();
  const query = useOrder(useLocalSearchParams<{ id: string }>().id);
  const draftsRead = useLocalDataRead();
  if (query.data && draftsRead) {
    return <Loaded key={query.data.id} order={query.data} onRefresh={query.refetch} />;
  }
  return (
    <Screen back="/orders" title={t('field.order')}>
      <NoData query={query} />
    </Screen>
  );
}
