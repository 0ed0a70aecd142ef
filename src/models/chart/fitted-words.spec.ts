import fc from 'fast-check';
import { expect, it } from 'vitest';

import { graphemesOf, measure, typedText, unspaced } from './chart.fixture';
import { directionOf, fitWords } from './fitted-words';

const fitted = (text: string, width = 100, height = 80) => fitWords(text, { width, height }, 20, measure);

it('any text fits any room, with no letter lost, moved or cut in two', () => {
  const side = fc.integer({ min: 15, max: 300 });
  const letters = (text: string) => graphemesOf(text).filter((letter) => letter.trim() !== '');
  const property = fc.property(typedText(80), side, side, (text, width, height) => {
    const words = fitted(text, width, height);
    expect(words.width).toBeLessThanOrEqual(width);
    expect(words.height).toBeLessThanOrEqual(height);
    expect(unspaced(words.lines.join(''))).toBe(unspaced(text));
    expect(words.lines.flatMap(letters)).toEqual(letters(text));
  });
  fc.assert(property, { seed: 57 });
});

it('lines end between words, at the full size while there is room', () => {
  expect(fitted('Brush your teeth')).toMatchObject({ lines: ['Brush your', 'teeth'], size: 20 });
  expect(fitted('Wait for 10\u00a0min', 120).lines).toEqual(['Wait for', '10\u00a0min']);
  expect(fitted('')).toMatchObject({ lines: [], width: 0, height: 0 });
});

it('a long word shrinks, and is split only where it would get too small to read', () => {
  expect(fitted('Zahnputzbecher').lines).toEqual(['Zahnputzbecher']);
  const split = fitted('W'.repeat(60));
  expect(split.lines).toHaveLength(4);
  expect(split.size).toBeGreaterThanOrEqual(11);
  expect(fitted('Zahnspangenreinigungstablette').size).toBe(20);
});

it('Chinese breaks between any two characters, but not before a full stop or after an opening bracket', () => {
  expect(fitted('把书包准备好').lines).toEqual(['把书包准备', '好']);
  expect(fitted('把书包备好。').lines).toEqual(['把书包备', '好。']);
  expect(fitted('把书包好（伞）').lines).toEqual(['把书包好', '（伞）']);
});

it('Thai breaks between its words, which no space marks', () => {
  const words = ['แปรง', 'ฟัน', 'ให้', 'สะอาด', 'แล้ว', 'ล้าง', 'หน้า', 'ก่อน', 'ไป', 'โรงเรียน'];
  const wholeWords = new RegExp(`^(${words.join('|')})+$`);
  for (let width = 100; width <= 200; width += 10) {
    const { lines } = fitted(words.join(''), width, 200);
    expect(lines.length).toBeGreaterThan(1);
    for (const line of lines) expect(line).toMatch(wholeWords);
  }
});

it('typed words run the way of their first letter', () => {
  expect(directionOf('2 × اغسل teeth', 'ltr')).toBe('rtl');
  expect(directionOf('🦄 Teeth اغسل', 'rtl')).toBe('ltr');
  expect(directionOf('🦄 12', 'rtl')).toBe('rtl');
});
