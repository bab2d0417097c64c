import {
  importFields,
  type ImportField,
  type ImportKind,
  type ImportReport,
} from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  Button,
  Card,
  Columns,
  FigureTile,
  Notice,
  Row,
  SectionHeading,
  Stack,
  Text,
} from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';

const PROBLEMS_AT_A_TIME = 20;
const DATE_FIELDS = /Date$|^warrantyEnd$/;

interface ImportOutcomeProps {
  kind: ImportKind;
  report: ImportReport;
}

/** What saving would do: the counts, each bad row's cause, and the first rows as understood. */
export function ImportOutcome({ kind, report }: ImportOutcomeProps): ReactElement {
  const t = useT();
  const { created, updated, errorCount, alsoCreated, totalsRow } = report;
  const names =
    alsoCreated.names.join('; ') + (alsoCreated.count > alsoCreated.names.length ? '…' : '');
  return (
    <Stack>
      <SectionHeading title={t('import.result')} />
      <Columns minWidth={90} gap="sm">
        <FigureTile label={t('import.new')} value={created} tone="success" />
        <FigureTile label={t('import.updated')} value={updated} tone="info" />
        <FigureTile
          label={t('import.problems')}
          value={errorCount}
          tone={errorCount > 0 ? 'error' : 'slate'}
        />
      </Columns>
      {created + updated + errorCount === 0 && (
        <Notice tone="warning" message={t('import.file.empty')} />
      )}
      {errorCount > 0 && <Problems errors={report.errors} />}
      {alsoCreated.count > 0 && (
        <Notice
          message={t(kind === 'parts' ? 'import.newCategories' : 'import.newCustomers', {
            count: alsoCreated.count,
            names,
          })}
        />
      )}
      {totalsRow !== null && <Notice message={t('import.totalsRow', { row: totalsRow })} />}
      {report.preview.length > 0 && <SectionHeading title={t('import.firstRows')} />}
      {report.preview.map((row) => (
        <PreviewCard key={row.row} kind={kind} {...row} />
      ))}
    </Stack>
  );
}

function Problems({ errors }: Pick<ImportReport, 'errors'>): ReactElement {
  const t = useT();
  const [shown, setShown] = useState(PROBLEMS_AT_A_TIME);
  return (
    <Card edge="error">
      <Text role="alert" variant="label" color="error">
        {t('import.fixFirst')}
      </Text>
      {errors.slice(0, shown).map(({ row, message }) => (
        <Stack key={`${row} ${message}`} gap="none">
          <Text variant="monoLabel">{t('import.row', { row })}</Text>
          <Text selectable variant="small">
            {message}
          </Text>
        </Stack>
      ))}
      {errors.length > shown && (
        <Button
          compact
          variant="ghost"
          label={t('common.loadMore')}
          onPress={() => setShown(shown * 2)}
        />
      )}
    </Card>
  );
}

function PreviewCard({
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
