import { importFields, type ImportField, type ImportKind } from '@after-sales/contract';
import type { Translate } from '@after-sales/locales';
import type { Actor, Context } from '../../core/context';
import { readAhead, type Sheet } from '../../core/spreadsheets';
import { fieldTypes } from './field-types';
import { lists } from './lists';
import type { ExportedRow } from './lists/list.types';
import { joinTags } from './reading/tags';

const PAGE_ROWS = 250;

/** A whole list under the headings, and in the notation, that an import reads. */
export function listSheet(
  ctx: Context,
  actor: Actor,
  kind: ImportKind,
  t: Translate
): Sheet<ExportedRow> {
  const fields: readonly ImportField[] = importFields[kind];
  return {
    pages: readAhead((cursor?: string) =>
      lists[kind].page(ctx, actor, { limit: PAGE_ROWS, cursor })
    ),
    columns: fields.map((field) => {
      const type = fieldTypes[field];
      return {
        heading: t(`import.field.${field}`),
        type: type === 'date' || type === 'number' ? type : 'text',
        width: 26,
        value(row) {
          const value = field === 'recordId' ? row.id : row[field];
          if (typeof value === 'boolean') return t(value ? 'import.yes' : 'import.no');
          return Array.isArray(value) ? joinTags(value) : value;
        },
      };
    }),
  };
}
