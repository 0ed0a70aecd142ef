/** Takes one change back. */
export type Undo = () => Promise<void>;

/** Makes an undo safe to call twice. One that failed can be tried again. */
export function onlyOnce(undo: Undo): Undo {
  let undoing: Promise<void> | undefined;
  return () =>
    (undoing ??= undo().catch((error: unknown) => {
      undoing = undefined;
      throw error;
    }));
}
