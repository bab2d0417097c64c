import type { ImportKind, ImportReport } from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  Columns,
  FigureTile,
  Notice,
  SectionHeading,
  Stack,
  Text,
} from '@/components/ui';
import { useT } from '@/hooks/useT';

const PROBLEMS_AT_A_TIME = 20;

interface ImportOutcomeProps {
  kind: ImportKind;
  report: ImportReport;
}

/** What saving would do: the counts, and each bad row's cause. */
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
