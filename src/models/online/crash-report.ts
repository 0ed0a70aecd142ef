import { isEqual } from 'es-toolkit/predicate';

/** The parts of a parsed error that a report draws on. They may hold anything that a family typed. */
export interface Thrown {
  readonly type?: string;
  readonly stacktrace?: { readonly frames?: readonly Frame[] };
}

export interface Frame {
  readonly filename?: string;
  readonly function?: string;
  readonly lineno?: number;
  readonly colno?: number;
}

/** All that a report says about an error. It has no message, since messages quote names and titles. */
export interface Crash {
  readonly type: string;
  readonly stacktrace: { readonly frames: Frame[] };
}

export const MAX_REPORTS_A_LAUNCH = 20;

const ERROR_TYPE = /^[A-Za-z]{0,40}(Error|Exception)$/;
/** A stack also names the page, whose URL holds ids, and a message's own lines can pass for frames. */
const APP_SCRIPT = /^\w+:\/\/[^?#\s]+\/((?:main|chunk)-[\w-]{8}\.js)$/;
const FUNCTION_NAME = /^[\w$.]{1,80}$/;

/** Builds the report from an allow-list: the kind of error, and places in the app's own scripts. */
export function crashOf({ type = '', stacktrace }: Thrown): Crash {
  const frames = (stacktrace?.frames ?? []).flatMap(
    ({ filename = '', function: name = '', lineno, colno }) => {
      const script = APP_SCRIPT.exec(filename)?.[1];
      if (!script) return [];
      return { filename: `app:///${script}`, function: FUNCTION_NAME.test(name) ? name : '?', lineno, colno };
    },
  );
  return { type: ERROR_TYPE.test(type) ? type : 'Error', stacktrace: { frames } };
}

/** A fault that recurs on every tick is reported once. */
export function isWorthReporting(crash: Crash, reported: readonly Crash[]): boolean {
  return reported.length < MAX_REPORTS_A_LAUNCH && !reported.some((earlier) => isEqual(earlier, crash));
}
