import { MAX_PHOTOS } from '@after-sales/contract';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Row, Stack, Text, Touchable } from '@/components/ui';
import { colors, radii, sizes, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { Photo } from './Photo';
import { usePhotoPicker } from './usePhotoPicker';

interface PhotoSlotsProps {
  value: readonly string[] | null | undefined;
  onChange: (keys: string[]) => void;
  max?: number;
  label?: string;
  error?: string;
  /** True while picked photos are being compressed, when saving the form would leave them out. */
  onBusyChange?: (busy: boolean) => void;
}

const sources = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

export function PhotoSlots({
  value,
  onChange,
  max = MAX_PHOTOS,
  label,
  error,
  onBusyChange,
}: PhotoSlotsProps): ReactElement {
  const t = useT();
  const keys = value ?? [];
  const { add, preparing, problem } = usePhotoPicker(keys, max, onChange);
  const busy = preparing > 0;
  useEffect(() => onBusyChange?.(busy), [busy, onBusyChange]);
  const title = label ?? t('photo.photos');
  const message = problem ? t(problem, { limit: max }) : error;

  return (
    <Stack gap="sm" role="group" aria-label={title}>
      <Row justify="space-between">
        <Text variant="monoLabel">{title}</Text>
        <Text variant="monoLabel">{`${keys.length}/${max}`}</Text>
      </Row>
      <Row wrap>
        {keys.map((key, index) => (
          <View key={key} style={styles.slot}>
            <Photo fileKey={key} album={keys} size="fill" />
            <Touchable
              aria-label={t('photo.remove', { number: index + 1 })}
              onPress={() => onChange(keys.filter((other) => other !== key))}
              style={styles.remove}
            >
              <View style={styles.removeMark}>
                <Icon name="close" size={16} color="text" />
              </View>
            </Touchable>
          </View>
        ))}
        {Array.from({ length: preparing }, (_, index) => (
          <View key={index} style={[styles.slot, styles.empty]}>
            <ActivityIndicator aria-label={t('photo.preparing')} color={colors.secondary} />
          </View>
        ))}
        {!busy &&
          keys.length < max &&
          sources.map(({ source, icon }) => (
            <Touchable
              key={source}
              onPress={() => void add(source)}
              style={[styles.slot, styles.empty]}
            >
              <Icon name={icon} size={24} />
              <Text variant="caption" color="secondary" align="center">
                {t(`photo.${source}`)}
              </Text>
            </Touchable>
          ))}
      </Row>
      {Boolean(message) && (
        <Text role="alert" variant="small" color="error">
          {message}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  slot: { width: '31%', maxWidth: 124, aspectRatio: 1 },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.target,
    height: sizes.target,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  removeMark: { padding: space.xs, borderRadius: radii.pill, backgroundColor: colors.page },
});
