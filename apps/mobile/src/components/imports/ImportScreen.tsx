import {
  importKinds,
  importRoutes,
  requiredImportFields,
  type ImportKind,
} from '@after-sales/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import {
  Button,
  Card,
  Columns,
  EmptyState,
  InlineError,
  Row,
  SectionHeading,
  SegmentedTabs,
  Skeleton,
  Stack,
  Text,
} from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { ColumnMapping } from './ColumnMapping';
import { listAddresses } from './import-lists';
import { useListExport } from './ImportExportActions';
import { ImportOutcome } from './ImportOutcome';
import { PreviewCard } from './PreviewCard';
import { QuestionCard } from './QuestionCard';
import { useImport, type Import } from './useImport';

export function ImportScreen(): ReactElement {
  const t = useT();
  const can = useCan();
  const asked = useLocalSearchParams<{ kind?: string }>().kind;
  const kinds = importKinds.filter((kind) => can(importRoutes[kind].access));
  const kind = kinds.find((allowed) => allowed === asked) ?? kinds[0];
  if (kind) return <ImportFlow key={kind} kind={kind} kinds={kinds} />;
  return (
    <Screen title={t('import.title')} back="/">
      <EmptyState icon="lock-closed-outline" title={t('error.forbidden')} />
    </Screen>
  );
}

function ImportFlow({ kind, kinds }: { kind: ImportKind; kinds: ImportKind[] }): ReactElement {
  const t = useT();
  const work = useImport(kind);
  const { report, error, busy } = work;
  const header = { title: t('import.title'), back: listAddresses[kind] };

  if (report?.saved) {
    const { created, updated } = report;
    return (
      <Screen {...header}>
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('import.done')}
          hint={t('import.doneCounts', { created, updated })}
          action={{
            label: t('import.openList'),
            onPress: () => router.dismissTo(listAddresses[kind]),
          }}
        />
        <Row justify="center">
          <Button compact variant="ghost" label={t('import.another')} onPress={work.chooseFile} />
        </Row>
      </Screen>
    );
  }

  const count = report ? report.created + report.updated : 0;
  // Until it is answered, rows count as wrong that need no correcting.
  const hasOpenQuestion = report?.questions.some(({ open }) => open);
  const ready = count > 0 && !error && report?.errorCount === 0 && !hasOpenQuestion;
  return (
    <Screen
      {...header}
      footer={
        report && (
          <Button
            label={ready ? t('import.save', { count }) : t('import.action')}
            disabled={!ready}
            loading={busy}
            onPress={work.save}
          />
        )
      }
    >
      {kinds.length > 1 && (
        <SegmentedTabs
          label={t('import.what')}
          tabs={kinds.map((value) => ({ value, label: t(`import.kind.${value}`) }))}
          value={kind}
          onChange={(value) => router.setParams({ kind: value })}
        />
      )}
      <FileCard kind={kind} work={work} />
      <InlineError error={error} onRetry={typeof error === 'string' ? undefined : work.preview} />
      {busy && !report && <Skeleton rows={2} />}
      {report && (
        <>
          <Columns minWidth={340} gap="xl">
            <Stack>
              {report.questions.map((question) => (
                <QuestionCard
                  key={question.option}
                  question={question}
                  onAnswer={(value) => work.answer(question.option, value)}
                />
              ))}
              {!hasOpenQuestion && <ImportOutcome kind={kind} report={report} />}
            </Stack>
            <ColumnMapping kind={kind} report={report} onMap={work.map} />
          </Columns>
          {report.preview.length > 0 && <SectionHeading title={t('import.firstRows')} />}
          {report.preview.map((row) => (
            <PreviewCard key={row.row} kind={kind} {...row} />
          ))}
        </>
      )}
    </Screen>
  );
}

function FileCard({ kind, work }: { kind: ImportKind; work: Import }): ReactElement {
  const t = useT();
  const template = useListExport(kind);
  const { fileName, chooseFile } = work;
  const fields = requiredImportFields[kind].map((field) => t(`import.field.${field}`)).join(', ');
  return (
    <Card gap="sm">
      <Text variant="strong">{fileName ?? t('import.needs', { fields })}</Text>
      <Text variant="small" color="secondary">
        {t(`import.match.${kind}`)} {t('import.blankKeeps')}
      </Text>
      <Row wrap>
        <Button
          compact
          variant={fileName ? 'outline' : 'primary'}
          icon="document-outline"
          label={t(fileName ? 'import.otherFile' : 'import.chooseFile')}
          onPress={chooseFile}
        />
        {!fileName && <Button compact variant="ghost" label={t('import.template')} {...template} />}
      </Row>
    </Card>
  );
}
