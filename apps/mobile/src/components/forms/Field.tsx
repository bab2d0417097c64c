import { useEffect, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '@/components/ui';
import { colors, radii, sizes, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { markShown, messageIn } from '@/lib/form-errors';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
}

export interface InputProps<Value> extends FieldProps {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  optional,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const t = useT();
  return (
    <Stack gap="xs">
      <Text variant="monoLabel">{optional ? `${label} · ${t('common.optional')}` : label}</Text>
      {children}
      {Boolean(error ?? hint) && (
        <Text
          variant="small"
          role={error ? 'alert' : undefined}
          color={error ? 'error' : 'secondary'}
        >
          {error ?? hint}
        </Text>
      )}
    </Stack>
  );
}

export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'error'>;

/** The `value`, `onChange` and `error` of a form's field, for an input to take. */
export function useBinding<Values extends FieldValues, Output>({
  control,
  name,
}: Binding<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => markShown(control, name), [control, name]);
  return {
    value: field.value as never,
    onChange: field.onChange,
    error: messageIn(fieldState.error),
    focusRef: field.ref,
  };
}

/** Makes an input into a form field that takes `control` and `name`. */
export function bound<Props extends FieldProps>(Input: ComponentType<Props>) {
  return function BoundField<Values extends FieldValues, Output>({
    control,
    name,
    ...rest
  }: Bound<Props, Values, Output>): ReactElement {
    const props: object = { ...rest, ...useBinding({ control, name }) };
    return <Input {...(props as Props)} />;
  };
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  marked: { borderColor: colors.accent },
});
