import type {
  Page,
  RouteBody,
  RouteQuery,
  StockMove,
  StockReason,
  stockRoutes,
} from '@after-sales/contract';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { filterBy } from '../../core/database/filters';
import { keyset } from '../../core/database/keyset';
import { ownedRow } from '../../core/database/owned-rows';
import { found, invalidField, Refusal } from '../../core/errors';
import { newId } from '../../core/tokens';
import { numberOfOrder } from '../orders/service';
import { users } from '../users/tables';
import { announceStockChange, noticeOfLowStock, type LowPart } from './notices';
import { ofPartNamed } from './search';
import { partRequests, parts, stockMoves } from './tables';

export type StockActor = Pick<Actor, 'id' | 'orgId'>;

interface NewMove {
  id?: string;
  partId: string;
  delta: number;
  reason: StockReason;
  note?: string | null;
  refId?: string;
  /** By default the part's price now. */
  unitPrice?: string | null;
}

type MovedPart = LowPart & { unitPrice: string; becameLow: boolean };

/**
 * The only way that stock changes. Takes at most one move per part, and makes all or none: the
 * update locks each part and only then checks what is left.
 */
export function moveStock(ctx: Context, actor: StockActor, moves: NewMove[]): Promise<MovedPart[]> {
  const incoming = JSON.stringify(moves.map((move) => ({ ...move, id: move.id ?? newId() })));
  return ctx.transaction(async () => {
    const moved = await ctx.db.execute<MovedPart & Record<string, unknown>>(sql`
      with moved as (
        update ${parts} part set stock = part.stock + move.delta
        from json_to_recordset(${incoming}::json) as move(id uuid, "partId" uuid, delta integer,
          reason text, note text, "refId" uuid, "unitPrice" numeric)
        where part.id = move."partId" and part.org_id = ${actor.orgId}
          and part.stock + move.delta >= 0
        returning move.*, part.code, part.name, part.stock, part.min_stock, part.low, part.unit_price
      ), written as (
        insert into ${stockMoves}
          (id, org_id, part_id, delta, stock_after, unit_price, reason, note, ref_id, user_id, at)
        select id, ${actor.orgId}, "partId", delta, stock, coalesce("unitPrice", unit_price),
          reason, note, "refId", ${actor.id}, ${ctx.now().toISOString()} from moved
      )
      select "partId" as id, code, name, stock, min_stock as "minStock", unit_price as "unitPrice",
        low and stock - delta > min_stock as "becameLow" from moved order by code`);
    if (moved.length < moves.length) throw new Refusal('insufficient_stock');
    const becameLow = moved.filter((part) => part.becameLow);
    await noticeOfLowStock(ctx, actor.orgId, becameLow);
    announceStockChange(ctx, actor.orgId);
    return moved;
  });
}

export function lockPart(ctx: Context, owner: { orgId: string }, id: string) {
  return ctx.db
    .select({ low: parts.low })
    .from(parts)
    .where(ownedRow(parts, owner, id))
    .for('no key update');
}

/** Whether a move's client id was sent before. Ask under a lock that the first sending held. */
export async function wasMoved(
  ctx: Context,
  { id, partId, reason, refId }: Omit<NewMove, 'delta'>
): Promise<boolean> {
  if (!id) return false;
  const [earlier] = await ctx.db.select().from(stockMoves).where(eq(stockMoves.id, id));
  if (!earlier) return false;
  const same = earlier.partId === partId && earlier.reason === reason;
  if (!same || earlier.refId !== (refId ?? null)) throw new Refusal('id_taken');
  return true;
}

function selectMoves(ctx: Context) {
  return ctx.db
    .select({
      ...getTableColumns(stockMoves),
      userName: users.name,
      workOrderId: partRequests.workOrderId,
      orderNumber: numberOfOrder(partRequests.workOrderId),
      sortKey: sql<string>`${stockMoves.sequence}::text`,
    })
    .from(stockMoves)
    .innerJoin(users, eq(users.id, stockMoves.userId))
    .leftJoin(partRequests, eq(partRequests.id, stockMoves.refId));
}

export async function listMoves(
  ctx: Context,
  actor: Actor,
  query: RouteQuery<typeof stockRoutes.moves>
): Promise<Page<StockMove>> {
  const page = keyset(query, stockMoves.id, { at: stockMoves.sequence });
  const rows = await selectMoves(ctx)
    .where(
      and(
        eq(stockMoves.orgId, actor.orgId),
        filterBy(stockMoves.partId, query.partId),
        await ofPartNamed(ctx, actor, stockMoves.partId, query.q),
        page.after
      )
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows);
}

export function receiveOrAdjust(
  ctx: Context,
  actor: Actor,
  input: RouteBody<typeof stockRoutes.move>
): Promise<StockMove> {
  return ctx.transaction(async () => {
    const [part] = await lockPart(ctx, actor, input.partId);
    if (!part) throw invalidField('partId', 'validation.unknown');
    const id = input.id ?? newId();
    if (!(await wasMoved(ctx, input))) await moveStock(ctx, actor, [{ ...input, id }]);
    return found(await selectMoves(ctx).where(eq(stockMoves.id, id)));
  });
}
