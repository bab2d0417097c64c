import { ratingItems } from '@after-sales/contract';
import type { MessageKey, MessageValues } from '@after-sales/locales';
import { managerRoles } from '@after-sales/rules';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Audience } from '../../core/live';
import { sendNotice } from '../notifications/service';
import { userChanged } from '../users/service';
import { orderCreated, stepTaken, type StepTaken } from './hooks';
import { OPEN_STATUSES, workOrders, type OrderRow } from './tables';

interface OrderNotice {
  to: Omit<Audience, 'orgId'>;
  title: MessageKey;
  values?: MessageValues;
  /** By default, the order's description. */
  body?: string | null;
  by?: string | null;
}

function tell(ctx: Context, order: OrderRow, notice: OrderNotice): Promise<void> {
  return sendNotice(
    ctx,
    { orgId: order.orgId, ...notice.to },
    {
      topic: 'orders',
      workOrderId: order.id,
      exceptUserId: notice.by,
      words: (t) => ({
        title: t(notice.title, { number: order.number, ...notice.values }),
        body: notice.body ?? `${t(`orderType.${order.type}`)} · ${order.description}`,
      }),
    }
  );
}

const managers = { roles: managerRoles };

function noticesOf({ actor, step, before, order }: StepTaken): OrderNotice[] {
  const assignee = { userIds: [order.assigneeId] };
  const said = { values: { name: actor.name }, body: step.text };
  switch (step.kind) {
    case 'dispatched': {
      const isHandover = before.assigneeId !== null && before.assigneeId !== order.assigneeId;
      const former: OrderNotice = {
        to: { userIds: [before.assigneeId] },
        title: 'notice.reassigned',
      };
      return [{ to: assignee, title: 'notice.dispatched' }, ...(isHandover ? [former] : [])];
    }
    case 'declined':
      return [{ to: managers, title: 'notice.declined', ...said }];
    case 'note':
      return [
        { to: actor.role === 'engineer' ? managers : assignee, title: 'notice.note', ...said },
      ];
    case 'cancelled':
      return [{ to: assignee, title: 'notice.cancelled', ...said }];
    case 'completed':
      return [
        { to: { customerId: order.customerId }, title: 'notice.rate', body: order.resolution },
      ];
    case 'rated': {
      const scores = ratingItems.map((item) => step[item]);
      const stars = (scores.reduce((sum, score) => sum + score) / scores.length).toFixed(1);
      // Managers hear of the ratings that call for a word with the customer.
      const to = { ...assignee, ...(Math.min(...scores) <= 2 && managers) };
      return [{ to, title: 'notice.rated', values: { stars }, body: step.comment }];
    }
    default:
      return [];
  }
}

export async function noticeOfEdit(ctx: Context, order: OrderRow): Promise<void> {
  await tell(ctx, order, { to: { userIds: [order.assigneeId] }, title: 'notice.changed' });
}

export function sendOrderNotices(ctx: Context): void {
  orderCreated.on(ctx, async ({ actor, order }) => {
    if (order.source !== 'qr' && !order.followUpOfId) return;
    const title = order.source === 'qr' ? 'notice.reported' : 'notice.followUp';
    await tell(
      ctx,
      { ...order, number: await order.number },
      { to: managers, title, by: actor.id }
    );
  });
  stepTaken.on(ctx, async (taken) => {
    for (const notice of noticesOf(taken)) {
      await tell(ctx, taken.order, { ...notice, by: taken.actor.id });
    }
  });
  userChanged.on(ctx, async ({ before, user }) => {
    const works = ({ role, active }: typeof user): boolean => role === 'engineer' && active;
    if (!works(before) || works(user)) return;
    const open = await ctx.db
      .select({ number: workOrders.number })
      .from(workOrders)
      .where(
        and(eq(workOrders.assigneeId, user.id), sql`${workOrders.status} in ${OPEN_STATUSES}`)
      );
    if (open.length === 0) return;
    await sendNotice(
      ctx,
      { orgId: user.orgId, ...managers },
      {
        topic: 'orders',
        words: (t) => ({
          title: t('notice.takeOver', { name: user.name, count: open.length }),
          body: open.map(({ number }) => number).join(', '),
        }),
      }
    );
  });
}
