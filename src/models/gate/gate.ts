import { HOUR, type Instant, MINUTE, SECOND } from '../day';
import { cleanText, parseWholeNumber } from '../text';
import { msg, speaking, t } from '../words';
import { CLEAN_RECORD, type GateRecord } from './gate-record';

const PAUSE = 30 * SECOND;
const MISSES_BEFORE_PAUSE = 3;

const LOWEST_FACTOR = 6;
const FACTOR_WORDS = [
  msg('six'),
  msg('seven'),
  msg('eight'),
  msg('nine'),
  msg('ten'),
  msg('eleven'),
  msg('twelve'),
];

/** How long a grown-up who forgot the PIN waits for a sum in its place. */
const FORGOT_WAIT = HOUR;
const PIN_LENGTH = 4;

export interface Sum {
  readonly factors: readonly [number, number];
  readonly answer: number;
}

export interface Question extends Sum {
  readonly choices: readonly number[];
  /** Asked in place of a forgotten PIN. */
  readonly harder: Sum;
}

/** How the gate is answered: a button, the typed sum, the PIN, or the harder sum for a forgotten PIN. */
export type Challenge = 'choose' | 'type' | 'pin' | 'harder';

export function challengeOf(record: GateRecord, pin: string | null, now: Instant): Challenge {
  if (pin === null) return record.mustType ? 'type' : 'choose';
  return record.sumFrom !== null && now >= record.sumFrom ? 'harder' : 'pin';
}

/** `recovered` is the harder sum answered, which ends the forgotten PIN. The PIN itself always opens. */
export type Verdict = 'right' | 'recovered' | 'wrong';

export function judge(typed: string, challenge: Challenge, question: Question, pin: string | null): Verdict {
  const number = parseWholeNumber(typed);
  if (pin === null) return number === question.answer ? 'right' : 'wrong';
  if (pinOf(typed) === pin) return 'right';
  return challenge === 'harder' && number === question.harder.answer ? 'recovered' : 'wrong';
}

/** The four digits typed, in any script, as ASCII. */
export function pinOf(typed: string): string | null {
  const digits = Array.from(cleanText(typed), parseWholeNumber);
  return digits.length === PIN_LENGTH && !digits.includes(null) ? digits.join('') : null;
}

export function pinProblem(typed: string): string | null {
  return pinOf(typed) === null ? t('Enter four digits.') : null;
}

export function repeatedPinProblem(first: string, second: string): string | null {
  return pinOf(first) === pinOf(second) ? null : t('The two PINs are different.');
}

/** A slip of the finger that is no number costs no try. */
export function answerProblem(typed: string, challenge: Challenge): string | null {
  if (challenge === 'pin') return pinProblem(typed);
  return parseWholeNumber(typed) === null ? t('Enter the answer in digits.') : null;
}

/** `random` returns a number from 0 up to 1. The answer is never that of `previous`, which has just been on show. */
export function newQuestion(random: () => number, previous?: Question): Question {
  const factors = FACTOR_WORDS.map((_, index) => LOWEST_FACTOR + index);
  const questions = factors.flatMap((a) => factors.map((b) => sumOf(a, b)));
  const sum = takeAny(
    questions.filter((each) => each.answer !== previous?.answer),
    random,
  );
  // Four neighbouring products of the same tables, placed so that the right one may be any of them by size.
  const products = [...new Set(questions.map((each) => each.answer))].sort((a, b) => a - b);
  const first = products.indexOf(sum.answer) - Math.floor(random() * 4);
  const from = Math.min(products.length - 4, Math.max(0, first));
  const neighbours = products.slice(from, from + 4);
  const choices = Array.from({ length: 4 }, () => takeAny(neighbours, random));
  const [a = 0, b = 0] = [22, 12].map((lowest) => lowest + Math.floor(random() * 8));
  return { ...sum, choices, harder: sumOf(a, b) };
}

function sumOf(a: number, b: number): Sum {
  return { factors: [a, b], answer: a * b };
}

/** In words, which a young child cannot read, unless the grown-up may not read them either. */
export function describeSum({ factors: [a, b] }: Sum): string {
  const [first, second] = [a, b].map((factor) => FACTOR_WORDS[factor - LOWEST_FACTOR]);
  return first && second && !speaking().isStandIn
    ? t('What is {a} times {b}?', { a: t(first), b: t(second) })
    : t('What is {a} × {b}?', { a, b });
}

export function afterMiss(record: GateRecord, now: Instant): GateRecord {
  const misses = (record.misses + 1) % MISSES_BEFORE_PAUSE;
  return { ...record, misses, mustType: true, pausedUntil: misses === 0 ? now + PAUSE : null };
}

export function afterRightAnswer(record: GateRecord): GateRecord {
  return record.mustType || record.sumFrom !== null ? CLEAN_RECORD : record;
}

export function afterForgetting(record: GateRecord, now: Instant): GateRecord {
  return record.sumFrom === null ? { ...record, sumFrom: now + FORGOT_WAIT } : record;
}

export function pauseSecondsLeft({ pausedUntil }: GateRecord, now: Instant): number {
  return Math.ceil(timeUntil(pausedUntil, PAUSE, now) / SECOND);
}

export function waitMinutesLeft({ sumFrom }: GateRecord, now: Instant): number {
  return Math.ceil(timeUntil(sumFrom, FORGOT_WAIT, now) / MINUTE);
}

/** Clears a pause that is over, and shortens a pause or wait that a clock set back has stretched. */
export function settle(record: GateRecord, now: Instant): GateRecord {
  const { pausedUntil, sumFrom } = record;
  if (pausedUntil !== null && pausedUntil <= now) return { ...record, pausedUntil: null };
  if (pausedUntil !== null && pausedUntil > now + PAUSE) return { ...record, pausedUntil: now + PAUSE };
  return sumFrom !== null && sumFrom > now + FORGOT_WAIT ? { ...record, sumFrom: now + FORGOT_WAIT } : record;
}

function timeUntil(end: Instant | null, longest: number, now: Instant): number {
  return Math.min(longest, Math.max(0, (end ?? now) - now));
}

function takeAny<T>(items: T[], random: () => number): T {
  return items.splice(Math.floor(random() * items.length), 1)[0] as T;
}
