import type { ImportQuestion } from '@after-sales/contract';

/** A way of writing values that differs between files: the order of a date, or the decimal mark. */
export interface Notation<Style extends string> {
  option: ImportQuestion['option'];
  styles: readonly Style[];
  /** The styles that a file is taken to use without being told. */
  usual: readonly Style[];
  read: (written: string, style: Style) => string | undefined;
}

export interface Reader {
  /** No reading if the value is wrong, and several if the file leaves it open. */
  readings: (written: string) => string[];
  question: ImportQuestion;
}

/** Lets the values that read only one way, such as 23/1/2024, settle those that read two ways. */
export function readerFor<Style extends string>(
  { option, styles, usual, read }: Notation<Style>,
  values: string[],
  given: Style | undefined
): Reader {
  const readIn = (written: string, some: readonly Style[]): string[] => [
    ...new Set(some.flatMap((style) => read(written, style) ?? [])),
  ];
  const distinct = [...new Set(values)];
  const readable = distinct.filter((written) => readIn(written, usual).length > 0);
  const fitting = usual.filter((style) => readable.every((written) => read(written, style)));
  const answer = given ?? (fitting.length === 1 ? fitting[0] : undefined);
  const unclear = distinct.find((written) => readIn(written, usual).length > 1);
  const sample = unclear ?? distinct.find((written) => readIn(written, styles).length > 1);
  const choices = styles.flatMap((value) => {
    const reading = sample && read(sample, value);
    return reading ? [{ value, example: `${sample} → ${reading}` }] : [];
  });
  return {
    readings: (written) => readIn(written, answer ? [answer] : usual),
    question: { option, answer: answer ?? null, open: !answer && unclear !== undefined, choices },
  };
}
