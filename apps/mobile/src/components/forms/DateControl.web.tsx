import type { ReactElement } from 'react';
import { colors, radii, sizes, space, typography } from '@/constants/theme';
import type { InputProps } from './Field';

/** The browser's own control, whose value is a calendar date already and knows no time zone. */
export function DateControl({ label, error, value, onChange }: InputProps<string>): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={Boolean(error)}
      max="2199-12-31"
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: sizes.field,
        padding: `0 ${space.md}px`,
        border: `1px solid ${error ? colors.accent : colors.outline}`,
        borderRadius: radii.md,
        background: colors.input,
        color: colors.text,
        colorScheme: 'dark',
        font: `${typography.body.fontSize}px system-ui, sans-serif`,
      }}
    />
  );
}
