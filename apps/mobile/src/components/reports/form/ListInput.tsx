import { reportLimits, type ListEntry } from '@after-sales/contract';
import type { ReportList } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { Button, confirm, IconButton, SectionHeading, Stack } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { FieldInput } from './FieldInput';

interface ListInputProps {
  list: ReportList;
  entries: ListEntry[];
  onChange: (entries: ListEntry[]) => void;
}

export function ListInput({ list, entries, onChange }: ListInputProps): ReactElement {
  const t = useT();
  const name = t(list.label);

  async function remove(entry: ListEntry, title: string): Promise<void> {
    const isBlank = Object.values(entry).every((value) => !value.trim());
    if (isBlank || (await confirm({ title, confirmLabel: t('common.delete'), danger: true }))) {
      onChange(entries.filter((other) => other !== entry));
    }
  }

  return (
    <Stack>
      {entries.map((entry, index) => {
        const title = `${name} · ${index + 1}`;
        const removal = t('common.removeNamed', { name: title });
        const set = (key: string, value: string): void =>
          onChange(entries.map((other) => (other === entry ? { ...entry, [key]: value } : other)));
        return (
          <Stack key={index} role="group" aria-label={title}>
            <SectionHeading
              title={title}
              action={
                <IconButton
                  icon="trash-outline"
                  color="secondary"
                  label={removal}
                  onPress={() => void remove(entry, removal)}
                />
              }
            />
            {list.columns.map((column) => (
              <FieldInput
                key={column.key}
                field={column}
                maxLength={reportLimits.note}
                value={entry[column.key]}
                onChange={(value) => set(column.key, value)}
              />
            ))}
          </Stack>
        );
      })}
      {entries.length < reportLimits.entries && (
        <Button
          compact
          variant="outline"
          icon="add"
          label={t('taskReport.addTo', { name })}
          onPress={() => onChange([...entries, {}])}
        />
      )}
    </Stack>
  );
}
