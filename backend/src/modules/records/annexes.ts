import type { AnnexContent, AnnexKind } from '@after-sales/contract';
import type { Context } from '../../core/context';
import { insertAhead } from '../../core/database/insert-ahead';
import { insertOnce } from '../../core/database/owned-rows';
import { newId } from '../../core/tokens';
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
  const values = {
    ...annex,
    orgId: author.orgId,
    authorId: author.id,
    authorName: author.name || null,
    at: ctx.now().toISOString(),
  };
  if (annex.id) await insertOnce(ctx, recordAnnexes, values);
  else await insertAhead(ctx, recordAnnexes, { ...values, id: newId() });
}
