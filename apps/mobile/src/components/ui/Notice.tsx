import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space, tint } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { errorText } from '@/lib/api';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export type NoticeTone = 'info' | 'success' | 'warning' | 'error';

export const noticeIcons: Record<NoticeTone, IconName> = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  tone?: NoticeTone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons or details, below the message. */
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: tint(tone, 0.1), borderLeftColor: colors[tone] }]}
    >
      <Icon name={icon ?? noticeIcons[tone]} color={tone} />
      <Stack grow gap={children ? 'sm' : 'xs'}>
        {Boolean(title) && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text variant="small">{message}</Text>}
        {children}
      </Stack>
    </Row>
  );
}

interface InlineErrorProps {
  /** What a call threw, or a message. Nothing shows without one. */
  error: unknown;
  onRetry?: () => unknown;
}

export function InlineError({ error, onRetry }: InlineErrorProps): ReactElement | null {
  const t = useT();
  if (!error) return null;
  return (
    <Notice tone="error" message={typeof error === 'string' ? error : errorText(error, t)}>
      {onRetry && (
        <Row>
          <Button
            compact
            variant="outline"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => void onRetry()}
          />
        </Row>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radii.sm, borderLeftWidth: 3 },
});
