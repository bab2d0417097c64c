import { DarkTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { DataProvider } from '@/components/sync/DataProvider';
import { ConfirmHost } from '@/components/ui/ConfirmHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { colors } from '@/constants/theme';
import { restoreSession, useSessionStore } from '@/stores/session.store';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

void SplashScreen.preventAutoHideAsync();

/** Restores the saved sign-in, then mounts what every screen relies on. */
export function AppRoot({ children }: { children: ReactNode }): ReactElement | null {
  const restored = useSessionStore((state) => state.restored);

  useEffect(() => {
    void restoreSession().finally(() => SplashScreen.hide());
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
