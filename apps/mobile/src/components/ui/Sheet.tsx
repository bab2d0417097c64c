import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useRef, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '@/constants/theme';
import { SHEET_HEIGHT_SHARE, SheetHeader, sheetStyles, type SheetProps } from './SheetParts';
import { ToastHost } from './ToastHost';

// The library takes components for its handle and footer; a context keeps them from remounting.
const Shown = createContext<SheetProps | null>(null);
const TALL = ['100%'];

/** It sits in a Modal, which keeps the screen's contexts, stacks, and answers Android's Back. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { open = true, onClose, footer, tall, children } = props;
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  if (!open) return null;

  const draggedAway = (): void => {
    onClose();
    // The owner may keep the sheet, to ask about typed text first.
    sheet.current?.expand();
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <KeyboardAvoidingView behavior="padding" style={styles.room}>
          <View style={[styles.room, { marginTop: height * (1 - SHEET_HEIGHT_SHARE) }]}>
            <Shown value={props}>
              <BottomSheet
                ref={sheet}
                accessible={false}
                enablePanDownToClose
                enableContentPanningGesture={false}
                enableDynamicSizing={!tall}
                snapPoints={tall ? TALL : undefined}
                onClose={draggedAway}
                backgroundStyle={styles.panel}
                handleComponent={Handle}
                footerComponent={footer ? Footer : undefined}
              >
                <BottomSheetScrollView
                  enableFooterMarginAdjustment={Boolean(footer)}
                  keyboardShouldPersistTaps="handled"
                >
                  <View style={[sheetStyles.content, !footer && { marginBottom: insets.bottom }]}>
                    {children}
                  </View>
                </BottomSheetScrollView>
              </BottomSheet>
            </Shown>
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

function Handle(): ReactElement {
  const shown = use(Shown);
  return (
    <View>
      <View style={sheetStyles.handle} />
      {shown && <SheetHeader {...shown} />}
    </View>
  );
}

function Footer(props: BottomSheetFooterProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.lg);
  return (
    <BottomSheetFooter {...props}>
      <View style={[sheetStyles.footer, { paddingBottom }]}>{use(Shown)?.footer}</View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  room: { flex: 1, pointerEvents: 'box-none' },
  panel: { backgroundColor: colors.surface, borderRadius: radii.xl },
});
