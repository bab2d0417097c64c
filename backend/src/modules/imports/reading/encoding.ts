import type { ImportQuestion } from '@after-sales/contract';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import { UnusableFile } from './sheets';

const OFFERED = ['UTF-8', 'GB18030', 'Big5', 'windows-1252', 'windows-1250'];
const SURE_CONFIDENCE = 80;
/** Confidence in these comes from the file's ASCII words, which read alike in every encoding. */
const NEVER_SURE = /^(ISO-8859|windows)/;
const EXAMPLE_LENGTH = 40;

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
  const [guess] = given ? [{ name: given, confidence: 100 }] : analyse(bytes);
  const answer = guess?.name ?? '';
  if (!iconv.encodingExists(answer)) {
    throw new UnusableFile('invalid_input', 'validation.unknown', 'encoding');
  }
  const open = !given && ((guess?.confidence ?? 0) < SURE_CONFIDENCE || NEVER_SURE.test(answer));
  const choices = choicesFor(bytes, answer).sort((a, b) => a.value.localeCompare(b.value));
  return {
    text: iconv.decode(bytes, answer),
    question: { option: 'encoding', answer, open, choices },
  };
}
