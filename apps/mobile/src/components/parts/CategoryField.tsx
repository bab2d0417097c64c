import { partCategoryRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { bound, PickerInput } from '@/components/forms';
import type { InputProps } from '@/components/forms/Field';

function CategoryInput(input: InputProps<string> & { valueLabel?: string | null }): ReactElement {
  return (
    <PickerInput
      {...input}
      optional
      route={partCategoryRoutes.list}
      describe={({ path }) => ({ title: path })}
    />
  );
}

export const CategoryField = bound(CategoryInput);
