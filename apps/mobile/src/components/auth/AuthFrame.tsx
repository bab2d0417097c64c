import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, Row, Stack, Text } from '@/components/ui';
import { colors, radii, shadows, space, tint } from '@/constants/theme';
import { useDocumentTitle } from '@/hooks/useDocumentTitle';
import { useT } from '@/hooks/useT';
import { setLanguage, useLanguageStore } from '@/stores/language.store';

const STREAKS = [4, 11, 16, 27, 33, 68, 74, 83, 89, 97];

/** The page behind setup and sign-in. */
export function AuthFrame({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  const other = useLanguageStore(({ language }) => (language === 'en' ? 'zh' : 'en'));
  useDocumentTitle(title);
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.page, { paddingTop: top }]}>
      {STREAKS.map((left) => (
        <View key={left} style={[styles.streak, { left: `${left}%` }]} />
      ))}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
      >
        <Row justify="flex-end">
          <Button
            compact
            variant="ghost"
            icon="language-outline"
            label={t('signIn.otherLanguage')}
            onPress={() => void setLanguage(other)}
          />
        </Row>
        <Stack gap="lg" justify="center" style={styles.column}>
          <Stack align="center" gap="sm">
            <View style={styles.logo}>
              <Icon name="settings-sharp" size={36} color="text" />
            </View>
            <Text variant="monoLabel">{t('product.name')}</Text>
            <View style={styles.rule} />
            <Text variant="title" heading={1} align="center">
              {title}
            </Text>
          </Stack>
          {children}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  streak: {
    position: 'absolute',
    top: '-10%',
    width: 1,
    height: '120%',
    backgroundColor: tint('accent', 0.07),
    transform: [{ rotate: '24deg' }],
  },
  content: { flexGrow: 1, padding: space.lg },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    paddingBottom: space.xxl,
  },
  logo: {
    padding: space.md,
    marginBottom: space.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.brand,
    boxShadow: shadows.glow,
  },
  rule: { width: 40, height: 2, backgroundColor: colors.brand },
});
