import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';
import { useDocumentTitle } from '@/hooks/useDocumentTitle';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { PageWidthContext, TabBarClearance, usePageLayout, type PageWidth } from './page-layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** `narrow` suits forms, `wide` lists and details, `full` boards. */
  width?: PageWidth;
  /** Turn it off when the content scrolls itself, as a DataList does. It then gets no gutters. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  /** Stays in view below the content, for the screen's main action. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  width = 'wide',
  scroll = true,
  onRefresh,
  footer,
  children,
  ...header
}: ScreenProps): ReactElement {
  useDocumentTitle(header.title);
  // The shell keeps every screen below the status bar.
  const { top } = useSafeAreaInsets();
  return (
    <PageWidthContext value={width}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.screen}>
        <ScreenHeader {...header} />
        {scroll ? (
          <Scroller onRefresh={onRefresh}>{children}</Scroller>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </PageWidthContext>
  );
}

/** The scrolling page of a screen, for a tab whose siblings scroll themselves. */
export function Scroller({
  onRefresh,
  children,
}: Pick<ScreenProps, 'onRefresh' | 'children'>): ReactElement {
  const { column, end } = usePageLayout();
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      // Lets a keyboard scroll a page that holds no control.
      tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      refreshControl={pull && <RefreshControl {...pull} />}
      contentContainerStyle={[column, styles.content, { paddingBottom: end }]}
    >
      {children}
    </ScrollView>
  );
}

/** A screen's `footer`, for content that owns the state behind it. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { column } = usePageLayout();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(use(TabBarClearance), bottom) + space.md;
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={[column, styles.footerContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { gap: space.lg, paddingTop: space.sm },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: { gap: space.sm },
});
