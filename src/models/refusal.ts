/** A change that breaks a rule. Its message is written for the grown-up who asked for it. */
export class Refusal extends Error {}

export function refuseAny(...problems: readonly (string | null)[]): void {
  const problem = problems.find((each) => each !== null);
  if (problem) throw new Refusal(problem);
}
