import { languages, type NoticeTopic } from '@after-sales/contract';
import { translators, type Translate } from '@after-sales/locales';
import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database/prepared';
import type { Audience } from '../../core/live';
import { newId } from '../../core/tokens';
import { users } from '../users/tables';
import { notifications } from './tables';

const BODY_MAX_CHARACTERS = 300;

export interface Notice {
  topic: NoticeTopic;
  /** Called for each language. */
  words: (t: Translate) => { title: string; body: string };
  workOrderId?: string;
  partId?: string;
  /** The user whose act this is, who needs no telling. */
  exceptUserId?: string | null;
  evenIfMuted?: boolean;
}

const audienceParts = {
  userIds: sql`${users.id} = any(${sql.placeholder('userIds')})`,
  roles: sql`${users.role} = any(${sql.placeholder('roles')})`,
  customerId: eq(users.customerId, sql.placeholder('customerId')),
};

const value = sql.placeholder;
const wordsIn = (part: 'title' | 'body') =>
  sql<string>`${value('words')}::json -> ${users.language} ->> ${sql.raw(`'${part}'`)}`.as(part);

// One statement finds the recipients and stores their notices, so that no write waits for it.
const storeNotices = prepared((db, parts: (keyof typeof audienceParts)[]) => {
  const recipients = db
    .select({
      // Time-ordered as other ids are, and each recipient's own.
      id: sql`(left(${value('id')}, 24) || right(gen_random_uuid()::text, 12))::uuid`.as('id'),
      userId: users.id,
      topic: sql`${value('topic')}::text`.as('topic'),
      title: wordsIn('title'),
      body: wordsIn('body'),
      workOrderId: sql`${value('workOrderId')}::uuid`.as('work_order_id'),
      partId: sql`${value('partId')}::uuid`.as('part_id'),
      readAt: sql`null`.as('read_at'),
      at: sql`${value('at')}::timestamptz`.as('at'),
    })
    .from(users)
    .where(
      and(
        eq(users.orgId, value('orgId')),
        users.active,
        sql`${users.id} is distinct from ${value('exceptUserId')}`,
        sql`(${value('evenIfMuted')} or not ${value('topic')} = any(${users.mutedTopics}))`,
        or(...parts.map((part) => audienceParts[part]))
      )
    );
  return db
    .insert(notifications)
    .select(recipients)
    .returning({
      ...getTableColumns(notifications),
      email: sql<string | null>`(select email from users where id = user_id and email_notices)`,
    });
});

function wordsByLanguage({ words }: Notice): string {
  const entries = languages.map((language) => {
    const { title, body } = words(translators[language]);
    return [language, { title, body: [...body].slice(0, BODY_MAX_CHARACTERS).join('') }];
  });
  return JSON.stringify(Object.fromEntries(entries));
}

/**
 * The backend's side of the push channel: the notice is stored in each recipient's inbox, and
 * once that commits it is streamed to their running apps and, with SMTP, e-mailed.
 */
export async function sendNotice(ctx: Context, audience: Audience, notice: Notice): Promise<void> {
  const { orgId } = audience;
  const parts = (['userIds', 'roles', 'customerId'] as const).filter((part) => audience[part]);
  if (parts.length === 0) return;
  const { topic, workOrderId = null, partId = null, exceptUserId = null } = notice;
  const values = {
    ...audience,
    id: newId(),
    topic,
    words: wordsByLanguage(notice),
    workOrderId,
    partId,
    exceptUserId,
    evenIfMuted: notice.evenIfMuted ?? false,
    at: ctx.now().toISOString(),
  };
  const { answer } = await ctx.sendAhead(() => storeNotices(ctx.db, values, parts));
  const link = `${ctx.publicUrl()}/app/${workOrderId ? `orders/${workOrderId}` : 'notifications'}`;
  async function deliver(): Promise<void> {
    for (const { userId, email, ...stored } of await answer) {
      ctx.live.publish({ orgId, userIds: [userId] }, { type: 'notice', notice: stored });
      if (!email) continue;
      ctx.mailer?.send({ to: email, subject: stored.title, text: `${stored.body}\n\n${link}` });
    }
  }
  ctx.afterCommit(() => void deliver());
}
