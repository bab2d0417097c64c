import type { NoticeTopic } from '@after-sales/contract';
import { translators, type Translate } from '@after-sales/locales';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database/prepared';
import type { Audience } from '../../core/live';
import { newId } from '../../core/tokens';
import { users } from '../users/tables';
import { notifications } from './tables';

const BODY_MAX_CHARACTERS = 300;

export interface Notice {
  topic: NoticeTopic;
  /** Called with each recipient's language. */
  words: (t: Translate) => { title: string; body: string };
  workOrderId?: string;
  partId?: string;
  /** The user whose act this is, who needs no telling. */
  exceptUserId?: string | null;
}

const audienceParts = {
  userIds: sql`${users.id} = any(${sql.placeholder('userIds')})`,
  roles: sql`${users.role} = any(${sql.placeholder('roles')})`,
  customerId: eq(users.customerId, sql.placeholder('customerId')),
};

const findRecipients = prepared((db, parts: (keyof typeof audienceParts)[]) =>
  db
    .select({
      id: users.id,
      email: users.email,
      language: users.language,
      emailNotices: users.emailNotices,
    })
    .from(users)
    .where(
      and(
        eq(users.orgId, sql.placeholder('orgId')),
        users.active,
        sql`not ${sql.placeholder('topic')} = any(${users.mutedTopics})`,
        or(...parts.map((part) => audienceParts[part]))
      )
    )
);

// One statement for any number of recipients, so that it can be prepared.
const insertNotices = prepared((db) =>
  db
    .insert(notifications)
    .select(
      sql`select * from json_populate_recordset(null::${notifications}, ${sql.placeholder('rows')})`
    )
);

/**
 * The backend's side of the push channel: the notice is stored in each recipient's inbox, and
 * once that commits it is streamed to their running apps and, with SMTP, e-mailed.
 */
export async function sendNotice(ctx: Context, audience: Audience, notice: Notice): Promise<void> {
  const { orgId } = audience;
  const parts = (['userIds', 'roles', 'customerId'] as const).filter((part) => audience[part]);
  if (parts.length === 0) return;
  const { topic, workOrderId = null, partId = null } = notice;
  const recipients = await findRecipients(ctx.db, { ...audience, topic }, parts);
  const at = ctx.now().toISOString();
  const deliveries = recipients
    .filter(({ id }) => id !== notice.exceptUserId)
    .map((user) => {
      const { title, body: whole } = notice.words(translators[user.language]);
      const body = [...whole].slice(0, BODY_MAX_CHARACTERS).join('');
      const row = { id: newId(), topic, title, body, workOrderId, partId, readAt: null, at };
      return { user, row };
    });
  if (deliveries.length === 0) return;

  const rows = deliveries.map(({ user, row }) => ({
    ...row,
    user_id: user.id,
    work_order_id: workOrderId,
    part_id: partId,
  }));
  await insertNotices(ctx.db, { rows: JSON.stringify(rows) });
  const link = `${ctx.publicUrl()}/app/${workOrderId ? `orders/${workOrderId}` : 'notifications'}`;
  for (const { user, row } of deliveries) {
    ctx.live.publish({ orgId, userIds: [user.id] }, { type: 'notice', notice: row });
    if (!user.emailNotices) continue;
    const mail = { to: user.email, subject: row.title, text: `${row.body}\n\n${link}` };
    ctx.afterCommit(() => ctx.mailer?.send(mail));
  }
}
