import { authRoutes, sessionSchema, type Account, type Session } from '@after-sales/contract';
import { create } from 'zustand';
import { defaultServerUrl, readSetting, watchSetting, writeSetting } from '@/lib/device-settings';
import { exchange, readJson } from '@/lib/http';

interface SessionState {
  /** Whether the saved sign-in has been read yet. */
  restored: boolean;
  session: Session | null;
  /** The server no longer accepts the token. Cached and unsent work stays. */
  expired: boolean;
  serverUrl: string;
}

export const useSessionStore = create<SessionState>(() => ({
  restored: false,
  session: null,
  expired: false,
  serverUrl: defaultServerUrl,
}));

function savedSession(): Session | null {
  try {
    return sessionSchema.parse(JSON.parse(readSetting('session') ?? ''));
  } catch {
    return null;
  }
}

/** Opens the saved sign-in without asking the server, so that it works with no network. */
export function restoreSession(): Promise<void> {
  const session = savedSession();
  useSessionStore.setState((state) => ({
    restored: true,
    session,
    expired: state.expired && state.session?.token === session?.token,
    serverUrl: readSetting('serverUrl') ?? defaultServerUrl,
  }));
  return Promise.resolve();
}

watchSetting('session', () => void restoreSession());

export async function startSession(session: Session): Promise<void> {
  await writeSetting('session', JSON.stringify(session));
  useSessionStore.setState({ restored: true, session, expired: false });
}

/** Keeps the saved sign-in in step with a changed profile or organisation. */
export async function updateAccount(changes: Partial<Account>): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session || (changes.user && changes.user.id !== session.user.id)) return;
  const updated = { ...session, ...changes };
  if (JSON.stringify(updated) === JSON.stringify(session)) return;
  useSessionStore.setState({ session: updated });
  await writeSetting('session', JSON.stringify(updated));
}

export function markExpired(token: string | undefined): void {
  const { session } = useSessionStore.getState();
  if (session && session.token === token) useSessionStore.setState({ expired: true });
}

/** Screens call `useSignOut`, which asks first when work is unsent. */
export async function signOut(): Promise<void> {
  const { session, serverUrl } = useSessionStore.getState();
  await writeSetting('session', null);
  useSessionStore.setState({ session: null, expired: false });
  // Signing out must work offline too; the server's copy of the token then runs out by itself.
  exchange({ serverUrl, token: session?.token }, authRoutes.signOut, readJson).catch(() => {});
}

export async function setServerUrl(address: string): Promise<void> {
  const serverUrl = address.trim().replace(/\/+$/, '');
  useSessionStore.setState({ serverUrl });
  await writeSetting('serverUrl', serverUrl);
}
