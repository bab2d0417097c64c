import type { Equipment } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { Card, Divider, FactRow } from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { WarrantyBadge } from './WarrantyBadge';

export function MachineFacts({ machine }: { machine: Equipment }): ReactElement {
  const t = useT();
  const can = useCan();
  const formats = useFormats();
  const date = (value: string | null): string | null => value && formats.date(value);
  const every = (count: number | null): string | null =>
    count ? t('equipment.everyDays', { count }) : null;
  return (
    <Card>
      <FactRow
        label={t('field.customer')}
        value={machine.customerName}
        href={can('customer.read') ? `/customers/${machine.customerId}` : undefined}
      />
      <FactRow label={t('import.field.location')} value={machine.location} />
      <FactRow label={t('import.field.installDate')} value={date(machine.installDate)} />
      <FactRow label={t('import.field.warrantyEnd')} value={date(machine.warrantyEnd)} />
      <FactRow
        label={t('field.warranty')}
        value={<WarrantyBadge warrantyEnd={machine.warrantyEnd} />}
      />
      <Divider />
      <FactRow label={t('equipment.maintenance')} value={every(machine.maintenanceIntervalDays)} />
      <FactRow
        label={t('import.field.lastMaintenanceDate')}
        value={date(machine.lastMaintenanceDate)}
      />
      <FactRow label={t('equipment.inspection')} value={every(machine.inspectionIntervalDays)} />
      <FactRow
        label={t('import.field.lastInspectionDate')}
        value={date(machine.lastInspectionDate)}
      />
    </Card>
  );
}
