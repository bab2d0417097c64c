import type { ReactElement } from 'react';
import { DateControl } from './DateControl';
import { bound, Field, type InputProps } from './Field';

/** Its value is a `YYYY-MM-DD` calendar date, or blank. */
export function DateInput(props: InputProps<string>): ReactElement {
  return (
    <Field {...props}>
      <DateControl {...props} />
    </Field>
  );
}

export const DateField = bound(DateInput);
