import type { CellValue, Sheet, SheetColumn } from './sheet';
import { zipOf, type ZipEntry } from './zip';

/** A worksheet ends at row 1,048,576, so longer exports go on in the next one. */
const ROWS_PER_SHEET = 1_000_000;

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Positions in `cellXfs` below. */
const styles = { number: 0, text: 1, money: 2, date: 3, heading: 4 };

const STYLES = `${XML}<styleSheet xmlns="${MAIN}">
<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border/></borders>
<cellStyleXfs count="1"><xf/></cellStyleXfs>
<cellXfs count="5"><xf/><xf numFmtId="49" applyNumberFormat="1"/><xf numFmtId="4" applyNumberFormat="1"/><xf numFmtId="164" applyNumberFormat="1"/><xf fontId="1" applyFont="1"/></cellXfs>
</styleSheet>`;

const entities: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
// What XML cannot hold is written as `_xHHHH_`, and so text that looks like that is escaped too.
// eslint-disable-next-line no-control-regex
const SPECIAL = /[&<>\u0000-\u0008\u000b-\u001f\ufffe\uffff]|_(?=x[\dA-Fa-f]{4}_)/g;
const escapeOne = (character: string): string =>
  entities[character] ??
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

function textCell(text: string, style: number): string {
  const space = text.trim() === text ? '' : ' xml:space="preserve"';
  return `<c t="inlineStr" s="${style}"><is><t${space}>${text.replace(SPECIAL, escapeOne)}</t></is></c>`;
}

const DAY_MS = 86_400_000;
const SERIAL_OF_1970 = 25_569;

function cellOf(type: SheetColumn<never>['type'] = 'text', value: CellValue): string {
  if (value == null || value === '') return '<c/>';
  if (type === 'text') return textCell(String(value), styles.text);
  const number = type === 'date' ? Date.parse(String(value)) / DAY_MS + SERIAL_OF_1970 : value;
  return `<c s="${styles[type]}"><v>${number}</v></c>`;
}

function sheetStart<Row>(columns: Sheet<Row>['columns']): string {
  const widths = columns.map(
    ({ width = 16 }, at) =>
      `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`
  );
  const headings = columns.map(({ heading }) => textCell(heading, styles.heading));
  const frozenHeadings =
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';
  return `${XML}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0">${frozenHeadings}</sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData><row r="1">${headings.join('')}</row>`;
}

function relationships(targets: [type: string, target: string][]): string {
  const links = targets.map(
    ([type, target], at) =>
      `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`
  );
  return `${XML}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`;
}

/** The parts that list the worksheets, written last because only then is their number known. */
function indexParts(paths: string[]): ZipEntry[] {
  const override = (path: string, type: string): string =>
    `<Override PartName="/xl/${path}" ContentType="${CONTENT}.${type}+xml"/>`;
  const sheets = paths.map(
    (_, at) => `<sheet name="Sheet${at + 1}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`
  );
  const links = paths.map((path): [string, string] => ['worksheet', path]);
  return [
    ['xl/styles.xml', [STYLES]],
    [
      'xl/workbook.xml',
      [
        `${XML}<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>`,
        ...sheets,
        '</sheets></workbook>',
      ],
    ],
    ['xl/_rels/workbook.xml.rels', [relationships([...links, ['styles', 'styles.xml']])]],
    ['_rels/.rels', [relationships([['officeDocument', 'xl/workbook.xml']])]],
    [
      '[Content_Types].xml',
      [
        `${XML}<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
        '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
        '<Default Extension="xml" ContentType="application/xml"/>',
        override('workbook.xml', 'sheet.main'),
        override('styles.xml', 'styles'),
        ...paths.map((path) => override(path, 'worksheet')),
        '</Types>',
      ],
    ],
  ];
}

async function* partsOf<Row>({ columns, pages }: Sheet<Row>): AsyncGenerator<ZipEntry> {
  let next = await pages.next();

  async function* worksheet(): AsyncGenerator<string> {
    yield sheetStart(columns);
    for (let written = 0; !next.done && written < ROWS_PER_SHEET;) {
      let xml = '';
      for (const row of next.value) {
        xml += `<row r="${++written + 1}">`;
        for (const { type, value } of columns) xml += cellOf(type, value(row));
        xml += '</row>';
      }
      yield xml;
      next = await pages.next();
    }
    yield '</sheetData></worksheet>';
  }

  const paths: string[] = [];
  try {
    do {
      const path = `worksheets/sheet${paths.length + 1}.xml`;
      paths.push(path);
      yield [`xl/${path}`, worksheet()];
    } while (!next.done);
  } finally {
    await pages.return();
  }
  yield* indexParts(paths);
}

export function xlsxOf<Row>(sheet: Sheet<Row>): AsyncGenerator<Uint8Array> {
  return zipOf(partsOf(sheet));
}
