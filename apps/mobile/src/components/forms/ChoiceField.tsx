import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, ChipRow, type IconName } from '@/components/ui';
import { Field, useBinding, type Bound, type InputProps } from './Field';

interface ChoiceInputProps<Value extends string> extends InputProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
}

export function ChoiceInput<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ChoiceInputProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <ChipRow wrap role="radiogroup" label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function ChoiceField<Values extends FieldValues, Output>(
  props: Bound<ChoiceInputProps<string>, Values, Output>
): ReactElement {
  return <ChoiceInput {...props} {...useBinding(props)} />;
}
