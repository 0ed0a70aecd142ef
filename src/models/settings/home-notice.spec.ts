import { expect, it } from 'vitest';
import { firstNotice } from './home-notice';

it.each([
  ['restore', 'restore'],
  ['backup', 'backup'],
  ['space', 'space'],
  ['backupDue', 'english'],
  ['pin', 'english'],
])('with %s beside the offer of English, Grown-up Home shows %s', (other, shown) => {
  expect(firstNotice({ english: true, [other]: true })).toBe(shown);
});
