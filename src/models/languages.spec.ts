import { describe, expect, it } from 'vitest';
import { describeSum } from './gate/gate';
import { choiceToKeep, LANGUAGES, speakingFor } from './languages';
import { dateLocaleOf } from './region';
import { asDraft, fromDraft, savedTitle } from './saved-title';
import { utterancesOf } from './speech/utterance';
import { suppliedTitle } from './supplied-title';
import { deleteWordProblem } from './text';
import { listOf, t } from './words';
import { speak } from './words.fixture';

it.each([
  [null, 'es-MX', undefined, 'es', false],
  [null, 'pt-PT', undefined, 'pt-BR', false],
  [null, 'AR_eg', undefined, 'ar', false],
  [null, 'en-IL', undefined, 'en', false],
  [null, 'he-IL', undefined, 'en', true],
  [null, 'est', undefined, 'en', true],
  [null, 'C', undefined, 'en', true],
  [null, 'he-IL', 'en', 'en', true],
  [null, 'en-GB', 'fr', 'fr', false],
  ['en', 'he-IL', undefined, 'en', false],
  ['ar', 'de-DE', 'fr', 'ar', false],
  ['xx', 'de-DE', undefined, 'de', false],
])(
  'with %s chosen on a device in %s that gives the app %s, it speaks %s',
  (chosen, device, ofApp, tag, isStandIn) => {
    expect(speakingFor(chosen, device, ofApp)).toMatchObject({ tag, isStandIn });
  },
);

it.each([
  [null, 'en-GB', 'en-GB'],
  [null, 'he-IL', 'he-IL'],
  ['en', 'he', 'en-IL'],
  ['de', 'en-US', 'de-US'],
  ['en', 'ar-SA', 'en-001'],
  ['en', 'es-US', 'en-US'],
  ['pt-BR', 'pt-PT', 'pt-PT'],
  ['pt-BR', 'ar-EG', 'pt-EG'],
])('with %s chosen on a device in %s, dates are those of %s', (chosen, device, locale) => {
  expect(dateLocaleOf(speakingFor(chosen, device), device)).toBe(locale);
});

it('going back to English on a Polish device follows the device again, with its sum in digits', () => {
  expect(['en', 'de'].map((tag) => choiceToKeep(tag, 'pl-PL', 'pl'))).toEqual([null, 'de']);
});

it('a list of names runs the app’s way inside a sentence', async () => {
  expect(t('Not for {name}', { name: listOf(['נועה', 'דן']) })).toBe(
    'Not for \u2066\u2068נועה\u2069, \u2068דן\u2069\u2069',
  );
  await speak('ar');
  expect(t('Not for {name}', { name: listOf(['Kit', 'Sam']) })).toContain(
    '\u2067\u2068Kit\u2069، \u2068Sam\u2069\u2069',
  );
});

it('asks the sum in digits only where English stands in for another language', async () => {
  const sum = { factors: [12, 9], answer: 108 };
  await speak(null, 'pl-PL');
  expect(describeSum(sum)).toBe('What is 12 × 9?');
  await speak('en', 'pl-PL');
  expect(describeSum(sum)).toBe('What is twelve times nine?');
  await speak(null, 'es-AR');
  expect(describeSum(sum)).toMatch(/doce por nueve/);
});

it('the German word to delete can be spelt without its umlaut', async () => {
  await speak('de');
  expect(deleteWordProblem('loeschen')).toBeNull();
});

describe.each(LANGUAGES)('in $tag', ({ tag }) => {
  it('the word to delete is taken in any case, with or without its accents', async () => {
    await speak(tag);
    const word = t('DELETE');
    const bare = word.normalize('NFD').replace(/\p{M}/gu, '');
    expect([word, ` ${word.toLowerCase()} `, bare].map(deleteWordProblem)).toEqual([null, null, null]);
    expect(deleteWordProblem(word.slice(1))).toContain(word);
  });

  it('the app’s words go to a voice of its language, and typed ones to the device’s', async () => {
    await speak(tag, 'it-IT');
    const utterances = utterancesOf(
      [{ text: t('Well done') }, { text: 'Lavati', typed: true }],
      null,
      'it-IT',
    );
    expect(utterances.map(({ languages }) => languages.slice(0, 2))).toEqual([
      [tag, 'it-IT'],
      ['it-IT', tag],
    ]);
  });
});

it('gives the app’s words the device’s own accent', async () => {
  await speak(null, 'es-MX');
  expect(utterancesOf([{ text: 'Hola' }], null, 'es-MX')[0].languages[0]).toBe('es-MX');
});

it('gives Arabic typed into an Arabic app a voice that can read it, unless one was chosen', async () => {
  await speak('ar', 'en-GB');
  const firstFor = (chosen, device) =>
    utterancesOf([{ text: 'الحقيبة', typed: true }], chosen, device)[0].languages[0];
  expect([firstFor(null, 'en-GB'), firstFor(null, 'fa-IR'), firstFor('ur', 'en-GB')]).toEqual([
    'ar',
    'fa-IR',
    'ur',
  ]);
});

it.each([
  ['he-IL', 'לצחצח שיניים'],
  ['ru-RU', 'Почистить зубы'],
])('keeps what is typed in the script of %s for that voice, in the Arabic app too', async (device, text) => {
  await speak('ar', device);
  expect(utterancesOf([{ text, typed: true }], null, device)[0].languages).toEqual([device]);
});

it('falls back to the Arabic voice on a Persian device', async () => {
  await speak('ar', 'fa-IR');
  expect(utterancesOf([{ text: 'الحقيبة', typed: true }], null, 'fa-IR')[0].languages).toEqual([
    'fa-IR',
    'ar',
  ]);
});

it('speaks no marks of direction', async () => {
  await speak('ar');
  const text = t('{name}’s turn', { name: 'Kit' });
  expect(text).toContain('\u2068Kit\u2069');
  expect(utterancesOf([{ text }], null, 'ar')[0].text).not.toMatch(/[\u2068\u2069]/);
});

it('opens a draft in another language with every typed word, and the supplied ones still supplied', async () => {
  const step = (text) => ({ text, textKey: 'shoes' });
  const draft = asDraft({
    ...suppliedTitle('shoes'),
    steps: [step('Put on shoes now '), step('Put on shoes ')],
  });
  expect(fromDraft(draft).steps[1].text).toBe('Put on shoes ');
  await speak('de');
  const opened = fromDraft(draft);
  const { title } = suppliedTitle('shoes');
  expect(title).not.toBe('Put on shoes');
  expect(savedTitle(opened)).toEqual({ title, titleKey: 'shoes' });
  expect(opened.steps).toEqual([{ text: 'Put on shoes now ', textKey: null }, step(title)]);
});
