import type { Page } from '@playwright/test';
import type { App } from './app';

/** A picture with a red top-left quarter. The rest is blue, or else clear. */
export async function pictureFile(
  page: Page,
  width: number,
  height: number,
  type = 'image/jpeg',
  clear = false,
) {
  const url = await page.evaluate(
    ({ width, height, type, clear }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      context.fillStyle = '#00f';
      if (!clear) context.fillRect(0, 0, width, height);
      context.fillStyle = '#f00';
      context.fillRect(0, 0, width / 2, height / 2);
      return canvas.toDataURL(type);
    },
    { width, height, type, clear },
  );
  return Buffer.from(url.split(',')[1], 'base64');
}

/** Adds what a phone held upright adds: EXIF orientation 6, and a location whose datum is "WGS-84". */
export function withExif(jpeg: Buffer): Buffer {
  const tiff = [
    '4d4d002a00000008',
    // Orientation, and where the location is.
    '0002' + '011200030000000100060000' + '882500040000000100000026' + '00000000',
    // North, the latitude and the datum.
    '0003' +
      '00010002000000024e000000' +
      '000200050000000300000050' +
      '001200020000000700000068' +
      '00000000',
    '0000003300000001' + '0000001e00000001' + '0000000000000001',
  ];
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff.join(''), 'hex'),
    Buffer.from('WGS-84\0'),
  ]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
    exif,
    jpeg.subarray(2),
  ]);
}

/** A picture's size, and the colours of its quarters in reading order. */
export function describePicture(page: Page, file: Buffer) {
  return page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(
      new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]),
    );
    const context = new OffscreenCanvas(4, 4).getContext('2d');
    context.drawImage(bitmap, 0, 0, 4, 4);
    const quarters = [
      [0, 0],
      [3, 0],
      [0, 3],
      [3, 3],
    ].map(([x, y]) => {
      const [red, green, blue] = context.getImageData(x, y, 1, 1).data;
      return green > 240 ? 'plate' : red > 200 ? 'red' : blue > 200 ? 'blue' : 'other';
    });
    return `${bitmap.width}×${bitmap.height} ${quarters.join(' ')}`;
  }, file.toString('base64'));
}

/** Taps a button on the web, and answers the file chooser that it opens. */
export async function chooseFile(app: App, button: string, buffer: Buffer, name = 'photo.jpg') {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles({ name, mimeType: '', buffer });
}

/** The media files that the browser holds, by name, after removing `remove` if it is given. */
export async function webMedia(page: Page, remove?: string): Promise<Record<string, Buffer>> {
  const files = await page.evaluate(async (remove) => {
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some(({ name }) => name === 'Disc')) return [];
    const database = await answer(indexedDB.open('Disc'));
    const store = database.transaction('FileStorage', 'readwrite').objectStore('FileStorage');
    if (remove) store.delete(`/LIBRARY_NO_CLOUD/media/${remove}`);
    const entries = (await answer(store.getAll())).filter(({ type }) => type === 'file');
    database.close();
    return Promise.all(
      entries.map(async ({ path, content }) => {
        const reader = new FileReader();
        await new Promise((resolve) => Object.assign(reader, { onload: resolve }).readAsDataURL(content));
        return [path.split('/').at(-1), reader.result.split('base64,')[1]];
      }),
    );
  }, remove);
  return Object.fromEntries(files.map(([name, base64]) => [name, Buffer.from(base64, 'base64')]));
}

/** Notes every sound that the page starts to play. Gives the heading that each was asked for under. */
export async function listenForRecordings(page: Page) {
  await page.addInitScript(() => {
    const play = HTMLMediaElement.prototype.play;
    window.played = [];
    HTMLMediaElement.prototype.play = function () {
      const heading = document.querySelector('h1')?.textContent.trim();
      return play.call(this).then(() => void window.played.push(heading));
    };
  });
  return (): Promise<string[]> => page.evaluate(() => window.played);
}
