import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface FigureTileProps {
  label: string;
  /** A dash stands in while it is unknown. */
  value: string | number | undefined;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  href?: Href;
  onPress?: () => void;
}

/** In digits: a Chinese character is as wide as two. */
const widthOf = (value: string | number): number => String(value).replace(/[一-鿿]/g, '00').length;

/** Lay tiles out with `Columns`. */
export function FigureTile({
  label,
  value = '—',
  hint,
  icon,
  tone,
  ...press
}: FigureTileProps): ReactElement {
  return (
    <Card gap="xs" padding="md" style={styles.tile} {...press}>
      <Row justify="space-between">
        <Text variant={widthOf(value) > 7 ? 'heading' : 'title'} color={tone}>
          {value}
        </Text>
        {icon && <Icon name={icon} size={18} color={tone} />}
      </Row>
      <Text variant="monoLabel">{label}</Text>
      {Boolean(hint) && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
