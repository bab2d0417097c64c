import type { authRoutes, RouteBody, Session } from '@after-sales/contract';
import type { Context } from '../../core/context';
import { takeTurn } from '../../core/database/turns';
import { found, Refusal } from '../../core/errors';
import { randomToken, sha256 } from '../../core/tokens';
import { createOrganisation } from '../organisation/service';
import { organisations } from '../organisation/tables';
import { createUser } from '../users/service';
import { startSession } from './sessions';
import { setupCodes } from './tables';

export async function needsSetup(ctx: Context): Promise<boolean> {
  return (await ctx.db.$count(organisations)) === 0;
}

/** The code that first run asks for, or nothing once the organisation exists. */
export async function pendingSetupCode(ctx: Context): Promise<string | undefined> {
  if (!(await needsSetup(ctx))) return undefined;
  if (ctx.settings.SETUP_CODE) return ctx.settings.SETUP_CODE;
  await ctx.db.insert(setupCodes).values({ code: randomToken() }).onConflictDoNothing();
  return found(await ctx.db.select().from(setupCodes)).code;
}

export function setUp(ctx: Context, input: RouteBody<typeof authRoutes.setup>): Promise<Session> {
  return ctx.transaction(async () => {
    await takeTurn(ctx, 'setup');
    const expected = await pendingSetupCode(ctx);
    if (!expected) throw new Refusal('already_set_up');
    // Comparing hashes takes the same time wherever the first wrong character is.
    if (sha256(input.setupCode) !== sha256(expected)) {
      throw new Refusal('wrong_setup_code', { setupCode: 'error.wrong_setup_code' });
    }
    await ctx.db.delete(setupCodes);
    const { id: orgId } = await createOrganisation(ctx, input.organisation);
    const founder = { orgId, role: 'admin', language: 'en' } as const;
    return startSession(ctx, await createUser(ctx, founder, { ...input.admin, role: 'admin' }));
  });
}
