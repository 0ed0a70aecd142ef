/** Every error that the app catches and carries on from comes here. */
export function noteError(error: unknown): void {
  console.warn(error);
}
