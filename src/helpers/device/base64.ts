/** Bytes cross the native bridge only as base64. */
export async function toBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  // A call takes only so many arguments.
  const piece = 8192;
  let binary = '';
  for (let at = 0; at < bytes.length; at += piece)
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + piece)) as string;
  return btoa(binary);
}

export function fromBase64(base64: string, type?: string): Blob {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < binary.length; at++) bytes[at] = binary.charCodeAt(at);
  return new Blob([bytes], { type });
}
