import type { MachineFacts } from '@after-sales/contract';

export type AccuracySeries = MachineFacts['accuracy'][number];

/** Maps the span of the values onto a stretch of the plot. Equal values sit in its middle. */
export function scaleOf(values: number[], start: number, end: number): (value: number) => number {
  const low = Math.min(...values);
  const span = Math.max(...values) - low;
  return (value) => start + (span === 0 ? 0.5 : (value - low) / span) * (end - start);
}

/** Every value that the plot must show. A one-sided tolerance is drawn from zero. */
export function valuesOf({ points, min, max }: AccuracySeries): number[] {
  return [...points.map(({ value }) => value), min ?? '0', max]
    .filter((value) => value !== null)
    .map(Number);
}
