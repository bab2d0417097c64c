import { Redirect, router, Stack, usePathname } from 'expo-router';
import { Suspense, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBarClearance } from '@/components/common/page-layout';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { Skeleton } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useShortcut } from '@/hooks/useShortcut';
import { useSessionStore } from '@/stores/session.store';
import { NotFound } from './DeadEnds';
import { mayOpen } from './destinations';
import { Sidebar } from './Sidebar';
import { TAB_BAR_CLEARANCE, TabBar } from './TabBar';

/** Only the screen in view and the one behind it stay mounted, so a day's history costs nothing. */
const recentOnly: ComponentProps<typeof Stack>['screenLayout'] = ({
  route,
  navigation,
  children,
}) => {
  const isRecent = navigation
    .getState()
    .routes.slice(-2)
    .some(({ key }) => key === route.key);
  const loading = (
    <View style={styles.loading}>
      <Skeleton />
    </View>
  );
  return <Suspense fallback={loading}>{isRecent && children}</Suspense>;
};

const openSearch = (): void => router.navigate('/search');

function SignedIn(): ReactElement {
  useShortcut('ctrl+k', openSearch);
  const desk = useIsDesk();
  const pathname = usePathname();
  const { role } = useAccount().user;
  const { top, bottom, left, right } = useSafeAreaInsets();
  // Detail and capture screens have the whole display.
  const hasTabBar = !desk && pathname.lastIndexOf('/') === 0;
  return (
    <View style={[styles.shell, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {desk && <Sidebar />}
      <View role="main" style={styles.main}>
        <SyncBanners />
        <TabBarClearance value={hasTabBar ? TAB_BAR_CLEARANCE + bottom : 0}>
          {mayOpen(role, pathname) ? (
            <Stack screenOptions={{ headerShown: false }} screenLayout={recentOnly} />
          ) : (
            <NotFound />
          )}
        </TabBarClearance>
      </View>
      {hasTabBar && <TabBar />}
    </View>
  );
}

function ToSignIn({ next }: { next: string | undefined }): ReactElement {
  // The address changes as the redirect starts, and the first one is the one to come back to.
  const [params] = useState(next && next !== '/' ? { next } : {});
  return <Redirect href={{ pathname: '/sign-in', params }} />;
}

export function AppShell(): ReactElement {
  const userId = useSessionStore((state) => state.session?.user.id);
  const [cameSignedIn] = useState(userId !== undefined);
  const pathname = usePathname();
  return userId ? (
    <SignedIn key={userId} />
  ) : (
    <ToSignIn next={cameSignedIn ? undefined : pathname} />
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  main: { flex: 1, minWidth: 0 },
  loading: { padding: space.lg, paddingTop: space.xxl },
});
