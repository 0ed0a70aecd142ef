import { expect, it } from 'vitest';
import { chooseVoice } from './voice';

const voice = (voiceURI, lang, localService = true) => ({ voiceURI, lang, localService, default: false });

it('never chooses a network voice', () => {
  expect(chooseVoice([voice('cloud', 'en-GB', false)], 'en-GB')).toBeUndefined();
  expect(chooseVoice([voice('cloud', 'en-GB', false), voice('local', 'en-US')], 'en-GB').voiceURI).toBe(
    'local',
  );
});

it("prefers the device's locale, then its language, then English", () => {
  const voices = [voice('de', 'de-DE'), voice('en', 'en-US'), voice('pt', 'pt-PT'), voice('br', 'pt_BR')];
  expect(['pt-BR', 'de-AT', 'cs'].map((lang) => chooseVoice(voices, lang).voiceURI)).toEqual([
    'br',
    'de',
    'en',
  ]);
});

it("passes over Apple's novelty voices", () => {
  const voices = [
    voice('com.apple.speech.synthesis.voice.BadNews', 'en-US'),
    voice('com.apple.voice.compact', 'en-AU'),
  ];
  expect(chooseVoice(voices, 'en-US')).toBe(voices[1]);
});
