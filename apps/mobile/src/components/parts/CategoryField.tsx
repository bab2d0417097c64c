import { CATEGORY_SEPARATOR, partCategoryRoutes, type PartCategory } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { bound, PickerInput } from '@/components/forms';
import type { InputProps } from '@/components/forms/Field';

interface CategoryInputProps extends InputProps<string> {
  valueLabel?: string | null;
  /** A category that is being moved, which cannot go inside its own branch. */
  moving?: PartCategory;
}

function CategoryInput({ moving, ...input }: CategoryInputProps): ReactElement {
  return (
    <PickerInput
      {...input}
      optional
      route={partCategoryRoutes.list}
      offers={({ id, path }) =>
        !moving || (id !== moving.id && !path.startsWith(moving.path + CATEGORY_SEPARATOR))
      }
      describe={({ path }) => ({ title: path })}
    />
  );
}

export const CategoryField = bound(CategoryInput);
