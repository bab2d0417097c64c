import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Stack, Text } from '@/components/ui';
import { sizes, space } from '@/constants/theme';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useT } from '@/hooks/useT';
import { usePageLayout } from './page-layout';

export interface ScreenHeaderProps {
  title: string;
  /** A red mono line above the title, such as an order's number. */
  eyebrow?: string;
  subtitle?: string;
  /** Shows the back arrow. It leads here when the screen was opened by a link. */
  back?: Href;
  /** Takes over the back arrow, for a wizard's steps. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function ScreenHeader({
  title,
  eyebrow,
  subtitle,
  back,
  onBack = back ? () => goBack(back) : undefined,
  actions,
}: ScreenHeaderProps): ReactElement {
  const t = useT();
  const desk = useIsDesk();
  const { column } = usePageLayout();
  // A list's one-word title stays whole, and its actions move below if they must.
  const isPlain = !onBack && !eyebrow && !subtitle;
  return (
    <Row wrap={isPlain} justify="flex-end" style={[column, styles.header, desk && styles.desk]}>
      {onBack && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <Stack grow={!isPlain} gap="none" justify="center" style={styles.titles}>
        {Boolean(eyebrow) && (
          <Text variant="monoLabel" color="accent" numberOfLines={1}>
            {eyebrow}
          </Text>
        )}
        <Text variant={onBack && !desk ? 'heading' : 'title'} heading={1} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {Boolean(actions) && <Row gap={desk ? 'sm' : 'xs'}>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.sm },
  desk: { paddingTop: space.lg, paddingBottom: space.md },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  titles: { flexGrow: 1, maxWidth: '100%', minHeight: sizes.target },
});
