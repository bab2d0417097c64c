import { passkeyRoutes as routes } from '@after-sales/contract';
import type { Module } from '../../core/http/router';
import { spendAttempt, type Limit } from '../../core/rate-limit';
import { limitFailedSignIns } from '../auth/service';
import {
  addPasskey,
  creationOptions,
  listPasskeys,
  removePasskey,
  requestOptions,
  signInWithPasskey,
} from './service';

const CHALLENGES_PER_ADDRESS: Limit = { attempts: 600, minutes: 15 };

export const passkeysModule: Module = (router, ctx) => {
  router.handle(routes.list, async ({ actor }) => ({
    items: await listPasskeys(ctx, actor),
    nextCursor: null,
  }));
  router.handle(routes.creationOptions, ({ actor }) => creationOptions(ctx, actor));
  router.handle(routes.add, ({ actor, body }) => addPasskey(ctx, actor, body));
  router.handle(routes.remove, ({ actor, params }) => removePasskey(ctx, actor, params.id));
  router.handle(routes.requestOptions, async ({ request }) => {
    await spendAttempt(ctx, `passkey challenges from ${request.ip}`, CHALLENGES_PER_ADDRESS);
    return requestOptions(ctx);
  });
  router.handle(routes.signIn, ({ body, request }) =>
    limitFailedSignIns(ctx, request.ip, () => signInWithPasskey(ctx, body))
  );

  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = ctx.settings;
  router.handle(routes.appleAssociation, () => ({
    webcredentials: { apps: APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APP_ID}`] : [] },
  }));
  router.handle(routes.androidAssociation, () =>
    ANDROID_CERT_SHA256.map((fingerprint) => ({
      relation: ['handle_all_urls', 'get_login_creds'].map(
        (right) => `delegate_permission/common.${right}`
      ),
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: [fingerprint],
      },
    }))
  );
};
