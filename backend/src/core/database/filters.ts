import { and, eq, inArray, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A list filter: no condition when the value was not given, and "any of" for several. */
export function filterBy(column: Column, value: unknown): SQL | undefined {
  if (value === undefined) return undefined;
  return Array.isArray(value) ? inArray(column, value) : eq(column, value);
}

/** The expression for a generated `search` column over the named columns. */
export function searchTextOf(...columns: string[]): SQL {
  const joined = columns.map((name) => `coalesce(${name}, '')`).join(` || ' ' || `);
  return sql.raw(`lower(normalize(${joined}, NFKC))`);
}

/** A text's characters beyond ASCII. Indexed, they find a Chinese word too short for a trigram. */
export const rareCharactersOf = (text: SQLWrapper): SQL =>
  sql`string_to_array(regexp_replace(${text}, '[ -~]', '', 'g'), null)`;

/** Every typed word occurs somewhere in a `searchTextOf` column. For master data. */
export function containsText(search: SQLWrapper, typed: string | undefined): SQL | undefined {
  const terms = typed?.normalize('NFKC').split(/\s+/).filter(Boolean).slice(0, 8) ?? [];
  const chinese = terms.join('').match(/\p{Script=Han}/gu);
  return and(
    ...terms.map((term) => sql`${search} like lower(${`%${term.replace(/[\\%_]/g, '\\$&')}%`})`),
    chinese ? sql`${rareCharactersOf(search)} @> ${sql.param(chinese)}::text[]` : undefined
  );
}

// Chinese has no spaces, so it is indexed as overlapping pairs of characters.
const RUNS = /\p{Script=Han}+|\p{Nd}{1,40}|(?:(?!\p{Script=Han})[\p{L}\p{M}]){1,40}/gu;
const isChinese = (run: string): boolean => /^\p{Script=Han}/u.test(run);
const runsOf = (text: string): string[] => text.normalize('NFKC').toLowerCase().match(RUNS) ?? [];

function pairsOf(run: string): string[] {
  const characters = [...run];
  return characters.map((character, at) => character + (characters[at + 1] ?? ''));
}

/** The value for a `words` column. For tables too large to scan, such as orders and records. */
export function wordsOf(...texts: (string | null | undefined)[]): string {
  const words = runsOf(texts.join(' ')).flatMap((run) => {
    if (isChinese(run)) return pairsOf(run);
    // People look a phone number up without its country code, or by its last digits.
    const isPhone = /^\d{9,20}$/.test(run);
    return isPhone ? Array.from({ length: run.length - 3 }, (_, at) => run.slice(at)) : [run];
  });
  return [...new Set(words)].join(' ');
}

const MAX_TERMS = 24;

/** Every typed word is the start of a word in a `words` column. */
export function hasWords(column: SQLWrapper, typed: string): SQL {
  const terms = runsOf(typed).flatMap((run) =>
    isChinese(run) && [...run].length > 1 ? pairsOf(run).slice(0, -1) : [`${run}:*`]
  );
  if (terms.length === 0) return sql`false`;
  const hasAll = (some: string[]): SQL => sql`${column} @@ ${some.join(' & ')}::tsquery`;
  const all = hasAll(terms.slice(0, MAX_TERMS));
  // In a code such as NM20-105061 only the long number is looked up: "20" starts most rows' words.
  const longNumbers = terms.slice(0, MAX_TERMS).filter((term) => /^\d{5}/.test(term));
  if (longNumbers.length === 0 || longNumbers.length === terms.length) return all;
  return sql`(${hasAll(longNumbers)} and (${all}) is true)`;
}
