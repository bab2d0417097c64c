import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export interface SheetProps {
  /** Leave it out when the sheet is mounted only while it shows. */
  open?: boolean;
  /** A request: the sheet stays until its owner closes it. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Keeps its full height on a phone, for content that changes as the user searches. */
  tall?: boolean;
  children: ReactNode;
}

export const SHEET_HEIGHT_SHARE = 0.88;

export function SheetHeader({
  title,
  subtitle,
  onClose,
}: Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>): ReactElement {
  const t = useT();
  return (
    <Row style={sheetStyles.header}>
      <Stack grow gap="none">
        <Text variant="heading" heading={2} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <IconButton icon="close" color="secondary" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

export const sheetStyles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: 2,
    backgroundColor: colors.litEdge,
  },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    padding: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
