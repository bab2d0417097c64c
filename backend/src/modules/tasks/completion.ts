import type { TaskReport } from '@after-sales/contract';
import { translators } from '@after-sales/locales';
import {
  calendarDateAt,
  confirmedFaultTypeOf,
  dateChangesOf,
  fieldValue,
  managerRoles,
  namesCause,
  stopFindingsOf,
  taskTypes,
} from '@after-sales/rules';
import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { found } from '../../core/errors';
import { newId } from '../../core/tokens';
import { updateMachine } from '../equipment/service';
import { equipment } from '../equipment/tables';
import { saveFaultEntries } from '../fault-entries/service';
import { sendNotice } from '../notifications/service';
import { markChanged, stepTaken, type StepTaken } from '../orders/service';
import { getOrganisation } from '../organisation/service';
import { users } from '../users/tables';
import { conclude, visitsBefore } from './history';
import { reportOf, storeReport } from './reports';

interface Completion extends StepTaken {
  report: TaskReport;
  equipmentId: string;
}

const clipped = (text: string, length: number): string => [...text].slice(0, length).join('');

async function lockMachine(ctx: Context, id: string) {
  return found(
    await ctx.db.select().from(equipment).where(eq(equipment.id, id)).for('no key update')
  );
}

async function moveDates(ctx: Context, { actor, order, event, report, equipmentId }: Completion) {
  const { warrantyMonths } = await getOrganisation(ctx, order.orgId);
  const day = calendarDateAt(event.effectiveAt, actor.timeZone);
  const machine = await lockMachine(ctx, equipmentId);
  const changes = dateChangesOf(order.type, report, machine, { day, warrantyMonths });
  if (Object.keys(changes).length > 0) await updateMachine(ctx, order, equipmentId, changes);
}

async function tellOfStop(ctx: Context, { order, report, equipmentId }: Completion) {
  const findings = stopFindingsOf(report);
  if (findings.length === 0) return;
  const { serialNo } = await lockMachine(ctx, equipmentId);
  await sendNotice(
    ctx,
    { orgId: order.orgId, roles: managerRoles },
    {
      topic: 'orders',
      workOrderId: order.id,
      words: (t) => ({
        title: t('task.stopNotice', { number: order.number, serialNo }),
        body: findings.join('\n'),
      }),
    }
  );
}

async function draftFaultEntry(ctx: Context, { order, report, equipmentId }: Completion) {
  const { model, language } = found(
    await ctx.db
      .select({ model: equipment.model, language: users.language })
      .from(equipment)
      .innerJoin(users, eq(users.id, order.assigneeId ?? ''))
      .where(eq(equipment.id, equipmentId))
  );
  const chosen = (key: string): string[] =>
    taskTypes.repair.fields
      .flatMap((field) => (field.key === key ? field.options : []))
      .filter(({ value }) => value === report.fields[key])
      .map(({ label }) => translators[language](label));
  const written = (key: string): string[] => [fieldValue('repair', report, key) ?? []].flat();
  const values = {
    model,
    symptom: clipped(order.description, 1000),
    cause: [...written('diagnosis'), ...chosen('cause')].join('\n'),
    fix: order.resolution ?? '',
    tags: [...written('alarmCode').map((code) => clipped(code, 20)), ...chosen('subsystem')],
    draft: true,
  };
  const id = newId();
  await saveFaultEntries(ctx, order, [{ id, exists: false, values }]);
  return id;
}

async function learnFromRepair(ctx: Context, completion: Completion) {
  const { order, report } = completion;
  const faultType = confirmedFaultTypeOf(report) ?? order.faultType;
  const faultEntryId =
    order.faultEntryId ?? (namesCause(report) ? await draftFaultEntry(ctx, completion) : null);
  if (faultType === order.faultType && faultEntryId === order.faultEntryId) return;
  // The listeners after this one are handed the same row.
  Object.assign(order, await markChanged(ctx, order, { faultType, faultEntryId }));
}

/** The other types take effect through their stored report, which `machineFactsOf` reads. */
const effects = {
  installation: [moveDates],
  repair: [learnFromRepair],
  upgrade: [],
  maintenance: [moveDates],
  inspection: [moveDates, tellOfStop],
  testing: [],
  training: [],
  complaint: [],
};

export function finishReportsOnCompletion(ctx: Context): void {
  stepTaken.on(ctx, async (taken) => {
    const { step, order } = taken;
    if (step.kind !== 'completed') return;
    const [{ checklist, report }, earlier] = await Promise.all([
      reportOf(ctx, order.id, step.report),
      visitsBefore(ctx, order, { sameType: true }),
    ]);
    const conclusions = conclude(order, checklist, report, earlier);
    await storeReport(ctx, order.id, { report, conclusions });

    const { equipmentId } = order;
    if (order.outcome !== 'resolved' || !equipmentId) return;
    for (const effect of effects[order.type]) await effect(ctx, { ...taken, report, equipmentId });
  });
}
