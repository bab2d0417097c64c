import { recordRoutes, type Equipment, type MachineHistory } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import { durationText, nextServiceDate, serviceCycles, withUnit } from '@after-sales/rules';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import {
  Button,
  Card,
  Columns,
  FactRow,
  FigureTile,
  InlineError,
  SectionHeading,
  Stack,
  Text,
} from '@/components/ui';
import { orderTypeIcons } from '@/constants/order-looks';
import { useApiList } from '@/hooks/useApiList';
import { useFormats } from '@/hooks/useFormats';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';
import { openServerFile } from '@/lib/files';
import { AccuracyPlots } from './AccuracyPlots';
import { RecordCard } from './RecordCard';

const RECORDS_PER_PAGE = 12;

function Figures({
  machine,
  history,
}: {
  machine: Equipment;
  history: MachineHistory;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const today = useToday();
  const { hourMeter } = history;
  return (
    <Columns minWidth={160}>
      {serviceCycles.map((cycle) => {
        const due = nextServiceDate(machine, cycle);
        const isOverdue = due !== null && due < today;
        return (
          <FigureTile
            key={cycle}
            icon={orderTypeIcons[cycle]}
            label={t(`history.next.${cycle}`)}
            value={due ? formats.date(due) : undefined}
            hint={isOverdue ? t('history.overdue') : undefined}
            tone={isOverdue ? 'error' : undefined}
          />
        );
      })}
      <FigureTile
        icon="pause-circle-outline"
        label={t('task.downtime')}
        value={durationText(history.downtimeMinutes, t)}
        hint={`${t('history.repairs')} ${history.repairs}`}
      />
      <FigureTile
        icon="timer-outline"
        label={t('task.field.hourMeter')}
        value={hourMeter ? withUnit(hourMeter.value, 'h') : undefined}
        hint={hourMeter ? formats.day(hourMeter.at) : undefined}
      />
    </Columns>
  );
}

function Findings({
  history: { configuration, accuracy },
}: {
  history: MachineHistory;
}): ReactElement {
  const t = useT();
  return (
    <>
      {configuration.length > 0 && (
        <>
          <SectionHeading title={t('history.configuration')} />
          <Card>
            {configuration.map(({ item, name, version, workOrderId }) => (
              <FactRow
                key={`${item} ${name}`}
                label={dotted(t(`task.option.${item}`), name)}
                value={version}
                href={`/records/${workOrderId}`}
              />
            ))}
          </Card>
        </>
      )}
      {accuracy.length > 0 && <AccuracyPlots accuracy={accuracy} />}
    </>
  );
}

function MachineRecords({ equipmentId }: { equipmentId: string }): ReactElement {
  const t = useT();
  const list = useApiList(recordRoutes.list, { query: { equipmentId, limit: RECORDS_PER_PAGE } });
  return (
    <>
      <SectionHeading title={t('record.archive')} />
      <QueryState query={list} rows={1}>
        {() =>
          list.items.length === 0 ? (
            <Text variant="small" color="secondary">
              {t('record.noneHint')}
            </Text>
          ) : (
            <Columns minWidth={280}>
              {list.items.map((record) => (
                <RecordCard key={record.id} record={record} brief />
              ))}
            </Columns>
          )
        }
      </QueryState>
      {list.isFetchNextPageError && <InlineError error={list.error} />}
      {list.hasNextPage && (
        <Button
          variant="ghost"
          label={t('history.showMore')}
          loading={list.isFetchingNextPage}
          onPress={() => void list.fetchNextPage()}
        />
      )}
    </>
  );
}

/** What has happened to a machine, and what is due next. */
export function MachineStory({ machine }: { machine: Equipment }): ReactElement {
  const t = useT();
  const input = { params: { id: machine.id } };
  const query = useOfflineQuery(recordRoutes.history, input);
  const pdf = useMutation({
    mutationFn: () =>
      openServerFile(
        recordRoutes.historyPdf,
        input,
        `${t('history.title')} ${machine.serialNo}.pdf`
      ),
  });
  return (
    <Stack gap="lg">
      <SectionHeading
        title={t('history.title')}
        action={
          <Button
            compact
            variant="ghost"
            icon="document-text-outline"
            label={t('history.export')}
            loading={pdf.isPending}
            onPress={() => pdf.mutate()}
          />
        }
      />
      <InlineError error={pdf.error} />
      <QueryState query={query} rows={1}>
        {(history) => (
          <>
            <Figures machine={machine} history={history} />
            <Findings history={history} />
          </>
        )}
      </QueryState>
      <MachineRecords equipmentId={machine.id} />
    </Stack>
  );
}
