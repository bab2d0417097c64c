import { dotted } from '@after-sales/locales';
import { labelIn, limitsText, withUnit } from '@after-sales/rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';
import { Badge, Button, Card, Columns, Row, SectionHeading, Stack, Text } from '@/components/ui';
import { colors, tint } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { useLanguageStore } from '@/stores/language.store';
import { scaleOf, valuesOf, type AccuracySeries } from './accuracy-plot.utils';

const HEIGHT = 96;
const INSET = 8;
const PLOTS_AT_FIRST = 3;

function Plot({ series, width }: { series: AccuracySeries; width: number }): ReactElement {
  const { points, min, max } = series;
  const x = scaleOf(
    points.map(({ at }) => Date.parse(at)),
    INSET,
    width - INSET
  );
  const y = scaleOf(valuesOf(series), HEIGHT - INSET, INSET);
  const placed = points.map((point) => ({
    ...point,
    x: x(Date.parse(point.at)),
    y: y(Number(point.value)),
  }));
  const top = max === null ? 0 : y(Number(max));
  const bottom = min === null ? HEIGHT : y(Number(min));
  return (
    <Svg width={width} height={HEIGHT}>
      <Rect x={0} y={top} width={width} height={bottom - top} fill={tint('success', 0.08)} />
      {[max !== null && top, min !== null && bottom].map(
        (level, side) =>
          level !== false && (
            <Line
              key={side}
              x1={0}
              x2={width}
              y1={level}
              y2={level}
              stroke={colors.warning}
              strokeDasharray="5 4"
            />
          )
      )}
      <Polyline
        points={placed.map((point) => `${point.x},${point.y}`).join(' ')}
        fill="none"
        stroke={colors.info}
        strokeWidth={2}
      />
      {placed.map(({ workOrderId, passed, x: cx, y: cy }) =>
        passed ? (
          <Circle key={workOrderId} cx={cx} cy={cy} r={4} fill={colors.info} />
        ) : (
          <Rect
            key={workOrderId}
            x={cx - 5}
            y={cy - 5}
            width={10}
            height={10}
            fill={colors.error}
          />
        )
      )}
    </Svg>
  );
}

/** One measurement over time. The band is its latest tolerance; a failed test is a red square. */
function AccuracyPlot({ series }: { series: AccuracySeries }): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const label = labelIn(
    series.label,
    useLanguageStore((state) => state.language)
  );
  const [width, setWidth] = useState(0);
  const { points, unit } = series;
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;
  const readings = points.map(({ at, value }) => `${formats.day(at)}: ${withUnit(value, unit)}`);
  const ends = first === last ? [last] : [first, last];
  return (
    <Card gap="sm">
      <Row align="flex-start">
        <Stack grow gap="none">
          <Text variant="label">{label}</Text>
          <Text variant="caption" color="warning">
            {t('history.limit', { limits: limitsText(series) })}
          </Text>
        </Stack>
        <Badge
          tone={last.passed ? 'success' : 'error'}
          label={dotted(withUnit(last.value, unit), !last.passed && t('history.outOfLimit'))}
        />
      </Row>
      <View
        accessible
        role="img"
        aria-label={dotted(label, ...readings)}
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <Plot series={series} width={width} />}
      </View>
      <Row justify={first === last ? 'center' : 'space-between'}>
        {ends.map(({ workOrderId, at, value }) => (
          <Text key={workOrderId} variant="caption" color="muted">
            {dotted(formats.day(at), value)}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

/** Those out of limit come first, and are never folded away. */
export function AccuracyPlots({ accuracy }: { accuracy: AccuracySeries[] }): ReactElement {
  const t = useT();
  const [showsAll, setShowsAll] = useState(false);
  const failing = accuracy.filter(({ points }) => !points.at(-1)?.passed);
  const ordered = [...new Set([...failing, ...accuracy])];
  const shown = showsAll ? ordered : ordered.slice(0, Math.max(PLOTS_AT_FIRST, failing.length));
  return (
    <>
      <SectionHeading title={t('history.accuracy')} />
      <Columns minWidth={280}>
        {shown.map((series) => (
          <AccuracyPlot key={`${series.key} ${series.unit}`} series={series} />
        ))}
      </Columns>
      {shown.length < accuracy.length && (
        <Button
          compact
          variant="ghost"
          label={t('history.allMeasurements', { total: accuracy.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT, overflow: 'hidden' } });
