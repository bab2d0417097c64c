import type { CellValue, Sheet } from './sheet';

// Without it, Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\uFEFF';

function textField(value: CellValue): string {
  const typed = String(value ?? '');
  // The apostrophe keeps a spreadsheet from running the text as a formula.
  const inert = /^(\s*[=+\-@＝＋－＠]|[\t\r])/.test(typed) ? `'${typed}` : typed;
  // Some locales split on semicolons, which would start a new cell in the middle of the text.
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

export async function* csvOf<Row>({ columns, pages }: Sheet<Row>): AsyncGenerator<string> {
  const lineOf = (row: Row): string =>
    columns
      .map(({ type = 'text', value }) => (type === 'text' ? textField(value(row)) : value(row)))
      .join(',');
  yield `${BYTE_ORDER_MARK}${columns.map(({ heading }) => textField(heading)).join(',')}\r\n`;
  for await (const rows of pages) yield rows.map((row) => `${lineOf(row)}\r\n`).join('');
}
