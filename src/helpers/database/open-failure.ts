export type OpenProblem = 'otherTab' | 'newerVersion' | 'upgradeFailed' | 'unreadable';

export class OpenFailure extends Error {
  constructor(
    readonly problem: OpenProblem,
    cause?: unknown,
  ) {
    super(`The database did not open: ${problem}`, { cause });
  }
}
