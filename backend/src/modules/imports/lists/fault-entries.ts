import { eq } from 'drizzle-orm';
import { listFaultEntries, saveFaultEntries } from '../../fault-entries/service';
import { faultEntries } from '../../fault-entries/tables';
import type { List } from './list.types';
import { keyOf, rowMatcher } from './matching';

/** One symptom often has several causes, each an entry of its own. */
const entryKey = (entry: { model?: string | null; symptom: string; cause: string }): string =>
  keyOf(entry.model, entry.symptom, entry.cause);

export const faultEntryList: List<'fault-entries'> = {
  async planner(ctx, actor, refuse) {
    const { id, model, symptom, cause, orgId } = faultEntries;
    const stored = await ctx.db
      .select({ id, model, symptom, cause })
      .from(faultEntries)
      .where(eq(orgId, actor.orgId));
    const match = rowMatcher(entryKey, refuse).among(stored);
    return (checked) => {
      const rows = checked.flatMap(match);
      return { rows, alsoCreated: [], save: () => saveFaultEntries(ctx, actor, rows) };
    };
  },
  page: (ctx, actor, paging) => listFaultEntries(ctx, actor, { ...paging, sort: 'createdAt' }),
};
