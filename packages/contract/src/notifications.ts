import { z } from 'zod';
import { id } from './fields';
import { listQuery, pageOf } from './lists';
import { route } from './route';

/** What a notice is about. A user can mute each topic. */
export const noticeTopics = ['orders', 'costs', 'parts', 'alerts'] as const;
export type NoticeTopic = (typeof noticeTopics)[number];

export const notificationSchema = z.object({
  id,
  topic: z.enum(noticeTopics),
  title: z.string(),
  body: z.string(),
  workOrderId: id.nullable(),
  partId: id.nullable(),
  readAt: z.string().nullable(),
  at: z.string(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const liveMessageSchema = z.discriminatedUnion('type', [
  /** Something the user can see has changed, so open screens should read again. */
  z.object({ type: z.literal('changed') }),
  z.object({ type: z.literal('notice'), notice: notificationSchema }),
  /** Sent on connecting and at intervals, so that the app can tell a dead connection. */
  z.object({ type: z.literal('alive') }),
]);
export type LiveMessage = z.infer<typeof liveMessageSchema>;

export const LIVE_HEARTBEAT_MS = 25_000;

export const notificationRoutes = {
  list: route({
    method: 'GET',
    path: '/notifications',
    access: 'account.use',
    summary: 'My inbox, newest first',
    query: listQuery(['at'], '-at').extend({ workOrderId: id.optional(), partId: id.optional() }),
    reply: pageOf(notificationSchema),
  }),
  unread: route({
    method: 'GET',
    path: '/notifications/unread',
    access: 'account.use',
    summary: 'How many of my notices are unread, up to 100',
    reply: z.object({ count: z.int() }),
  }),
  markRead: route({
    method: 'POST',
    path: '/notifications/read',
    access: 'account.use',
    summary: 'Mark the given notices as read, or all of them',
    body: z.object({ ids: z.array(id).max(200).optional() }),
  }),
  live: route({
    method: 'GET',
    path: '/live',
    access: 'account.use',
    summary: 'WebSocket of notices and changes. Browsers sign in with subprotocols `bearer, TOKEN`',
    produces: 'socket',
  }),
};
