import type { Context } from '../context';
import type { PrintDocument } from './document';
import type render from './pdf.worker';

export * from './document';

/** Draws an A4 PDF in a job process. */
export function renderPdf(ctx: Context, document: PrintDocument): Promise<Uint8Array> {
  return ctx.workers.run<typeof render>('pdf', { document, settings: ctx.settings });
}
