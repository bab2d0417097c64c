import {
  dateOrders,
  IMPORT_MAX_ROWS,
  IMPORT_MAX_UNPACKED_BYTES,
  type ImportKind,
  type ImportOptions,
} from '@after-sales/contract';
import { utils, write, type BookType, type WorkSheet } from '@e965/xlsx';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { unpackBatch } from './batches';
import readImport from './read-import.worker';
import { readDate } from './reading/dates';
import { readNumber } from './reading/numbers';
import { joinTags, splitTags } from './reading/tags';

type File = string | Uint8Array;

const attempt = (kind: ImportKind, file: File, options: Partial<ImportOptions> = {}) =>
  readImport({
    kind,
    bytes: Buffer.from(file),
    options: { dryRun: true, ...options },
    language: 'en',
  });

function read(...input: Parameters<typeof attempt>) {
  const result = attempt(...input);
  if ('reason' in result) throw new Error(result.reason);
  return { ...result, values: result.batches.flatMap(unpackBatch).map(({ values }) => values) };
}

function workbook(
  sheets: Record<string, WorkSheet>,
  bookType: BookType = 'xlsx',
  date1904 = false
) {
  const book = { SheetNames: Object.keys(sheets), Sheets: sheets };
  return write({ ...book, Workbook: { WBProps: { date1904 } } }, { type: 'buffer', bookType });
}

const CLEAN = `Serial number,Model,Customer,Install date
00417,VMC-850,Müller Präzision,2024-05-23
A-2,CK6150,Société Générale de Mécanique,2024-02-05
`;
const expected = [
  { serialNo: '00417', model: 'VMC-850', customer: 'Müller Präzision', installDate: '2024-05-23' },
  {
    serialNo: 'A-2',
    model: 'CK6150',
    customer: 'Société Générale de Mécanique',
    installDate: '2024-02-05',
  },
];
const grid = CLEAN.trim()
  .split('\n')
  .map((line) => line.split(','));
const withDates = (first: string, second: string) =>
  CLEAN.replace('2024-05-23', `"${first}"`).replace('2024-02-05', `"${second}"`);
const withHeadings = (line: string) => CLEAN.replace(/.*/, line);

test.each<[string, File]>([
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a byte-order mark and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['Windows-1252', iconv.encode(CLEAN, 'windows-1252')],
  ['UTF-16', iconv.encode(CLEAN, 'utf-16le', { addBOM: true })],
  ['title rows', `Machines, all plants\nCustomer\n\n${CLEAN.replaceAll(',', ';')}`],
  ['empty rows', CLEAN.replaceAll('\n', '\n,,,\n\n')],
  ['repeated headings and totals', `${CLEAN}${grid[0]?.join()}\nTotal,2,,`],
  [
    'subtotals and a sign-off',
    `${CLEAN.replace('A-2', '小计,1,,\nA-2')}合计：2台,,,\n制表人：张三,,审核：李四,`,
  ],
  ['zeros behind an apostrophe', CLEAN.replace('00417', "'00417")],
  ['other headings', withHeadings(' S/N ,MODEL*,customer_name,Installed (date)')],
  ['Chinese headings', withHeadings('序列号,设备型号,客户名称,安装日期')],
  ['NUL padding', CLEAN.replace('CK6150', 'CK6150\0\0')],
  ['guarded zeros', CLEAN.replace('00417', '"=""00417"""')],
  ['day first', withDates('23.05.2024', '5.2.2024')],
  ['month first', withDates('5/23/24', '2/5/24 12:00 AM')],
  ['month names', withDates('Thursday, May 23rd, 2024', '05-Feb-24')],
  ['Chinese and compact dates', withDates('2024年5月23日9:30', '20240205')],
  ['date serials', withDates('45435', '45327')],
  ['XLS', workbook({ List: utils.aoa_to_sheet(grid) }, 'xls')],
  ['HTML saved as XLS', workbook({ List: utils.aoa_to_sheet(grid) }, 'html')],
  [
    'a cover sheet',
    workbook({ Notes: utils.aoa_to_sheet([['Read me']]), List: utils.aoa_to_sheet(grid) }),
  ],
])('%s reads as the clean file does', (_, file) => {
  expect(read('equipment', file)).toMatchObject({ values: expected, errors: [] });
});

test.each([
  [false, 45435],
  [true, 43973],
])('typed and merged cells read as shown (1904 dates: %s)', (date1904, serial) => {
  const sheet = utils.aoa_to_sheet([
    grid[0] ?? [],
    [{ t: 'n', v: 417, z: '00000' }, 850, 'Delta', { t: 'n', v: serial, z: 'm/d/yy' }],
    [202405230001, 850, null, 'n/a'],
  ]);
  sheet['!merges'] = [utils.decode_range('C2:C3')];
  expect(read('equipment', workbook({ List: sheet }, 'xlsx', date1904)).values).toEqual([
    { serialNo: '00417', model: '850', customer: 'Delta', installDate: '2024-05-23' },
    { serialNo: '202405230001', model: '850', customer: 'Delta' },
  ]);
});

test('a date cell may be decades away, but a year typed into one is no date', () => {
  const dated = (v: number) => [`A-${v}`, 'X', 'Delta', { t: 'n', v, z: 'yyyy-mm-dd' }];
  const sheet = utils.aoa_to_sheet([grid[0] ?? [], dated(18_297), dated(109_574), dated(2024)]);
  expect(read('equipment', workbook({ List: sheet }))).toMatchObject({
    values: [{ installDate: '1950-02-03' }, { installDate: '2199-12-31' }],
    errors: [{ row: 4 }],
  });
});

test('an address keeps its lines, and 1.0 and 0.0 are yes and no', () => {
  expect(
    read('customers', 'Name,Address,Active\nA,"Dock Road\nHall 2",1.0\nB,,0.0').values
  ).toEqual([
    { name: 'A', address: 'Dock Road\nHall 2', active: true },
    { name: 'B', active: false },
  ]);
});

test('a customer named Total is no row of totals', () => {
  expect(read('customers', 'Name,Contact\nDelta,Ann\nTotal,Pierre').values).toHaveLength(2);
});

test('a phone number stored as a number keeps exactly its digits', () => {
  const sheet = utils.aoa_to_sheet([
    ['带星号的为必填项'],
    ['名称*', '联系电话', '手机号码'],
    ['甲', null, 13000000000],
    ['乙', null, '15000000000.0'],
  ]);
  expect(read('customers', workbook({ List: sheet }, 'xls')).values).toEqual([
    { name: '甲', contactPhone: '13000000000' },
    { name: '乙', contactPhone: '15000000000' },
  ]);
});

describe('what cannot be told is asked', () => {
  test('GBK is recognised in a file of some length, and offered for a short one', () => {
    const names = [
      '沈阳第一机床厂',
      '大连重工机械有限公司',
      '上海电气集团',
      '北京精雕科技有限公司',
    ];
    const lines = names.map((name) => `${name},中国工业园区人民路一号`);
    const long = read('customers', iconv.encode(['名称,地址', ...lines].join('\n'), 'gbk'));
    expect(long.values).toMatchObject(names.map((name) => ({ name })));

    const short = iconv.encode('name\n鑫磊', 'gbk');
    const [question] = read('customers', short).layout.questions;
    expect(question).toMatchObject({ option: 'encoding', open: true });
    expect(question?.choices).toContainEqual({ value: 'GB18030', example: '鑫磊' });
    expect(read('customers', short, { encoding: 'gbk' }).values).toEqual([{ name: '鑫磊' }]);
  });

  test('one foreign name in a long English file is read as UTF-8, or asked about', () => {
    const fileWith = (name: string, encoding: string) =>
      iconv.encode(`name\n${'The Gear and Tool Company\n'.repeat(99)}${name}`, encoding);
    expect(read('customers', fileWith('Müller', 'UTF-8')).values.at(-1)).toEqual({
      name: 'Müller',
    });
    const [question] = read('customers', fileWith('沈阳机床', 'GB18030')).layout.questions;
    expect(question).toMatchObject({ option: 'encoding', open: true });
    expect(question?.choices).toContainEqual({ value: 'GB18030', example: '沈阳机床' });
  });

  test('the year may come first in a Chinese file', () => {
    const file = 'serialNo,model,customer,installDate\nA,X,沈阳第一机床厂,24-05-23';
    expect(read('equipment', file).layout.questions.at(-1)).toMatchObject({
      open: true,
      choices: [{ value: 'dmy' }, { value: 'ymd', example: '24-05-23 → 2024-05-23' }],
    });
  });

  test('dates in both orders settle nothing', () => {
    const file = `${withDates('23/5/2024', '5/23/2024')}A-3,X,Delta,1/2/2024`;
    expect(read('equipment', file).errors).toMatchObject([{ row: 4 }]);
  });

  test('1,200 is a thousand only where the file or the caller says so', () => {
    const file = 'code;name;stock;price\nA;Shim;1,200;';
    expect(read('parts', file).layout.questions).toMatchObject([{ open: true }]);
    expect(read('parts', file, { decimalMark: 'point' }).values).toMatchObject([{ stock: 1200 }]);
    expect(read('parts', `${file}$0.50`).values).toMatchObject([{ stock: 1200 }]);
  });

  test('an interval in months is not taken for days, nor a price in 万元 for yuan', () => {
    const file = 'serialNo,model,customer,Maintenance interval (months)\nA,X,Delta,6';
    expect(read('equipment', file).layout.mapping.maintenanceIntervalDays).toBeNull();
    expect(read('parts', '编码,名称,单价（万元）\nA,主轴,1.2').layout.mapping.unitPrice).toBeNull();
  });
});

test.each([
  ['2.02405E+11,X,Delta,', 'rounded'],
  ['A-3,#REF!,Delta,', 'formula'],
  ['A-3,X,Boyer, Sons and Co,2024-01-01', 'more cells'],
  ['A-3,"X,Delta,\nA-4,X,Delta,', 'quotation mark'],
])('the damaged row %j is refused', (line, cause) => {
  expect(read('equipment', CLEAN + line).errors).toEqual([
    { row: 4, message: expect.stringContaining(cause) },
  ]);
});

test('files past the limits, and damaged workbooks, are refused', () => {
  const rows = `name\n${'A\n'.repeat(IMPORT_MAX_ROWS + 1)}`;
  expect(attempt('customers', rows)).toMatchObject({ reason: 'import.file.tooManyRows' });
  const packed = zipSync({ 'a.xml': new Uint8Array(IMPORT_MAX_UNPACKED_BYTES + 1) }, { level: 1 });
  expect(attempt('customers', packed)).toMatchObject({ reason: 'import.file.tooLarge' });
  const cutOff = workbook({ List: utils.aoa_to_sheet(grid) }).subarray(0, 3000);
  expect(attempt('equipment', cutOff)).toMatchObject({ code: 'unsupported_file' });
});

describe('written values read back', () => {
  const check = <Values>(property: fc.IProperty<Values>) => fc.assert(property, { seed: 6 });

  test('dates', () => {
    const days = fc.date({ min: new Date(0), max: new Date('2069-12-31'), noInvalidDate: true });
    check(
      fc.property(
        days,
        fc.constantFrom(...dateOrders),
        fc.constantFrom(...'./-'),
        (at, order, gap) => {
          const date = at.toISOString().slice(0, 10);
          const part = { y: date.slice(2, 4), m: date.slice(5, 7), d: date.slice(8) };
          expect(readDate([...order].map((key) => part[key as 'y']).join(gap), order)).toBe(date);
        }
      )
    );
  });

  test('amounts', () => {
    const locales = [
      ['en-US', 'point'],
      ['de-DE', 'comma'],
      ['fr-FR', 'comma'],
      ['de-CH', 'point'],
    ] as const;
    check(
      fc.property(fc.nat(1e9), fc.constantFrom(...locales), (cents, [locale, mark]) => {
        const written = (cents / 100).toLocaleString(locale, {
          style: 'currency',
          currency: 'EUR',
        });
        expect(readNumber(written, mark)).toBe(String(cents / 100));
      })
    );
  });

  test('tags', () => {
    const tag = fc.string({ minLength: 1 }).filter((text) => text === text.trim());
    check(
      fc.property(fc.array(tag), (tags) => void expect(splitTags(joinTags(tags))).toEqual(tags))
    );
  });
});
