import { customerRoutes, equipmentRoutes } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import type { ReactElement } from 'react';
import { DateInput, PickerInput } from '@/components/forms';
import { Columns } from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { usePeriodDraft } from '@/hooks/usePeriodDraft';
import { useT } from '@/hooks/useT';
import type { RecordFilters } from './useRecordFilters';

export function RecordFilterFields({ filters }: { filters: RecordFilters }): ReactElement {
  const t = useT();
  const can = useCan();
  const { query, set } = filters;
  const { inputFor } = usePeriodDraft({ from: query.from, to: query.to }, set);
  return (
    <Columns minWidth={160}>
      <PickerInput
        label={t('field.machine')}
        route={equipmentRoutes.list}
        query={{ customerId: query.customerId }}
        describe={({ serialNo, model, customerName }) => ({
          title: serialNo,
          hint: dotted(model, customerName),
        })}
        value={query.equipmentId}
        valueLabel={filters.serialNo}
        onChange={(equipmentId) => set({ equipmentId })}
      />
      {can('customer.read') && (
        <PickerInput
          label={t('field.customer')}
          route={customerRoutes.list}
          describe={({ name }) => ({ title: name })}
          value={query.customerId}
          valueLabel={filters.customerName}
          onChange={(customerId) => set({ customerId })}
        />
      )}
      <DateInput label={t('record.completedFrom')} {...inputFor('from')} />
      <DateInput label={t('record.completedTo')} {...inputFor('to')} />
    </Columns>
  );
}
