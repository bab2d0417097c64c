import { Slot } from 'expo-router';
import type { ReactElement } from 'react';
import { AppRoot } from '@/components/navigation/AppRoot';

export default function RootLayout(): ReactElement {
  return (
    <AppRoot>
      <Slot />
    </AppRoot>
  );
}
