import { expect, test } from 'vitest';
import { catalogues } from './messages';
import { translators } from './translate';

const entries = catalogues.flatMap((catalogue) => Object.entries(catalogue));

test('no key is in two catalogues', () => {
  const keys = entries.map(([key]) => key);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('both languages of a message take the same values', () => {
  const valuesOf = (text) => [...new Set(text.match(/{{(?!count)\w+}}/g))].sort().join();
  expect(entries.filter(([, [en, zh]]) => !en || !zh || valuesOf(en) !== valuesOf(zh))).toEqual([]);
});

test("users' text stays text inside a message", () => {
  const name = '$t(error.internal) $& <b>';
  expect(translators.en('notice.declined', { name, number: 'WO-1' })).toBe(
    `${name} cannot take WO-1`
  );
});
