import type { Page, RouteQuery, settlementRoutes, Statement } from '@after-sales/contract';
import { approvedOf, totalsOf } from '@after-sales/rules';
import { and, eq, getTableColumns, like } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { filterBy } from '../../core/database/filters';
import { insertAhead } from '../../core/database/insert-ahead';
import { keyset } from '../../core/database/keyset';
import { found } from '../../core/errors';
import { newId } from '../../core/tokens';
import { nextNumber, readOrder, visibleOrders, type StepTaken } from '../orders/service';
import { workOrders } from '../orders/tables';
import { getOrganisation } from '../organisation/service';
import { addAnnex } from '../records/service';
import { linesOf, orderFilters } from './read';
import { statements, type StatementRow } from './tables';

/** Runs in the settling transaction. From here on the database refuses changes to the lines. */
export async function freezeStatement(
  ctx: Context,
  { actor, order: { id }, event }: StepTaken
): Promise<void> {
  const [order, organisation, lines, number] = await Promise.all([
    readOrder(ctx, actor, id),
    getOrganisation(ctx, actor.orgId),
    linesOf(ctx, id),
    nextNumber(ctx, actor, 'ST'),
  ]);
  const { name, address, servicePhone, currency, timeZone } = organisation;
  const { total, customerPays, companyBears } = totalsOf(approvedOf(lines));
  await insertAhead(ctx, statements, {
    id: newId(),
    orgId: actor.orgId,
    workOrderId: id,
    number,
    issuedByName: actor.name,
    issuedAt: event.at,
    orderNumber: order.number,
    customerId: order.customerId,
    customerName: order.customerName,
    model: order.model,
    serialNo: order.serialNo,
    currency,
    total,
    customerPays,
    companyBears,
    details: {
      format: 1,
      organisation: { name, address, servicePhone },
      timeZone,
      customerAddress: order.customer.address,
      orderType: order.type,
      engineerName: order.assigneeName,
      completedAt: order.completedAt,
    },
  });
  await addAnnex(ctx, actor, {
    workOrderId: id,
    kind: 'settlement',
    shared: { number, customerPays },
    internal: { total, companyBears },
  });
}

export async function getStatement(
  ctx: Context,
  actor: Actor,
  workOrderId: string
): Promise<StatementRow> {
  return found(
    await ctx.db
      .select(getTableColumns(statements))
      .from(statements)
      .innerJoin(workOrders, eq(workOrders.id, statements.workOrderId))
      .where(and(eq(statements.workOrderId, workOrderId), visibleOrders(actor)))
  );
}

export async function listStatements(
  ctx: Context,
  actor: Actor,
  query: RouteQuery<typeof settlementRoutes.statements>
): Promise<Page<Statement>> {
  const page = keyset(query, statements.id, { issuedAt: statements.issuedAt });
  const number = /^ST-[\d-]*$/.exec(query.q?.normalize('NFKC').toUpperCase() ?? '')?.[0];
  const rows = await ctx.db
    .select({ ...getTableColumns(statements), ...page.key })
    .from(statements)
    .innerJoin(workOrders, eq(workOrders.id, statements.workOrderId))
    .where(
      and(
        eq(statements.orgId, actor.orgId),
        filterBy(statements.customerId, query.customerId),
        number ? like(statements.number, `${number}%`) : undefined,
        await orderFilters(ctx, actor, {
          assigneeId: query.assigneeId,
          q: number ? undefined : query.q,
        }),
        page.after
      )
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows);
}
