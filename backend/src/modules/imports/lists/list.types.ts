import type { ImportField, ImportKind, Page } from '@after-sales/contract';
import type { Actor, Context } from '../../../core/context';
import type { Row, RowValues } from '../row-schemas';
import type { Matched, Refuse } from './matching';

/** What some rows would do. Nothing is written until `save`. */
export interface Plan<Values> {
  rows: Matched<Values>[];
  /** The names of the customers or categories that would be created on the way. */
  alsoCreated: string[];
  save: () => Promise<void>;
}

export type ExportedRow = { id: string } & Partial<
  Record<ImportField, string | number | boolean | string[] | null>
>;

/** A list that is imported and exported. */
export interface List<Kind extends ImportKind> {
  /** The planner takes one file's rows, batch after batch. */
  planner(
    ctx: Context,
    actor: Actor,
    refuse: Refuse
  ): Promise<
    (rows: Row<RowValues[Kind]>[]) => Plan<RowValues[Kind]> | Promise<Plan<RowValues[Kind]>>
  >;
  page(
    ctx: Context,
    actor: Actor,
    paging: { limit: number; cursor?: string }
  ): Promise<Page<ExportedRow>>;
}
