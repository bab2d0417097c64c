import { orderStatuses, roles } from '@after-sales/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { availableSteps, decideStep, stepKinds } from './lifecycle';
import { stepTime } from './order-changes';

const now = new Date('2027-03-10T08:00:00Z');
const hoursAgo = (hours) => new Date(now.getTime() - hours * 3_600_000).toISOString();

const orderIn = (status, fields = {}) => ({
  status,
  assigneeId: status === 'new' ? null : 'engineer',
  checkedInAt: ['on_site', 'in_progress'].includes(status) ? hoursAgo(1) : null,
  completedAt: ['completed', 'rated', 'settled'].includes(status) ? hoursAgo(1) : null,
  ratedAt: ['rated', 'settled'].includes(status) ? hoursAgo(1) : null,
  ...fields,
});
const actor = (role) => ({ id: role, role });

// Written from the product's rules, independently of the table under test.
const managers = ['admin', 'dispatcher'];
const allowed = [
  ['new', 'dispatched', managers, 'dispatched'],
  ['dispatched', 'dispatched', managers, 'dispatched'],
  ['accepted', 'dispatched', managers, 'dispatched'],
  ['dispatched', 'accepted', ['engineer'], 'accepted'],
  ['dispatched', 'declined', ['engineer'], 'dispatched'],
  ['accepted', 'declined', ['engineer'], 'accepted'],
  ['accepted', 'check_in', ['engineer'], 'on_site'],
  ['on_site', 'check_out', ['engineer'], 'on_site'],
  ['in_progress', 'check_out', ['engineer'], 'in_progress'],
  ['on_site', 'progress', ['engineer'], 'in_progress'],
  ['in_progress', 'progress', ['engineer'], 'in_progress'],
  ['on_site', 'completed', ['engineer'], 'completed'],
  ['in_progress', 'completed', ['engineer'], 'completed'],
  ['completed', 'rated', ['customer'], 'rated'],
  ['rated', 'settled', managers, 'settled'],
  ...['new', 'dispatched', 'accepted'].map((from) => [from, 'cancelled', managers, 'cancelled']),
  ...orderStatuses.map((from) => [from, 'note', [...managers, 'engineer'], from]),
];

test.each(orderStatuses)('every step by every role on an order that is %s', (status) => {
  for (const kind of stepKinds) {
    for (const role of roles) {
      const row = allowed.find(
        ([from, step, by]) => from === status && step === kind && by.includes(role)
      );
      const decision = decideStep(orderIn(status), actor(role), { kind }, now);
      expect(decision.ok ? decision.status : undefined, `${kind} by ${role}`).toBe(row?.[3]);
    }
  }
});

test('every status can be reached from new', () => {
  const reached = new Set(['new']);
  for (const status of reached) {
    for (const role of roles) {
      for (const kind of availableSteps(orderIn(status), actor(role), now)) {
        reached.add(
          decideStep(orderIn(status), actor(role), { kind, outcome: 'not_resolved' }, now).status
        );
      }
    }
  }
  expect([...reached].sort()).toEqual([...orderStatuses].sort());
});

describe('settling', () => {
  const settle = (order) => decideStep(order, actor('dispatcher'), { kind: 'settled' }, now);

  test('waits 168 hours for a rating', () => {
    expect(settle(orderIn('completed', { completedAt: hoursAgo(167.99) })).code).toBe(
      'awaiting_rating'
    );
    expect(settle(orderIn('completed', { completedAt: hoursAgo(168) })).status).toBe('settled');
  });

  test('waits for every cost line', () => {
    expect(settle(orderIn('rated', { pendingCostLines: 1 })).code).toBe('undecided_costs');
  });
});

test("a step's effective time lies between the previous step and its arrival, whatever the device says", () => {
  const time = fc.date({
    min: new Date('1970-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  const near = fc
    .double({ min: -1, max: 12, noNaN: true })
    .map((hours) => new Date(hoursAgo(hours)));
  fc.assert(
    fc.property(fc.oneof(time, near), (device) => {
      const [claimed, earliest] = [device.toISOString(), hoursAgo(10)];
      const { at, effectiveAt, clockSuspect } = stepTime(claimed, earliest, now);
      expect(effectiveAt >= earliest && effectiveAt <= now.toISOString()).toBe(true);
      if (claimed >= earliest && device <= now)
        expect([at, effectiveAt, clockSuspect]).toEqual([claimed, claimed, false]);
      if (claimed < hoursAgo(10.1) || claimed > hoursAgo(-0.1)) expect(clockSuspect).toBe(true);
    }),
    { seed: 7 }
  );
});
