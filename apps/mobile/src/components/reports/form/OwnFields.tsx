import { finalStates, type OrderType, type TaskReport } from '@after-sales/contract';
import {
  downtimeMinutesOf,
  durationText,
  hourMeterOf,
  machineFields,
  taskTypes,
  warningOf,
} from '@after-sales/rules';
import type { ReactElement } from 'react';
import { FactRow } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';
import { FieldInput } from './FieldInput';
import { ListInput } from './ListInput';
import type { EditReport } from './useReportEditor';

interface EditingProps {
  report: TaskReport;
  edit: EditReport;
}

export function MachineFields({
  report,
  edit,
  lastHourMeter,
}: EditingProps & { lastHourMeter: string | null }): ReactElement {
  const t = useT();
  const last = lastHourMeter === null ? undefined : { hours: lastHourMeter };
  const wentBack = Number(hourMeterOf(report) ?? Infinity) < Number(lastHourMeter);
  return (
    <>
      <FieldInput
        field={machineFields.hourMeter}
        hint={last && t(wentBack ? 'taskReport.meterWentBack' : 'taskReport.lastMeter', last)}
        value={report.hourMeter}
        onChange={(hourMeter) => edit(() => ({ hourMeter }))}
      />
      <FieldInput
        field={machineFields.finalState}
        value={report.finalState}
        onChange={(chosen) =>
          edit(() => ({ finalState: finalStates.find((state) => state === chosen) }))
        }
      />
    </>
  );
}

export function OwnFields({
  type,
  report,
  edit,
}: EditingProps & { type: OrderType }): ReactElement {
  const t = useT();
  const today = useToday();
  const downtime = downtimeMinutesOf(report);
  return (
    <>
      {taskTypes[type].fields.map((field) => {
        const warning = warningOf(type, report, field.key, today);
        return (
          <FieldInput
            key={field.key}
            field={field}
            warning={warning ? t(`taskReport.advice.${warning}`) : undefined}
            value={report.fields[field.key]}
            onChange={(value) =>
              edit(({ fields }) => ({ fields: { ...fields, [field.key]: value } }))
            }
          />
        );
      })}
      {downtime !== null && (
        <FactRow label={t('task.downtime')} value={durationText(downtime, t)} />
      )}
      {taskTypes[type].lists.map((list) => (
        <ListInput
          key={list.key}
          list={list}
          entries={report.lists[list.key] ?? []}
          onChange={(entries) =>
            edit(({ lists }) => ({ lists: { ...lists, [list.key]: entries } }))
          }
        />
      ))}
    </>
  );
}
