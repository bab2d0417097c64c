import {
  importFields,
  type ImportField,
  type ImportKind,
  type ImportReport,
} from '@after-sales/contract';
import type { ReactElement } from 'react';
import { Badge, Card, Row, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';

const DATE_FIELDS = /Date$|^warrantyEnd$/;

/** One row of the file as it was understood. */
export function PreviewCard({
  kind,
  row,
  exists,
  values,
}: { kind: ImportKind } & ImportReport['preview'][number]): ReactElement {
  const t = useT();
  const formats = useFormats();
  const fields: readonly ImportField[] = importFields[kind];
  const textOf = (field: ImportField, value: unknown): string => {
    if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
    if (Array.isArray(value)) return value.join(' / ');
    return DATE_FIELDS.test(field) ? formats.date(String(value)) : String(value);
  };
  return (
    <Card padding="md" gap="xs">
      <Row justify="space-between">
        <Text variant="monoLabel">{t('import.row', { row })}</Text>
        <Badge
          label={t(exists ? 'import.updated' : 'import.new')}
          tone={exists ? 'info' : 'success'}
        />
      </Row>
      <Row wrap gap="md" align="flex-start">
        {fields
          .filter((field) => field !== 'recordId' && values[field] != null)
          .map((field) => (
            <Text key={field} variant="small" numberOfLines={3}>
              <Text variant="caption" color="secondary">{`${t(`import.field.${field}`)}\n`}</Text>
              {textOf(field, values[field])}
            </Text>
          ))}
      </Row>
    </Card>
  );
}
