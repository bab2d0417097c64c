import {
  SOON_DAYS,
  type Alert,
  type AlertFilter,
  type AlertGroup,
  type alertRoutes,
  type Page,
  type RouteBody,
  type RouteQuery,
} from '@after-sales/contract';
import { calendarDateAt, plusDays } from '@after-sales/rules';
import {
  and,
  between,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNull,
  lt,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { filterBy } from '../../core/database/filters';
import { keyset } from '../../core/database/keyset';
import { ownedRow } from '../../core/database/owned-rows';
import { found } from '../../core/errors';
import { customers } from '../customers/tables';
import { matchingMachines } from '../equipment/service';
import { equipment } from '../equipment/tables';
import { numberOfOrder } from '../orders/service';
import { alerts } from './tables';

function groupsOf(ctx: Context, { timeZone }: Actor): Record<AlertGroup, SQL> {
  const today = calendarDateAt(ctx.now(), timeZone);
  const horizon = plusDays(today, SOON_DAYS);
  return {
    overdue: lt(alerts.dueDate, today),
    soon: between(alerts.dueDate, today, horizon),
    later: gt(alerts.dueDate, horizon),
  };
}

function matching(ctx: Context, actor: Actor, filter: AlertFilter): SQL | undefined {
  const today = calendarDateAt(ctx.now(), actor.timeZone);
  const machines = and(
    matchingMachines(filter.q),
    filterBy(equipment.customerId, filter.customerId)
  );
  return and(
    eq(alerts.orgId, actor.orgId),
    filterBy(alerts.kind, filter.kind),
    filterBy(alerts.equipmentId, filter.equipmentId),
    filterBy(alerts.workOrderId, filter.workOrderId),
    filter.group && groupsOf(ctx, actor)[filter.group],
    filter.today ? or(eq(alerts.openedOn, today), eq(alerts.dueDate, today)) : undefined,
    machines &&
      inArray(
        alerts.equipmentId,
        ctx.db.select({ id: equipment.id }).from(equipment).where(machines)
      )
  );
}

function selectAlerts(ctx: Context, actor: Actor) {
  const { overdue, soon } = groupsOf(ctx, actor);
  return ctx.db
    .select({
      ...getTableColumns(alerts),
      group: sql<AlertGroup>`case when ${overdue} then 'overdue' when ${soon} then 'soon'
        else 'later' end`,
      serialNo: equipment.serialNo,
      model: equipment.model,
      customerName: customers.name,
      orderNumber: numberOfOrder(alerts.workOrderId),
      sortKey: sql<string>`${alerts.dueDate}::text`,
    })
    .from(alerts)
    .innerJoin(equipment, eq(equipment.id, alerts.equipmentId))
    .innerJoin(customers, eq(customers.id, equipment.customerId));
}

export async function listAlerts(
  ctx: Context,
  actor: Actor,
  query: RouteQuery<typeof alertRoutes.list>
): Promise<Page<Alert>> {
  const page = keyset(query, alerts.id, { dueDate: alerts.dueDate });
  const rows = await selectAlerts(ctx, actor)
    .where(and(matching(ctx, actor, query), filterBy(alerts.state, query.state), page.after))
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows);
}

const isOpen = eq(alerts.state, 'open');

export async function countAlerts(
  ctx: Context,
  actor: Actor,
  filter: AlertFilter
): Promise<Record<AlertGroup, number>> {
  const { overdue, soon, later } = groupsOf(ctx, actor);
  const count = (group: SQL) => sql<number>`count(*) filter (where ${group})`;
  return found(
    await ctx.db
      .select({ overdue: count(overdue), soon: count(soon), later: count(later) })
      .from(alerts)
      .where(and(matching(ctx, actor, filter), isOpen))
  );
}

export async function dismissAlerts(
  ctx: Context,
  actor: Actor,
  which: RouteBody<typeof alertRoutes.dismissMany>
): Promise<number> {
  const chosen =
    'ids' in which
      ? and(eq(alerts.orgId, actor.orgId), inArray(alerts.id, which.ids))
      : and(matching(ctx, actor, which.matching), isNull(alerts.workOrderId));
  const dismissed = ctx.db
    .$with('dismissed')
    .as(
      ctx.db
        .update(alerts)
        .set({ state: 'dismissed' })
        .where(and(chosen, isOpen))
        .returning({ id: alerts.id })
    );
  const counted = await ctx.db
    .with(dismissed)
    .select({ count: sql<number>`count(*)` })
    .from(dismissed);
  return found(counted).count;
}

export async function dismissAlert(ctx: Context, actor: Actor, id: string): Promise<Alert> {
  await dismissAlerts(ctx, actor, { ids: [id] });
  return found(await selectAlerts(ctx, actor).where(ownedRow(alerts, actor, id)));
}
