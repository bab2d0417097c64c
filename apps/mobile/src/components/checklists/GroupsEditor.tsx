import {
  MAX_CHECKLIST_GROUPS,
  type ChecklistGroup,
  type ChecklistRow,
  type Label,
} from '@after-sales/contract';
import { labelIn, limitsText } from '@after-sales/rules';
import { useState, type ReactElement } from 'react';
import { Button, Card, Divider, IconButton, MenuRow, Row, Stack } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { useLanguageStore } from '@/stores/language.store';
import { moved, withItem } from './checklist.utils';
import { GroupSheet, RowSheet } from './ChecklistSheets';

interface ItemRowProps<Item> {
  items: Item[];
  index: number;
  onChange: (items: Item[]) => void;
  label: Label;
  hint?: string;
  isGroup?: boolean;
  onEdit: () => void;
}

function ItemRow<Item>({
  items,
  index,
  onChange,
  label,
  hint,
  isGroup,
  onEdit,
}: ItemRowProps<Item>): ReactElement {
  const t = useT();
  const name = labelIn(
    label,
    useLanguageStore((state) => state.language)
  );
  const moveTo = (to: number) => ({
    color: 'secondary' as const,
    disabled: to < 0 || to >= items.length,
    onPress: () => onChange(moved(items, index, to)),
  });
  return (
    <Row gap="none">
      <Stack grow>
        <MenuRow
          title={name}
          hint={hint}
          icon={isGroup ? 'folder-open-outline' : undefined}
          trailing={null}
          onPress={onEdit}
        />
      </Stack>
      <IconButton icon="arrow-up" label={t('checklist.moveUp', { name })} {...moveTo(index - 1)} />
      <IconButton
        icon="arrow-down"
        label={t('checklist.moveDown', { name })}
        {...moveTo(index + 1)}
      />
    </Row>
  );
}

function RowsEditor({
  rows,
  onChange,
}: {
  rows: ChecklistRow[];
  onChange: (rows: ChecklistRow[]) => void;
}): ReactElement {
  const t = useT();
  const [editing, setEditing] = useState<number>();
  const close = (): void => setEditing(undefined);
  return (
    <>
      {rows.map((row, index) => (
        <ItemRow
          key={row.key}
          {...{ index, onChange }}
          items={rows}
          label={row.label}
          hint={row.kind === 'measurement' ? limitsText(row) : t('checklist.kind.check')}
          onEdit={() => setEditing(index)}
        />
      ))}
      <Button
        compact
        variant="ghost"
        icon="add"
        label={t('checklist.addRow')}
        onPress={() => setEditing(rows.length)}
      />
      {editing !== undefined && (
        <RowSheet
          item={rows[editing]}
          onClose={close}
          onSave={(row) => {
            onChange(withItem(rows, editing, row));
            close();
          }}
        />
      )}
    </>
  );
}

interface GroupsEditorProps {
  groups: ChecklistGroup[];
  onChange: (groups: ChecklistGroup[]) => void;
}

export function GroupsEditor({ groups, onChange }: GroupsEditorProps): ReactElement {
  const t = useT();
  const [editing, setEditing] = useState<number>();
  const rename = (index: number, label?: Label): void => {
    onChange(withItem(groups, index, label && { label, rows: groups[index]?.rows ?? [] }));
    setEditing(undefined);
  };
  return (
    <>
      {groups.map(({ label, rows }, index) => (
        <Card key={index} padding="xs" gap="none">
          <ItemRow
            isGroup
            items={groups}
            {...{ index, label, onChange }}
            onEdit={() => setEditing(index)}
          />
          <Divider />
          <RowsEditor
            rows={rows}
            onChange={(changed) => onChange(withItem(groups, index, { label, rows: changed }))}
          />
        </Card>
      ))}
      {groups.length < MAX_CHECKLIST_GROUPS && (
        <Button
          variant="outline"
          icon="add"
          label={t('checklist.addGroup')}
          onPress={() => setEditing(groups.length)}
        />
      )}
      {editing !== undefined && (
        <GroupSheet
          item={groups[editing]?.label}
          onSave={(label) => rename(editing, label)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
