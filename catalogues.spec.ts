import { readFileSync } from 'node:fs';
import { difference, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { catalogueProblems } from './scripts/catalogue-problems';
import { messagesOf, SOURCES, translationsOf } from './scripts/catalogues';
import { filesReachedFrom, importsOf } from './scripts/import-graph';
import { LANGUAGES } from './src/models/languages';
import { PICTURE_TITLES } from './src/models/pictures/picture';
import { routineNameProblem } from './src/models/routines/own-routines';
import { MAX_TITLE_LENGTH } from './src/models/routines/task';
import { suppliedTitle, TITLE_KEYS } from './src/models/supplied-title';
import { graphemeCount } from './src/models/text';
import { keyOf } from './src/models/words';
import { speak } from './src/models/words.fixture';

const MESSAGES = messagesOf(SOURCES);

describe.each(LANGUAGES.slice(1))('the catalogue for $tag', ({ tag }) => {
  it('has every message and no other, with the right placeholders and plural forms', async () => {
    expect(catalogueProblems(tag, MESSAGES, await translationsOf(tag))).toEqual([]);
  });

  it('supplies titles that can be saved, and told apart', async () => {
    await speak(tag);
    const titles = TITLE_KEYS.map((key) => suppliedTitle(key).title);
    expect(titles.filter((title) => graphemeCount(title) > MAX_TITLE_LENGTH)).toEqual([]);
    const names = TITLE_KEYS.filter((key) => key.startsWith('routine-')).map(
      (key) => suppliedTitle(key).title,
    );
    expect(names.filter((name) => routineNameProblem(name, []))).toEqual([]);
    expect(uniq(names)).toEqual(names);
    const ofTasks = Object.keys(PICTURE_TITLES).map((key) => suppliedTitle(key).title);
    expect(ofTasks.filter((title, index) => ofTasks.indexOf(title) < index).length).toBeLessThanOrEqual(
      ofTasks.length - uniq(Object.values(PICTURE_TITLES)).length,
    );
  });
});

const STARS = '{name} has {count, plural, one {# star} other {# stars}}';

it.each([
  ['de', undefined, 'it is not translated'],
  ['de', '{count, plural, one {# Stern} other {# Sterne}}', '{name} is left out'],
  ['fr', "l'{name} qu'on {count, plural, one {#} other {#}}", '{name} is left out'],
  ['de', '{name} {nom} {count, plural, one {#} other {#}}', '{nom} is not in the English'],
  ['ar', '{name} {count}', '{count} has no plural forms'],
  ['de', '{name} {count, plural, other {#}}', '{count} lacks the form "one"'],
  ['fr', '{name} {count, plural, =1 {#} other {#}}', '{count} lacks the form "one"'],
  ['ar', '{name} {count, plural, =0 {#} one {#} few {#} many {#} other {#}}', '{count} lacks the form "two"'],
  ['de', '{name} {count, plural, one {#} few {#} other {#}}', '{count} has no use for the form "few"'],
  ['de', '{count} {name, plural, one {#} other {#}}', '{name} may not be a number'],
  ['de', '{name} {count, plural, one {#', 'it is not valid ICU'],
])('the check refuses, in %s, %s', (tag, translation, problem) => {
  expect(catalogueProblems(tag, [STARS], translation ? { [STARS]: translation } : {})).toContain(
    `${STARS}: ${problem}`,
  );
});

it('the check refuses a message that nothing uses', () => {
  expect(catalogueProblems('de', [], { Gone: 'Weg' })).toEqual(['Gone: it is not used']);
});

it('no two messages share a key', () => {
  expect(uniq(MESSAGES.map(keyOf))).toHaveLength(MESSAGES.length);
});

it('code that the first screen loads later waits for its words', () => {
  const first = filesReachedFrom('src/main.ts', { lazy: false });
  const known = messagesOf(first);
  const withNewWords = first.flatMap((file) =>
    difference(importsOf(file), first)
      .filter((lazy) => difference(messagesOf(filesReachedFrom(lazy)), known).length > 0)
      .map((lazy) => ({ file, name: lazy.replace(/.*\/|\.ts$/g, '') })),
  );
  expect(withNewWords.length).toBeGreaterThan(5);
  expect(
    withNewWords.filter(
      ({ file, name }) =>
        !new RegExp(`withWords\\(\\s*import\\('[^']*/${name}'`).test(readFileSync(file, 'utf8')),
    ),
  ).toEqual([]);
});
