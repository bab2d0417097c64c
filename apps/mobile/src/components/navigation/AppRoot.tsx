import { DarkTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { DataProvider } from '@/components/sync/DataProvider';
import { ConfirmHost } from '@/components/ui/ConfirmHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { colors } from '@/constants/theme';
import { restoreSession } from '@/stores/session.store';
import { openWorkspace } from '@/stores/workspace.store';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

void SplashScreen.preventAutoHideAsync();

const WAIT_FOR_DISK_MS = 200;

/** With the device's data read first, the first screen is drawn once, and not as a placeholder too. */
async function restore(): Promise<void> {
  await restoreSession();
  const waited = new Promise((resolve) => setTimeout(resolve, WAIT_FOR_DISK_MS));
  await Promise.race([openWorkspace().catch(() => undefined), waited]);
}

/** Restores the saved sign-in, then mounts what every screen relies on. */
export function AppRoot({ children }: { children: ReactNode }): ReactElement | null {
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void restore().finally(() => {
      setRestored(true);
      SplashScreen.hide();
    });
  }, []);

  if (!restored) return null;
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="light" />
      <DataProvider>{children}</DataProvider>
      <ConfirmHost />
      <ToastHost />
    </ThemeProvider>
  );
}
