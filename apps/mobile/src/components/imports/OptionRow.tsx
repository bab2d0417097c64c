import type { ReactElement } from 'react';
import { Icon, MenuRow } from '@/components/ui';

interface OptionRowProps {
  title: string;
  hint: string;
  chosen: boolean;
  onPress: () => void;
}

export function OptionRow({ chosen, ...row }: OptionRowProps): ReactElement {
  const mark = (
    <Icon
      name={chosen ? 'radio-button-on' : 'radio-button-off'}
      color={chosen ? 'accent' : 'muted'}
    />
  );
  return <MenuRow role="radio" aria-checked={chosen} trailing={mark} {...row} />;
}
