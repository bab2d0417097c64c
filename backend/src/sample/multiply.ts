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
type TableName = (typeof TABLES)[number][0];

interface Original {
  rows: Record<TableName, Row[]>;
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
    select jsonb_build_object(${sql.join(tables, sql`, `)}) as rows,
      o.status not in ('settled', 'cancelled') as "isOpen", o.created_at as "createdAt",
      json_build_object('machineId', e.id, 'serialNo', e.serial_no, 'model', e.model,
        'customerId', c.id, 'customerName', c.name, 'engineerId', u.id, 'engineerName', u.name,
        'token', o.tracking_token) as names
    from work_orders o join equipment e on e.id = o.equipment_id
      join customers c on c.id = o.customer_id left join users u on u.id = o.assignee_id
    where o.follow_up_of_id is null order by o.created_at`);
}

/** A whole JSON string, which may be a name, an id, a date or time, or a document number. */
const JSON_STRING = /"((?:[^"\\]|\\.)*)"/;
const DATE_OR_TIME = /^\d{4}-\d\d-\d\d(T|$)/;
const DOCUMENT_NUMBER = /^[A-Z]{2}-\d{8}-\d+$/;

/** An original cut up once, so that a copy only has to fill in its gaps. */
function patternOf({ rows, ...original }: Original) {
  const ids = Object.values(rows).flatMap((some) => some.map(({ id }) => id));
  const named = new Set([...ids, ...Object.values(original.names)]);
  const gaps = new Set<string>();
  const tables = TABLES.map(([table]) => {
    // The text that stays is at even places, and the values to swap are between.
    const pieces = [''];
    for (const [at, piece] of JSON.stringify(rows[table]).split(JSON_STRING).entries()) {
      const isString = at % 2 === 1;
      const isGap = named.has(piece) || DATE_OR_TIME.test(piece) || DOCUMENT_NUMBER.test(piece);
      if (isString && isGap) {
        gaps.add(piece);
        pieces.push(piece, '');
      } else pieces[pieces.length - 1] += isString ? `"${piece}"` : piece;
    }
    return { table, pieces };
  });
  return { ...original, gaps, tables };
}

type Pattern = ReturnType<typeof patternOf>;

/** Makes each table's rows as the members of a JSON array. */
function copier(fleet: Fleet, lastNumbers: Map<string, number>, random: Random) {
  const derived: Partial<Record<TableName, (row: Row) => Row>> = {
    work_orders(order) {
      const contactPhone =
        order.source === 'qr'
          ? `137${random.between(10_000_000, 99_999_999)}`
          : order.contact_phone;
      const worded = { ...order, contactName: order.contact_name, contactPhone };
      return { contact_phone: contactPhone, search: searchWordsOf(worded as OrderRow) };
    },
    records({ snapshot }) {
      const { contentHash, search } = recordRowOf(snapshot as Snapshot);
      return { content_hash: contentHash, search };
    },
  };

  return ({ gaps, tables, names, createdAt }: Pattern, daysBack: number): string[] => {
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
    const day = calendarDateAt(new Date(Date.parse(createdAt) - daysBack * DAY), SAMPLE_TIME_ZONE);
    function replacementOf(value: string): string {
      if (DATE_OR_TIME.test(value)) {
        const moved = new Date(Date.parse(value.slice(0, 10)) - daysBack * DAY);
        return moved.toISOString().slice(0, 10) + value.slice(10);
      }
      if (!DOCUMENT_NUMBER.test(value)) return newId();
      const series = `${value.slice(0, 2)}-${day.replaceAll('-', '')}`;
      const last = (lastNumbers.get(series) ?? 0) + 1;
      lastNumbers.set(series, last);
      return `${series}-${String(last).padStart(3, '0')}`;
    }
    for (const value of gaps) if (!swaps.has(value)) swaps.set(value, replacementOf(value));

    return tables.map(({ table, pieces }) => {
      const json = pieces.map((piece, at) => (at % 2 ? `"${swaps.get(piece)}"` : piece)).join('');
      const derive = derived[table];
      if (!derive) return json.slice(1, -1);
      const rows = JSON.parse(json) as Row[];
      return rows.map((row) => JSON.stringify(Object.assign(row, derive(row)))).join();
    });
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
  for (const line of originals.flatMap(({ rows }) => rows.cost_lines)) line.part_request_id = null;
  const [open, closed] = [true, false].map((wanted) =>
    originals.filter(({ isOpen }) => isOpen === wanted).map(patternOf)
  );
  const lastNumbers = new Map(
    (await ctx.db.select().from(counters)).map(({ series, last }) => [series, last])
  );
  const columnsOf = new Map(
    (await dataTables(ctx.db)).map(({ name, columns }) => [name, sql.raw(columns)])
  );
  const copy = copier(fleet, lastNumbers, random);

  function copyAt(index: number): string[] {
    const isOpen = index >= count * 0.99;
    const original = random.pick((isOpen ? open : closed) ?? []);
    const age = Math.floor((Date.now() - Date.parse(original.createdAt)) / DAY);
    const wantedAge = 5 + Math.floor((1 - index / count) * YEARS_OF_HISTORY * 365);
    return copy(original, isOpen ? random.between(0, 10) : wantedAge - age);
  }

  const save = (copies: string[][]): Promise<void> =>
    ctx.transaction(async () => {
      for (const [at, [name]] of TABLES.entries()) {
        const [table, columns] = [sql.identifier(name), columnsOf.get(name)];
        const json = `[${copies.flatMap((tables) => tables[at] || []).join()}]`;
        await ctx.db.execute(sql`insert into ${table} (${columns})
          select ${columns} from json_populate_recordset(null::${table}, ${json})`);
      }
    });

  // Earlier batches are saved while the next is being made.
  const saving: Promise<void>[] = [];
  for (let start = 0; start < count; start += BATCH) {
    const size = Math.min(BATCH, count - start);
    const copies: string[][] = [];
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
