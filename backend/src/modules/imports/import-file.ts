import type { ImportKind, ImportOptions, ImportReport, Language } from '@after-sales/contract';
import { translators } from '@after-sales/locales';
import type { Actor, Context } from '../../core/context';
import { takeTurn } from '../../core/database/turns';
import { Refusal } from '../../core/errors';
import { lists } from './lists';
import type readImport from './read-import.worker';

const SHOWN = { errors: 1000, rows: 10, names: 10 };

interface Upload<Kind extends ImportKind> {
  kind: Kind;
  bytes: Buffer;
  options: ImportOptions;
  language: Language;
}

/** Saves every row of a file, or none if any is wrong or this is a dry run. */
export async function importFile<Kind extends ImportKind>(
  ctx: Context,
  actor: Actor,
  upload: Upload<Kind>
): Promise<ImportReport> {
  const file = await ctx.workers.run<typeof readImport<Kind>>('read-import', upload);
  if ('reason' in file) throw new Refusal(file.code, { [file.field]: file.reason });
  const { errors } = file;
  const t = translators[upload.language];
  const makePlan = () =>
    lists[upload.kind].plan(ctx, actor, file.rows, (row, cause, values) =>
      errors.push({ row, message: t(cause, values) })
    );

  const { dryRun } = upload.options;
  const plan = dryRun
    ? await makePlan()
    : await ctx.transaction(async () => {
        // Imports take turns, so that the same file sent twice at once is not doubled.
        await takeTurn(ctx, `imports ${actor.orgId}`);
        const planned = await makePlan();
        if (errors.length === 0) await planned.save();
        return planned;
      });

  const saved = !dryRun && errors.length === 0;
  const { rows, alsoCreated } = dryRun || saved ? plan : { rows: [], alsoCreated: [] };
  const updated = rows.filter(({ exists }) => exists).length;
  return {
    ...file.layout,
    saved,
    created: rows.length - updated,
    updated,
    errors: errors.sort((one, other) => one.row - other.row).slice(0, SHOWN.errors),
    errorCount: errors.length,
    alsoCreated: { count: alsoCreated.length, names: alsoCreated.slice(0, SHOWN.names) },
    preview: plan.rows.slice(0, SHOWN.rows),
  };
}
