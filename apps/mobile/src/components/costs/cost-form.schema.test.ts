import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { changesTo, costFormSchema, questionsOf, startingValues } from './cost-form.schema';

const [workOrderId, partId, receiptKey] = [randomUUID(), randomUUID(), randomUUID()];

function fill(draft, typed) {
  const rules = {
    ...{ workOrderId, draft, payer: 'customer', manages: false },
    rates: { kilometre: '2.01', travelHour: '50.00' },
    partPrice: '120.00',
  };
  const values = { ...startingValues(draft, 'customer'), ...typed };
  const { data, error } = costFormSchema(rules).safeParse(values);
  return { ...questionsOf(rules, values), data, refused: error?.issues.map(({ path }) => path[0]) };
}

const saved = (category, fields) => ({
  category,
  line: { quantity: '1', unitPrice: '1.80', payer: 'customer', ...fields },
});

test('an answer is dropped once its question is no longer shown', () => {
  const paid = { quantity: '2', paidByEngineer: true };
  const reimbursed = (kind) => fill({ category: 'travel' }, { ...paid, kind }).data.paidByEngineer;
  expect(['kilometre', 'travelHour'].map(reimbursed)).toEqual([true, false]);
  expect(fill({ category: 'parts' }, { partId, receiptKey, unitPrice: '75' }).data).toMatchObject({
    unitPrice: null,
    receiptKey: null,
  });
});

test('a part that the engineer bought takes its receipt and the price paid', () => {
  const bought = { partId, paidByEngineer: true };
  expect(fill({ category: 'parts' }, bought).refused).toEqual(['unitPrice', 'receiptKey']);
  const proven = { ...bought, receiptKey, unitPrice: '75' };
  expect(fill({ category: 'parts' }, proven).data).toMatchObject(proven);
});

test("an engineer's edit keeps the line's own price, and cannot drop its receipt", () => {
  for (const draft of [saved('parts', { partId }), saved('travel', { rate: 'kilometre' })]) {
    expect(fill(draft, {})).toMatchObject({ asksPrice: false, knownPrice: '1.80' });
  }
  expect(fill(saved('travel', { receiptKey }), { receiptKey: '' }).refused).toEqual(['receiptKey']);
  expect(fill(saved('travel', {}), { note: 'It never had one' }).refused).toBeUndefined();
});

test('an edit sends the price and the payer only if it changes them', () => {
  const draft = saved('travel', { receiptKey });
  const sent = (typed) => changesTo(draft.line, fill(draft, typed).data);
  expect(sent({ note: 'Toll' })).toEqual({
    note: 'Toll',
    quantity: '1',
    receiptKey,
    paidByEngineer: false,
  });
  const corrected = { unitPrice: '18', payer: 'goodwill', payerReason: 'Our mistake' };
  expect(sent(corrected)).toMatchObject(corrected);
});
