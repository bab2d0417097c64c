import type { ImportQuestion } from '@after-sales/contract';
import { analyse, type Match } from 'chardet';
import iconv from 'iconv-lite';
import { UnusableFile } from './sheets';

const OFFERED = ['UTF-8', 'GB18030', 'Big5', 'windows-1252', 'windows-1250'];
const EXAMPLE_LENGTH = 40;

/** Confidence in a one-byte encoding comes from ASCII words, which read alike in every encoding. */
const isSure = ({ name, confidence }: Match): boolean =>
  confidence >= 80 && !/^(ISO-8859|windows)/.test(name);

/** How the first cell that is not plain ASCII reads in each encoding that makes sense of it. */
function choicesFor(bytes: Buffer, current: string): ImportQuestion['choices'] {
  const at = bytes.findIndex((byte) => byte > 0x7f);
  if (at < 0) return [];
  const nearby = bytes.toString('latin1', Math.max(0, at - 20), at + 200);
  const cell = nearby.split(/[,;"\t\r\n]/).find((text) => /[\x80-\xff]/.test(text)) ?? '';
  const choices = [current, ...OFFERED].map((value) => ({
    value,
    example: iconv.decode(Buffer.from(cell, 'latin1'), value).slice(0, EXAMPLE_LENGTH),
  }));
  return choices.filter(
    ({ value, example }, index) =>
      (value === current || !example.includes('\ufffd')) &&
      choices.findIndex((other) => other.example === example) === index
  );
}

/** The text of a file in the given encoding or the library's guess, and the question about it. */
export function decode(bytes: Buffer, given?: string): { text: string; question: ImportQuestion } {
  const guesses = given ? [] : analyse(bytes);
  const sure = given ?? guesses.find(isSure)?.name;
  const answer = sure ?? guesses[0]?.name ?? '';
  if (!iconv.encodingExists(answer)) {
    throw new UnusableFile('invalid_input', 'validation.unknown', 'encoding');
  }
  const choices = choicesFor(bytes, answer).sort((a, b) => a.value.localeCompare(b.value));
  return {
    text: iconv.decode(bytes, answer),
    question: { option: 'encoding', answer, open: !sure, choices },
  };
}
