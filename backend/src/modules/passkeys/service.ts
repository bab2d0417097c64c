import type { passkeyRoutes, RouteBody, RouteReply, Session } from '@after-sales/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { found, Refusal } from '../../core/errors';
import { newId, randomToken } from '../../core/tokens';
import { accountOf, startSession } from '../auth/service';
import { users } from '../users/tables';
import { passkeyChallenges, passkeys } from './tables';

type Routes = typeof passkeyRoutes;

const CHALLENGE_MINUTES = 5;
const SIGN_IN = 'sign-in';
/** ES256 and RS256, which between them cover every authenticator in use. */
const ALGORITHMS = [-7, -257];

const webAuthn = () => import('@simplewebauthn/server');
const relyingPartyId = (ctx: Context): string => new URL(ctx.publicUrl()).hostname;

async function newChallenge(ctx: Context, purpose: string): Promise<string> {
  const challenge = randomToken();
  const now = ctx.now();
  await ctx.db.delete(passkeyChallenges).where(lt(passkeyChallenges.expiresAt, now.toISOString()));
  const expiresAt = addMinutes(now, CHALLENGE_MINUTES).toISOString();
  await ctx.db.insert(passkeyChallenges).values({ challenge, purpose, expiresAt });
  return challenge;
}

function expectations(ctx: Context, purpose: string) {
  // The Android app has no web origin: it names the hash of its signing certificate instead.
  const androidOrigins = ctx.settings.ANDROID_CERT_SHA256.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`
  );
  return {
    expectedRPID: relyingPartyId(ctx),
    expectedOrigin: [ctx.publicUrl(), ...androidOrigins],
    expectedChallenge: async (challenge: string): Promise<boolean> => {
      const used = await ctx.db
        .delete(passkeyChallenges)
        .where(
          and(
            eq(passkeyChallenges.challenge, challenge),
            eq(passkeyChallenges.purpose, purpose),
            gt(passkeyChallenges.expiresAt, ctx.now().toISOString())
          )
        )
        .returning();
      return used.length > 0;
    },
  };
}

const asResponse = <Credential>(credential: Credential) => ({
  ...credential,
  type: 'public-key' as const,
  clientExtensionResults: {},
});

function refuse(): never {
  throw new Refusal('passkey_refused');
}

export function listPasskeys(ctx: Context, actor: Actor) {
  return ctx.db
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, actor.id))
    .orderBy(passkeys.createdAt);
}

export async function creationOptions(
  ctx: Context,
  actor: Actor
): Promise<RouteReply<Routes['creationOptions']>> {
  const { user, organisation } = await accountOf(ctx, actor);
  const type = 'public-key';
  return {
    challenge: await newChallenge(ctx, actor.id),
    rp: { id: relyingPartyId(ctx), name: organisation.name },
    user: {
      id: Buffer.from(user.id).toString('base64url'),
      name: user.email,
      displayName: user.name,
    },
    pubKeyCredParams: ALGORITHMS.map((alg) => ({ type, alg })),
    excludeCredentials: (await listPasskeys(ctx, actor)).map(({ credentialId: id }) => ({
      type,
      id,
    })),
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
  };
}

export async function addPasskey(ctx: Context, actor: Actor, made: RouteBody<Routes['add']>) {
  const { verifyRegistrationResponse } = await webAuthn();
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expectations(ctx, actor.id),
    response: asResponse(made),
    supportedAlgorithmIDs: ALGORITHMS,
  }).catch(refuse);
  const { id: credentialId, publicKey, counter } = registrationInfo?.credential ?? refuse();
  return found(
    await ctx.db
      .insert(passkeys)
      .values({
        id: newId(),
        userId: actor.id,
        credentialId,
        publicKey: Buffer.from(publicKey).toString('base64url'),
        counter,
        createdAt: ctx.now().toISOString(),
      })
      .returning()
  );
}

export async function removePasskey(ctx: Context, actor: Actor, id: string): Promise<void> {
  found(
    await ctx.db
      .delete(passkeys)
      .where(and(eq(passkeys.id, id), eq(passkeys.userId, actor.id)))
      .returning()
  );
}

/** They name no account, so they reveal none: the device offers the passkeys that it holds. */
export async function requestOptions(ctx: Context): Promise<RouteReply<Routes['requestOptions']>> {
  return {
    challenge: await newChallenge(ctx, SIGN_IN),
    rpId: relyingPartyId(ctx),
    userVerification: 'required',
  };
}

export async function signInWithPasskey(
  ctx: Context,
  proof: RouteBody<Routes['signIn']>
): Promise<Session> {
  const { passkeys: passkey, users: user } = found(
    await ctx.db
      .select()
      .from(passkeys)
      .innerJoin(users, eq(users.id, passkeys.userId))
      .where(and(eq(passkeys.credentialId, proof.id), users.active)),
    'passkey_refused'
  );
  const { verifyAuthenticationResponse } = await webAuthn();
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expectations(ctx, SIGN_IN),
    response: asResponse(proof),
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
      counter: passkey.counter,
    },
  }).catch(refuse);
  if (!verified) refuse();
  await ctx.db
    .update(passkeys)
    .set({ counter: authenticationInfo.newCounter, lastUsedAt: ctx.now().toISOString() })
    .where(eq(passkeys.id, passkey.id));
  return startSession(ctx, user);
}
