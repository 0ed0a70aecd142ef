import { newDisk } from './device/files.fixture';
import { describe, expect, it } from 'vitest';
import { Files } from './device/files';
import { launch } from './launch.fixture';
import { Media } from './media';

describe('files', () => {
  it('gives back the bytes that were written, with their size', async () => {
    const disk = newDisk();
    const app = await launch();
    const bytes = Uint8Array.from({ length: 100_001 }, (_, at) => at * 7);
    const name = await app.get(Media).add(new Blob([bytes], { type: 'audio/webm;codecs=opus' }));
    expect(await app.get(Files).list()).toEqual([{ name, size: 100_001 }]);
    const content = await app.get(Files).read(name);
    expect(content.type).toBe('audio/webm');
    expect(Buffer.from(await content.arrayBuffer()).equals(bytes)).toBe(true);
    expect(await app.get(Media).named()).toEqual([]);

    const scratch = await app.get(Files).startScratch('family.zip');
    for (const piece of ['a', 'bc']) await scratch.append(new Blob([piece]));
    expect(disk.files.get(scratch.uri.replace('file://', '')).toString()).toBe('abc');
    await app.get(Files).removeScratch();
    expect(disk.files.size).toBe(1);
  });
});
