import { setImmediate } from 'node:timers/promises';
import type { ImportKind, ImportOptions, ImportReport, Language } from '@after-sales/contract';
import { translators } from '@after-sales/locales';
import type { Actor, Context } from '../../core/context';
import { takeTurn } from '../../core/database/turns';
import { Refusal } from '../../core/errors';
import { unpackBatch } from './batches';
import { lists } from './lists';
import type { Plan } from './lists/list.types';
import type readImport from './read-import.worker';
import { SHOWN_ERRORS, type RowError, type RowValues } from './row-schemas';

const SHOWN_EXAMPLES = 10;

interface Upload<Kind extends ImportKind> {
  kind: Kind;
  bytes: Buffer;
  options: ImportOptions;
  language: Language;
}

type Effects = Pick<ImportReport, 'created' | 'updated' | 'alsoCreated'>;

const noEffects: Effects = { created: 0, updated: 0, alsoCreated: { count: 0, names: [] } };

const firstFew = <Item>(earlier: Item[], more: Item[]): Item[] =>
  [...earlier, ...more].slice(0, SHOWN_EXAMPLES);

function withPlan(effects: Effects, { rows, alsoCreated }: Plan<unknown>): Effects {
  const updated = rows.filter(({ exists }) => exists).length;
  return {
    created: effects.created + rows.length - updated,
    updated: effects.updated + updated,
    alsoCreated: {
      count: effects.alsoCreated.count + alsoCreated.length,
      names: firstFew(effects.alsoCreated.names, alsoCreated),
    },
  };
}

/** Rolls back the batches that were saved before a wrong row was met. */
class WrongRows extends Error {}

/** Saves every row of a file, or none if any is wrong or this is a dry run. */
export async function importFile<Kind extends ImportKind>(
  ctx: Context,
  actor: Actor,
  upload: Upload<Kind>
): Promise<ImportReport> {
  const file = await ctx.workers.run<typeof readImport<Kind>>('read-import', upload);
  if ('reason' in file) throw new Refusal(file.code, { [file.field]: file.reason });
  const t = translators[upload.language];
  const refused: RowError[] = [];
  let { errorCount } = file;
  let effects = noEffects;
  let preview: Plan<RowValues[Kind]>['rows'] = [];

  const planEach = async (use?: (plan: Plan<unknown>) => unknown): Promise<void> => {
    const planBatch = await lists[upload.kind].planner(ctx, actor, (row, cause, values) => {
      errorCount++;
      if (refused.length < SHOWN_ERRORS) refused.push({ row, message: t(cause, values) });
    });
    for (const batch of file.batches) {
      // Other requests get their turn.
      await setImmediate();
      const plan = await planBatch(unpackBatch(batch));
      effects = withPlan(effects, plan);
      preview = firstFew(preview, plan.rows);
      await use?.(plan);
    }
  };

  const { dryRun } = upload.options;
  if (dryRun || errorCount > 0) await planEach();
  else {
    try {
      await ctx.transaction(async () => {
        // Imports take turns, so that the same file sent twice at once is not doubled.
        await takeTurn(ctx, `imports ${actor.orgId}`);
        await planEach((plan) => errorCount === 0 && plan.save());
        if (errorCount > 0) throw new WrongRows();
      });
    } catch (error) {
      if (!(error instanceof WrongRows)) throw error;
    }
  }

  const saved = !dryRun && errorCount === 0;
  const errors = [...file.errors, ...refused].sort((one, other) => one.row - other.row);
  return {
    ...file.layout,
    ...(dryRun || saved ? effects : noEffects),
    saved,
    errors: errors.slice(0, SHOWN_ERRORS),
    errorCount,
    preview,
  };
}
