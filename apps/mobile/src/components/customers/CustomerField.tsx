import { customerRoutes, type Customer } from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { bound, PickerInput } from '@/components/forms';
import type { InputProps } from '@/components/forms/Field';
import { Button, Row, Stack } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { CustomerFormSheet } from './CustomerFormSheet';

interface CustomerInputProps extends InputProps<string> {
  /** The name of the customer that the form starts with. */
  valueLabel?: string | null;
}

/** Picks an active customer, or creates one without leaving the form. */
function CustomerInput({ valueLabel, ...input }: CustomerInputProps): ReactElement {
  const t = useT();
  const [adding, setAdding] = useState(false);
  const [added, setAdded] = useState<Customer>();
  return (
    <Stack gap="none">
      <PickerInput
        {...input}
        route={customerRoutes.list}
        query={{ active: true }}
        describe={({ name, address }) => ({ title: name, hint: address })}
        valueLabel={added?.name ?? valueLabel}
      />
      <Row>
        <Button
          compact
          variant="ghost"
          icon="add"
          label={t('equipment.newCustomer')}
          onPress={() => setAdding(true)}
        />
      </Row>
      {adding && (
        <CustomerFormSheet
          onClose={() => setAdding(false)}
          onSaved={(customer) => {
            setAdded(customer);
            input.onChange(customer.id);
          }}
        />
      )}
    </Stack>
  );
}

export const CustomerField = bound(CustomerInput);
