import { sql } from 'drizzle-orm';
import type { Context } from '../core/context';

/** Gives each copied parts line its request, and a receipt and an issue that leave stock as it is. */
export async function addStockHistory({ db }: Pick<Context, 'db'>): Promise<void> {
  await db.execute(sql`
    with storekeeper as (select id from users where role = 'storekeeper' limit 1),
    requests as (
      insert into part_requests (id, org_id, part_id, work_order_id, requester_id, quantity,
        unit_price, status, decided_by, at, issued_at)
      select id, org_id, part_id, work_order_id, coalesce(engineer_id, created_by), quantity,
        unit_price, 'issued', (table storekeeper), created_at, created_at
      from cost_lines where part_id is not null and part_request_id is null and quantity > 0
      returning *
    )
    insert into stock_moves (id, org_id, part_id, delta, stock_after, unit_price, reason, ref_id,
      user_id, at)
    select gen_random_uuid(), r.org_id, r.part_id, move.delta, p.stock + greatest(move.delta, 0),
      r.unit_price, move.reason, move.ref_id, r.decided_by, r.at
    from requests r join parts p on p.id = r.part_id, lateral (
      values (r.quantity, 'receive', null), (-r.quantity, 'issue', r.id)
    ) move(delta, reason, ref_id)
    order by r.at, r.id, move.delta desc`);
}
