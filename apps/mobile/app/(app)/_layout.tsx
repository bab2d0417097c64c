import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppShell } from '@/components/navigation/AppShell';

export default function SignedInLayout(): ReactElement {
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }} />
    </AppShell>
  );
}
