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
  expect(
    suggestedLabour(visits, [{ category: 'labour', visitId: 'v5' }]).map(({ hours }) => hours)
  ).toEqual(['0.25', '0.25', '0.5', '1.5', '1.75']);
});

test('labour added by hand counts for the latest visit before it', () => {
  const visits = [
    visit('first', 60),
    { ...visit('second', 1500), start: '2027-01-07T01:00:00.000Z' },
  ];
  const left = (category) =>
    suggestedLabour(visits, [
      { category, visitId: null, createdAt: '2027-01-06T09:00:00.000Z' },
    ]).map(({ visit }) => visit.id);
  expect(left('labour')).toEqual(['second']);
  expect(left('travel')).toEqual(['first', 'second']);
});
