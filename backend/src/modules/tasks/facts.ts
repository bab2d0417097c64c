import type { MachineFacts, TrainedOperator } from '@after-sales/contract';
import { fieldValue, hourMeterOf, isWithin, settingsOf, traineesOf } from '@after-sales/rules';
import { and, eq, inArray } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { getCustomer } from '../customers/service';
import { equipment } from '../equipment/tables';
import { visibleOrders } from '../orders/service';
import { workOrders } from '../orders/tables';
import { completedVisits, sourceOf, type CompletedVisit } from './history';

const MACHINE_VISITS_READ = 2000;
const TRAININGS_READ = 200;

/** Keeps the first of the items that share an identity. */
function firstOfEach<Item>(items: Item[], identityOf: (item: Item) => unknown[]): Item[] {
  const first = new Map<string, Item>();
  for (const item of items) {
    const identity = JSON.stringify(identityOf(item)).toLowerCase();
    if (!first.has(identity)) first.set(identity, item);
  }
  return [...first.values()];
}

function accuracyOf(visits: CompletedVisit[]): MachineFacts['accuracy'] {
  const readings = visits
    .filter(({ type }) => type === 'testing')
    .flatMap((visit) =>
      (visit.conclusions?.readings ?? []).map((reading) => ({ reading, source: sourceOf(visit) }))
    );
  return firstOfEach(readings, ({ reading }) => [reading.key, reading.unit]).map(
    ({ reading: { key, label, unit, min, max } }) => ({
      ...{ key, label, unit, min, max },
      points: readings
        .filter(({ reading }) => reading.key === key && reading.unit === unit)
        .map(({ reading: { value, min, max }, source }) => ({
          ...{ ...source, value, min, max },
          passed: isWithin(value, { min, max }),
        }))
        .reverse(),
    })
  );
}

/**
 * What the reports that the actor may see say about a machine. They are read in the order of their
 * completion, so one that arrives late cannot undo a newer one.
 */
export async function machineFactsOf(
  ctx: Context,
  actor: Actor,
  equipmentId: string
): Promise<MachineFacts> {
  const where = and(eq(workOrders.equipmentId, equipmentId), visibleOrders(actor));
  const visits = await completedVisits(ctx, where, MACHINE_VISITS_READ);
  const resolved = visits.filter(({ outcome }) => outcome === 'resolved');
  const settings = resolved.flatMap((visit) =>
    (visit.report ? settingsOf(visit.type, visit.report) : []).map((setting) => ({
      ...setting,
      ...sourceOf(visit),
    }))
  );
  const [hourMeter = null] = visits.flatMap((visit) => {
    const value = visit.report && hourMeterOf(visit.report);
    return value ? [{ ...sourceOf(visit), value }] : [];
  });
  return {
    // A machine has one controller and one of each kind of software, but many accessories.
    configuration: firstOfEach(settings, ({ item, name }) => [item, item === 'accessory' && name]),
    downtimeMinutes: resolved.reduce(
      (sum, { conclusions }) => sum + (conclusions?.downtimeMinutes ?? 0),
      0
    ),
    hourMeter,
    accuracy: accuracyOf(resolved),
  };
}

export async function trainedOperatorsOf(
  ctx: Context,
  actor: Actor,
  customerId: string
): Promise<TrainedOperator[]> {
  await getCustomer(ctx, actor, customerId);
  const where = and(
    eq(workOrders.customerId, customerId),
    eq(workOrders.type, 'training'),
    eq(workOrders.outcome, 'resolved'),
    visibleOrders(actor)
  );
  const trainings = await completedVisits(ctx, where, TRAININGS_READ);
  const machineIds = trainings.flatMap(({ equipmentId }) => equipmentId ?? []);
  const machines = await ctx.db
    .select({ id: equipment.id, model: equipment.model })
    .from(equipment)
    .where(inArray(equipment.id, machineIds));
  const attendances = trainings.flatMap((training) => {
    const { report, equipmentId } = training;
    if (!report) return [];
    const hours = fieldValue('training', report, 'hours');
    const model = machines.find(({ id }) => id === equipmentId)?.model ?? null;
    return traineesOf(report).map((trainee) => ({
      ...trainee,
      ...sourceOf(training),
      hours,
      model,
    }));
  });
  return firstOfEach(attendances, ({ name, model }) => [name, model]);
}
