import { expect, it } from 'vitest';
import { savedTitle } from './saved-title';
import { describeStars } from './stars';
import { suppliedTitle, withCurrentTitle } from './supplied-title';
import { t } from './words';
import { speak } from './words.fixture';

it('chooses the plural', () => {
  expect([0, 1, 2].map(describeStars)).toEqual(['0 stars', '1 star', '2 stars']);
});

it.each(['{name}', '#1', "'{", '\\x41 \\u0041', '$& $1', '\uE000count\uE000', '<b>🦄</b>'])(
  'leaves the typed text %j as it is',
  (name) => {
    expect(t('{count, plural, other {{name} has #}}', { name, count: 2 })).toBe(`${name} has 2`);
  },
);

it('lets a name keep its own direction', () => {
  expect(t('Not for {name}', { name: 'נועה' })).toBe('Not for \u2068נועה\u2069');
});

it('puts a supplied title into the app’s language until a grown-up edits it', async () => {
  const supplied = suppliedTitle('shoes');
  const [kept, edited] = [' Put on shoes ', 'Put on shoes!'].map((title) =>
    savedTitle({ ...supplied, title }),
  );
  const typed = savedTitle({ title: 'Put on shoes', titleKey: null });
  await speak('de');
  expect([kept, edited, typed].map((each) => withCurrentTitle(each).title)).toEqual([
    t('Put on shoes'),
    'Put on shoes!',
    'Put on shoes',
  ]);
});
