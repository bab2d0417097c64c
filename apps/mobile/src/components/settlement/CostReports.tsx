import {
  costReportKinds,
  settlementRoutes,
  type CostReport,
  type CostReportKind,
} from '@after-sales/contract';
import type { MessageKey } from '@after-sales/locales';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { DataList } from '@/components/lists';
import { PeriodPicker, usePeriod } from '@/components/statistics/PeriodPicker';
import {
  Button,
  Card,
  IconButton,
  InlineError,
  Row,
  SegmentedTabs,
  Stack,
  Text,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { oneOf, useUrlFilters } from '@/hooks/useUrlFilters';
import { shareServerFile } from '@/lib/files';

type Group = CostReport['groups'][number];

const exportFormats = ['xlsx', 'csv'] as const;
type ExportRequest = { format: (typeof exportFormats)[number]; group?: Group };

const groupTitles: Record<CostReportKind, MessageKey> = {
  customers: 'field.customer',
  reimbursements: 'field.engineer',
  warranty: 'field.model',
  unsettled: 'costReport.age',
};

export function CostReports(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const [filters, setFilters] = useUrlFilters(['report']);
  const kind = oneOf(costReportKinds, filters.report) ?? 'customers';
  // The oldest unsettled orders matter most, so that report starts with no limit.
  const [period, setPeriod] = usePeriod(kind === 'unsettled' ? 'allTime' : 'thisMonth');
  const { from, to } = period;
  const report = useApiQuery(settlementRoutes.report, { query: { kind, from, to } });
  const exporting = useMutation({
    mutationFn: ({ format, group }: ExportRequest) =>
      shareServerFile(
        settlementRoutes.exportReport,
        { query: { kind, from, to, format, group: group?.key } },
        `${[t(`costReport.${kind}`), group?.label.replace(/[^\p{L}\p{N} -]/gu, '').slice(0, 40), from, to].filter(Boolean).join(' ')}.${format}`
      ),
  });
  const { total, groups = [], groupCount = 0 } = report.data ?? {};

  const exportOne = (group: Group): ReactElement => (
    <IconButton
      icon="download-outline"
      color="secondary"
      label={t('costReport.exportNamed', { name: group.label })}
      disabled={exporting.isPending}
      onPress={() => exporting.mutate({ format: 'xlsx', group })}
    />
  );

  const header = (
    <Stack>
      <SegmentedTabs
        label={t('costReport.title')}
        tabs={costReportKinds.map((value) => ({ value, label: t(`costReport.tab.${value}`) }))}
        value={kind}
        onChange={(report) => setFilters({ report })}
      />
      <PeriodPicker value={period} onChange={setPeriod} />
      <Card>
        <Row wrap gap="md" justify="space-between">
          <Stack gap="none">
            <Text variant="monoLabel">{t(`costReport.${kind}`)}</Text>
            <Text role="status" variant="title">
              {total ? formats.money(total) : '—'}
            </Text>
          </Stack>
          <Row wrap>
            {exportFormats.map((format) => (
              <Button
                compact
                key={format}
                variant={format === 'xlsx' ? 'primary' : 'outline'}
                icon="download-outline"
                label={t(`costReport.export.${format}`)}
                disabled={groups.length === 0}
                loading={exporting.isPending && exporting.variables.format === format}
                onPress={() => exporting.mutate({ format })}
              />
            ))}
          </Row>
        </Row>
        <Text variant="small" color="secondary">
          {t(`costReport.about.${kind}`)}
          {groupCount > groups.length &&
            ` ${t('costReport.largest', { shown: groups.length, count: groupCount })}`}
        </Text>
        <InlineError error={exporting.error} />
      </Card>
    </Stack>
  );

  return (
    <Screen title={t('costReport.title')} back="/settlement" scroll={false}>
      <DataList
        list={{ ...report, items: groups.map((group) => ({ ...group, id: group.key })) }}
        header={header}
        card={(group) => (
          <Card padding="md">
            <Row>
              <Stack grow gap="none">
                <Text variant="label">{group.label}</Text>
                <Text variant="small" color="secondary">
                  {t('costReport.orderCount', { count: group.orders })}
                </Text>
              </Stack>
              <Text variant="mono">{formats.money(group.amount)}</Text>
              {exportOne(group)}
            </Row>
          </Card>
        )}
        columns={[
          { title: t(groupTitles[kind]), cell: ({ label }) => label },
          {
            title: t('costReport.orders'),
            width: 80,
            mono: true,
            right: true,
            cell: ({ orders }) => orders,
          },
          {
            title: t('cost.amount'),
            width: 160,
            mono: true,
            right: true,
            cell: ({ amount }) => formats.money(amount),
          },
          { title: t('costReport.exportTitle'), width: 72, right: true, cell: exportOne },
        ]}
        empty={{
          icon: 'stats-chart-outline',
          title: t('costReport.empty'),
          hint: t('costReport.emptyHint'),
        }}
      />
    </Screen>
  );
}
