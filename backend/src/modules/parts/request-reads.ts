import type { Page, PartRequest, partRequestRoutes, RouteQuery } from '@after-sales/contract';
import { can } from '@after-sales/rules';
import { and, eq, getTableColumns, gt, or, sql, type SQL } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { filterBy } from '../../core/database/filters';
import { keyset } from '../../core/database/keyset';
import { ownedRow } from '../../core/database/owned-rows';
import { prepared } from '../../core/database/prepared';
import { found } from '../../core/errors';
import { numberOfOrder, visibleOrders } from '../orders/service';
import { workOrders } from '../orders/tables';
import { users } from '../users/tables';
import { ofPartNamed } from './search';
import { partRequests, parts } from './tables';

function selectRequests(ctx: Context) {
  return ctx.db
    .select({
      ...getTableColumns(partRequests),
      partCode: parts.code,
      partName: parts.name,
      unit: parts.unit,
      stock: parts.stock,
      orderNumber: numberOfOrder(partRequests.workOrderId),
      requesterName: users.name,
      sortKey: sql<string>`${partRequests.at}::text`,
    })
    .from(partRequests)
    .innerJoin(parts, eq(parts.id, partRequests.partId))
    .innerJoin(users, eq(users.id, partRequests.requesterId));
}

/** Engineers see their own requests, and on an order that they may see, everyone's. */
function visibleRequests(actor: Actor, ofOneOrder: boolean): SQL | undefined {
  if (can(actor.role, 'part.decide')) return undefined;
  const maySeeOrder = sql`exists (select from ${workOrders}
    where ${workOrders.id} = ${partRequests.workOrderId} and ${visibleOrders(actor)})`;
  return or(eq(partRequests.requesterId, actor.id), ofOneOrder ? maySeeOrder : undefined);
}

export async function listRequests(
  ctx: Context,
  actor: Actor,
  query: RouteQuery<typeof partRequestRoutes.list>
): Promise<Page<PartRequest>> {
  const page = keyset(query, partRequests.id, { at: partRequests.at });
  const rows = await selectRequests(ctx)
    .where(
      and(
        eq(partRequests.orgId, actor.orgId),
        visibleRequests(actor, query.workOrderId !== undefined),
        filterBy(partRequests.status, query.status),
        filterBy(partRequests.workOrderId, query.workOrderId),
        filterBy(partRequests.partId, query.partId),
        await ofPartNamed(ctx, actor, partRequests.partId, query.q),
        page.after
      )
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows);
}

export async function findRequest(
  ctx: Context,
  owner: { orgId: string },
  id: string
): Promise<PartRequest | undefined> {
  const [request] = await selectRequests(ctx).where(ownedRow(partRequests, owner, id));
  return request;
}

export async function getRequest(
  ctx: Context,
  owner: { orgId: string },
  id: string
): Promise<PartRequest> {
  return found(await selectRequests(ctx).where(ownedRow(partRequests, owner, id)));
}

const kept = sql<number>`sum(${partRequests.quantity} - ${partRequests.returnedQuantity})`;

const selectPartsUsed = prepared((db) =>
  db
    .select({ code: parts.code, name: parts.name, unit: parts.unit, quantity: kept })
    .from(partRequests)
    .innerJoin(parts, eq(parts.id, partRequests.partId))
    .where(
      and(eq(partRequests.workOrderId, sql.placeholder('id')), eq(partRequests.status, 'issued'))
    )
    .groupBy(parts.id)
    .having(gt(kept, 0))
    .orderBy(parts.code)
);

/** What was issued to an order and not returned, by part. */
export function partsUsedOn(
  ctx: Context,
  orderId: string
): Promise<{ code: string; name: string; unit: string; quantity: number }[]> {
  return selectPartsUsed(ctx.db, { id: orderId });
}
