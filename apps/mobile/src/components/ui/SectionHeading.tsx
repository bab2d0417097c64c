import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  /** A count or a compact button, after the hairline. */
  action?: ReactNode;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <Row gap="md">
      <Text variant="monoLabel" color="accent" heading={2}>
        {title}
      </Text>
      <View style={styles.line} />
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, height: 1, backgroundColor: colors.border },
});
