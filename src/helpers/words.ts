import { signal } from '@angular/core';
import { i18n, type Messages } from '@lingui/core';
import { Subject } from 'rxjs';
import firstEnglish from '../../words/compiled/english.json';
import { choiceToKeep, type Speaking, speakingFor } from '../models/languages';
import { speakAs } from '../models/words';
import { languageOfApp } from './device/app-state';
import { noteError } from './errors';

/** A catalogue comes in three parts: the first screen's, the rest of child mode's, and grown-up mode's. */
type Part = 'first' | 'child' | 'grown-up';

/** Outside the database, since Welcome and the page for unreadable data show without that. */
const CHOICE = 'language';

const speaking = signal(speakingFor(null, 'en'));
const choice = signal<string | null>(null);
const partsInUse = new Set<Part>(['first']);
/** One at a time, so that a screen never arrives between a language's words being fetched and being used. */
let queue = Promise.resolve();

export const chosenLanguage = choice.asReadonly();
export const languageChanges = new Subject<void>();

/** Call it before anything asks for a word. English stands in until `wordsReady`, or if the words cannot be had. */
export function startWords(): void {
  i18n.load('en', firstEnglish.messages as unknown as Messages);
  speakAs(speaking);
  try {
    choice.set(localStorage.getItem(CHOICE));
  } catch (error) {
    noteError(error);
  }
  followDevice();
}

export function wordsReady(): Promise<void> {
  return queue;
}

/** Holds back code that loads after the first screen until its words have come too. */
export async function withWords<T>(code: Promise<T>, part: Part = 'child'): Promise<T> {
  const words = inTurn(async () => {
    await load(speaking().tag, [part]);
    partsInUse.add(part);
  });
  return (await Promise.all([code, words]))[0];
}

export function followDevice(): void {
  inTurn(async () =>
    speak(speakingFor(choice(), navigator.language, choice() ?? (await languageOfApp()))),
  ).catch(noteError);
}

/** It rejects with nothing changed if the words cannot be had, and after changing if the choice cannot be stored. */
export function chooseLanguage(tag: string): Promise<void> {
  return inTurn(async () => {
    const ofApp = await languageOfApp();
    const chosen = choiceToKeep(tag, navigator.language, ofApp);
    await speak(speakingFor(chosen, navigator.language, ofApp));
    if (chosen) localStorage.setItem(CHOICE, chosen);
    else localStorage.removeItem(CHOICE);
    choice.set(chosen);
  });
}

async function speak(next: Speaking): Promise<void> {
  if (JSON.stringify(next) === JSON.stringify(speaking())) return;
  await load(next.tag, [...partsInUse]);
  const isOther = next.tag !== speaking().tag;
  speaking.set(next);
  speakAs(speaking);
  Object.assign(document.documentElement, { lang: next.tag, dir: next.isRightToLeft ? 'rtl' : 'ltr' });
  if (isOther) languageChanges.next();
}

async function load(tag: string, parts: readonly Part[]): Promise<void> {
  const loading = parts
    .filter((part) => tag !== 'en' || part !== 'first')
    .map(
      (part) => import(`../../words/compiled/parts/${tag}.${part}.json`) as Promise<{ messages: Messages }>,
    );
  for (const words of await Promise.all(loading)) i18n.load(tag, words.messages);
}

function inTurn(job: () => Promise<void>): Promise<void> {
  const result = queue.then(job);
  queue = result.catch(() => undefined);
  return result;
}
