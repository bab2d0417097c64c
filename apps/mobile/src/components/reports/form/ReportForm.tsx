import type { ReportKit } from '@after-sales/contract';
import { labelIn, rowsOf, tallyOf, type ReportSection, type Tally } from '@after-sales/rules';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import type { OrderProps } from '@/components/orders/order.utils';
import { Card, Divider, FactRow, InlineError, Text } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { useLanguageStore } from '@/stores/language.store';
import { TallyBadges } from '../Verdicts';
import { MachineFields, OwnFields } from './OwnFields';
import { RepairHints } from './RepairHints';
import { RowInput } from './RowInput';
import { Section } from './Section';
import { useReportEditor } from './useReportEditor';

function Progress({ tally, total }: { tally: Tally; total: number }): ReactElement {
  const t = useT();
  return (
    <Card gap="sm" role="group" aria-label={t('task.checklist')}>
      <FactRow mono label={t('task.checklist')} value={`${total - tally.unchecked} / ${total}`} />
      <TallyBadges tally={tally} />
      <Text variant="caption" color="secondary">
        {t('taskReport.howTo')}
      </Text>
    </Card>
  );
}

export function ReportForm({ order, kit }: OrderProps & { kit: ReportKit }): ReactElement {
  const t = useT();
  const language = useLanguageStore((state) => state.language);
  const { section: asked } = useLocalSearchParams<{ section?: ReportSection }>();
  const { checklist, report, edit, error } = useReportEditor(order.id, kit);
  const rows = rowsOf(checklist);
  const startsOpen = (section: ReportSection): boolean => !asked || asked === section;
  const isAtMachine = order.equipmentId !== null;
  return (
    <>
      <InlineError error={error} />
      {rows.length > 0 && <Progress tally={tallyOf(rows, report)} total={rows.length} />}
      {order.type === 'repair' && (
        <RepairHints order={order} kit={kit} alarmCode={report.fields.alarmCode ?? ''} />
      )}
      <Section
        title={t('taskReport.details', { type: t(`orderType.${order.type}`) })}
        startsOpen={startsOpen('details')}
      >
        {order.type === 'complaint' && order.followUpOf && (
          <FactRow mono label={t('taskReport.relatedOrder')} value={order.followUpOf.number} />
        )}
        <OwnFields type={order.type} report={report} edit={edit} />
      </Section>
      {checklist.groups.map((group, index) => (
        <Section
          key={index}
          title={labelIn(group.label, language)}
          summary={<TallyBadges tally={tallyOf(group.rows, report)} />}
          startsOpen={startsOpen(`group${index}`)}
        >
          {group.rows.map((row) => (
            <Fragment key={row.key}>
              <Divider />
              <RowInput
                {...{ order, row, edit }}
                entry={report.rows[row.key]}
                previous={kit.previous[row.key]}
              />
            </Fragment>
          ))}
        </Section>
      ))}
      {isAtMachine && (
        <Section title={t('taskReport.machine')} startsOpen={startsOpen('machine')}>
          <MachineFields report={report} edit={edit} lastHourMeter={kit.lastHourMeter} />
        </Section>
      )}
    </>
  );
}
