import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, type IconName } from '@/components/ui';
import { colors, radii, space, type Tone } from '@/constants/theme';
import { useLocalData } from '@/hooks/useLocalData';
import { useOnline } from '@/hooks/useOnline';
import { useT } from '@/hooks/useT';
import type { KeptFiles } from '@/lib/offline/kept-files';

const looks = {
  waiting: { icon: 'time-outline', tone: 'warning' },
  sending: { icon: 'cloud-upload-outline', tone: 'info' },
  sent: { icon: 'checkmark', tone: 'success' },
  failed: { icon: 'alert', tone: 'error' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

interface TransferBubbleProps {
  fileKey: string;
  files: KeptFiles;
  /** Leaves the corner clear once the photo is on the server. */
  hideSent?: boolean;
}

export function TransferBubble({
  fileKey,
  files,
  hideSent,
}: TransferBubbleProps): ReactElement | null {
  const t = useT();
  const online = useOnline();
  const transfer = useStore(files.transfers, (transfers) => transfers[fileKey]);
  const sent = useLocalData((shelves) => shelves.files.get(fileKey)?.onServer ?? true);
  if (sent && hideSent) return null;
  const state = sent ? 'sent' : (online && transfer) || 'waiting';
  return (
    <View role="img" aria-label={t(`photo.${state}`)} style={styles.bubble}>
      <Icon name={looks[state].icon} size={14} color={looks[state].tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
});
