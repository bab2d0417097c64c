// A large history cannot be worked through in reasonable time, so the stories are copied instead:
// each copy gets new ids, numbers and dates, another machine and engineer, and its own record hash.
import type { Snapshot } from '@after-sales/contract';
import { calendarDateAt } from '@after-sales/rules';
import { sql } from 'drizzle-orm';
import { dataTables } from '../backup/format';
import type { Context } from '../core/context';
import { newId, randomToken } from '../core/tokens';
import { searchWordsOf } from '../modules/orders/service';
import { counters, type OrderRow } from '../modules/orders/tables';
import { recordRowOf } from '../modules/records/service';
import { SAMPLE_TIME_ZONE } from './company';
import type { Fleet } from './fleet';
import type { Random } from './random';

const DAY = 86_400_000;
const YEARS_OF_HISTORY = 5;
const BATCH = 500;

/** In an order that satisfies their references and triggers, with the column that names the order. */
const TABLES = [
  ['work_orders', 'id'],
  ['order_events', 'work_order_id'],
  ['ratings', 'work_order_id'],
  ['task_reports', 'work_order_id'],
  ['cost_lines', 'work_order_id'],
  ['statements', 'work_order_id'],
  ['records', 'id'],
  ['record_annexes', 'work_order_id'],
] as const;

type Row = Record<string, unknown>;
type Rows = Record<(typeof TABLES)[number][0], Row[]>;

interface Original {
  json: string;
  isOpen: boolean;
  createdAt: string;
  /** Text to swap in a copy. */
  names: Record<
    | 'machineId'
    | 'serialNo'
    | 'model'
    | 'customerId'
    | 'customerName'
    | 'engineerId'
    | 'engineerName'
    | 'token',
    string | null
  >;
}

function readOriginals(ctx: Context): Promise<Original[]> {
  const tables = TABLES.map(([table, column]) =>
    sql.raw(
      `'${table}', (select coalesce(jsonb_agg(t), '[]') from ${table} t where ${column} = o.id)`
    )
  );
  return ctx.db.execute<Original & Row>(sql`
    select jsonb_build_object(${sql.join(tables, sql`, `)})::text as json,
      o.status not in ('settled', 'cancelled') as "isOpen", o.created_at as "createdAt",
      json_build_object('machineId', e.id, 'serialNo', e.serial_no, 'model', e.model,
        'customerId', c.id, 'customerName', c.name, 'engineerId', u.id, 'engineerName', u.name,
        'token', o.tracking_token) as names
    from work_orders o join equipment e on e.id = o.equipment_id
      join customers c on c.id = o.customer_id left join users u on u.id = o.assignee_id
    where o.follow_up_of_id is null order by o.created_at`);
}

/** Swaps whole JSON strings: a name, an id, a date or time, or a document number. */
const SWAPPED = /"(?:(\d{4}-\d\d-\d\d)(T[^"]*)?|([A-Z]{2})-\d{8}-\d+|(?:[^"\\]|\\.)*)"/g;

function copier(fleet: Fleet, lastNumbers: Map<string, number>, random: Random) {
  return ({ json, names, createdAt }: Original, daysBack: number): Rows => {
    const [machine, engineer] = [random.skewed(fleet.machines), random.pick(fleet.engineers)];
    const swaps = new Map<string | null, string>([
      [names.machineId, machine.id],
      [names.serialNo, machine.serialNo],
      [names.model, machine.model],
      [names.customerId, machine.customerId],
      [names.customerName, machine.customerName],
      [names.engineerId, engineer.id],
      [names.engineerName, engineer.name],
      [names.token, randomToken()],
    ]);
    for (const rows of Object.values(JSON.parse(json) as Rows)) {
      for (const { id } of rows) if (typeof id === 'string') swaps.set(id, newId());
    }
    const day = calendarDateAt(new Date(Date.parse(createdAt) - daysBack * DAY), SAMPLE_TIME_ZONE);
    const text = json.replace(SWAPPED, (quoted, date?: string, time?: string, prefix?: string) => {
      const value = quoted.slice(1, -1);
      if (date)
        return `"${new Date(Date.parse(date) - daysBack * DAY).toISOString().slice(0, 10)}${time ?? ''}"`;
      if (prefix && !swaps.has(value)) {
        const series = `${prefix}-${day.replaceAll('-', '')}`;
        const last = (lastNumbers.get(series) ?? 0) + 1;
        lastNumbers.set(series, last);
        swaps.set(value, `${series}-${String(last).padStart(3, '0')}`);
      }
      return swaps.has(value) ? `"${swaps.get(value)}"` : quoted;
    });

    const rows = JSON.parse(text) as Rows;
    for (const order of rows.work_orders) {
      if (order.source === 'qr')
        order.contact_phone = `137${random.between(10_000_000, 99_999_999)}`;
      const { contact_name: contactName, contact_phone: contactPhone } = order;
      order.search = searchWordsOf({ ...order, contactName, contactPhone } as OrderRow);
    }
    for (const line of rows.cost_lines) line.part_request_id = null;
    for (const record of rows.records) {
      const { contentHash, search } = recordRowOf(record.snapshot as Snapshot);
      Object.assign(record, { content_hash: contentHash, search });
    }
    return rows;
  };
}

/** Adds copies of the existing orders over five years. One in a hundred is still open. */
export async function multiplyOrders(
  ctx: Context,
  orgId: string,
  count: number,
  fleet: Fleet,
  random: Random
): Promise<void> {
  const originals = await readOriginals(ctx);
  const [open, closed] = [true, false].map((wanted) =>
    originals.filter(({ isOpen }) => isOpen === wanted)
  );
  const lastNumbers = new Map(
    (await ctx.db.select().from(counters)).map(({ series, last }) => [series, last])
  );
  const columnsOf = new Map(
    (await dataTables(ctx.db)).map(({ name, columns }) => [name, sql.raw(columns)])
  );
  const copy = copier(fleet, lastNumbers, random);

  function copyAt(index: number): Rows {
    const isOpen = index >= count * 0.99;
    const original = random.pick((isOpen ? open : closed) ?? []);
    const age = Math.floor((Date.now() - Date.parse(original.createdAt)) / DAY);
    const wantedAge = 5 + Math.floor((1 - index / count) * YEARS_OF_HISTORY * 365);
    return copy(original, isOpen ? random.between(0, 10) : wantedAge - age);
  }

  const save = (copies: Rows[]): Promise<void> =>
    ctx.transaction(async () => {
      for (const [name] of TABLES) {
        const [table, columns] = [sql.identifier(name), columnsOf.get(name)];
        const json = JSON.stringify(copies.flatMap((rows) => rows[name]));
        await ctx.db.execute(sql`insert into ${table} (${columns})
          select ${columns} from json_populate_recordset(null::${table}, ${json})`);
      }
    });

  // Earlier batches are saved while the next is being made.
  const saving: Promise<void>[] = [];
  for (let start = 0; start < count; start += BATCH) {
    const size = Math.min(BATCH, count - start);
    const copies: Rows[] = [];
    for (let offset = 0; offset < size; offset++) {
      copies.push(copyAt(start + offset));
      if (offset % 25 === 0) await new Promise(setImmediate);
    }
    saving.push(save(copies));
    if (saving.length > 2) await saving.shift();
  }
  await Promise.all(saving);

  await ctx.db
    .insert(counters)
    .values([...lastNumbers].map(([series, last]) => ({ orgId, series, last })))
    .onConflictDoUpdate({
      target: [counters.orgId, counters.series],
      set: { last: sql`excluded.last` },
    });
}
