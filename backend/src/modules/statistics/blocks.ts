/** The lengths in days of the blocks that `statistic_totals` sums, as its triggers write them. */
const SPANS = [1, 8, 64, 512];

/** Blocks `first` to `last` of one span. */
interface BlockRun {
  span: number;
  first: number;
  last: number;
}

/** Covers the days from `start` to just before `end` exactly, with the longest blocks that fit. */
export function blocksCovering(start: number, end: number, spans = SPANS): BlockRun[] {
  const span = spans.at(-1);
  if (span === undefined || start >= end) return [];
  const shorter = spans.slice(0, -1);
  const [first, after] = [Math.ceil(start / span), Math.floor(end / span)];
  if (first >= after) return blocksCovering(start, end, shorter);
  return [
    ...blocksCovering(start, first * span, shorter),
    { span, first, last: after - 1 },
    ...blocksCovering(after * span, end, shorter),
  ];
}
