import { spelledOut, type Cell } from './document';
import { INK, PAGE, TONES, TYPE } from './style';
import { drawLines, heightOf, wrap, type Frame, type Line, type TextStyle } from './text';

/** Wrapped text in its place on a row. */
interface Box extends Frame {
  lines: Line[];
}

interface RowOptions {
  padding?: number;
  fill?: string;
  ruled?: boolean;
  /** Draws what a new page starts with, such as a table's header. */
  onNewPage?: () => void;
}

export const FULL_WIDTH: Frame = { x: PAGE.left, width: PAGE.width };

/** A taller row breaks across pages instead of leaving a gap. */
const UNBROKEN_HEIGHT = 90;

export const tallest = (boxes: readonly Box[]): number =>
  Math.max(0, ...boxes.map(({ lines }) => heightOf(lines)));

/** The document being drawn, and how far down its page is used. */
export class Sheet {
  y = 40;
  /** Headings wait for what follows them, so that none ends a page. */
  private waiting: { height: number; draw: () => void }[] = [];

  constructor(
    readonly pdf: PDFKit.PDFDocument,
    readonly pathOf: (fileKey: string) => string
  ) {}

  box(cell: Cell, frame: Frame, base: TextStyle = TYPE.body): Box {
    const { text, tone, bold = base.bold, note } = spelledOut(cell);
    const style = { ...base, bold, colour: tone ? TONES[tone] : base.colour };
    const notes = note ? wrap(this.pdf, note, TYPE.label, frame.width) : [];
    return { ...frame, lines: [...wrap(this.pdf, text, style, frame.width), ...notes] };
  }

  newPage(): void {
    this.pdf.addPage();
    this.y = PAGE.top;
  }

  keepWithNext(height: number, draw: () => void): void {
    this.waiting.push({ height, draw });
  }

  /** Makes room for a height, on a new page if need be. */
  reserve(height: number, onNewPage?: () => void): void {
    const waiting = this.waiting.splice(0);
    if (waiting.reduce((y, item) => y + item.height, this.y + height) > PAGE.bottom) {
      this.newPage();
      if (waiting.length === 0) onNewPage?.();
    }
    for (const { draw } of waiting) draw();
  }

  rule(colour = INK.rule, thickness = 0.5, { x, width } = FULL_WIDTH): void {
    const line = this.pdf.moveTo(x, this.y).lineTo(x + width, this.y);
    line.lineWidth(thickness).stroke(colour);
  }

  /** Draws boxes side by side from the current position, and moves below them. */
  put(boxes: readonly Box[], { padding = 0, fill, ruled }: RowOptions = {}): void {
    const height = tallest(boxes) + 2 * padding;
    if (fill) this.pdf.rect(PAGE.left, this.y, PAGE.width, height).fill(fill);
    for (const box of boxes) drawLines(this.pdf, box.lines, box, this.y + padding);
    this.y += height;
    if (ruled) this.rule();
  }

  /** Like `put`, over as many pages as the text needs. */
  flow(boxes: readonly Box[], options: RowOptions = {}): void {
    const padding = 2 * (options.padding ?? 0);
    const rest = boxes.map((box) => ({ ...box, lines: [...box.lines] }));
    do {
      this.reserve(Math.min(tallest(rest), UNBROKEN_HEIGHT) + padding, options.onNewPage);
      const room = PAGE.bottom - this.y - padding + 0.01;
      const fitting = rest.map((box) => {
        let used = 0;
        const overflow = box.lines.findIndex((line) => (used += heightOf([line])) > room);
        return { ...box, lines: box.lines.splice(0, overflow < 0 ? Infinity : overflow) };
      });
      this.put(fitting, options);
    } while (tallest(rest) > 0);
  }
}
