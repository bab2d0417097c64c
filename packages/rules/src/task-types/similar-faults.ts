import type { FaultEntry } from '@after-sales/contract';

const FILLER = new Set(
  'the and for with when not but was has had are this that from after does machine 机床 设备 故障'.split(
    ' '
  )
);

/** Words of three letters or more, and Chinese as overlapping pairs of characters. */
function termsOf(text: string): string[] {
  const runs = text
    .normalize('NFKC')
    .toLowerCase()
    .match(/[\u3400-\u9fff]+|[a-z\d\u00e0-\u024f]{3,}/g);
  const terms = (runs ?? []).flatMap((run) =>
    run < '\u3400'
      ? [run]
      : Array.from({ length: run.length - 1 }, (_, at) => run.slice(at, at + 2))
  );
  return [...new Set(terms)].filter((term) => !FILLER.has(term)).slice(0, 60);
}

type Comparable = Pick<FaultEntry, 'model' | 'symptom' | 'cause' | 'tags'>;

/** The entries closest to a fault. A rare term, such as an alarm code, counts most. */
export function similarFaults<Entry extends Comparable>(
  entries: readonly Entry[],
  fault: { model: string | null; text: string },
  limit: number
): Entry[] {
  const candidates = entries.map((entry) => ({
    entry,
    text: [entry.symptom, entry.cause, ...entry.tags].join(' ').normalize('NFKC').toLowerCase(),
    score: 0,
  }));
  for (const term of termsOf(fault.text)) {
    const matches = candidates.filter(({ text }) => text.includes(term));
    for (const match of matches) match.score += Math.log(1 + candidates.length / matches.length);
  }
  const rank = ({ entry, score }: (typeof candidates)[number]): number =>
    entry.model?.toLowerCase() === fault.model?.toLowerCase() ? score * 1.5 : score;
  return candidates
    .filter(({ score }) => score > 0)
    .sort((a, b) => rank(b) - rank(a))
    .slice(0, limit)
    .map(({ entry }) => entry);
}
