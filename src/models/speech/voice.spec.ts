import fc from 'fast-check';
import { expect, it } from 'vitest';
import { appVoiceLanguage, voicesFor } from './voice';
import { languageChoices, nameOfLanguage, sampleOf, voiceProblem } from './voice-choice';

const voice = (voiceURI, lang, more = {}) => ({
  voiceURI,
  lang,
  localService: true,
  default: false,
  ...more,
});
const ids = (voices, language) => voicesFor(voices, language).map(({ voiceURI }) => voiceURI);

it('never offers a network voice, or one of another language', () => {
  const voices = [
    voice('cloud', 'en-GB', { localService: false }),
    voice('de', 'de-DE'),
    voice('us', 'en-US'),
  ];
  expect([ids(voices, 'en-GB'), ids(voices, 'cs')]).toEqual([['us'], []]);
});

it("prefers the same region, then the default, then the language's main region", () => {
  const voices = [voice('au', 'en-AU'), voice('gb', 'en-GB'), voice('us', 'en-US')];
  expect(ids(voices, 'en-GB')).toEqual(['gb', 'us', 'au']);
  expect(ids(voices, 'en-CA')).toEqual(['us', 'au', 'gb']);
  expect(ids([...voices, voice('in', 'en-IN', { default: true })], 'en-IE')[0]).toBe('in');
});

it("puts Apple's novelty voices last", () => {
  const voices = [voice('com.apple.speech.synthesis.voice.BadNews', 'en-US'), voice('karen', 'en-AU')];
  expect(ids(voices, 'en-US')[0]).toBe('karen');
});

it.each([
  ['en_GB', 'en-GB'],
  ['EN-gb', 'en-GB'],
  ['eng-GBR', 'en-GB'],
  ['eng_GBR_default', 'en-GB'],
  ['en_GB_#Latn', 'en-GB'],
  ['en-GB-x-rp', 'en-GB'],
  ['eng', 'en-US'],
  ['deu-DEU', 'de-AT'],
  ['iw-IL', 'he'],
  ['in_ID', 'id-ID'],
  ['no-NO', 'nb'],
  ['tl-PH', 'fil'],
  ['cmn-Hans-CN', 'zh-CN'],
  ['yue-HK', 'zh-HK'],
  ['es_419', 'es-419'],
])('a voice tagged %s speaks %s', (tag, language) => {
  expect(ids([voice('other', 'fi-FI'), voice('it', tag)], language)).toEqual(['it']);
});

it('takes any text as a language tag', () => {
  const tags = fc.oneof(fc.string(), fc.stringMatching(/^[a-zA-Z]{1,4}([-_#][a-zA-Z0-9]{0,4}){0,3}$/));
  fc.assert(
    fc.property(tags, (tag) => {
      expect(ids([voice('it', tag)], tag)).toEqual(['it']);
      expect(nameOfLanguage(tag)).not.toBe('');
      expect(sampleOf(tag)).toContain('1, 2, 3');
    }),
    { seed: 8, numRuns: 300 },
  );
});

it("speaks the app's own words in the family's kind of English", () => {
  expect([
    appVoiceLanguage('en-IN', 'en-GB'),
    appVoiceLanguage('hi-IN', 'en-GB'),
    appVoiceLanguage('de', 'de'),
  ]).toEqual(['en-IN', 'en-GB', 'en']);
});

it('lists each offline language once, by name, with the chosen one', () => {
  const voices = [
    voice('a', 'de_DE'),
    voice('b', 'deu-DEU'),
    voice('c', 'en-GB'),
    voice('d', 'fr-FR', { localService: false }),
    voice('e', ''),
  ];
  expect(languageChoices(voices, 'cs-CZ')).toEqual([
    { tag: 'cs-CZ', name: 'Czech (Czechia)' },
    { tag: 'en-GB', name: 'English (United Kingdom)' },
    { tag: 'de-DE', name: 'German (Germany)' },
  ]);
});

it('gives a sample in the language itself', () => {
  expect(sampleOf('de-AT')).toBe('Deutsch. 1, 2, 3.');
});

it.each([
  [['de-DE', 'en'], null],
  [['de-DE'], /for English, so another voice reads starter tasks/],
  [['en'], /for German, so another voice/],
  [['fr'], /for German, so another voice/],
  [[], /for German, so nothing is read aloud/],
])('with voices for %j, a German family is told %s', (installed, told) => {
  const problem = voiceProblem(
    'de-DE',
    (language) =>
      ids(
        installed.map((tag) => voice(tag, tag)),
        language,
      ).length > 0,
  );
  expect(problem).toEqual(told && expect.stringMatching(told));
});
