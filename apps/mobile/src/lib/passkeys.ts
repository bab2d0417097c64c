import { passkeyRoutes } from '@after-sales/contract';
import type { Translate } from '@after-sales/locales';
import { create, get, isSupported } from 'react-native-passkeys';
import { startSession } from '@/stores/session.store';
import { api, ApiError } from './api';

export { isSupported as supportsPasskeys };

/** A cancelled prompt and a missing passkey look alike, on purpose, so they share one message. */
async function fromDevice<Credential>(
  asked: Promise<Credential | null>,
  t: Translate
): Promise<Credential> {
  const credential = await asked.catch(() => null);
  if (!credential) throw new ApiError(400, 'passkey_refused', t('passkey.failed'));
  return credential;
}

export async function addPasskey(t: Translate): Promise<void> {
  const options = await api(passkeyRoutes.creationOptions);
  await api(passkeyRoutes.add, { body: await fromDevice(create(options), t) });
}

export async function signInWithPasskey(t: Translate): Promise<void> {
  const options = await api(passkeyRoutes.requestOptions);
  await startSession(await api(passkeyRoutes.signIn, { body: await fromDevice(get(options), t) }));
}
