import { useState } from 'react';
import { Platform, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';

/** Props for a RefreshControl that spins for a pull only, not for every background refresh. */
export function usePullToRefresh(refresh?: () => unknown): RefreshControlProps | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh || Platform.OS === 'web') return undefined;
  return {
    refreshing,
    tintColor: colors.accent,
    colors: [colors.brand],
    onRefresh: () => {
      setRefreshing(true);
      void Promise.resolve(refresh()).finally(() => setRefreshing(false));
    },
  };
}
