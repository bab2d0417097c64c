import {
  CATEGORY_SEPARATOR,
  partCategoryInputSchema,
  partCategoryRoutes,
  type PartCategory,
} from '@after-sales/contract';
import type { ReactElement } from 'react';
import { FormSheet, TextField } from '@/components/forms';
import { finishSaving, type RecordFormProps } from '@/components/master-data/record-form';
import { Button, confirm, InlineError, toast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useT } from '@/hooks/useT';
import { api, ApiError } from '@/lib/api';
import { CategoryField } from './CategoryField';

interface DeleteCategoryProps {
  category: PartCategory;
  onDeleted: () => void;
}

function DeleteCategory({ category: { id, name }, onDeleted }: DeleteCategoryProps): ReactElement {
  const t = useT();
  const { mutate, error, isPending } = useApiMutation(partCategoryRoutes.remove);
  const onSuccess = (): void => {
    toast(t('common.deleted'));
    onDeleted();
  };
  async function remove(): Promise<void> {
    const question = { title: t('master.deleteTitle', { name }), confirmLabel: t('common.delete') };
    if (await confirm({ ...question, danger: true })) mutate({ params: { id } }, { onSuccess });
  }
  const inUse = error instanceof ApiError && error.code === 'in_use';
  return (
    <>
      <InlineError error={inUse ? t('parts.categoryInUse') : error} />
      <Button
        compact
        variant="ghost"
        icon="trash-outline"
        label={t('common.delete')}
        loading={isPending}
        onPress={() => void remove()}
      />
    </>
  );
}

export function CategoryFormSheet({
  category,
  ...sheet
}: RecordFormProps<PartCategory> & { category?: PartCategory }): ReactElement {
  const t = useT();
  const form = useApiForm({
    schema: partCategoryInputSchema,
    defaultValues: category ?? { name: '', parentId: '' },
    onSubmit: (body, { id }) =>
      (category
        ? api(partCategoryRoutes.update, { params: { id: category.id }, body })
        : api(partCategoryRoutes.create, { body: { ...body, id } })
      ).then(finishSaving(sheet, t)),
  });
  return (
    <FormSheet
      title={t(category ? 'parts.editCategory' : 'parts.add.category')}
      form={form}
      onClose={sheet.onClose}
    >
      <TextField control={form.control} name="name" label={t('field.name')} />
      <CategoryField
        control={form.control}
        name="parentId"
        label={t('parts.parent')}
        moving={category}
        valueLabel={category?.path.slice(0, -(CATEGORY_SEPARATOR + category.name).length)}
      />
      {category && <DeleteCategory category={category} onDeleted={sheet.onClose} />}
    </FormSheet>
  );
}
