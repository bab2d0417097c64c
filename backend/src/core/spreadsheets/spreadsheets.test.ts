import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { read, utils } from '@e965/xlsx';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { csvOf } from './csv';
import { readAhead } from './sheet';
import { xlsxOf } from './xlsx';

const columns = [
  { heading: '名称', value: (row) => row[0] },
  { heading: 'Amount', type: 'money', value: (row) => row[1] },
  { heading: 'Date', type: 'date', value: (row) => row[2] },
] as const;

const bytesOf = (chunks) => buffer(Readable.from(chunks, { objectMode: false }));
const pagesOf = (rows) =>
  readAhead(async (at = 0) => ({
    items: rows.slice(at, at + 250),
    nextCursor: at + 250 < rows.length ? at + 250 : null,
  }));
const sheetOf = async (rows) =>
  read(await bytesOf(xlsxOf({ columns, pages: pagesOf(rows) }))).Sheets.Sheet1;

test('CSV starts with a byte-order mark, and keeps formulas as text and credits as numbers', async () => {
  const rows = [
    ['=SUM(A1)', '-12.50', '2027-01-06'],
    ['Seal; "large", 2\nlines', null, null],
  ];
  const text = (await bytesOf(csvOf({ columns, pages: pagesOf(rows) }))).toString();
  expect(text[0]).toBe('\uFEFF');
  expect(Papa.parse(text.trim(), { delimiter: ',' }).data).toEqual([
    ['名称', 'Amount', 'Date'],
    ["'=SUM(A1)", '-12.50', '2027-01-06'],
    ['Seal; "large", 2\nlines', '', ''],
  ]);
});

test('XLSX cells have their types, and an empty one keeps its place', async () => {
  const sheet = await sheetOf([
    ['00123', '-12.50', '2027-01-06'],
    ['=1+1', null, '2027-01-07'],
  ]);
  expect(sheet.A2).toMatchObject({ t: 's', v: '00123' });
  expect(sheet.B2).toMatchObject({ t: 'n', v: -12.5 });
  expect(sheet.C2).toMatchObject({ t: 'n', w: '2027-01-06' });
  expect(sheet.A3).toMatchObject({ t: 's', v: '=1+1' });
  expect(sheet.A3.f).toBeUndefined();
  expect(sheet.C3.w).toBe('2027-01-07');
});

test('any text comes back from XLSX as it went in, over many pages', async () => {
  const pieces = fc.constantFrom('<', '&', '>', ' ', '\n', '\u0007', '_x0041_', '主轴', '😀', 'a');
  const texts = fc.sample(fc.string({ unit: pieces, minLength: 1 }), { seed: 5, numRuns: 1200 });
  const sheet = await sheetOf(texts.map((text) => [text]));
  expect(utils.sheet_to_json(sheet).map((row) => row['名称'])).toEqual(texts);
});

test.each([csvOf, xlsxOf])('a dropped download stops reading its endless rows', async (write) => {
  let closed = false;
  async function* endless() {
    try {
      for (let at = 0; ; at++) yield [[`row ${at}`, at]];
    } finally {
      closed = true;
    }
  }
  const chunks = write({ columns, pages: endless() });
  for (let taken = 0; taken < 3; taken++) await chunks.next();
  await chunks.return(undefined);
  await expect.poll(() => closed).toBe(true);
});

test('a failing source fails the workbook instead of cutting it short', async () => {
  const pages = readAhead(async (at = 0) => {
    if (at === 3) throw new Error('connection lost');
    return { items: [['row']], nextCursor: at + 1 };
  });
  await expect(bytesOf(xlsxOf({ columns, pages }))).rejects.toThrow('connection lost');
});
