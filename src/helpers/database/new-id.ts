/** 48 random bits. History repeats ids on every row, and UUIDs would nearly double the file. */
export function newId(): string {
  return btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(6))))
    .replaceAll('+', '-')
    .replaceAll('/', '_');
}
