import { expect, it } from 'vitest';
import { task } from '../examples.fixture';
import { NEW_STEP } from '../routines/task';
import { appPhrases, phrasesOf } from './phrase';
import { utterancesOf } from './utterance';

const said = (phrases, voiceLanguage = null) =>
  utterancesOf(phrases, voiceLanguage, 'de-DE').map(
    ({ text, languages }) => `${languages.join('/')}: ${text}`,
  );
const KEYS = { 'Get dressed': 'shirt', 'Your top': 'step-top', 'Feed the cat': 'cat' };
const phrasesFor = (title, ...texts) =>
  phrasesOf(
    task(title, {
      titleKey: KEYS[title] ?? null,
      steps: texts.map((text) => ({ ...NEW_STEP, text, textKey: KEYS[text] ?? null })),
    }),
    0,
  );

it("sends the app's own words, starter tasks and picture titles to English or else the device's voice, in one go", () => {
  expect(
    said([...appPhrases('Morning'), ...phrasesFor('Get dressed', 'Your top'), ...phrasesFor('Feed the cat')]),
  ).toEqual(['en/de-DE/*: Morning. Get dressed. Your top. Feed the cat']);
});

it("sends typed words to the child's language, which is the device's by default", () => {
  expect(said(phrasesFor('Get dressed', 'Unterhose'))).toEqual([
    'en/de-DE/*: Get dressed',
    'de-DE/en/*: Unterhose',
  ]);
  expect(said(phrasesFor('Obléknout se'), 'cs-CZ')).toEqual(['cs-CZ/en/de-DE/*: Obléknout se']);
  expect(said([...appPhrases('Morning'), ...phrasesFor('Wellies')], 'en-GB')).toEqual([
    'en-GB/de-DE/*: Morning. Wellies',
  ]);
});

it('never leaves another script to an English voice', () => {
  expect(said(phrasesFor('Одягнися'), 'uk')).toEqual(['uk: Одягнися']);
});

it('keeps a phrase with a voice-over apart from its neighbours', () => {
  const voice = { file: 'a.aac', mimeType: 'audio/aac' };
  const phrases = [
    ...appPhrases('Morning'),
    { text: 'Get dressed', voice, typed: true },
    ...appPhrases('Your top'),
  ];
  expect(utterancesOf(phrases, null, 'en').map((each) => each.voice)).toEqual([null, voice, null]);
});

it('puts no full stop after a phrase that has ended already', () => {
  const phrases = ['Full!', 'Which?', 'cow', 'horse'].map((text) => ({ text }));
  expect(utterancesOf(phrases, null, 'en-GB')[0].text).toBe('Full! Which? cow. horse');
});
