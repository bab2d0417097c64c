import { checklistInputSchema, orderTypes } from '@after-sales/contract';
import { formatsFor, translators } from '@after-sales/locales';
import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  adviceOn,
  builtInChecklist,
  dateChangesOf,
  emptyReport,
  hourMeterOf,
  instantOf,
  presentReport,
  rowsOf,
  similarFaults,
  verdictOf,
  wallTimeAt,
} from '.';

const holds = (property) => fc.assert(property, { seed: 8, numRuns: 200 });
const millionths = fc.integer({ min: -1e9, max: 1e9 });
const decimal = (count) => Big(count).div(1e6).toFixed(6);
const between = (min, max) => ({ kind: 'measurement', min, max });
const place = { timeZone: 'Asia/Shanghai', currency: 'CNY' };

function present(type, report, language = 'en') {
  const filled = { checklist: builtInChecklist(type), report: { ...emptyReport(), ...report } };
  return presentReport(
    { ...filled, previous: {}, downtimeMinutes: null, repeatOf: null },
    { language, t: translators[language], formats: formatsFor(language, place) }
  );
}

describe('verdicts', () => {
  test('a value on a limit passes, and a millionth beyond it fails, with a point or a comma', () =>
    holds(
      fc.property(millionths, fc.nat(1e6), fc.constantFrom('.', ','), (low, span, mark) => {
        const row = between(decimal(low), decimal(low + span));
        const at = (count) => verdictOf(row, { found: decimal(count).replace('.', mark) });
        expect([low - 1, low, low + span, low + span + 1].map(at)).toEqual([
          'failed',
          'ok',
          'ok',
          'failed',
        ]);
      })
    ));

  test('the as-left value decides, and a bad as-found one makes a pass "adjusted"', () =>
    holds(
      fc.property(millionths, millionths, millionths, (max, found, left) => {
        const entry = { found: decimal(found), left: decimal(left) };
        const passing = found > max ? 'adjusted' : 'ok';
        expect(verdictOf(between(null, decimal(max)), entry)).toBe(left > max ? 'failed' : passing);
      })
    ));

  test('nothing blank or unreadable passes, whatever else the row claims', () =>
    holds(
      fc.property(fc.string(), (typed) => {
        const row = between('0', '10');
        expect(verdictOf(row, { state: 'ok', found: '5', left: `${typed}x` })).toBe('unchecked');
        expect(verdictOf(row, { state: 'ok', found: ' ', note: typed })).toBe('unchecked');
        expect(verdictOf({ kind: 'check' }, { note: typed })).toBe('unchecked');
      })
    ));

  test('an hour meter that might hold a thousands separator is not guessed at', () => {
    const readings = ['12,480', '12480,5', '１２４', '-3'];
    expect(readings.map((hourMeter) => hourMeterOf({ hourMeter }))).toEqual([
      null,
      '12480.5',
      '124',
      null,
    ]);
  });
});

test.each(orderTypes)('an empty %s report prints every row as not checked', (type) => {
  const checklist = builtInChecklist(type);
  expect(checklistInputSchema.parse({ type, groups: checklist.groups })).toEqual({
    type,
    groups: checklist.groups,
  });
  expect(present(type, {})).toMatchObject({
    facts: [],
    tables: [],
    summary: `Not checked ${rowsOf(checklist).length}`,
  });
});

test("a report is worded in the reader's language, and unreadable values stay as typed", () => {
  const { facts, groups } = present(
    'testing',
    {
      hourMeter: '12,',
      fields: { purpose: 'periodic', ambient: '20,5' },
      rows: { straightnessX: { found: '0,02', left: '0,015' } },
    },
    'zh'
  );
  expect(facts.map(({ value }) => value.text)).toEqual(['12,', '定期检测', '20.5 °C']);
  expect(groups[0].rows[0]).toMatchObject({
    label: 'X 轴直线度',
    limits: '≤ 0.015 mm',
    left: '0.015',
    result: { text: '已调整' },
  });
});

test('no completion moves a date backwards or replaces a set install or warranty date', () => {
  const day = fc.integer({ min: 10, max: 28 }).map((date) => `2026-03-${date}`);
  const names = ['installDate', 'warrantyEnd', 'lastMaintenanceDate', 'lastInspectionDate'];
  const machines = fc.record(Object.fromEntries(names.map((name) => [name, fc.option(day)])));
  holds(
    fc.property(fc.constantFrom(...orderTypes), machines, day, (type, machine, completedOn) => {
      const when = { day: completedOn, warrantyMonths: 12 };
      const changes = Object.entries(dateChangesOf(type, emptyReport(), machine, when));
      return changes.every(
        ([name, date]) =>
          machine[name] === null || (name.startsWith('last') && date > machine[name])
      );
    })
  );
});

test('advice points at the section that needs it', () => {
  const report = {
    ...emptyReport(),
    fields: { stoppedAt: '2026-03-02T00:00:00Z', restoredAt: '2026-03-01T00:00:00Z' },
    rows: { lockOut: { state: 'ok' }, backup: { state: 'failed' } },
  };
  const filled = { checklist: builtInChecklist('repair'), report };
  expect(adviceOn(filled, { hasMachine: true, today: '2026-03-02' })).toEqual([
    { code: 'machineBlank', section: 'machine', count: 1 },
    { code: 'timesReversed', section: 'details', count: 1 },
    { code: 'unchecked', section: 'group1', count: 3 },
    { code: 'unfollowed', section: 'group0', count: 1 },
  ]);
});

test("times are typed in the organisation's zone", () => {
  const instant = instantOf({ date: '2026-03-02', time: '730' }, place.timeZone);
  expect(instant).toBe('2026-03-01T23:30:00.000Z');
  expect(wallTimeAt(instant, place.timeZone)).toEqual({ date: '2026-03-02', time: '07:30' });
  expect(instantOf({ date: '2026-03-02', time: '24:00' }, place.timeZone)).toBeNull();
});

test('similar faults are found by alarm code, by words and in Chinese', () => {
  const entry = (symptom, tags = []) => ({ model: null, symptom, cause: '', tags });
  const entries = [
    entry('The spindle is hot'),
    entry('Spindle stalls', ['SP9012']),
    entry('刀库卡刀'),
  ];
  const find = (text) => similarFaults(entries, { model: 'VMC-850', text }, 3);
  expect(find('spindle alarm sp9012')).toEqual([entries[1], entries[0]]);
  expect(find('换刀时刀库不转')).toEqual([entries[2]]);
  expect(find('the door')).toEqual([]);
});
