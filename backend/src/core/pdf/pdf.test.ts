import { expect, test } from 'vitest';
import { pdfPages, pdfText } from '../../testing/pdf';
import render from './pdf.worker';
import type { Settings } from '../config';
import type { Block } from './document';

const draw = (...blocks: Block[]) =>
  render({
    settings: {} as Settings,
    document: {
      language: 'en',
      letterhead: { name: '沈阳精密机械有限公司', lines: ['+864008001234'] },
      title: 'Report',
      reference: 'WO-1',
      issuedAt: '2027-01-06T08:00:00.000Z',
      footer: 'Foot',
      blocks,
    },
  });

test('Latin and Chinese text can be extracted, whatever was drawn before', async () => {
  await draw({ kind: 'paragraph', text: 'Žż Ÿÿ ŵ ĵ' });
  for (const text of ['更换主轴轴承，跳动 ≤ 5 µm，Ø40', 'Łódź, Kılıç, Zz Yy w j, 5 μm, office']) {
    const extracted = await pdfText(await draw({ kind: 'paragraph', text }));
    expect(extracted.normalize('NFKC')).toContain(text.normalize('NFKC'));
    expect(extracted).toContain('沈阳精密机械有限公司');
  }
});

test('a long table repeats its header, and a row taller than a page loses nothing', async () => {
  const words = Array.from({ length: 1500 }, (_, at) => `w${at}`);
  const rows = Array.from({ length: 60 }, (_, at) => [
    `Row ${at}.`,
    at === 30 ? words.join(' ') : '',
  ]);
  const columns = [
    { title: 'Item', width: 1 },
    { title: 'Remark', width: 3 },
  ];
  const pages = await pdfPages(await draw({ kind: 'table', columns, rows }));
  expect(pages.length).toBeGreaterThan(3);
  for (const [at, page] of pages.entries()) {
    expect(page).toContain('Item Remark');
    expect(page).toContain(`${at + 1} / ${pages.length}`);
  }
  expect(pages.join(' ').match(/\bw\d+/g)).toEqual(words);
  expect(pages.join(' ').match(/Row \d+\./g)).toHaveLength(60);
});

test('the same document gives the same bytes', async () => {
  const block: Block = { kind: 'facts', facts: [{ label: '型号', value: 'x'.repeat(300) }] };
  expect(Buffer.compare(await draw(block), await draw(block))).toBe(0);
});
