import type { Translate } from '@after-sales/locales';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Dot, Text, Touchable } from '@/components/ui';
import { colors, sizes, space, type Tone } from '@/constants/theme';
import { useWorksOffline } from '@/hooks/useLocalData';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { useQueue } from '@/hooks/useQueue';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useT } from '@/hooks/useT';

function ageOf(syncedAt: string | undefined, now: Date, t: Translate): string {
  if (!syncedAt) return t('sync.state.never');
  const minutes = Math.floor((now.getTime() - Date.parse(syncedAt)) / 60_000);
  if (minutes < 2) return t('sync.state.justNow');
  if (minutes < 60) return t('sync.state.minutes', { count: minutes });
  return t('sync.state.hours', { count: Math.floor(minutes / 60) });
}

/** An engineer's way to the Sync screen: what is unsent, or how fresh the orders are. */
export function SyncIndicator(): ReactElement | null {
  const t = useT();
  const now = useNow();
  const online = useOnline();
  const { waiting, stopped } = useQueue();
  const { syncedAt, sending } = useSyncStatus();
  if (!useWorksOffline()) return null;

  const busy = sending && online && waiting.length > 0;
  function describe(): [Tone, string] {
    if (busy) return ['info', t('sync.state.sending', { count: waiting.length })];
    if (stopped.length > 0) return ['error', t('sync.state.refused', { count: stopped.length })];
    if (waiting.length > 0) return ['warning', t('sync.state.waiting', { count: waiting.length })];
    return [online && syncedAt ? 'success' : 'warning', ageOf(syncedAt, now, t)];
  }
  const [tone, text] = describe();

  return (
    <Touchable href="/sync" aria-label={`${t('sync.title')}: ${text}`} style={styles.indicator}>
      {busy ? (
        <ActivityIndicator aria-hidden size={12} color={colors.info} />
      ) : (
        <Dot color={tone} />
      )}
      <Text variant="caption" color={tone === 'success' ? 'secondary' : tone} numberOfLines={1}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.target,
    alignSelf: 'flex-start',
    marginVertical: -space.md,
  },
});
