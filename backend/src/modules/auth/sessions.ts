import type { Account, Session } from '@after-sales/contract';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { prepared } from '../../core/database/prepared';
import { newId, randomToken, sha256 } from '../../core/tokens';
import { getOrganisation } from '../organisation/service';
import { organisations } from '../organisation/tables';
import { getUser } from '../users/service';
import { users } from '../users/tables';
import { sessions } from './tables';

/** A sign-in ends after this long without use. */
const IDLE_DAYS = 60;

interface Member {
  id: string;
  orgId: string;
}

const findSession = prepared((db) =>
  db
    .select({
      id: users.id,
      orgId: users.orgId,
      role: users.role,
      name: users.name,
      customerId: users.customerId,
      language: users.language,
      timeZone: organisations.timeZone,
      currency: organisations.currency,
      sessionId: sessions.id,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        users.active
      )
    )
);

export async function actorOfToken(ctx: Context, token: string): Promise<Actor | undefined> {
  const now = ctx.now();
  const [session] = await findSession(ctx.db, { tokenHash: sha256(token), now: now.toISOString() });
  // Renewed once a day at most, so that reading stays reading.
  if (session && new Date(session.expiresAt) < addDays(now, IDLE_DAYS - 1)) {
    await ctx.db
      .update(sessions)
      .set({ expiresAt: addDays(now, IDLE_DAYS).toISOString() })
      .where(eq(sessions.id, session.sessionId));
  }
  return session;
}

export async function accountOf(ctx: Context, member: Member): Promise<Account> {
  return {
    user: await getUser(ctx, member, member.id),
    organisation: await getOrganisation(ctx, member.orgId),
    publicUrl: ctx.publicUrl(),
  };
}

/** Signs in a user whose identity has been proved. */
export async function startSession(ctx: Context, member: Member): Promise<Session> {
  const token = randomToken() + randomToken();
  await ctx.db.insert(sessions).values({
    id: newId(),
    userId: member.id,
    tokenHash: sha256(token),
    expiresAt: addDays(ctx.now(), IDLE_DAYS).toISOString(),
  });
  return { token, ...(await accountOf(ctx, member)) };
}

export async function endSession(ctx: Context, { orgId, sessionId }: Actor): Promise<void> {
  await ctx.db.delete(sessions).where(eq(sessions.id, sessionId));
  ctx.live.disconnect({ orgId, sessionId });
}
