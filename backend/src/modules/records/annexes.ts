import type { AnnexContent, AnnexKind } from '@after-sales/contract';
import type { Context } from '../../core/context';
import { insertOnce } from '../../core/database/owned-rows';
import { recordAnnexes } from './tables';

interface NewAnnex {
  /** The same id again adds nothing. */
  id?: string;
  workOrderId: string;
  kind: AnnexKind;
  /** What both copies show. Without it, the customer's copy leaves the annex out. */
  shared?: AnnexContent;
  /** What only the internal copy shows. */
  internal?: AnnexContent;
}

/** Adds a dated annex to a completed order's record. A tracking link's holder has no id or name. */
export async function addAnnex(
  ctx: Context,
  author: { orgId: string; id: string | null; name: string },
  annex: NewAnnex
): Promise<void> {
  await insertOnce(ctx, recordAnnexes, {
    ...annex,
    orgId: author.orgId,
    authorId: author.id,
    authorName: author.name || null,
    at: ctx.now().toISOString(),
  });
}
