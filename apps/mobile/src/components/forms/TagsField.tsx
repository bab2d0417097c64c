import { useState, type ReactElement } from 'react';
import { useT } from '@/hooks/useT';
import { bound, type InputProps } from './Field';
import { TextBox } from './TextField';

function TagsInput({ value, onChange, ...field }: InputProps<string[]>): ReactElement {
  const t = useT();
  const [typed, setTyped] = useState(() => value?.join(', ') ?? '');
  function change(text: string): void {
    setTyped(text);
    onChange(
      text
        .split(/[,，、;；]/)
        .map((tag) => tag.trim())
        .filter(Boolean)
    );
  }
  return <TextBox hint={t('common.tagsHint')} {...field} value={typed} onChange={change} />;
}

export const TagsField = bound(TagsInput);
