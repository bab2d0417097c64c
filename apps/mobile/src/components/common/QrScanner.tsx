import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui';
import { colors, radii } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { haptics } from '@/lib/haptics';
import { prepareQrDecoder } from './qr-decoder';

const QR_ONLY = { barcodeTypes: ['qr' as const] };

interface QrScannerProps {
  /** Called once for each different code. */
  onScan: (text: string) => void;
  /** The camera was denied, or there is none. */
  onUnavailable?: () => void;
}

export function QrScanner({ onScan, onUnavailable }: QrScannerProps): ReactElement {
  const t = useT();
  const [state, setState] = useState<'starting' | 'scanning' | 'unavailable'>('starting');
  const lastCode = useRef<string>(undefined);
  const reportUnavailable = useEffectEvent(() => onUnavailable?.());

  useEffect(() => {
    Promise.all([Camera.requestCameraPermissionsAsync(), prepareQrDecoder()]).then(
      ([{ granted }]) => setState(granted ? 'scanning' : 'unavailable'),
      () => setState('unavailable')
    );
  }, []);
  useEffect(() => {
    if (state === 'unavailable') reportUnavailable();
  }, [state]);

  function scanned({ data }: { data: string }): void {
    if (data === lastCode.current) return;
    lastCode.current = data;
    haptics.success();
    onScan(data);
  }

  if (state === 'unavailable') return <Notice tone="warning" message={t('scanner.unavailable')} />;
  return (
    <View role="img" aria-label={t('scanner.label')} style={styles.frame}>
      {state === 'scanning' ? (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={scanned}
          onMountError={() => setState('unavailable')}
        />
      ) : (
        <ActivityIndicator aria-hidden color={colors.text} />
      )}
      <View style={styles.target} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 300,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.ink,
  },
  target: {
    position: 'absolute',
    width: 200,
    height: 200,
    borderWidth: 2,
    borderRadius: radii.lg,
    borderColor: colors.accent,
  },
});
