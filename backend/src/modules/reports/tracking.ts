import type { Order, Organisation, Rating, reportRoutes, RouteBody } from '@after-sales/contract';
import { eq, or, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database/prepared';
import { found, Refusal } from '../../core/errors';
import { readOrder, takeStep, type OrderActor } from '../orders/service';
import { workOrders } from '../orders/tables';
import { organisations } from '../organisation/tables';
import { repairRequests, type RepairRequest } from './tables';

/** What a tracking link opens. */
export interface Tracked {
  organisation: Organisation;
  /** The link's holder, who sees the order as its customer does. */
  holder: OrderActor;
  order: Order;
  /** Set for a repeat report's link, which shows only this, the status and the planned date. */
  repeat: RepairRequest | null;
}

const token = sql.placeholder('token');

const selectLink = prepared((db) =>
  db
    .select({
      orderId: workOrders.id,
      customerId: workOrders.customerId,
      organisation: organisations,
      repeat: repairRequests,
    })
    .from(workOrders)
    .innerJoin(organisations, eq(organisations.id, workOrders.orgId))
    .leftJoin(repairRequests, eq(repairRequests.trackingToken, token))
    .where(
      or(
        eq(workOrders.trackingToken, token),
        sql`${workOrders.id} = (select work_order_id from ${repairRequests} joined
          where joined.tracking_token = ${token})`
      )
    )
);

export async function findTracked(ctx: Context, token: string): Promise<Tracked> {
  const { orderId, customerId, organisation, repeat } = found(await selectLink(ctx.db, { token }));
  const { id: orgId, timeZone } = organisation;
  const holder: OrderActor = { id: null, role: 'customer', name: '', orgId, timeZone, customerId };
  return { organisation, holder, repeat, order: await readOrder(ctx, holder, orderId) };
}

export async function rateByLink(
  ctx: Context,
  { holder, order, repeat }: Tracked,
  scores: RouteBody<typeof reportRoutes.rate>
): Promise<Rating> {
  if (repeat) throw new Refusal('forbidden');
  const { rating } = await ctx.writeThenRead(
    () => takeStep(ctx, holder, order.id, { kind: 'rated', ...scores }),
    () => readOrder(ctx, holder, order.id)
  );
  if (!rating) throw new Error('The rating was not stored');
  return rating;
}
