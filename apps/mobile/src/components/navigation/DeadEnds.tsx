import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useT } from '@/hooks/useT';

export function NotFound(): ReactElement {
  const t = useT();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="help-circle-outline"
        title={t('common.notFound')}
        hint={t('error.not_found')}
        action={{ label: t('nav.goHome'), href: '/' }}
      />
    </View>
  );
}

export function Crashed({ retry }: ErrorBoundaryProps): ReactElement {
  const t = useT();
  // In a browser the usual cause is a screen's code that failed to download.
  const onPress = (): void => (process.env.EXPO_OS === 'web' ? location.reload() : void retry());
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('nav.crashed')}
        hint={t('nav.crashedHint')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
