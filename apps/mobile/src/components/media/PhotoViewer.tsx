import { useRef, useState, type ReactElement } from 'react';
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
  startsZoomed?: boolean;
  onClose: () => void;
}

const ZOOM = 2.5;
const BAR_HEIGHT = sizes.target + 2 * space.sm;

export function PhotoViewer({
  album,
  first,
  startsZoomed = false,
  onClose,
}: PhotoViewerProps): ReactElement {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(album.indexOf(first));
  const [zoomed, setZoomed] = useState(startsZoomed);
  const title = t('photo.position', { number: index + 1, total: album.length });
  const turn = (by: number): void => setIndex((index + by + album.length) % album.length);
  const scale = zoomed ? ZOOM : 1;
  const room = height - top - bottom - BAR_HEIGHT;
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  // A photo of another shape than the screen leaves the corners empty, so zoom in on the middle.
  function centre(): void {
    down.current?.scrollTo({ y: (room * (scale - 1)) / 2, animated: false });
    across.current?.scrollTo({ x: (width * (scale - 1)) / 2, animated: false });
  }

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
        <ScrollView ref={down} onContentSizeChange={centre}>
          <ScrollView ref={across} horizontal nestedScrollEnabled onContentSizeChange={centre}>
            <View style={{ width: width * scale, height: room * scale }}>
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
