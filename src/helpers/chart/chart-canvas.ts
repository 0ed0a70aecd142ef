import type { Words } from '../../models/chart/chart-layout';
import { LINE_HEIGHT, type Measure } from '../../models/chart/fitted-words';
import type { Size } from '../../models/media/photo';
import { Refusal } from '../../models/refusal';
import { t } from '../../models/words';
import type { LoadedImage } from './chart-images';
import type { ChartStyle } from './chart-style';

/** Pixels to the point. Letters need 300 to the inch to look printed, and pictures do not. */
const WORDS_DENSITY = 300 / 72;
const PICTURE_DENSITY = 220 / 72;
const QUALITY = 0.9;
/** Letters are measured and drawn at this size, and scaled. At a small one their widths are rounded. */
const TYPE_SIZE = 100;
/** How far letters stand above the foot of their line, in sizes of type. */
const BASELINE = 0.35;
/** How much of its plate's width a bundled picture takes. */
const PICTURE_SHARE = 0.72;

/** Letters can reach past their line's width, so words are drawn with this much room at each side, in points. */
export const OVERHANG = 1.5;

/**
 * Draws each picture and block of words into a JPEG of its own, as a data URL. So the browser shapes every
 * script, and the one canvas is never more than a fraction of a page.
 */
export class ChartCanvas {
  private readonly canvas = document.createElement('canvas');
  /** Kept in memory, since reading it back from a graphics chip would take longer than drawing it. */
  private readonly context = this.canvas.getContext('2d', { willReadFrequently: true }) ?? outOfMemory();
  private readonly widths = new Map<string, number>();

  constructor(private readonly style: ChartStyle) {}

  /** A canvas does not wait for a font. Where one fails to load, the device's own stands in. */
  async loadFontsFor(text: string): Promise<void> {
    await document.fonts.load(this.font, text).catch(() => undefined);
  }

  readonly measure: Measure = (text) => {
    const known = this.widths.get(text);
    if (known !== undefined) return known;
    this.context.font = this.font;
    const width = this.context.measureText(text).width / TYPE_SIZE;
    this.widths.set(text, width);
    return width;
  };

  words({ lines, size, width, height, direction, ink }: Words): string {
    const { context } = this;
    this.begin({ width: width + 2 * OVERHANG, height }, WORDS_DENSITY, 'white');
    this.beginText(direction === 'ltr' ? OVERHANG : OVERHANG + width, 0, size, this.style[ink]);
    Object.assign(context, { direction, textAlign: direction === 'ltr' ? 'left' : 'right' });
    lines.forEach((line, at) => context.fillText(line, 0, ((at + 1) * LINE_HEIGHT - BASELINE) * TYPE_SIZE));
    return this.jpeg();
  }

  number(text: string, box: Size): string {
    const { context } = this;
    this.begin(box, WORDS_DENSITY, this.style.accent);
    this.beginText(box.width / 2, box.height / 2, box.height * 0.56, 'white');
    context.textAlign = 'center';
    const { actualBoundingBoxAscent: above, actualBoundingBoxDescent: below } = context.measureText(text);
    context.fillText(text, 0, (above - below) / 2);
    return this.jpeg();
  }

  /** Square, for the page to cut round. */
  plate({ image, isPhoto }: LoadedImage, box: Size): string {
    const { context } = this;
    const side = box.width;
    this.begin(box, PICTURE_DENSITY, this.style.plate);
    if (isPhoto) {
      const scale = side / Math.min(image.naturalWidth, image.naturalHeight);
      const [width, height] = [image.naturalWidth * scale, image.naturalHeight * scale];
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, (side - width) / 2, (side - height) / 2, width, height);
    } else {
      // The pictures have no outlines, and in grey a pale one would melt into its plate.
      Object.assign(context, { shadowColor: this.style.text, shadowBlur: 3 });
      const inset = (side * (1 - PICTURE_SHARE)) / 2;
      context.drawImage(image, inset, inset, side * PICTURE_SHARE, side * PICTURE_SHARE);
    }
    return this.jpeg();
  }

  /** Side by side, standing on the foot of the box. */
  flowers(plants: readonly HTMLImageElement[], box: Size): string {
    this.begin(box, PICTURE_DENSITY, 'white');
    const room = box.width / plants.length;
    const side = Math.min(room, box.height);
    plants.forEach((plant, at) => this.context.drawImage(plant, at * room, box.height - side, side, side));
    return this.jpeg();
  }

  /** iOS counts a canvas against the page's limit until it has no size. */
  release(): void {
    Object.assign(this.canvas, { width: 0, height: 0 });
  }

  private get font(): string {
    return `700 ${TYPE_SIZE}px ${this.style.type}`;
  }

  private beginText(x: number, y: number, size: number, colour: string): void {
    this.context.transform(size / TYPE_SIZE, 0, 0, size / TYPE_SIZE, x, y);
    Object.assign(this.context, { font: this.font, fillStyle: colour });
  }

  /** Resizing clears the canvas and all of its settings. */
  private begin({ width, height }: Size, density: number, background: string): void {
    const { canvas, context } = this;
    Object.assign(canvas, { width: Math.ceil(width * density), height: Math.ceil(height * density) });
    context.scale(canvas.width / width, canvas.height / height);
    context.fillStyle = background;
    context.fillRect(0, 0, width, height);
  }

  private jpeg(): string {
    const url = this.canvas.toDataURL('image/jpeg', QUALITY);
    return url.startsWith('data:image/jpeg') ? url : outOfMemory();
  }
}

function outOfMemory(): never {
  throw new Refusal(t('This device is short of memory. Close other apps and try again.'));
}
