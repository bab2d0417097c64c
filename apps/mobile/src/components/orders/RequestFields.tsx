import { urgencies, type orderUpdateSchema } from '@after-sales/contract';
import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type { z } from 'zod';
import { ChoiceField, DateField, TextField } from '@/components/forms';
import { Columns } from '@/components/ui';
import { useT } from '@/hooks/useT';

interface RequestFieldsProps {
  dueHint?: string;
  contactHint?: string;
  /** Goes beside the due date. */
  children?: ReactNode;
}

/** What a new order and an edited one share. It needs a FormProvider. */
export function RequestFields({
  dueHint,
  contactHint,
  children,
}: RequestFieldsProps): ReactElement {
  const t = useT();
  const { control } = useFormContext<z.input<typeof orderUpdateSchema>>();
  return (
    <>
      <TextField multiline control={control} name="description" label={t('field.description')} />
      <ChoiceField
        control={control}
        name="urgency"
        label={t('field.urgency')}
        options={urgencies.map((value) => ({ value, label: t(`urgency.${value}`) }))}
      />
      <Columns minWidth={240} gap="lg">
        <DateField
          optional
          control={control}
          name="dueDate"
          label={t('field.dueDate')}
          hint={dueHint}
        />
        {children}
      </Columns>
      <Columns minWidth={240} gap="lg">
        <TextField
          optional
          control={control}
          name="contactName"
          label={t('field.contactName')}
          hint={contactHint}
        />
        <TextField
          optional
          control={control}
          name="contactPhone"
          label={t('field.contactPhone')}
          keypad="phone"
        />
      </Columns>
    </>
  );
}
