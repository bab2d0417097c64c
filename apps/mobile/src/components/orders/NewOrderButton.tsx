import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useT } from '@/hooks/useT';

/** For a desk's headers; a phone has the floating action button. */
export function NewOrderButton(): ReactElement | null {
  const t = useT();
  const desk = useIsDesk();
  const can = useCan();
  if (!desk || !can('order.manage')) return null;
  return <Button compact icon="add" label={t('orders.new')} href="/orders/new" />;
}
