import { expect, it } from 'vitest';
import { routine, task } from '../examples.fixture';
import { isMediaName } from '../media/media';
import { asSent, renamedMedia, wordsNaming } from './sent-routine';

it.each([
  ['Kit', 'Pack kit’s bag', true],
  ['Kit', 'Kits Ranzen', true],
  ['Zoë', 'Zoe’s bag', true],
  ['राम', 'राम का बस्ता', true],
  ['Kit', 'Tidy the kitchen', false],
  ['Mary Jane 🦄', 'Well done, Jane!', true],
  ['Štěpán', 'Štěpán'.normalize('NFD'), true],
  ['ليلى', 'حقيبة لليلى', true],
  ['小明', '小明刷牙', true],
  ['蓮', '蓮のかばん', true],
  ['민', '민의 가방', true],
  ['小明', '小便', false],
  ['Sam J', 'Write a J', false],
  ['(*', 'Shoes (*', false],
])('the sender is told of the name %s in “%s”: %s', (name, words, isNamed) => {
  const sent = (details) => asSent(routine('morning', {}, [task('A', details)]));
  const expected = isNamed ? [words] : [];
  expect(wordsNaming(['Sam', name], sent({ title: words }))).toEqual(expected);
  expect(wordsNaming([name], sent({ steps: [words] }))).toEqual(expected);
});

it('a supplied title names nobody', () => {
  expect(wordsNaming(['Morning'], asSent(routine('morning')))).toEqual([]);
});

it('a renamed photo keeps how it is fitted, and any name gives one that can be stored', () => {
  expect(renamedMedia('Wsg-LTik-whole-745x993.jpg', '1')).toBe('1-whole-745x993.jpg');
  expect(renamedMedia('Wsg-LTik.m4a', '2')).toBe('2.m4a');
  expect(isMediaName(renamedMedia(`-whole-${'9'.repeat(28)}x${'9'.repeat(28)}.jpg`, 'Wsg-LTik'))).toBe(true);
});
