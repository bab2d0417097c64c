import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** The way on, usually to create the first item. */
  action?: { label: string; icon?: IconName; onPress?: () => void; href?: Href } | false;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" gap="sm" style={styles.empty}>
      <Icon name={icon} size={48} color="muted" />
      <Text variant="strong" align="center">
        {title}
      </Text>
      {Boolean(hint) && (
        <Text variant="small" color="secondary" align="center" style={styles.hint}>
          {hint}
        </Text>
      )}
      {action && <Button compact style={styles.action} {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
  hint: { maxWidth: 360 },
  action: { marginTop: space.sm },
});
