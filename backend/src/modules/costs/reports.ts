import {
  ageBands,
  type CostReport,
  type CostReportKind,
  type CostReportQuery,
} from '@after-sales/contract';
import { costLineTitle, type MessageKey, type Translate } from '@after-sales/locales';
import { sql, type SQL } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { Actor, Context } from '../../core/context';
import { found } from '../../core/errors';
import { readAhead, sendSpreadsheet, type SheetColumn } from '../../core/spreadsheets';
import {
  NO_MACHINE,
  sourcesOf,
  type ChargeRow,
  type Source,
  type UnsettledRow,
} from './report-rows';

const LISTED_GROUPS = 500;
/** Small enough that the embedded database's one connection is soon free for others. */
const PAGE_ROWS = 250;

const isInGroup = (source: Source, group: string | undefined): SQL =>
  sql`${source.amount} is not null ${group ? sql`and (${source.group})::text = ${group}` : sql``}`;

const groupNames: Record<CostReportKind, SQL> = {
  customers: sql`(select name from customers where id = key::uuid)`,
  reimbursements: sql`(select name from users where id = key::uuid)`,
  warranty: sql`key`,
  unsettled: sql`key`,
};

export async function summariseReport(
  ctx: Context,
  actor: Actor,
  query: CostReportQuery,
  t: Translate
): Promise<CostReport> {
  const { kind } = query;
  const parts = sourcesOf(actor, ctx.now(), query).map(
    (
      source
    ) => sql`select ${source.group} as key, ${source.orderId} as order_id, ${source.amount} as amount
      from ${source.table} ${source.alias} ${source.joins}
      where ${source.where} and ${isInGroup(source, query.group)}`
  );
  const rows = await ctx.db.execute<CostReport['groups'][number] & Omit<CostReport, 'groups'>>(sql`
    select *, ${groupNames[kind]} as label from (
      select key::text, count(distinct order_id) as orders, sum(amount) as amount,
        sum(sum(amount)) over () as total, count(*) over () as "groupCount"
      from (${sql.join(parts, sql` union all `)}) charges
      group by charges.key order by 3 desc, 1 limit ${LISTED_GROUPS}) largest
    order by amount desc, key`);
  const groups =
    kind === 'unsettled'
      ? ageBands.flatMap((band) =>
          rows
            .filter(({ key }) => key === band)
            .map((row) => ({
              ...row,
              label: t('costReport.ageBand', { band: band.replace('-', '–') }),
            }))
        )
      : rows.map((row) =>
          row.key === NO_MACHINE ? { ...row, label: t('costReport.noMachine') } : row
        );
  return { groups, total: rows[0]?.total ?? '0.00', groupCount: rows[0]?.groupCount ?? 0 };
}

type Position = [at: string, id: string];
type PageOf<Row> = { items: Row[]; nextCursor: Position | null };

/** The page's end is found apart from its rows, which may all be filtered out. */
async function readPage<Row>(
  ctx: Context,
  actor: Actor,
  source: Source,
  group: string | undefined,
  after: Position | undefined
): Promise<PageOf<Row>> {
  const { table, alias, at } = source;
  const position = sql`${at}, ${alias}.id`;
  // One JSON value costs the embedded database far less to send than as many separate rows.
  return found(
    await ctx.db.execute<PageOf<Row>>(sql`
      with page as materialized (
        select *, (${at} at time zone ${actor.timeZone})::date::text as day from ${table} ${alias}
        where ${source.where} ${after ? sql`and (${position}) > (${after[0]}, ${after[1]})` : sql``}
        order by ${position} limit ${PAGE_ROWS})
      select
        (select json_build_array(${position}) from page ${alias}
          order by ${at} desc, ${alias}.id desc limit 1) as "nextCursor",
        (select coalesce(json_agg(exported), '[]') from (
          select ${source.details}, ${source.amount}::text as amount, ${alias}.day as date
          from page ${alias} ${source.joins} ${source.detailJoins}
          where ${isInGroup(source, group)} order by ${position}, 1) exported) as items`)
  );
}

async function* pagesOf<Row>(
  ctx: Context,
  actor: Actor,
  query: CostReportQuery
): AsyncGenerator<Row[], void> {
  for (const source of sourcesOf(actor, ctx.now(), query)) {
    yield* readAhead((after?: Position) => readPage<Row>(ctx, actor, source, query.group, after));
  }
}

type ColumnOf<Row> = [
  heading: MessageKey,
  value: SheetColumn<Row>['value'],
  type?: SheetColumn<Row>['type'],
  width?: number,
];

const orderColumns: ColumnOf<ChargeRow | UnsettledRow>[] = [
  ['field.order', (row) => row.orderNumber, 'text', 19],
  ['field.customer', (row) => row.customer, 'text', 30],
  ['field.model', (row) => row.model],
  ['field.serialNo', (row) => row.serialNo],
  ['field.engineer', (row) => row.engineer],
];

function itemOf(row: ChargeRow, t: Translate): string {
  if (row.noteKind) return t(`costNote.${row.noteKind}`);
  const item = costLineTitle(row, t);
  return row.isReversal ? t('costReport.reversal', { item }) : item;
}

const chargeColumns = (t: Translate): ColumnOf<ChargeRow>[] => [
  ['cost.lineId', (row) => row.id, 'text', 38],
  ['field.date', (row) => row.date, 'date', 12],
  ['cost.document', (row) => row.document, 'text', 18],
  ...orderColumns,
  ['cost.category', (row) => t(`costCategory.${row.category}`), 'text', 10],
  ['cost.item', (row) => itemOf(row, t), 'text', 30],
  ['cost.note', (row) => row.note, 'text', 30],
  ['cost.quantity', (row) => row.quantity, 'number', 10],
  ['cost.unitPrice', (row) => row.unitPrice, 'money'],
  ['cost.amount', (row) => row.amount, 'money'],
];

const unsettledColumns: ColumnOf<UnsettledRow>[] = [
  ['cost.orderId', (row) => row.id, 'text', 38],
  ['cost.completed', (row) => row.date, 'date', 12],
  ['cost.ageDays', (row) => row.ageDays, 'number', 12],
  ...orderColumns,
  ['cost.pendingLines', (row) => row.pendingLines, 'number'],
  ['cost.customerPays', (row) => row.customerPays, 'money'],
  ['cost.amount', (row) => row.amount, 'money'],
];

export function sendReport(
  ctx: Context,
  actor: Actor,
  { format, ...query }: CostReportQuery & { format: 'xlsx' | 'csv' },
  t: Translate,
  reply: FastifyReply
): FastifyReply {
  const send = <Row>(columns: ColumnOf<Row>[]): FastifyReply =>
    sendSpreadsheet<Row>(reply, {
      format,
      fileName: [query.kind, query.from, query.to].filter(Boolean).join('_'),
      columns: [
        ...columns.map(([heading, value, type, width]) => ({
          heading: t(heading),
          value,
          type,
          width,
        })),
        { heading: t('cost.currency'), value: () => actor.currency, width: 10 },
      ],
      pages: pagesOf<Row>(ctx, actor, query),
    });
  return query.kind === 'unsettled' ? send(unsettledColumns) : send(chargeColumns(t));
}
