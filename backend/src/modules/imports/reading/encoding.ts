import type { ImportQuestion } from '@after-sales/contract';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import { UnusableFile } from './sheets';

const OFFERED = ['UTF-8', 'GB18030', 'Big5', 'windows-1252', 'windows-1250', 'UTF-16LE'];
const SURE_CONFIDENCE = 80;

/** The text of a file in the given encoding or the library's guess, and the question about it. */
export function decode(bytes: Buffer, given?: string): { text: string; question: ImportQuestion } {
  const [guess] = given ? [{ name: given, confidence: 100 }] : analyse(bytes);
  const encoding = guess?.name ?? '';
  if (!iconv.encodingExists(encoding)) {
    throw new UnusableFile('invalid_input', 'validation.unknown', 'encoding');
  }
  const text = iconv.decode(bytes, encoding);
  const at = bytes.findIndex((byte) => byte > 0x7f);
  const sample = bytes.subarray(Math.max(0, at - 8), at + 40);
  const example = (name: string): string => iconv.decode(sample, name).replace(/\s+/g, ' ');
  // Encodings in which the sample reads the same are one choice.
  const readings = new Map([...OFFERED, encoding].map((name) => [example(name), name]));
  const choices = at < 0 ? [] : [...readings].map(([example, value]) => ({ value, example }));
  const open = choices.length > 0 && (guess?.confidence ?? 0) < SURE_CONFIDENCE;
  return { text, question: { option: 'encoding', answer: encoding, open, choices } };
}
