interface Wanted {
  readonly accept?: string;
  /** Asks for the camera in place of the files. */
  readonly capture?: 'environment';
}

/** Opens the system's own picker. Null if that is cancelled. */
export function pickFile(wanted: Wanted = {}): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(wanted)) input.setAttribute(name, String(value));
  // Safari may drop an input that is outside the document before it answers.
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  }).finally(() => {
    input.onchange = input.oncancel = null;
    input.remove();
  });
}
