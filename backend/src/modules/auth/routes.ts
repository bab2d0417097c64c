import { authRoutes } from '@after-sales/contract';
import { eq, lt } from 'drizzle-orm';
import type { Module } from '../../core/http/router';
import { userChanged } from '../users/service';
import { issueCode, limitFailedSignIns, requestCode, verifyCode } from './codes';
import { accountOf, endSession } from './sessions';
import { needsSetup, setUp } from './setup';
import { sessions, signInCodes } from './tables';

export const authModule: Module = (router, ctx) => {
  const sendsMail = ctx.mailer !== undefined;

  router.handle(authRoutes.status, async () => ({
    needsSetup: await needsSetup(ctx),
    sendsMail,
    demo: ctx.demo,
  }));
  router.handle(authRoutes.setup, ({ body, request }) =>
    limitFailedSignIns(ctx, request.ip, () => setUp(ctx, body))
  );
  router.handle(authRoutes.requestCode, async ({ body, request }) => {
    await requestCode(ctx, body.email, request.ip);
    return { sendsMail };
  });
  router.handle(authRoutes.verifyCode, ({ body, request }) =>
    limitFailedSignIns(ctx, request.ip, () => verifyCode(ctx, body.email, body.code))
  );
  router.handle(authRoutes.issueCode, ({ actor, params }) => issueCode(ctx, actor, params.id));
  router.handle(authRoutes.account, ({ actor }) => accountOf(ctx, actor));
  router.handle(authRoutes.signOut, ({ actor }) => endSession(ctx, actor));

  userChanged.on(ctx, async ({ user }) => {
    if (user.active) return;
    await ctx.db.delete(sessions).where(eq(sessions.userId, user.id));
    await ctx.db.delete(signInCodes).where(eq(signInCodes.userId, user.id));
  });

  ctx.jobs.schedule('sweep sign-ins', '23 * * * *', async () => {
    const now = ctx.now().toISOString();
    await ctx.db.delete(sessions).where(lt(sessions.expiresAt, now));
    await ctx.db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  });
};
