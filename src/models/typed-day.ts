import { isValid, parseISO } from 'date-fns';

/** Apart from `day.ts`, which is on the first screen and does without the parser. */
export function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
}
