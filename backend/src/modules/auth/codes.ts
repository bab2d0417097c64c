import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type Session } from '@after-sales/contract';
import { translators } from '@after-sales/locales';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { invalidField, Refusal } from '../../core/errors';
import { forgetAttempts, refundAttempt, spendAttempt, type Limit } from '../../core/rate-limit';
import { newId, sha256 } from '../../core/tokens';
import { getOrganisation } from '../organisation/service';
import { getUser } from '../users/service';
import { users } from '../users/tables';
import { startSession } from './sessions';
import { signInCodes } from './tables';

const REQUESTED_CODE_MINUTES = 15;
const ISSUED_CODE_MINUTES = 24 * 60;

// A whole works may share one network address, so its limits are wide.
const REQUESTS_PER_EMAIL: Limit = { attempts: 5, minutes: 15 };
const REQUESTS_PER_ADDRESS: Limit = { attempts: 200, minutes: 15 };
const FAILURES_PER_EMAIL: Limit = { attempts: 5, minutes: 15 };
const FAILURES_PER_ADDRESS: Limit = { attempts: 100, minutes: 15 };

const hashOf = (email: string, code: string): string => sha256(`${email} ${code}`);
const failuresKey = (email: string): string => `failed sign-ins ${email}`;
const activeUserWith = (email: string) => and(eq(users.email, email), users.active);

/** A new code replaces the user's last one of the same origin only. */
async function storeCode(
  ctx: Context,
  user: { id: string; email: string },
  byAdministrator: boolean
): Promise<{ code: string; expiresAt: string }> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const minutes = byAdministrator ? ISSUED_CODE_MINUTES : REQUESTED_CODE_MINUTES;
  const expiresAt = addMinutes(ctx.now(), minutes).toISOString();
  const userId = user.id;
  await ctx.transaction(async () => {
    await ctx.db
      .delete(signInCodes)
      .where(and(eq(signInCodes.userId, userId), eq(signInCodes.byAdministrator, byAdministrator)));
    const codeHash = hashOf(user.email, code);
    await ctx.db
      .insert(signInCodes)
      .values({ id: newId(), userId, codeHash, byAdministrator, expiresAt });
  });
  return { code, expiresAt };
}

export async function requestCode(ctx: Context, email: string, address: string): Promise<void> {
  await spendAttempt(ctx, `code requests from ${address}`, REQUESTS_PER_ADDRESS);
  // One commit with or without an account, so that the reply takes the same time.
  await ctx.transaction(async () => {
    await spendAttempt(ctx, `code requests ${email}`, REQUESTS_PER_EMAIL);
    const [user] = await ctx.db.select().from(users).where(activeUserWith(email));
    if (!user || (!ctx.mailer && user.role !== 'admin')) return;
    const { code } = await storeCode(ctx, user, false);
    const { name: organisation } = await getOrganisation(ctx, user.orgId);
    const t = translators[user.language];
    ctx.afterCommit(() => {
      if (!ctx.mailer) return ctx.print(`Sign-in code for ${email}: ${code}`);
      ctx.mailer.send({
        to: email,
        subject: t('mail.codeSubject', { organisation }),
        text: t('mail.codeBody', { code, minutes: REQUESTED_CODE_MINUTES }),
      });
    });
  });
}

export async function issueCode(ctx: Context, actor: Actor, userId: string) {
  const user = await getUser(ctx, actor, userId);
  if (!user.active) throw invalidField('id', 'validation.inactive');
  await forgetAttempts(ctx, failuresKey(user.email));
  return storeCode(ctx, user, true);
}

/** The attempt is counted before it is made, so that guesses sent together are all counted. */
export async function limitFailedSignIns<Result>(
  ctx: Context,
  address: string,
  attempt: () => Promise<Result>
): Promise<Result> {
  const key = `failed sign-ins from ${address}`;
  await spendAttempt(ctx, key, FAILURES_PER_ADDRESS);
  const result = await attempt();
  await refundAttempt(ctx, key);
  return result;
}

export async function verifyCode(ctx: Context, email: string, code: string): Promise<Session> {
  await spendAttempt(ctx, failuresKey(email), FAILURES_PER_EMAIL);
  return ctx.transaction(async () => {
    const owners = await ctx.db.select().from(users).where(activeUserWith(email));
    const used = await ctx.db
      .delete(signInCodes)
      .where(
        and(
          inArray(
            signInCodes.userId,
            owners.map(({ id }) => id)
          ),
          eq(signInCodes.codeHash, hashOf(email, code)),
          gt(signInCodes.expiresAt, ctx.now().toISOString())
        )
      )
      .returning();
    const [user] = owners;
    if (!user || used.length === 0) throw new Refusal('wrong_code', { code: 'error.wrong_code' });
    await forgetAttempts(ctx, failuresKey(email));
    return startSession(ctx, user);
  });
}
