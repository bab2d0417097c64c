import { eventInputSchemas } from '@after-sales/contract';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { FormSheet, SwitchField, TextField } from '@/components/forms';
import { toast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useOrderStep } from '@/hooks/useOrderStep';
import { useT } from '@/hooks/useT';
import type { OrderSheetProps } from '../order.utils';
import { PhotosField, useWaitForPhotos } from '../PhotosField';

type UpdateKind = 'progress' | 'note';
type UpdateSchema = (typeof eventInputSchemas)[UpdateKind];

/** Text and photos for the timeline. A note starts as internal; progress is for the customer too. */
export function UpdateSheet({
  kind,
  order,
  onClose,
}: OrderSheetProps & { kind: UpdateKind }): ReactElement {
  const t = useT();
  const take = useOrderStep(order.id);
  const schema: z.ZodType<z.output<UpdateSchema>, z.input<UpdateSchema>> = eventInputSchemas[kind];
  const form = useApiForm({
    schema,
    defaultValues: { kind, text: '', photoKeys: [], internal: kind === 'note' },
    onSubmit: async (update, { id }) => {
      await take({ ...update, id });
      toast(t('common.saved'));
      onClose();
    },
  });
  const [status, onBusyChange] = useWaitForPhotos(form);
  const { control } = form;
  return (
    <FormSheet
      form={status}
      title={t(`order.do.${kind}`)}
      subtitle={order.number}
      onClose={onClose}
    >
      <TextField
        multiline
        control={control}
        name="text"
        label={t(kind === 'note' ? 'event.note' : 'order.update.progress')}
      />
      <PhotosField
        control={control}
        name="photoKeys"
        label={t('field.photos')}
        onBusyChange={onBusyChange}
      />
      <SwitchField
        control={control}
        name="internal"
        label={t('order.update.internal')}
        hint={t('order.update.internalHint')}
      />
    </FormSheet>
  );
}
