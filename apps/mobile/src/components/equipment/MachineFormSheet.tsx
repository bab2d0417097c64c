import {
  equipmentInputSchema,
  equipmentRoutes,
  type Customer,
  type Equipment,
} from '@after-sales/contract';
import type { ReactElement } from 'react';
import { CustomerField } from '@/components/customers/CustomerField';
import { DateField, FormSheet, TextField } from '@/components/forms';
import {
  finishSaving,
  useEditsTo,
  type RecordFormProps,
} from '@/components/master-data/record-form';
import { SectionHeading, Text } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';

interface MachineFormSheetProps extends RecordFormProps<Equipment> {
  machine?: Equipment;
  /** Whose a new machine is. */
  customer?: Customer;
}

const blankMachine = {
  serialNo: '',
  model: '',
  location: '',
  installDate: '',
  warrantyEnd: '',
  maintenanceIntervalDays: '',
  lastMaintenanceDate: '',
  inspectionIntervalDays: '',
  lastInspectionDate: '',
};

export function MachineFormSheet({
  machine,
  customer,
  ...sheet
}: MachineFormSheetProps): ReactElement {
  const t = useT();
  const edits = useEditsTo(machine);
  const form = useApiForm({
    schema: equipmentInputSchema.omit({ active: true }),
    defaultValues: machine ?? { ...blankMachine, customerId: customer?.id ?? '' },
    onSubmit: (body, { id }) =>
      (machine
        ? api(equipmentRoutes.update, { params: { id: machine.id }, body: edits(body) })
        : api(equipmentRoutes.create, { body: { ...body, id } })
      ).then(finishSaving(sheet, t)),
  });
  const { control } = form;
  const optional = <Name extends keyof typeof blankMachine>(name: Name) => ({
    control,
    name,
    optional: true,
    label: t(`import.field.${name}`),
  });
  return (
    <FormSheet
      title={t(machine ? 'equipment.edit' : 'equipment.add')}
      form={form}
      onClose={sheet.onClose}
    >
      <CustomerField
        control={control}
        name="customerId"
        label={t('field.customer')}
        valueLabel={machine?.customerName ?? customer?.name}
      />
      <TextField control={control} name="serialNo" label={t('field.serialNo')} keypad="code" />
      <TextField control={control} name="model" label={t('field.model')} keypad="code" />
      <TextField {...optional('location')} />
      <SectionHeading title={t('equipment.serviceDates')} />
      <Text variant="small" color="secondary">
        {t('equipment.datesHint')}
      </Text>
      <DateField {...optional('installDate')} />
      <DateField {...optional('warrantyEnd')} />
      <TextField {...optional('maintenanceIntervalDays')} keypad="whole" />
      <DateField {...optional('lastMaintenanceDate')} />
      <TextField {...optional('inspectionIntervalDays')} keypad="whole" />
      <DateField {...optional('lastInspectionDate')} />
    </FormSheet>
  );
}
