import { notificationRoutes } from '@after-sales/contract';
import { subDays } from 'date-fns/subDays';
import { and, eq, getTableColumns, isNull, lt } from 'drizzle-orm';
import type { Actor } from '../../core/context';
import { containsText, filterBy, searchTextOf } from '../../core/database/filters';
import { keyset } from '../../core/database/keyset';
import type { Module } from '../../core/http/router';
import { notifications } from './tables';

const KEPT_DAYS = 180;

const unreadBy = (actor: Actor) =>
  and(eq(notifications.userId, actor.id), isNull(notifications.readAt));

export const notificationsModule: Module = (router, ctx) => {
  router.handle(notificationRoutes.list, async ({ actor, query }) => {
    const page = keyset(query, notifications.id, { at: notifications.at });
    const rows = await ctx.db
      .select({ ...getTableColumns(notifications), ...page.key })
      .from(notifications)
      .where(
        and(
          eq(notifications.userId, actor.id),
          filterBy(notifications.workOrderId, query.workOrderId),
          filterBy(notifications.partId, query.partId),
          containsText(searchTextOf('title', 'body'), query.q),
          page.after
        )
      )
      .orderBy(...page.order)
      .limit(page.limit);
    return page.of(rows);
  });
  router.handle(notificationRoutes.unread, async ({ actor }) => {
    const { id } = notifications;
    const unread = await ctx.db
      .select({ id })
      .from(notifications)
      .where(unreadBy(actor))
      .limit(100);
    return { count: unread.length };
  });
  router.handle(notificationRoutes.markRead, async ({ actor, body }) => {
    await ctx.db
      .update(notifications)
      .set({ readAt: ctx.now().toISOString() })
      .where(and(unreadBy(actor), filterBy(notifications.id, body.ids)));
  });
  router.socket(notificationRoutes.live, (actor, socket) => ctx.live.join(actor, socket));

  ctx.jobs.schedule('sweep notices', '31 3 * * *', async () => {
    const oldest = subDays(ctx.now(), KEPT_DAYS).toISOString();
    await ctx.db.delete(notifications).where(lt(notifications.at, oldest));
  });
};
