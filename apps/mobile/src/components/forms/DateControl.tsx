import { fromCalendarDate, toCalendarDate } from '@after-sales/rules';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { ChosenValue } from './ChosenValue';
import type { InputProps } from './Field';

export function DateControl({ value, onChange, ...field }: InputProps<string>): ReactElement {
  const [open, setOpen] = useState(false);
  const formats = useFormats();
  const today = useToday();
  return (
    <>
      <ChosenValue
        {...field}
        icon="calendar-outline"
        shown={value ? formats.date(value) : null}
        onOpen={() => setOpen(!open)}
        onClear={() => onChange('')}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant="dark"
          accentColor={colors.accent}
          value={fromCalendarDate(value || today)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            setOpen(false);
            onChange(toCalendarDate(date));
          }}
        />
      )}
    </>
  );
}
