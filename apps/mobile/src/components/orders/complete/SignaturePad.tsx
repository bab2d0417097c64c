import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Button, Card, InlineError, Row } from '@/components/ui';
import { Overlay } from '@/components/ui/Overlay';
import { SheetHeader } from '@/components/ui/SheetParts';
import { colors, radii, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { keepFile } from '@/lib/files';

const PAD_HEIGHT = 220;

interface SignaturePadProps {
  onSigned: (fileKey: string) => void;
  onClose: () => void;
}

function pointOf({ nativeEvent }: GestureResponderEvent): string {
  return `${nativeEvent.locationX.toFixed(1)} ${nativeEvent.locationY.toFixed(1)}`;
}

/** In a layer of its own, so that a stroke can never scroll the form or drag a sheet. */
export function SignaturePad({ onSigned, onClose }: SignaturePadProps): ReactElement {
  const t = useT();
  const svg = useRef<Svg>(null);
  const [width, setWidth] = useState(0);
  const [path, setPath] = useState('');
  const extend = (stroke: string): void => setPath((drawn) => drawn + stroke);
  const save = useMutation({
    mutationFn: () =>
      new Promise<string>((resolve) => svg.current?.toDataURL(resolve)).then(keepFile),
    onSuccess: onSigned,
  });
  return (
    <Overlay label={t('complete.pad')} onClose={onClose} style={styles.window}>
      <Card padding="none" gap="none" style={styles.dialog}>
        <SheetHeader
          title={t('order.signature')}
          subtitle={t('complete.padHint')}
          onClose={onClose}
        />
        <View
          accessible
          role="img"
          aria-label={t('complete.pad')}
          style={[styles.pad, Platform.OS === 'web' && noBrowserGestures]}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={(event) => extend(`M${pointOf(event)}l0.1 0`)}
          onResponderMove={(event) => extend(`L${pointOf(event)}`)}
        >
          <Svg ref={svg} width={width} height={PAD_HEIGHT}>
            <Rect width={width} height={PAD_HEIGHT} fill={colors.paper} />
            {path !== '' && (
              <Path
                d={path}
                fill="none"
                stroke={colors.ink}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            )}
          </Svg>
        </View>
        <View style={styles.footer}>
          <InlineError error={save.error} />
          <Row>
            <Button variant="outline" label={t('complete.clear')} onPress={() => setPath('')} />
            <Button
              grow
              label={t('complete.useSignature')}
              disabled={!path.includes('L')}
              loading={save.isPending}
              onPress={() => save.mutate()}
            />
          </Row>
        </View>
      </Card>
    </Overlay>
  );
}

const noBrowserGestures: object = { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' };

const styles = StyleSheet.create({
  window: { alignItems: 'center', justifyContent: 'center', padding: space.sm },
  dialog: { width: '100%', maxWidth: 640 },
  pad: {
    height: PAD_HEIGHT,
    marginHorizontal: space.sm,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.paper,
    pointerEvents: 'box-only',
  },
  footer: { gap: space.sm, padding: space.md },
});
