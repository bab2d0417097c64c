import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../context';

// Many rows travel as one JSON parameter, so a statement's size does not grow with them.

type OwnedTable = PgTable & { id: PgColumn; orgId: PgColumn };

/** A row to create under its id, or to change. What `values` leaves out stays as it is. */
export interface BulkRow<Values> {
  id: string;
  exists: boolean;
  values: Values;
}

/** Few enough that making a batch keeps no other request waiting. */
const BATCH_ROWS = 1000;

const listOf = <Item>(items: Item[], each: (item: Item) => SQL): SQL =>
  sql.join(items.map(each), sql`, `);

/** The rows as a relation named `incoming`, with those of the table's columns that any has. */
function incomingRows(table: PgTable, rows: object[]) {
  const columns = Object.entries(getTableColumns(table))
    .filter(([key]) => rows.some((row) => key in row))
    .map(([key, column]) => ({
      column,
      name: sql`${sql.identifier(toSnakeCase(column.name))}`,
      declared: sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
      incoming: sql`incoming.${sql.identifier(key)}`,
    }));
  const source = sql`json_to_recordset(${JSON.stringify(rows)}::json)
    as incoming(${listOf(columns, ({ declared }) => declared)})`;
  return { columns, source };
}

function insertion(table: OwnedTable, rows: object[]): SQL {
  const { columns, source } = incomingRows(table, rows);
  return sql`insert into ${table} (${listOf(columns, ({ name }) => name)})
    select ${listOf(columns, ({ incoming }) => incoming)} from ${source} returning id`;
}

function update(table: OwnedTable, orgId: string, rows: object[]): SQL {
  const { columns, source } = incomingRows(table, rows);
  const edited = columns.filter(({ column }) => column !== table.id);
  const after = listOf(edited, ({ incoming, column }) => sql`coalesce(${incoming}, ${column})`);
  return sql`update ${table} set (${listOf(edited, ({ name }) => name)}) = row(${after})
    from ${source} where ${table.id} = incoming.id and ${table.orgId} = ${orgId}
    and row(${after}) is distinct from row(${listOf(edited, ({ column }) => sql`${column}`)})
    returning ${table.id}`;
}

/**
 * Creates and changes many rows in a few statements, and returns the ids of those that differ now.
 * `initial` gives a new row what `values` may leave out. Call it inside a transaction.
 */
export async function saveMany<Table extends OwnedTable>(
  ctx: Context,
  table: Table,
  { orgId }: { orgId: string },
  rows: BulkRow<Partial<Table['$inferInsert']>>[],
  initial: () => Partial<Table['$inferInsert']>
): Promise<string[]> {
  const written: string[] = [];
  for (const exists of [true, false]) {
    const some = rows.filter((row) => row.exists === exists);
    for (let at = 0; at < some.length; at += BATCH_ROWS) {
      const batch = some.slice(at, at + BATCH_ROWS);
      const statement = exists
        ? update(
            table,
            orgId,
            batch.map(({ id, values }) => ({ ...values, id }))
          )
        : insertion(
            table,
            batch.map(({ id, values }) => ({ ...initial(), ...values, id, orgId }))
          );
      const result = await ctx.db.execute<{ id: string }>(statement);
      written.push(...result.map(({ id }) => id));
    }
  }
  return written;
}

export function isAnyOfIgnoringCase(column: Column, texts: string[]): SQL {
  return sql`lower(${column}) in (
    select lower(wanted) from json_array_elements_text(${JSON.stringify(texts)}::json) as wanted)`;
}
