import { faultTypes, needsMachine } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import { dueDateFor } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/forms';
import { Card, FactRow, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';
import { typeOptions } from '../order-options';
import { RequestFields } from '../RequestFields';
import type { NewOrderForm } from './wizard.types';

export function WorkStep({ form }: { form: NewOrderForm }): ReactElement {
  const t = useT();
  const today = useToday();
  const formats = useFormats();
  const { control } = form;
  const { type, urgency = 'normal', equipmentId } = useWatch({ control });
  const types = typeOptions(t).filter(({ value }) => Boolean(equipmentId) || !needsMachine(value));
  return (
    <FormProvider {...form}>
      <ChoiceField control={control} name="type" label={t('field.type')} options={types} />
      {type === 'repair' && (
        <ChoiceField
          optional
          control={control}
          name="faultType"
          label={t('field.faultType')}
          options={faultTypes.map((value) => ({ value, label: t(`faultType.${value}`) }))}
        />
      )}
      <RequestFields
        dueHint={t('newOrder.dueHint', { date: formats.date(dueDateFor(urgency, today)) })}
        contactHint={t('newOrder.contactHint')}
      />
    </FormProvider>
  );
}

export function ReviewStep({ form }: { form: NewOrderForm }): ReactElement {
  const t = useT();
  const today = useToday();
  const formats = useFormats();
  const {
    type,
    description,
    urgency = 'normal',
    dueDate,
    contactName,
    contactPhone,
  } = form.getValues();
  return (
    <Card>
      <Text>{description}</Text>
      <FactRow label={t('field.type')} value={t(`orderType.${type}`)} />
      <FactRow label={t('field.urgency')} value={t(`urgency.${urgency}`)} />
      <FactRow
        label={t('field.dueDate')}
        value={formats.date(dueDate || dueDateFor(urgency, today))}
      />
      <FactRow
        label={t('field.contactName')}
        value={dotted(contactName, contactPhone) || t('newOrder.usualContact')}
      />
    </Card>
  );
}
