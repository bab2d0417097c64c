import { sql, type Placeholder, type Query } from 'drizzle-orm';
import type { Db } from './database';

const names = new Map<string, string>();

/** The name under which the server keeps a statement's plan, if it was made by `prepared`. */
export function statementName(text: string): string | undefined {
  return names.get(text);
}

/** A `limit` spelled out in the SQL. With a parameter there, the server plans each call anew. */
export const constantLimit = (rows: number): Placeholder => sql.raw(String(rows)) as never;

/** The values of a prepared insert or update, each read from the value of its own name. */
export const placeholdersFor = <Name extends string>(names: Name[]): Record<Name, Placeholder> =>
  Object.fromEntries(names.map((name) => [name, sql.placeholder(name)])) as never;

/** Callers choose variants, and each one kept costs memory here and on every connection. */
const MAX_VARIANTS = 200;

interface Statement<Result> {
  execute(values?: Record<string, unknown>): Promise<Result>;
  getQuery(): Query;
}

/**
 * For hot queries: the SQL is built once and the server plans it once. Values go in through
 * `sql.placeholder`. A query with a few shapes names each by a `variant`, which must decide the
 * SQL alone. Keep searches out, since their best plan depends on the term.
 */
export function prepared<Result, Variant = void>(
  build: (db: Db, variant: Variant) => { prepare(name: string): Statement<Result> }
): (db: Db, values: Record<string, unknown>, variant: Variant) => Promise<Result> {
  const byDatabase = new WeakMap<Db, Map<string | undefined, Statement<Result>>>();
  return (db, values, variant) => {
    let statements = byDatabase.get(db);
    if (!statements) byDatabase.set(db, (statements = new Map<string, Statement<Result>>()));
    const key = JSON.stringify(variant);
    let statement = statements.get(key);
    if (!statement) {
      statement = build(db, variant).prepare('');
      if (statements.size >= MAX_VARIANTS) return statement.execute(values);
      const { sql: text } = statement.getQuery();
      if (!names.has(text)) names.set(text, `s${names.size}`);
      statements.set(key, statement);
    }
    return statement.execute(values);
  };
}
