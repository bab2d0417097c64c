import { faultEntryInputSchema, faultEntryRoutes, type FaultEntry } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { FormSheet, SwitchField, TagsField, TextField } from '@/components/forms';
import { toast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorksOffline } from '@/hooks/useLocalData';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';
import { enqueue } from '@/lib/offline';
import { DeleteButton } from './library-parts';

export function FaultSheet({
  entry,
  onClose,
}: {
  entry?: Omit<FaultEntry, 'orgId'>;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const queues = useWorksOffline();
  const form = useApiForm({
    schema: faultEntryInputSchema,
    defaultValues: entry ?? { symptom: '', cause: '', fix: '' },
    async onSubmit(body, { id }) {
      const input = { body: { ...body, id } };
      if (entry) await api(faultEntryRoutes.update, { params: entry, body });
      else if (queues)
        await enqueue({ route: faultEntryRoutes.create, input, label: t('knowledge.fault') });
      else await api(faultEntryRoutes.create, input);
      toast(t('common.saved'));
      onClose();
    },
  });
  const { control } = form;
  return (
    <FormSheet title={t('knowledge.fault')} form={form} onClose={onClose}>
      <TextField multiline control={control} name="symptom" label={t('knowledge.symptom')} />
      <TextField multiline control={control} name="cause" label={t('knowledge.cause')} />
      <TextField multiline control={control} name="fix" label={t('knowledge.fix')} />
      <TextField optional control={control} name="model" label={t('field.model')} />
      <TagsField optional control={control} name="tags" label={t('knowledge.tags')} />
      {entry?.draft && (
        <SwitchField
          control={control}
          name="draft"
          label={t('knowledge.draft')}
          hint={t('knowledge.draftHint')}
        />
      )}
      {entry && <DeleteButton route={faultEntryRoutes.remove} id={entry.id} onDeleted={onClose} />}
    </FormSheet>
  );
}
