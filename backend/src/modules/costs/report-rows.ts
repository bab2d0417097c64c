import {
  ageBands,
  type CostLine,
  type CostReportKind,
  type CostReportQuery,
} from '@after-sales/contract';
import { calendarDateAt, plusDays, startOfCalendarDate } from '@after-sales/rules';
import { and, not, sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../../core/context';
import { UNSETTLED_STATUSES } from '../orders/tables';

interface OrderFacts {
  orderNumber: string;
  customer: string;
  model: string | null;
  serialNo: string | null;
  date: string;
  amount: string;
}

/** An approved line, or a credit or debit note, whose `document` is then its own number. */
export type ChargeRow = OrderFacts &
  Pick<CostLine, 'id' | 'category' | 'rate' | 'label' | 'returnOfId' | 'note'> & {
    noteKind: 'credit' | 'debit' | null;
    isReversal?: boolean;
    document: string | null;
    engineer: string | null;
    quantity: string;
    unitPrice: string;
  };

export type UnsettledRow = OrderFacts & {
  id: string;
  engineer: string | null;
  ageDays: number;
  pendingLines: number;
  customerPays: string;
};

/**
 * One kind of a report's rows. The summary groups them and the export pages through them, both
 * from this same description, so the two cannot disagree.
 */
export interface Source {
  /** The table that is dated and paged, and what it is called in the other parts. */
  table: SQL;
  alias: SQL;
  /** Conditions on that table alone. */
  where: SQL | undefined;
  at: SQL;
  /** What the amount and the group need. */
  joins: SQL;
  amount: SQL;
  orderId: SQL;
  group: SQL;
  /** What only the export needs. */
  detailJoins: SQL;
  details: SQL;
}

const { raw } = sql;

const ORDER_FACTS = `o.number as "orderNumber", c.name as customer, m.model, m.serial_no as "serialNo"`;
const FROZEN_FACTS = `s.order_number as "orderNumber", s.customer_name as customer, s.model,
  s.serial_no as "serialNo", s.details ->> 'engineerName' as engineer`;
// Rows travel as JSON, in which a decimal stays exact only as text.
const lineFacts = (id = 'l.id', sign = ''): string => `${id} as id, l.category, l.rate, l.label,
  l.return_of_id as "returnOfId", l.note, (${sign}l.quantity)::text as quantity,
  l.unit_price::text as "unitPrice"`;
const NOTE_FACTS = `n.id, n.category, n.kind as "noteKind", n.number as document, n.reason as note,
  sign(n.amount)::int::text as quantity, abs(n.amount)::text as "unitPrice"`;

/** A join by index. Left to choose, the planner scans the whole table again for every page. */
const lookUp = (table: string, alias: string, condition: string): string =>
  `left join lateral (select * from ${table} where ${condition} offset 0) ${alias} on true`;

const withMachine = lookUp('equipment', 'm', 'id = o.equipment_id');
const withCustomer = lookUp('customers', 'c', 'id = o.customer_id');
const withStatementOf = (alias: string): string =>
  lookUp('statements', 's', `work_order_id = ${alias}.work_order_id`);

/** An order's facts from its statement. The order itself is read only while it has none. */
const FACTS_OF_LINE = `left join lateral (
  select ${FROZEN_FACTS}, s.number as document from statements s
    where s.work_order_id = l.work_order_id
  union all
  select ${ORDER_FACTS}, (select name from users where id = o.assignee_id), null
    from work_orders o ${withMachine} ${withCustomer} where o.id = l.work_order_id
  limit 1) facts on true`;

const ENGINEER = 'coalesce(l.engineer_id, l.created_by)';
/** Stands for the model of an order without a machine. */
export const NO_MACHINE = '(none)';
const modelIn = (alias: string): SQL => raw(`coalesce(${alias}.model, '${NO_MACHINE}')`);

const statementLines: Source = {
  table: raw('statements'),
  alias: raw('s'),
  where: undefined,
  at: raw('s.issued_at'),
  joins: raw(
    lookUp(
      'cost_lines',
      'l',
      `work_order_id = s.work_order_id and status = 'approved' and payer = 'customer'`
    )
  ),
  amount: raw('l.amount'),
  orderId: raw('s.work_order_id'),
  group: raw('s.customer_id'),
  detailJoins: raw(''),
  details: raw(`${lineFacts()}, ${FROZEN_FACTS}, s.number as document`),
};

const notes = (payer: string, group: SQL): Source => ({
  table: raw('cost_notes'),
  alias: raw('n'),
  where: sql`n.payer = ${payer}`,
  at: raw('n.issued_at'),
  joins: raw(withStatementOf('n')),
  amount: raw('n.amount'),
  orderId: raw('n.work_order_id'),
  group,
  detailJoins: raw(''),
  details: raw(`${NOTE_FACTS}, ${FROZEN_FACTS}`),
});

/**
 * An approval stays in its period even if it is undone in a later one, which then has its reversal.
 * So a period that is over never changes, and no line is paid twice.
 */
function approvals(condition: string, group: SQL, isInPeriod: (at: SQL) => SQL): Source[] {
  const orderFacts = `facts."orderNumber", facts.customer, facts.model, facts."serialNo",
    facts.document, coalesce(u.name, facts.engineer) as engineer`;
  const standing: Source = {
    table: raw('cost_lines'),
    alias: raw('l'),
    where: raw(`l.status = 'approved' and ${condition}`),
    at: raw('l.decided_at'),
    joins: raw(FACTS_OF_LINE),
    amount: raw('l.amount'),
    orderId: raw('l.work_order_id'),
    group,
    detailJoins: raw(lookUp('users', 'u', 'id = l.engineer_id')),
    details: raw(`${lineFacts()}, ${orderFacts}`),
  };
  const undoneAt = raw('l.undone_at');
  const undoneLater: Source = {
    ...standing,
    table: raw('undone_approvals'),
    where: and(raw(condition), not(isInPeriod(undoneAt))),
    details: raw(`${lineFacts('l.line_id')}, ${orderFacts}`),
  };
  const reversals: Source = {
    ...undoneLater,
    where: and(raw(condition), not(isInPeriod(standing.at))),
    at: undoneAt,
    amount: raw('(-l.amount)'),
    details: raw(`${lineFacts('l.line_id', '-')}, ${orderFacts}, true as "isReversal"`),
  };
  return [reversals, standing, undoneLater];
}

function unsettledOrders({ timeZone }: Actor, now: Date): Source {
  const today = calendarDateAt(now, timeZone);
  const age = sql`${today}::date - (o.completed_at at time zone ${timeZone})::date`;
  const bands = [...ageBands]
    .reverse()
    .map((band) => sql`when ${age} >= ${parseInt(band)} then ${band}`);
  return {
    table: raw('work_orders'),
    alias: raw('o'),
    where: sql`o.status in ${UNSETTLED_STATUSES}`,
    at: raw('o.completed_at'),
    joins: raw(`left join lateral (select
      coalesce(sum(amount) filter (where status = 'approved'), 0.00) as total,
      coalesce(sum(amount) filter (where status = 'approved' and payer = 'customer'), 0.00) as due,
      count(*) filter (where status = 'pending') as pending
      from cost_lines where work_order_id = o.id) costs on true`),
    amount: raw('costs.total'),
    orderId: raw('o.id'),
    group: sql`case ${sql.join(bands, raw(' '))} else ${ageBands[0]} end`,
    detailJoins: raw(
      `${withMachine} ${withCustomer} ${lookUp('users', 'u', 'id = o.assignee_id')}`
    ),
    details: sql`o.id, ${raw(ORDER_FACTS)}, u.name as engineer, ${age} as "ageDays",
      costs.pending as "pendingLines", costs.due::text as "customerPays"`,
  };
}

/** The report's rows within its range of days, for the caller's organisation. */
export function sourcesOf(actor: Actor, now: Date, { kind, from, to }: CostReportQuery): Source[] {
  const startOf = (date: string): string => startOfCalendarDate(date, actor.timeZone);
  const isInPeriod = (at: SQL): SQL =>
    and(
      from ? sql`${at} >= ${startOf(from)}` : undefined,
      to ? sql`${at} < ${startOf(plusDays(to, 1))}` : undefined
    ) ?? sql`true`;
  const sources: Record<CostReportKind, () => Source[]> = {
    customers: () => [statementLines, notes('customer', raw('s.customer_id'))],
    reimbursements: () => approvals('l.paid_by_engineer', raw(ENGINEER), isInPeriod),
    warranty: () => [
      ...approvals(`l.payer = 'warranty'`, modelIn('facts'), isInPeriod),
      notes('warranty', modelIn('s')),
    ],
    unsettled: () => [unsettledOrders(actor, now)],
  };
  return sources[kind]().map((source) => ({
    ...source,
    where: and(sql`${source.alias}.org_id = ${actor.orgId}`, source.where, isInPeriod(source.at)),
  }));
}
