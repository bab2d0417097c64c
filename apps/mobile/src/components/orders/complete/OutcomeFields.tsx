import { outcomes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, TextField } from '@/components/forms';
import { Notice } from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import type { CompletionForm } from './useCompletionForm';

export function OutcomeFields({ control }: Pick<CompletionForm, 'control'>): ReactElement {
  const t = useT();
  const manages = useCan()('order.manage');
  const outcome = useWatch({ control, name: 'outcome' });
  const options = outcomes
    .filter((value) => !manages || value === 'not_resolved')
    .map((value) => ({ value, label: t(`outcome.${value}`) }));
  return (
    <>
      <ChoiceField
        control={control}
        name="outcome"
        label={t('complete.outcome')}
        hint={manages ? t('complete.managerHint') : undefined}
        options={options}
      />
      {outcome === 'not_resolved' && <Notice tone="warning" message={t('complete.followUpHint')} />}
      <TextField
        multiline
        control={control}
        name="resolution"
        label={t('field.resolution')}
        hint={t('complete.resolutionHint')}
      />
    </>
  );
}
