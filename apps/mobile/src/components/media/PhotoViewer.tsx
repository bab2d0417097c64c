import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, Text } from '@/components/ui';
import { Overlay } from '@/components/ui/Overlay';
import { colors, sizes, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { StoredImage } from './StoredImage';

interface PhotoViewerProps {
  album: readonly string[];
  first: string;
  onClose: () => void;
}

const ZOOM = 2.5;
const BAR_HEIGHT = sizes.target + 2 * space.sm;

export function PhotoViewer({ album, first, onClose }: PhotoViewerProps): ReactElement {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(album.indexOf(first));
  const [zoomed, setZoomed] = useState(false);
  const title = t('photo.position', { number: index + 1, total: album.length });
  const turn = (by: number): void => setIndex((index + by + album.length) % album.length);
  const scale = zoomed ? ZOOM : 1;

  return (
    <Overlay label={title} onClose={onClose} style={undefined}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Row gap="none" style={styles.bar}>
          <Text variant="label" grow>
            {title}
          </Text>
          {album.length > 1 && (
            <>
              <IconButton
                icon="chevron-back"
                label={t('photo.previous')}
                onPress={() => turn(-1)}
              />
              <IconButton icon="chevron-forward" label={t('photo.next')} onPress={() => turn(1)} />
            </>
          )}
          <IconButton
            icon={zoomed ? 'contract-outline' : 'expand-outline'}
            label={t(zoomed ? 'photo.zoomOut' : 'photo.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView>
          <ScrollView horizontal nestedScrollEnabled>
            <View
              style={{ width: width * scale, height: (height - top - bottom - BAR_HEIGHT) * scale }}
            >
              <StoredImage fileKey={album[index] ?? first} label={title} />
            </View>
          </ScrollView>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.page },
  bar: { height: BAR_HEIGHT, paddingLeft: space.lg, paddingRight: space.sm },
});
