/** Tells the buttons of a step from those of its task, for a screen reader. */
export function nameFor(action: string, owner: string | undefined): string {
  return owner ? `${action} for ${owner}` : action;
}
