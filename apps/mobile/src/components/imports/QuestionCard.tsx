import type { ImportQuestion } from '@after-sales/contract';
import { isMessageKey } from '@after-sales/locales';
import { useState, type ReactElement } from 'react';
import { Card, Icon, MenuRow, Stack } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { OptionRow } from './OptionRow';

interface QuestionCardProps {
  question: ImportQuestion;
  onAnswer: (value: string) => void;
}

/** An open question shows its choices. A settled one shows its answer, which can be changed. */
export function QuestionCard({ question, onAnswer }: QuestionCardProps): ReactElement {
  const t = useT();
  const [unfolded, setUnfolded] = useState(false);
  const { option, answer, open, choices } = question;
  const title = t(`import.question.${option}`);
  const shown = open || unfolded;
  const nameOf = (value: string): string => {
    const key = `import.answer.${value}`;
    return isMessageKey(key) ? t(key) : value;
  };
  return (
    <Card padding="xs" gap="none" edge={open ? 'warning' : undefined}>
      <MenuRow
        title={open ? title : t(`import.setting.${option}`)}
        hint={open ? t('import.answerFirst') : answer && nameOf(answer)}
        aria-expanded={shown}
        trailing={
          open ? null : (
            <Icon name={shown ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
          )
        }
        onPress={() => setUnfolded(!unfolded)}
      />
      {shown && (
        <Stack gap="none" role="radiogroup" aria-label={title}>
          {choices.map(({ value, example }) => (
            <OptionRow
              key={value}
              title={nameOf(value)}
              hint={example}
              chosen={!open && value === answer}
              onPress={() => onAnswer(value)}
            />
          ))}
        </Stack>
      )}
    </Card>
  );
}
