import { getTableColumns, sql, type SQL } from 'drizzle-orm';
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
 * Creates and changes a batch of rows in two statements, and returns the ids of those that differ now.
 * `initial` gives a new row what `values` may leave out. Call it inside a transaction.
 */
export async function saveMany<Table extends OwnedTable>(
  ctx: Context,
  table: Table,
  { orgId }: { orgId: string },
  rows: BulkRow<Partial<Table['$inferInsert']>>[],
  initial: () => Partial<Table['$inferInsert']>
): Promise<string[]> {
  const changed = rows.flatMap(({ id, exists, values }) => (exists ? { ...values, id } : []));
  const added = rows.flatMap(({ id, exists, values }) =>
    exists ? [] : { ...initial(), ...values, id, orgId }
  );
  const write = (statement: SQL) => ctx.db.execute<{ id: string }>(statement);
  const written = [
    ...(changed.length > 0 ? await write(update(table, orgId, changed)) : []),
    ...(added.length > 0 ? await write(insertion(table, added)) : []),
  ];
  return written.map(({ id }) => id);
}

/**
 * The rows with any of these codes, which are unique whatever their case. Each is looked up by
 * itself: during an import the planner takes the table for small, and would read it for each batch.
 */
export function hasAnyCode(
  table: OwnedTable,
  code: PgColumn,
  { orgId }: { orgId: string },
  codes: string[]
): SQL {
  return sql`${table.id} = any(array(
    select (select id from ${table} where ${table.orgId} = ${orgId} and lower(${code}) = lower(wanted))
    from json_array_elements_text(${JSON.stringify(codes)}::json) as wanted))`;
}
