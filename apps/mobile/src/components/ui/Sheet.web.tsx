import type { ReactElement } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes } from '@/constants/theme';
import { useIsDesk } from '@/hooks/useIsDesk';
import { between, useProgress } from '@/hooks/useMotion';
import { Overlay } from './Overlay';
import { SHEET_HEIGHT_SHARE, SheetHeader, sheetStyles, type SheetProps } from './SheetParts';

export function Sheet({ open = true, ...rest }: SheetProps): ReactElement | null {
  return open ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({ footer, tall, children, ...header }: SheetProps): ReactElement {
  const desk = useIsDesk();
  const offset = between(useProgress(180), 48, 0);
  const placed = desk
    ? [styles.drawer, { transform: [{ translateX: offset }] }]
    : [styles.sheet, tall && styles.tall, { transform: [{ translateY: offset }] }];

  return (
    <Overlay
      label={header.title}
      onClose={header.onClose}
      style={desk ? styles.right : styles.bottom}
    >
      <Animated.View style={[styles.panel, placed]}>
        {!desk && <View style={sheetStyles.handle} />}
        <SheetHeader {...header} />
        <ScrollView contentContainerStyle={sheetStyles.content}>{children}</ScrollView>
        {footer ? <View style={sheetStyles.footer}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  right: { alignItems: 'flex-end' },
  bottom: { justifyContent: 'flex-end' },
  panel: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  },
  drawer: { flex: 1, width: sizes.drawer, borderLeftWidth: 1 },
  sheet: {
    maxHeight: `${SHEET_HEIGHT_SHARE * 100}%`,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  tall: { flex: 1 },
});
