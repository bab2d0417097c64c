import type { DecimalMark } from '@after-sales/contract';

const CURRENCY = String.raw`\p{Sc}|[A-Z]{1,2}\$|[A-Z]{3}`;
const SIGNS = new RegExp(`^(?:${CURRENCY})|(?:${CURRENCY}|[元天个件套只]|days?|pcs)$`, 'gu');

const NOTATIONS: Record<DecimalMark, RegExp> = {
  point: /^([+-]?)(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d+))?$/,
  comma: /^([+-]?)(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
};

/** The plain decimal that a cell means if its file uses the given decimal mark. */
export function readNumber(written: string, mark: DecimalMark): string | undefined {
  const plain = written.slice(0, 80).normalize('NFKC');
  const [, mantissa = '', exponent] = /^(\d(?:[.,]\d+)?)e([+-]?\d+)$/i.exec(plain) ?? [];
  if (exponent) return String(Number(`${mantissa.replace(',', '.')}e${exponent}`));
  const match = NOTATIONS[mark].exec(plain.replace(/[\s'’]/g, '').replace(SIGNS, ''));
  const [, sign, whole = '', fraction = ''] = match ?? [];
  if (!whole && !fraction) return undefined;
  const decimals = fraction.replace(/0+$/, '');
  const digits = whole.replace(/\D/g, '') || '0';
  return `${sign === '-' ? '-' : ''}${digits}${decimals && `.${decimals}`}`;
}
