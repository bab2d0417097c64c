import type { Block, Fact, Signer, Table } from './document';
import { FULL_WIDTH, tallest, type Sheet } from './sheet';
import { INK, PAGE, TYPE } from './style';
import type { Frame } from './text';

const GAP = 8;
const CELL_INSET = 5;
const ROW = { padding: 3.5, ruled: true };

/** Frames side by side across the page, each as wide as its share. */
function framesOf(shares: readonly number[], inset = CELL_INSET): Frame[] {
  const unit = PAGE.width / shares.reduce((sum, share) => sum + share, 0);
  let x = PAGE.left;
  return shares.map((share) => {
    const frame = { x: x + inset, width: share * unit - 2 * inset };
    x += share * unit;
    return frame;
  });
}

function drawHeading(sheet: Sheet, text: string, minor = false): void {
  const box = sheet.box(text, FULL_WIDTH, minor ? TYPE.minorHeading : TYPE.heading);
  const above = minor ? 0 : 6;
  sheet.keepWithNext(above + tallest([box]) + 6, () => {
    sheet.y += above;
    sheet.put([box], { padding: 2 });
    if (!minor) sheet.rule(INK.text, 0.75);
    sheet.y += 2;
  });
}

function drawFacts(sheet: Sheet, facts: readonly Fact[]): void {
  const rows: Fact[][] = [];
  for (const fact of facts) {
    const last = rows.at(-1);
    if (last?.length === 1 && !last[0]?.wide && !fact.wide) last.push(fact);
    else rows.push([fact]);
  }
  for (const row of rows) {
    const frames = framesOf(row.length === 1 ? [18, 82] : [18, 32, 18, 32]);
    const cells = row.flatMap(({ label, value }) => [
      { text: label, tone: 'muted' as const },
      value,
    ]);
    sheet.flow(
      frames.map((frame, at) => sheet.box(cells[at] ?? '', frame)),
      ROW
    );
  }
}

function drawTable(sheet: Sheet, { columns, rows, totals = [] }: Table): void {
  const frames = framesOf(columns.map(({ width }) => width)).map((frame, at) => ({
    ...frame,
    align: columns[at]?.align,
  }));
  const titles = frames.map((frame, at) =>
    sheet.box(columns[at]?.title ?? '', frame, TYPE.columnTitle)
  );
  const drawHeader = (): void => sheet.put(titles, { ...ROW, fill: INK.fill });
  sheet.keepWithNext(tallest(titles) + 2 * ROW.padding, drawHeader);
  for (const row of rows) {
    const boxes = frames.map((frame, at) => sheet.box(row[at] ?? '', frame));
    sheet.flow(boxes, { ...ROW, onNewPage: drawHeader });
  }

  const totalFrames = framesOf([76, 24]).map((frame) => ({ ...frame, align: 'right' as const }));
  const totalRows = totals.map(({ label, value, bold }) =>
    totalFrames.map((frame, at) => sheet.box({ text: at ? value : label, bold }, frame))
  );
  sheet.reserve(totalRows.reduce((height, boxes) => height + tallest(boxes) + 6, 0));
  for (const boxes of totalRows) sheet.put(boxes, { padding: 3 });
}

function drawPhotos(sheet: Sheet, keys: readonly string[], caption?: string): void {
  const width = (PAGE.width - 2 * GAP) / 3;
  const height = width * 0.75;
  if (caption) {
    const box = sheet.box(caption, FULL_WIDTH, TYPE.label);
    sheet.keepWithNext(tallest([box]) + 4, () => sheet.put([box], { padding: 2 }));
  }
  for (let first = 0; first < keys.length; first += 3) {
    if (first > 0) sheet.y += GAP;
    sheet.reserve(height);
    for (const [column, key] of keys.slice(first, first + 3).entries()) {
      const x = PAGE.left + column * (width + GAP);
      sheet.pdf.rect(x, sheet.y, width, height).fill(INK.fill);
      sheet.pdf.image(sheet.pathOf(key), x, sheet.y, {
        fit: [width, height],
        align: 'center',
        valign: 'center',
      });
    }
    sheet.y += height;
  }
}

function drawSignatures(sheet: Sheet, signers: readonly Signer[]): void {
  const space = 64;
  const frames = framesOf(signers.length > 1 ? signers.map(() => 1) : [1, 1], GAP);
  const placed = signers.map((signer, at) => ({ ...signer, frame: frames[at] ?? FULL_WIDTH }));
  const remarks = placed.map(({ remark, frame }) => sheet.box(remark ?? '', frame, TYPE.label));
  const names = placed.map(({ name, role, frame }) =>
    sheet.box({ text: name, bold: true, note: role }, frame)
  );
  const height = Math.max(space, tallest(remarks)) + GAP;
  sheet.reserve(height + tallest(names) + 6);
  for (const { imageKey, frame } of placed) {
    if (!imageKey) continue;
    sheet.pdf.image(sheet.pathOf(imageKey), frame.x, sheet.y + 4, { fit: [frame.width, space] });
  }
  sheet.y += height - tallest(remarks) - 4;
  sheet.put(remarks, { padding: 2 });
  for (const { frame } of placed) sheet.rule(INK.text, 0.5, frame);
  sheet.put(names, { padding: 3 });
}

export function drawBlock(sheet: Sheet, block: Block): void {
  switch (block.kind) {
    case 'heading':
      return drawHeading(sheet, block.text, block.minor);
    case 'pageBreak':
      return sheet.newPage();
    case 'paragraph':
      sheet.flow([sheet.box(block.text, framesOf([1])[0] ?? FULL_WIDTH)], { padding: 2 });
      break;
    case 'facts':
      drawFacts(sheet, block.facts);
      break;
    case 'table':
      drawTable(sheet, block);
      break;
    case 'photos':
      drawPhotos(sheet, block.keys, block.caption);
      break;
    case 'signatures':
      drawSignatures(sheet, block.signers);
  }
  sheet.y += GAP;
}
