import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useSessionStore } from '@/stores/session.store';

export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const signedIn = useSessionStore((state) => state.session !== null);
  return signedIn ? <>{children}</> : <Redirect href="/sign-in" />;
}
