import { Slot } from 'expo-router';
import type { ReactElement } from 'react';
import { AppRoot } from '@/components/navigation/AppRoot';

export { Crashed as ErrorBoundary } from '@/components/navigation/DeadEnds';

export default function RootLayout(): ReactElement {
  return (
    <AppRoot>
      <Slot />
    </AppRoot>
  );
}
