import { Redirect, Slot, useGlobalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useSessionStore } from '@/stores/session.store';

export default function SignedOutLayout(): ReactElement {
  const signedIn = useSessionStore((state) => state.session !== null);
  const { next = '' } = useGlobalSearchParams<{ next?: string }>();
  // Only a path inside the app is followed.
  return signedIn ? <Redirect href={/^(\/[\w-]+)+$/.test(next) ? next : '/'} /> : <Slot />;
}
