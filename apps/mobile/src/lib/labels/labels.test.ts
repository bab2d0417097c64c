import { translators } from '@after-sales/locales';
import { expect, test } from 'vitest';
import { labelPage } from './label-page';
import { reachOf } from './reach';

test.each([
  ['http://localhost:3000/m/a', 'computer'],
  ['http://127.0.0.1:3000/m/a', 'computer'],
  ['http://[::1]:3000/m/a', 'computer'],
  ['http://192.168.1.20:3000/m/a', 'network'],
  ['http://172.20.0.4/m/a', 'network'],
  ['http://[fd00::4]/m/a', 'network'],
  ['http://office-pc:3000/m/a', 'network'],
  ['http://service.local/m/a', 'network'],
  ['http://172.32.0.4/m/a', 'internet'],
  ['https://localhost.example.com/m/a', 'internet'],
  ['https://[2001:db8::1]/m/a', 'internet'],
])('%s is reached from the %s', (address, reach) => {
  expect(reachOf(address)).toBe(reach);
});

test("labels fill pages of twelve, and users' text stays text", async () => {
  const machine = { serialNo: '<img src=x>', model: 'A&B', reportUrl: 'https://example.com/m/a' };
  const maker = { name: '</p><script>', servicePhone: null };
  const page = await labelPage(Array(13).fill(machine), maker, translators.en);
  expect(page.match(/<svg/g)).toHaveLength(13);
  expect(page.match(/<section>/g)).toHaveLength(2);
  expect(page).toContain('A&#38;B');
  expect(page).not.toMatch(/<img|<script/);
});
