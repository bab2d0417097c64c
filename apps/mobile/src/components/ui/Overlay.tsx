import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '@/constants/theme';
import { useSystemBack } from '@/hooks/useSystemBack';

interface OverlayProps {
  label: string;
  onClose: () => void;
  /** Where the content sits in the window. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

// react-native-web drops the `role` of a covered layer and keeps its `aria-modal`, which needs one.
const alwaysDialog: object = process.env.EXPO_OS === 'web' ? { accessibilityRole: 'dialog' } : {};

/** A modal layer. In a browser it holds the focus, closes on Escape or Back, and returns the focus. */
export function Overlay({ label, onClose, style, children }: OverlayProps): ReactElement {
  useSystemBack(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      {...alwaysDialog}
    >
      <View style={[styles.window, style]}>
        <View
          style={styles.backdrop}
          // Not a Pressable, which would be the first thing to take the focus.
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
});
