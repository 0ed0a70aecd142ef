import { type Instant, MINUTE, SECOND } from './day';

export const HOLD_TO_OPEN = 2 * SECOND;
export const IDLE_LIMIT = 5 * MINUTE;
const PAUSE = 30 * SECOND;
const MISSES_BEFORE_PAUSE = 3;

const LOWEST_FACTOR = 6;
const FACTOR_WORDS = ['six', 'seven', 'eight', 'nine', 'ten', 'eleven', 'twelve'];

export interface Question {
  readonly text: string;
  readonly answer: number;
  readonly choices: readonly number[];
}

export interface GateRecord {
  readonly misses: number;
  readonly pausedUntil: Instant | null;
}

export const CLEAN_RECORD: GateRecord = { misses: 0, pausedUntil: null };

/** `random` returns a number from 0 up to 1. The question never repeats `previous`. */
export function newQuestion(random: () => number, previous?: Question): Question {
  const questions = FACTOR_WORDS.flatMap((first, a) =>
    FACTOR_WORDS.map((second, b) => ({
      text: `What is ${first} times ${second}?`,
      answer: (LOWEST_FACTOR + a) * (LOWEST_FACTOR + b),
    })),
  );
  const { text, answer } = takeAny(
    questions.filter((each) => each.text !== previous?.text),
    random,
  );
  // Four neighbouring products of the same tables, placed so that the right one may be any of them by size.
  const products = [...new Set(questions.map((each) => each.answer))].sort((a, b) => a - b);
  const first = products.indexOf(answer) - Math.floor(random() * 4);
  const from = Math.min(products.length - 4, Math.max(0, first));
  const neighbours = products.slice(from, from + 4);
  return { text, answer, choices: Array.from({ length: 4 }, () => takeAny(neighbours, random)) };
}

export function afterMiss({ misses }: GateRecord, now: Instant): GateRecord {
  return misses + 1 < MISSES_BEFORE_PAUSE
    ? { misses: misses + 1, pausedUntil: null }
    : { misses: 0, pausedUntil: now + PAUSE };
}

export function pauseSecondsLeft({ pausedUntil }: GateRecord, now: Instant): number {
  return Math.ceil(Math.min(PAUSE, Math.max(0, (pausedUntil ?? now) - now)) / SECOND);
}

/** Clears a pause that is over, and shortens one that a clock set back has stretched. */
export function settlePause(record: GateRecord, now: Instant): GateRecord {
  if (record.pausedUntil === null) return record;
  if (record.pausedUntil <= now) return { ...record, pausedUntil: null };
  return record.pausedUntil > now + PAUSE ? { ...record, pausedUntil: now + PAUSE } : record;
}

function takeAny<T>(items: T[], random: () => number): T {
  return items.splice(Math.floor(random() * items.length), 1)[0] as T;
}
