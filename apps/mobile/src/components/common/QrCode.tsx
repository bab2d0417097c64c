import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { colors } from '@/constants/theme';

interface QrCodeProps {
  value: string;
  /** What a screen reader says. */
  label: string;
  size?: number;
  onDrawn?: (drawing: Svg | null) => void;
}

export function QrCode({ value, label, size = 200, onDrawn }: QrCodeProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <QRCode
        value={value}
        size={size}
        quietZone={size / 10}
        color={colors.ink}
        backgroundColor={colors.paper}
        getRef={onDrawn}
      />
    </View>
  );
}
