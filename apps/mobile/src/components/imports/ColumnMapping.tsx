import {
  importFields,
  requiredImportFields,
  type ImportField,
  type ImportKind,
  type ImportReport,
} from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { Card, Icon, MenuRow, SectionHeading, Sheet, Stack, Text } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { OptionRow } from './OptionRow';

interface ColumnMappingProps {
  kind: ImportKind;
  report: ImportReport;
  onMap: (field: ImportField, column: number | null) => void;
}

/** Which column of the file fills each field. */
export function ColumnMapping({
  kind,
  report: { columns, mapping },
  onMap,
}: ColumnMappingProps): ReactElement {
  const t = useT();
  const [choosing, setChoosing] = useState<ImportField>();
  const fields: readonly ImportField[] = importFields[kind];
  const choices = columns
    .map(({ heading, example }, index) => ({
      index,
      example,
      title: heading || t('import.columnNumber', { number: index + 1 }),
    }))
    .filter(({ index, example }) => example || columns[index]?.heading);
  const unused = choices.filter(
    ({ index, example }) => example && !Object.values(mapping).includes(index)
  );
  const isRequired = (field: ImportField): boolean => requiredImportFields[kind].includes(field);
  const skip = { index: null, example: '', title: t('import.skipped') };

  return (
    <Stack gap="sm">
      <SectionHeading title={t('import.columns')} />
      <Card padding="xs" gap="none">
        {fields.map((field) => {
          const column = choices.find(({ index }) => index === mapping[field]);
          const missing = !column && isRequired(field);
          return (
            <MenuRow
              key={field}
              title={t(`import.field.${field}`)}
              hint={column?.example}
              onPress={() => setChoosing(field)}
              trailing={
                <>
                  <Text
                    variant="small"
                    align="right"
                    color={missing ? 'error' : column ? 'text' : 'muted'}
                    numberOfLines={2}
                  >
                    {column?.title ?? t(missing ? 'common.choose' : 'import.skipped')}
                  </Text>
                  <Icon name="chevron-down" size={18} color="muted" />
                </>
              }
            />
          );
        })}
      </Card>
      {unused.length > 0 && (
        <Text variant="small" color="secondary">
          {t('import.unused', { headings: unused.map(({ title }) => title).join(', ') })}
        </Text>
      )}
      {choosing && (
        <Sheet title={t(`import.field.${choosing}`)} onClose={() => setChoosing(undefined)}>
          <Stack gap="none" role="radiogroup" aria-label={t('import.columns')}>
            {(isRequired(choosing) ? choices : [skip, ...choices]).map(
              ({ index, title, example }) => (
                <OptionRow
                  key={String(index)}
                  title={title}
                  hint={example}
                  chosen={index === mapping[choosing]}
                  onPress={() => {
                    setChoosing(undefined);
                    onMap(choosing, index);
                  }}
                />
              )
            )}
          </Stack>
        </Sheet>
      )}
    </Stack>
  );
}
