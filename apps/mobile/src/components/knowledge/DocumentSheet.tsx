import {
  documentInputSchema,
  documentRoutes,
  mediaRoutes,
  UPLOAD_MAX_BYTES,
  type LibraryDocument,
} from '@after-sales/contract';
import type { DocumentPickerAsset } from 'expo-document-picker';
import type { ReactElement } from 'react';
import { FormSheet, TagsField, TextField } from '@/components/forms';
import { toast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useT } from '@/hooks/useT';
import { api, ApiError, apiUpload } from '@/lib/api';
import { DeleteButton } from './library-parts';

/** A document of the library, or a picked file on its way in. */
export type Subject = LibraryDocument | DocumentPickerAsset;

export function DocumentSheet({
  subject,
  onClose,
}: {
  subject: Subject;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const isStored = 'fileKey' in subject;
  const form = useApiForm({
    schema: documentInputSchema,
    defaultValues: isStored ? subject : { title: subject.name.replace(/\.\w+$/, '') },
    async onSubmit(body, { id }) {
      if (isStored) await api(documentRoutes.update, { params: { id: subject.id }, body });
      else if ((subject.size ?? 0) > UPLOAD_MAX_BYTES)
        throw new ApiError(413, 'too_large', t('error.too_large'));
      else {
        const { fileKey } = await apiUpload(mediaRoutes.upload, { query: { id } }, subject);
        await api(documentRoutes.create, { body: { ...body, id, fileKey } });
      }
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('knowledge.document')}
      subtitle={isStored ? undefined : subject.name}
      form={form}
      onClose={onClose}
    >
      <TextField control={form.control} name="title" label={t('knowledge.title')} />
      <TagsField optional control={form.control} name="tags" label={t('knowledge.tags')} />
      {isStored && (
        <DeleteButton route={documentRoutes.remove} id={subject.id} onDeleted={onClose} />
      )}
    </FormSheet>
  );
}
