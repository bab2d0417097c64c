import {
  BUILT_IN_CHECKLIST,
  orderTypes,
  type Checklist,
  type checklistRoutes,
  type RouteBody,
  type RouteReply,
} from '@after-sales/contract';
import { builtInChecklist } from '@after-sales/rules';
import { and, eq, isNull, max, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { insertOnce, ownedRow } from '../../core/database/owned-rows';
import { prepared } from '../../core/database/prepared';
import { takeTurn } from '../../core/database/turns';
import { found } from '../../core/errors';
import { equipment } from '../equipment/tables';
import { orderEvents, type OrderRow } from '../orders/tables';
import { checklists } from './tables';

const MODELS_OFFERED = 2000;

const { id, type, model, version, groups } = checklists;
const columns = { id, type, model, version, groups };

export async function listChecklists(
  ctx: Context,
  { orgId }: Actor
): Promise<RouteReply<typeof checklistRoutes.list>> {
  const published = await ctx.db
    .select(columns)
    .from(checklists)
    .where(and(eq(checklists.orgId, orgId), isNull(checklists.withdrawnAt)))
    .orderBy(sql`${model} nulls first`);
  const models = await ctx.db
    .selectDistinct({ name: equipment.model })
    .from(equipment)
    .where(eq(equipment.orgId, orgId))
    .orderBy(equipment.model)
    .limit(MODELS_OFFERED);
  const items = orderTypes.flatMap((orderType) => {
    const own = published.filter((checklist) => checklist.type === orderType);
    return own[0]?.model === null ? own : [builtInChecklist(orderType), ...own];
  });
  return { items, models: models.map(({ name }) => name) };
}

const findById = (ctx: Context, owner: { orgId: string }, checklistId: string) =>
  ctx.db
    .select(columns)
    .from(checklists)
    .where(ownedRow(checklists, owner, checklistId));

export function publishChecklist(
  ctx: Context,
  actor: Actor,
  input: RouteBody<typeof checklistRoutes.publish>
): Promise<Checklist> {
  const { orgId } = actor;
  return ctx.transaction(async () => {
    await takeTurn(ctx, `checklists ${orgId}`);
    const [earlier] = input.id ? await findById(ctx, actor, input.id) : [];
    if (earlier) return earlier;

    const series = and(
      eq(checklists.orgId, orgId),
      eq(type, input.type),
      sql`lower(coalesce(${model}, '')) = lower(${input.model ?? ''})`
    );
    const now = ctx.now().toISOString();
    const [latest] = await ctx.db
      .select({ version: max(version) })
      .from(checklists)
      .where(series);
    await ctx.db
      .update(checklists)
      .set({ withdrawnAt: now })
      .where(and(series, isNull(checklists.withdrawnAt)));
    const next = { ...input, orgId, version: (latest?.version ?? 0) + 1, publishedAt: now };
    const saved = await insertOnce(ctx, checklists, next);
    return found(await findById(ctx, actor, saved.id));
  });
}

export async function withdrawChecklist(ctx: Context, actor: Actor, checklistId: string) {
  found(
    await ctx.db
      .update(checklists)
      .set({ withdrawnAt: sql`coalesce(${checklists.withdrawnAt}, ${ctx.now().toISOString()})` })
      .where(ownedRow(checklists, actor, checklistId))
      .returning({ id })
  );
}

const findInForce = prepared((db) => {
  const startedAt = sql`(select min(${orderEvents.effectiveAt}) from ${orderEvents}
    where ${orderEvents.workOrderId} = ${sql.placeholder('id')} and ${orderEvents.kind} = 'check_in')`;
  return db
    .select(columns)
    .from(checklists)
    .where(
      sql`${checklists.orgId} = ${sql.placeholder('orgId')} and ${type} = ${sql.placeholder('type')}
        and (${model} is null or lower(${model}) = (select lower(${equipment.model})
          from ${equipment} where ${equipment.id} = ${sql.placeholder('equipmentId')}))
        and coalesce(tstzrange(${checklists.publishedAt}, greatest(${checklists.publishedAt},
          coalesce(${checklists.withdrawnAt}, 'infinity'))) @> ${startedAt},
          ${checklists.withdrawnAt} is null)`
    )
    .orderBy(sql`${model} nulls last`)
    .limit(1);
});

/**
 * The version that the order's report was begun on, which a phone may have held offline while
 * another was published. With no report yet: the one in force at the first check-in, or now.
 */
export async function checklistFor(
  ctx: Context,
  order: Pick<OrderRow, 'id' | 'orgId' | 'type' | 'equipmentId'>,
  begunOn: string | undefined
): Promise<Checklist> {
  if (begunOn === BUILT_IN_CHECKLIST) return builtInChecklist(order.type);
  const [begun] = begunOn ? await findById(ctx, order, begunOn) : [];
  if (begun?.type === order.type) return begun;
  const [inForce] = await findInForce(ctx.db, order);
  return inForce ?? builtInChecklist(order.type);
}
