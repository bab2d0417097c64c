import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Button, Card, Row, Stack, Text } from '@/components/ui';
import { colors, type Tone } from '@/constants/theme';
import { useT } from '@/hooks/useT';

const BAR_HEIGHT = 10;
const FIRST_BARS = 8;

interface BarChartProps {
  title: string;
  total: string | number;
  tone: Tone;
  bars: { key: string; label: string; value: number; shown?: string }[];
}

/** Horizontal bars on one scale from zero. Names and figures are text, so they wrap and are read out. */
export function BarChart({ title, total, tone, bars }: BarChartProps): ReactElement {
  const t = useT();
  const [limit, setLimit] = useState(FIRST_BARS);
  const longest = Math.max(0, ...bars.map(({ value }) => value));
  const percentOf = (value: number): number =>
    value > 0 ? Math.max(1, (value / longest) * 100) : 0;
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Card role="group" aria-label={title}>
      <Row wrap justify="space-between">
        <Text variant="monoLabel" heading={2}>
          {title}
        </Text>
        <Text variant="heading">{total}</Text>
      </Row>
      {bars.length === 0 && (
        <Text variant="small" color="secondary">
          {t('stats.nothing')}
        </Text>
      )}
      {bars.slice(0, limit).map(({ key, label, value, shown }) => (
        <Stack key={key} gap="xs">
          <Row gap="md" align="flex-end">
            <Text grow variant="small">
              {label}
            </Text>
            <Text variant="mono">{shown ?? value}</Text>
          </Row>
          <View aria-hidden>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect {...shape} width="100%" fill={colors.divider} />
              <Rect {...shape} width={`${percentOf(value)}%`} fill={colors[tone]} />
            </Svg>
          </View>
        </Stack>
      ))}
      {bars.length > limit && (
        <Button
          compact
          variant="ghost"
          label={t('common.loadMore')}
          onPress={() => setLimit(limit * 4)}
        />
      )}
    </Card>
  );
}
