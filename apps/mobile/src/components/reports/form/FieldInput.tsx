import { reportLimits } from '@after-sales/contract';
import { isUnreadable, type ReportField } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { ChoiceInput, DateInput, TextBox } from '@/components/forms';
import { useT } from '@/hooks/useT';
import { NumberBox } from './NumberBox';
import { TimeInput } from './TimeInput';

interface FieldInputProps {
  field: ReportField;
  value: string | undefined;
  onChange: (value: string) => void;
  hint?: string;
  warning?: string;
  /** The most that a paragraph takes. */
  maxLength?: number;
}

const keypads = { number: 'decimal', signed: 'signed' } as const;

export function FieldInput({
  field,
  value,
  onChange,
  hint,
  warning,
  maxLength = reportLimits.long,
}: FieldInputProps): ReactElement {
  const t = useT();
  const { kind, unit } = field;
  const label = unit ? `${t(field.label)} (${unit})` : t(field.label);
  const unreadable = t(
    `taskReport.unreadable.${kind === 'time' || kind === 'date' ? kind : 'number'}`
  );
  const input = {
    label,
    value,
    onChange,
    hint,
    error: isUnreadable(field, value) ? unreadable : warning,
  };
  switch (kind) {
    case 'choice':
      return (
        <ChoiceInput
          label={label}
          value={value}
          options={field.options.map((option) => ({ value: option.value, label: t(option.label) }))}
          // Every field may stay blank, so a second tap takes the choice back.
          onChange={(chosen) => onChange(chosen === value ? '' : chosen)}
        />
      );
    case 'date':
      return <DateInput {...input} />;
    case 'time':
      return <TimeInput {...input} />;
    case 'paragraph':
      return <TextBox multiline maxLength={maxLength} {...input} />;
    case 'line':
      return <TextBox maxLength={reportLimits.short} {...input} />;
    default:
      return <NumberBox keypad={keypads[kind]} maxLength={reportLimits.short} {...input} />;
  }
}
