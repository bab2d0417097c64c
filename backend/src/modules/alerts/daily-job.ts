import { alertKinds, type AlertKind, type AlertRules } from '@after-sales/contract';
import { calendarDateAt, managerRoles, plusDays } from '@after-sales/rules';
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { takeTurn } from '../../core/database/turns';
import { oncePer } from '../../core/jobs';
import { customers } from '../customers/tables';
import { equipment } from '../equipment/tables';
import { sendNotice } from '../notifications/service';
import { OPEN_STATUSES, workOrders } from '../orders/tables';
import { getOrganisation, listOrganisations } from '../organisation/service';
import { readRules } from './rules';
import { alerts } from './tables';

/** `nextServiceDate` for the row `machine`, so that no machine has to leave the database. */
const DUE_DATES: Record<AlertKind, SQL> = {
  warranty: sql`machine.warranty_end`,
  maintenance: sql`coalesce(machine.last_maintenance_date, machine.install_date)
    + machine.maintenance_interval_days`,
  inspection: sql`coalesce(machine.last_inspection_date, machine.install_date)
    + machine.inspection_interval_days`,
};

interface Scope {
  orgId: string;
  today: string;
  rules: AlertRules;
  /** By default, all the organisation's machines. */
  machineIds?: string[];
}

async function scopeOf(ctx: Context, orgId: string): Promise<Scope> {
  const { timeZone } = await getOrganisation(ctx, orgId);
  return { orgId, today: calendarDateAt(ctx.now(), timeZone), rules: await readRules(ctx, orgId) };
}

const MANY_MACHINES = 100;

/** After an import the planner's row counts are far too low, and a nested loop takes minutes. */
async function planForManyRows(ctx: Context, many = true): Promise<void> {
  await ctx.db.execute(sql`select set_config('enable_nestloop', ${String(!many)}, true)`);
}

const among = (column: SQL, ids: string[] | undefined): SQL =>
  ids ? sql`and ${column} = any(${sql.param(ids)})` : sql``;

/** Every machine and kind whose lead time has begun. */
function dueNow({ orgId, today, rules, machineIds }: Scope): SQL {
  const perKind = alertKinds.map(
    (kind) => sql`
      select machine.id as equipment_id, ${kind}::text as kind, ${DUE_DATES[kind]} as due_date
      from ${equipment} machine
      where machine.org_id = ${orgId} ${among(sql`machine.id`, machineIds)} and machine.active
        and machine.customer_id not in (select id from ${customers} where not active)
        and ${DUE_DATES[kind]} <= ${plusDays(today, rules[kind])}::date`
  );
  return sql`(${sql.join(perKind, sql` union all `)}) due`;
}

const sameKind = (alert: SQL): SQL =>
  sql`${alert}.equipment_id = due.equipment_id and ${alert}.kind = due.kind`;

/** An open alert follows its machine's date, keeping its planned order, or goes if none is due. */
async function correctOpenAlerts(ctx: Context, scope: Scope): Promise<void> {
  const isOpen = sql`alert.org_id = ${scope.orgId} and alert.state = 'open'
    ${among(sql`alert.equipment_id`, scope.machineIds)}`;
  await ctx.db.execute(sql`
    update ${alerts} alert set due_date = due.due_date from ${dueNow(scope)}
    where ${isOpen} and ${sameKind(sql`alert`)} and alert.due_date <> due.due_date
      and not exists (select from ${alerts} known where ${sameKind(sql`known`)}
        and known.due_date = due.due_date ${among(sql`known.equipment_id`, scope.machineIds)})`);
  await ctx.db.execute(sql`
    delete from ${alerts} alert where ${isOpen} and not exists (
      select from ${dueNow(scope)} where ${sameKind(sql`alert`)} and due.due_date = alert.due_date)`);
}

/** A cycle that is still due on the very date that was dealt with needs its alert back. */
function openAlerts(ctx: Context, scope: Scope): Promise<{ kind: AlertKind; count: number }[]> {
  const { orgId, today } = scope;
  return ctx.db.execute(sql`
    with planned as (
      select distinct on (equipment_id, type) equipment_id, type as kind, id from ${workOrders}
      where org_id = ${orgId} and status in ${OPEN_STATUSES}
        and type in ('maintenance', 'inspection')
      order by equipment_id, type, created_at
    ), opened as (
      insert into ${alerts}
        (id, org_id, equipment_id, kind, due_date, state, work_order_id, opened_on)
      select gen_random_uuid(), ${orgId}, due.equipment_id, due.kind, due.due_date, 'open',
        planned.id, ${today}
      from ${dueNow(scope)} left join planned on ${sameKind(sql`planned`)}
      where not exists (select from ${alerts} known where ${sameKind(sql`known`)}
        and known.due_date = due.due_date and (known.state <> 'acted' or known.kind = 'warranty'))
      order by due.equipment_id
      on conflict (equipment_id, kind, due_date) do update
        set state = 'open', work_order_id = excluded.work_order_id, opened_on = excluded.opened_on
      returning kind
    )
    select kind, count(*) as count from opened group by kind order by kind desc`);
}

/** Brings an organisation's alerts up to date and sends one digest. Returns how many opened. */
export function raiseAlerts(ctx: Context, orgId: string): Promise<number> {
  return ctx.transaction(async () => {
    await takeTurn(ctx, 'alerts');
    const scope = await scopeOf(ctx, orgId);
    await planForManyRows(ctx);
    await correctOpenAlerts(ctx, scope);
    const opened = await openAlerts(ctx, scope);
    const total = opened.reduce((sum, { count }) => sum + count, 0);
    const managers = { orgId, roles: managerRoles };
    ctx.live.publish(managers, { type: 'changed' });
    if (total === 0) return 0;
    await sendNotice(ctx, managers, {
      topic: 'alerts',
      words: (t) => ({
        title: t('alerts.digest', { count: total }),
        body: opened.map(({ kind, count }) => `${t(`alertKind.${kind}`)} ${count}`).join(' · '),
      }),
    });
    return total;
  });
}

/** Called often; each organisation is served at the first call of its own day. */
export async function raiseDailyAlerts(ctx: Context): Promise<void> {
  for (const { id, timeZone } of await listOrganisations(ctx)) {
    const today = calendarDateAt(ctx.now(), timeZone);
    // In one transaction, so that a run cut short by a crash does not use up the day.
    await ctx.transaction(() => oncePer(ctx, `alerts ${id}`, today, () => raiseAlerts(ctx, id)));
  }
}

export async function followMachineDates(
  ctx: Context,
  { orgId, ids }: { orgId: string; ids: string[] }
): Promise<void> {
  const hasAny = await ctx.db.execute(sql`select from ${alerts}
    where state = 'open' ${among(sql`equipment_id`, ids)} limit 1`);
  if (hasAny.length === 0) return;
  await planForManyRows(ctx, ids.length > MANY_MACHINES);
  await correctOpenAlerts(ctx, { ...(await scopeOf(ctx, orgId)), machineIds: ids });
  await planForManyRows(ctx, false);
}
