import { dotted } from '@after-sales/locales';
import { warrantyOn } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { PhoneFact } from '@/components/master-data/PhoneFact';
import { Card, FactRow, SectionHeading } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useCan } from '@/hooks/useCan';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';
import { orderHref, type OrderProps } from '../order.utils';

export function OrderFacts({ order }: OrderProps): ReactElement {
  const t = useT();
  const can = useCan();
  const today = useToday();
  const formats = useFormats();
  const { user } = useAccount();
  const { equipment, customer, assignee, followUpOf } = order;
  const warranty = equipment && warrantyOn(equipment.warrantyEnd, today);
  const optional = (label: string, value: string | null | undefined): ReactElement | null =>
    value ? <FactRow label={label} value={value} /> : null;
  return (
    <>
      <SectionHeading title={t('order.facts')} />
      <Card>
        <FactRow
          label={t('field.customer')}
          value={customer.name}
          href={can('customer.read') ? `/customers/${customer.id}` : undefined}
        />
        {optional(t('field.address'), customer.address)}
        {optional(t('field.contactName'), order.contactName)}
        {order.contactPhone !== null && (
          <PhoneFact label={t('field.contactPhone')} phone={order.contactPhone} />
        )}
        {equipment && (
          <FactRow
            label={t('field.machine')}
            value={dotted(equipment.model, equipment.serialNo)}
            href={can('equipment.read') ? `/equipment/${equipment.id}` : undefined}
          />
        )}
        {optional(t('order.location'), equipment?.location)}
        {warranty && (
          <FactRow
            label={t('field.warranty')}
            value={t(`warranty.${warranty}`)}
            color={warranty === 'in_warranty' ? 'success' : undefined}
          />
        )}
      </Card>
      <Card>
        <FactRow label={t('field.engineer')} value={assignee?.name ?? t('order.unassigned')} />
        {assignee?.phone && assignee.id !== user.id && (
          <PhoneFact label={t('order.engineerPhone')} phone={assignee.phone} />
        )}
        {optional(t('field.plannedDate'), order.plannedDate && formats.date(order.plannedDate))}
        {optional(t('field.dueDate'), order.dueDate && formats.date(order.dueDate))}
        <FactRow label={t('field.urgency')} value={t(`urgency.${order.urgency}`)} />
        {optional(t('field.faultType'), order.faultType && t(`faultType.${order.faultType}`))}
        <FactRow label={t('order.source')} value={t(`source.${order.source}`)} />
        {followUpOf && (
          <FactRow
            mono
            label={t('order.followUpOf')}
            value={followUpOf.number}
            href={orderHref(followUpOf)}
          />
        )}
        {order.followUps.map((followUp) => (
          <FactRow
            mono
            key={followUp.id}
            label={t('order.followUp')}
            value={followUp.number}
            href={orderHref(followUp)}
          />
        ))}
      </Card>
    </>
  );
}
