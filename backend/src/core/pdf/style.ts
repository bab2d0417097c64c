import type { Tone } from './document';
import type { TextStyle } from './text';

/** A4, in points. `top` and `bottom` bound the content, inside the running head and the footer. */
export const PAGE = { left: 44, width: 507, top: 62, bottom: 784 };

export const INK = {
  text: '#1a1a1a',
  quiet: '#5b626e',
  brand: '#b91c1c',
  rule: '#d4d7dc',
  fill: '#f2f3f5',
};

export const TONES: Record<Tone, string> = {
  good: '#15703a',
  warning: '#945c00',
  bad: INK.brand,
  muted: INK.quiet,
};

export const TYPE = {
  title: { size: 19, colour: INK.text, bold: true },
  company: { size: 12.5, colour: INK.text, bold: true },
  reference: { size: 11, colour: INK.brand, bold: true },
  heading: { size: 10.5, colour: INK.brand, bold: true },
  minorHeading: { size: 9.5, colour: INK.text, bold: true },
  body: { size: 9, colour: INK.text },
  label: { size: 8, colour: INK.quiet },
  columnTitle: { size: 8, colour: INK.quiet, bold: true },
  small: { size: 7, colour: INK.quiet },
} satisfies Record<string, TextStyle>;
