import { useState, type ComponentProps, type ReactElement } from 'react';
import { TextBox } from '@/components/forms';

const UNFINISHED = /[-.,。]$/;

/** "0," is on its way to being a number, so its error waits until the field is left. */
export function NumberBox({ error, ...props }: ComponentProps<typeof TextBox>): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <TextBox
      {...props}
      error={focused && UNFINISHED.test(String(props.value)) ? undefined : error}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
    />
  );
}
