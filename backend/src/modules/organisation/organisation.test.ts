import { organisationInputSchema } from '@after-sales/contract';
import { expect, test } from 'vitest';

test.each([
  ['Asia/Shanghai', true],
  ['America/Argentina/Cordoba', true],
  ['UTC', true],
  ['CST', false],
  ['+08:00', false],
  ['Asia/Beijing', false],
])('%s is taken as a time zone: %s', (name, isTaken) => {
  expect(organisationInputSchema.shape.timeZone.safeParse(name).success).toBe(isTaken);
});
