import { LineBreaker } from 'linebreak';
import { spellEmoji } from './emoji';
import { runsOf } from './fonts';

export interface TextStyle {
  size: number;
  colour: string;
  bold?: boolean;
}

export interface Line {
  text: string;
  style: TextStyle;
}

type Pdf = PDFKit.PDFDocument;

export const heightOf = (lines: readonly Line[]): number =>
  lines.reduce((height, { style }) => height + style.size * 1.45, 0);

function widthOf(pdf: Pdf, { text, style }: Line): number {
  return runsOf(text, style.bold).reduce(
    (width, run) => width + pdf.font(run.font, style.size).widthOfString(run.text),
    0
  );
}

/** Breaks text into lines that fit a width, inside a word only if the word alone is too long. */
export function wrap(pdf: Pdf, text: string, style: TextStyle, width: number): Line[] {
  const measure = (piece: string): number => widthOf(pdf, { text: piece, style });
  const printable = spellEmoji(text)
    .replace(/\t/g, '  ')
    .replace(/[^\P{Cc}\n]|\p{Default_Ignorable_Code_Point}/gu, '');
  return printable.split('\n').flatMap((paragraph) => {
    const lines: string[] = [];
    let line = '';
    let used = 0;
    for (const { substring: word } of new LineBreaker(paragraph)) {
      for (const piece of measure(word.trimEnd()) > width ? word : [word]) {
        if (line && used + measure(piece.trimEnd()) > width) {
          lines.push(line);
          [line, used] = ['', 0];
        }
        line += piece;
        used += measure(piece);
      }
    }
    return [...lines, line].map((full) => ({ text: full.trimEnd(), style }));
  });
}

export interface Frame {
  x: number;
  width: number;
  align?: 'right';
}

export function drawLines(pdf: Pdf, lines: readonly Line[], frame: Frame, top: number): void {
  for (const line of lines) {
    const { size, colour, bold } = line.style;
    let x = frame.align ? frame.x + frame.width - widthOf(pdf, line) : frame.x;
    pdf.fillColor(colour);
    for (const run of runsOf(line.text, bold)) {
      pdf.font(run.font, size);
      pdf.text(run.text, x, top + size * 1.08, { lineBreak: false, baseline: 'alphabetic' });
      x += pdf.widthOfString(run.text);
    }
    top += heightOf([line]);
  }
}
