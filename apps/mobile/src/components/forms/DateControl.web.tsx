import type { ReactElement } from 'react';
import { colors, radii, sizes, space, typography } from '@/constants/theme';
import type { InputProps } from './Field';

/** Stands for a half-typed or impossible date, which the browser reports as blank. */
const NOT_A_DATE = '0000-00-00';

/** The browser's own control, whose value is a calendar date already and knows no time zone. */
export function DateControl({ label, error, value, onChange }: InputProps<string>): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={Boolean(error)}
      max="2199-12-31"
      value={value === NOT_A_DATE ? '' : (value ?? '')}
      onChange={(event) => onChange(event.target.value)}
      onBlur={({ target }) => {
        const left = target.validity.badInput ? NOT_A_DATE : target.value;
        if (left !== (value ?? '')) onChange(left);
      }}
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
