import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { type App, expect } from './app';

/** From a routine's or a task's editor. "More options" may be open already. */
export async function openPrint(app: App) {
  if ((await app.button('More options').getAttribute('aria-expanded')) === 'false')
    await app.tap('More options');
  await app.tap('Print');
}

/** With Print open, on the web. */
export async function downloadChart(app: App) {
  await app.tap('Make PDF');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.passCheck()]);
  return { name: download.suggestedFilename(), path: await download.path() };
}

/** Each page's size in whole points, like "595×842". It needs no reader, and trusts the file. */
export function pageSizes(pdf: Buffer | string): string[] {
  const text = (typeof pdf === 'string' ? readFileSync(pdf) : pdf).toString('latin1');
  return [...text.matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map(
    ([, width, height]) => `${Math.round(Number(width))}×${Math.round(Number(height))}`,
  );
}

function run(reader: string, ...values: string[]): Buffer {
  const { error, status, stdout, stderr } = spawnSync(reader, values, { maxBuffer: 1e9 });
  if (error)
    throw new Error(`${reader} did not run. Install Poppler's utilities and qpdf.`, { cause: error });
  expect({ reader, status, warnings: String(stderr) }).toEqual({ reader, status: 0, warnings: '' });
  return stdout;
}

/** Fails at any warning from qpdf or Poppler. Gives the pages as Poppler draws them, at a pixel to the point. */
export function readPdf(path: string): DrawnPage[] {
  expect(String(run('qpdf', '--check', path))).toContain('No syntax or stream encoding errors');
  const pages = Number(/^Pages: +(\d+)/m.exec(String(run('pdfinfo', path)))[1]);
  return Array.from(
    { length: pages },
    (_, at) => new DrawnPage(run('pdftoppm', '-r', '72', '-f', `${at + 1}`, '-l', `${at + 1}`, path)),
  );
}

export class DrawnPage {
  readonly width: number;
  readonly height: number;
  private readonly pixels: Buffer;

  constructor(ppm: Buffer) {
    const [header, width, height] = /^P6\n(\d+) (\d+)\n255\n/.exec(ppm.toString('latin1', 0, 30));
    [this.width, this.height] = [Number(width), Number(height)];
    this.pixels = ppm.subarray(header.length);
  }

  /** The places of the pixels whose colour `matches`. */
  where(matches: (red: number, green: number, blue: number) => boolean) {
    const found = [];
    for (let at = 0; at < this.pixels.length; at += 3)
      if (matches(this.pixels[at], this.pixels[at + 1], this.pixels[at + 2]))
        found.push({ x: (at / 3) % this.width, y: Math.floor(at / 3 / this.width) });
    return found;
  }

  /** The share of the ink that an all-black page would take. */
  get ink() {
    return 1 - this.pixels.reduce((sum, value) => sum + value, 0) / this.pixels.length / 255;
  }
}
