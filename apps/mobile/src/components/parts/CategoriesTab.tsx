import { partCategoryRoutes, type PartCategory } from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { DataList } from '@/components/lists';
import { Card, IconButton, MenuRow, Row, Stack } from '@/components/ui';
import { space } from '@/constants/theme';
import { useApiList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { CategoryFormSheet } from './CategoryFormSheet';

/** Deeper levels line up with this one, to leave room for their names on a phone. */
const DEEPEST_INDENT = 4;

export function CategoriesTab(): ReactElement {
  const t = useT();
  const editable = useCan()('part.edit');
  const [, setFilters] = useUrlFilters(['tab', 'categoryId', 'q', 'low', 'add']);
  const [editing, setEditing] = useState<PartCategory>();
  const list = useApiList(partCategoryRoutes.list);

  const row = (category: PartCategory): ReactElement => {
    const { id, name, depth, partCount } = category;
    return (
      <Card padding="xs" style={{ marginLeft: Math.min(depth, DEEPEST_INDENT) * space.xl }}>
        <Row gap="none">
          <Stack grow>
            <MenuRow
              icon={depth === 0 ? 'folder-outline' : 'return-down-forward-outline'}
              title={name}
              hint={partCount > 0 ? t('parts.count', { count: partCount }) : undefined}
              onPress={() => setFilters({ tab: '', q: '', low: '', categoryId: id })}
            />
          </Stack>
          {editable && (
            <IconButton
              icon="create-outline"
              label={t('parts.editNamed', { name })}
              onPress={() => setEditing(category)}
            />
          )}
        </Row>
      </Card>
    );
  };

  return (
    <>
      <DataList
        list={list}
        card={row}
        empty={{
          icon: 'folder-outline',
          title: t('parts.noCategories'),
          hint: t(editable ? 'parts.noCategoriesHint' : 'parts.keptByStore'),
          action: editable && {
            icon: 'add',
            label: t('parts.add.category'),
            onPress: () => setFilters({ add: '1' }),
          },
        }}
      />
      {editing && <CategoryFormSheet category={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
