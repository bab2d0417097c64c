import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { Settings } from '../config';
import { mediaPath } from '../disk';
import { drawBlock } from './blocks';
import type { PrintDocument } from './document';
import { FULL_WIDTH, Sheet } from './sheet';
import { INK, PAGE, TYPE } from './style';

const SIDE = 130;
const MAIN = { x: PAGE.left, width: PAGE.width - SIDE - 10 };
const ASIDE = { x: PAGE.left + PAGE.width - SIDE, width: SIDE, align: 'right' } as const;

function drawLetterhead(
  sheet: Sheet,
  { letterhead, title, reference, stamp }: PrintDocument
): void {
  const note = letterhead.lines.filter(Boolean).join('  ·  ');
  sheet.put([
    sheet.box({ text: letterhead.name, note }, MAIN, TYPE.company),
    sheet.box(stamp ?? '', ASIDE, TYPE.columnTitle),
  ]);
  sheet.y += 8;
  sheet.rule(INK.brand, 1.5);
  sheet.y += 12;
  sheet.put([sheet.box(title, FULL_WIDTH, TYPE.title)]);
  sheet.put([sheet.box(reference, FULL_WIDTH, TYPE.reference)]);
  sheet.y += 8;
}

function drawMargins(sheet: Sheet, { title, reference, stamp, footer }: PrintDocument): void {
  const { count } = sheet.pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    sheet.pdf.switchToPage(page);
    if (page > 0) {
      sheet.y = 32;
      const head = sheet.box(`${title}  ·  ${reference}`, MAIN, TYPE.label);
      sheet.put([
        { ...head, lines: head.lines.slice(0, 1) },
        sheet.box(stamp ?? '', ASIDE, TYPE.columnTitle),
      ]);
    }
    sheet.y = PAGE.bottom + 12;
    sheet.rule();
    const number = sheet.box(`${page + 1} / ${count}`, ASIDE, TYPE.label);
    sheet.put([sheet.box(footer, MAIN, TYPE.small), number], { padding: 4 });
  }
}

interface Input {
  document: PrintDocument;
  settings: Settings;
}

export default function render({ document, settings }: Input): Promise<Uint8Array> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    lang: document.language,
    displayTitle: true,
    info: {
      Title: `${document.title} ${document.reference}`,
      Author: document.letterhead.name,
      CreationDate: new Date(document.issuedAt),
    },
  });
  const sheet = new Sheet(pdf, (key) => mediaPath({ settings }, key));
  drawLetterhead(sheet, document);
  for (const block of document.blocks) drawBlock(sheet, block);
  drawMargins(sheet, document);
  pdf.end();
  return buffer(pdf);
}
