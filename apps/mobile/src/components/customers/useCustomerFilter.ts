import { customerRoutes } from '@after-sales/contract';
import type { ActiveFilter } from '@/components/lists';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';

/** The removable chip of a list that shows one customer's records. */
export function useCustomerFilter(id: string | undefined, onRemove: () => void): ActiveFilter[] {
  const t = useT();
  const { data } = useApiQuery(
    customerRoutes.get,
    { params: { id: id ?? '' } },
    { enabled: Boolean(id) }
  );
  return id ? [{ label: data?.name ?? t('field.customer'), onRemove }] : [];
}
