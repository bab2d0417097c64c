import { orderStatuses } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui';
import { statusLooks } from '@/constants/order-looks';
import { useT } from '@/hooks/useT';
import { useStatusCounts, type OrderFilters } from './useOrderList';

interface StatusChipsProps {
  filters: OrderFilters;
  onChange: (status: OrderFilters['status']) => void;
}

export function StatusChips({ filters, onChange }: StatusChipsProps): ReactElement {
  const t = useT();
  const counts = useStatusCounts(filters);
  const choice = (status: OrderFilters['status']) =>
    ({
      role: 'radio',
      selected: filters.status === status,
      onPress: () => onChange(status),
    }) as const;
  return (
    <ChipRow role="radiogroup" label={t('field.status')}>
      <Chip
        label={t('orders.open')}
        count={counts && Object.values(counts).reduce((sum, count) => sum + count, 0)}
        {...choice(undefined)}
      />
      <Chip label={t('common.all')} {...choice('all')} />
      {orderStatuses
        .filter((status) => counts?.[status] !== 0 || status === filters.status)
        .map((status) => (
          <Chip
            key={status}
            label={t(`status.${status}`)}
            tone={statusLooks[status].tone}
            count={counts?.[status]}
            {...choice(status)}
          />
        ))}
    </ChipRow>
  );
}
