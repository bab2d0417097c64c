import { expect, test } from 'vitest';
import { suggestedLabour } from './costs';

const START = Date.parse('2027-01-06T01:00:00Z');
const visit = (id, minutes) => ({
  id,
  remote: false,
  start: new Date(START).toISOString(),
  end: minutes === null ? null : new Date(START + minutes * 60_000).toISOString(),
});

test('labour is suggested per finished visit, rounded up to 15 minutes, until a line has it', () => {
  const visits = [0, 15, 15.1, 90, 91, 600, null].map((minutes, at) => visit(`v${at}`, minutes));
  expect(suggestedLabour(visits, [{ visitId: 'v5' }]).map(({ hours }) => hours)).toEqual([
    '0.25',
    '0.25',
    '0.5',
    '1.5',
    '1.75',
  ]);
});
