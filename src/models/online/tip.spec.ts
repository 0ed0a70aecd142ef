import { expect, it } from 'vitest';
import { mayYetBeApproved, outcomeOfRejection, tipsAmong } from './tip';

it('sells only the tips, smallest first, whatever the store lists', () => {
  const products = ['monthly', 'tip_large', 'tip_small', 'tip_small'].map((identifier) => ({ identifier }));
  expect(tipsAmong(products).map(({ name }) => name)).toEqual(['Small tip', 'Large tip']);
});

it.each([
  [{ code: '1' }, 'cancelled'],
  [{ code: '20' }, 'pending'],
  [{ code: '10' }, 'failed'],
  [{ code: 'UNIMPLEMENTED' }, 'failed'],
  [undefined, 'failed'],
])('a purchase rejected with %o is %s', (error, outcome) => {
  expect(outcomeOfRejection(error)).toBe(outcome);
});

it('waits a week for a pending payment', () => {
  const day = 86_400_000;
  expect([6 * day, 7 * day].map((now) => mayYetBeApproved(0, now))).toEqual([true, false]);
  expect(mayYetBeApproved(null, 0)).toBe(false);
});
