import type { Files } from '../device/files';
import { noteError } from '../errors';

/** Null if the file is missing or empty. A browser can still list a file whose bytes it has lost. */
export async function readWhole(files: Files, name: string): Promise<Uint8Array<ArrayBuffer> | null> {
  try {
    const bytes = new Uint8Array(await (await files.read(name)).arrayBuffer());
    return bytes.length > 0 ? bytes : null;
  } catch (error) {
    noteError(error);
    return null;
  }
}
