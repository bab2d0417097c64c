import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, Stack, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useImageUri } from '@/hooks/useImageUri';
import { useT } from '@/hooks/useT';
import { errorText, isUnreachable } from '@/lib/api';

interface StoredImageProps {
  fileKey: string;
  /** Small and cropped, instead of whole. */
  thumbnail?: boolean;
  label?: string;
}

/** Fills its parent with a stored image. */
export function StoredImage({ fileKey, thumbnail = false, label }: StoredImageProps): ReactElement {
  const t = useT();
  // Most browsers cannot draw the HEIC file that was picked in them.
  const [undrawable, setUndrawable] = useState<string>();
  const { data: uri, error } = useImageUri(fileKey, thumbnail, undrawable === fileKey);
  if (uri) {
    return (
      <Image
        source={{ uri }}
        alt={label ?? ''}
        accessibilityLabel={label ?? ''}
        contentFit={thumbnail ? 'cover' : 'contain'}
        cachePolicy="memory"
        onError={() => setUndrawable(fileKey)}
        style={styles.fill}
      />
    );
  }
  return (
    <Stack align="center" justify="center" style={styles.fill}>
      {error ? (
        <Icon name={isUnreachable(error) ? 'cloud-offline-outline' : 'image-outline'} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.secondary} />
      )}
      {error && !thumbnail && (
        <Text variant="small" color="secondary" align="center">
          {errorText(error, t)}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
