import { dotted } from '@after-sales/locales';
import type { ReactElement } from 'react';
import type { Column } from '@/components/lists';
import { Stack, StatusBadge, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { type ListedOrder } from '../order.utils';
import { OrderMarks } from '../OrderMarks';

function twoLines(first: string, second: string, variant: 'mono' | 'small'): ReactElement {
  return (
    <Stack grow gap="none">
      <Text variant={variant} numberOfLines={1}>
        {first}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {second}
      </Text>
    </Stack>
  );
}

export function useOrderColumns(): Column<ListedOrder>[] {
  const t = useT();
  const formats = useFormats();
  return [
    {
      title: t('field.order'),
      sort: 'createdAt',
      width: 164,
      cell: ({ number, type }) => twoLines(number, t(`orderType.${type}`), 'mono'),
    },
    {
      title: t('field.customer'),
      flex: 2,
      cell: (order) => twoLines(order.customerName, dotted(order.serialNo, order.model), 'small'),
    },
    { title: t('field.description'), flex: 2, minor: true, cell: (order) => order.description },
    {
      title: t('field.status'),
      width: 144,
      cell: (order) => (
        <Stack grow gap="xs">
          <StatusBadge status={order.status} />
          <OrderMarks order={order} />
        </Stack>
      ),
    },
    { title: t('field.engineer'), width: 120, minor: true, cell: (order) => order.assigneeName },
    {
      title: t('field.dueDate'),
      sort: 'dueDate',
      width: 120,
      cell: ({ dueDate }) => dueDate && formats.date(dueDate),
    },
  ];
}
