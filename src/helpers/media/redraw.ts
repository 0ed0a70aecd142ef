import {
  type Drawing,
  largestSize,
  type Orientation,
  PHOTO_QUALITY,
  photoSizeProblem,
  PLATE_COLOUR,
  type Size,
} from '../../models/media/photo';
import {
  memoryProblem,
  pictureFileOf,
  pixelsProblem,
  undecodableProblem,
} from '../../models/media/picture-file';
import { takeWebpOrientation } from '../../models/media/webp-orientation';
import { Refusal, refuseAny } from '../../models/refusal';
import { t } from '../../models/words';

interface Decoded {
  readonly image: ImageBitmap | HTMLImageElement;
  /** What is left to do, where the browser has not turned it upright. */
  readonly orientation?: Orientation;
}

/** Draws a picture into a new JPEG. Only its pixels reach that file. Whatever goes wrong is a `Refusal`. */
export async function redraw(
  picture: Blob,
  plan: (size: Size, orientation?: Orientation) => Drawing,
): Promise<{ jpeg: Blob; mark: string }> {
  refuseAny(photoSizeProblem(picture.size));
  // A file from a cloud drive can be read only once, and only soon.
  const bytes = new Uint8Array(await picture.arrayBuffer().catch(refuseUnreadable));
  const file = pictureFileOf(bytes);
  refuseAny(pixelsProblem(file));
  const { image, orientation } = await decode(bytes, file.format).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal(undecodableProblem(bytes));
  });
  const drawing = plan({ width: image.width, height: image.height }, orientation);
  const canvas = draw(image, drawing);
  if ('close' in image) image.close();
  const jpeg = canvas && (await jpegOf(canvas));
  if (!jpeg) throw new Refusal(memoryProblem());
  return { jpeg, mark: drawing.mark };
}

function refuseUnreadable(): never {
  throw new Refusal(
    t('This file could not be read. If it is in a cloud drive, save it to this device first.'),
  );
}

async function decode(file: Uint8Array<ArrayBuffer>, format: string | undefined): Promise<Decoded> {
  if (format === 'svg') return { image: await decodeSvg(new TextDecoder().decode(file)) };
  const { bytes, orientation } = format === 'webp' ? takeWebpOrientation(file) : { bytes: file };
  return { image: await createImageBitmap(new Blob([bytes])), orientation };
}

/** `createImageBitmap` refuses SVG. In an image, one runs no script and fetches nothing. */
async function decodeSvg(text: string): Promise<HTMLImageElement> {
  const svg = new DOMParser().parseFromString(text.trimStart(), 'image/svg+xml').documentElement;
  if (!(svg instanceof SVGSVGElement) || svg.querySelector('parsererror')) throw new TypeError();
  // Browsers disagree about the size of a drawing that does not state both a size and a view box.
  const size = sizeOf(svg);
  if (!svg.hasAttribute('viewBox')) svg.setAttribute('viewBox', `0 0 ${size.width} ${size.height}`);
  const { width, height } = largestSize(size);
  svg.setAttribute('width', `${width}`);
  svg.setAttribute('height', `${height}`);
  const image = new Image(width, height);
  image.src = URL.createObjectURL(
    new Blob([new XMLSerializer().serializeToString(svg)], { type: 'image/svg+xml' }),
  );
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  return image;
}

function sizeOf(svg: SVGSVGElement): Size {
  const box = svg.hasAttribute('viewBox') ? svg.viewBox.baseVal : null;
  if (box?.width && box.height) return { width: box.width, height: box.height };
  const lengthOf = ({ baseVal: length }: SVGAnimatedLength): number => {
    // Outside a page, asking for the value of a relative length throws.
    if (length.unitType === SVGLength.SVG_LENGTHTYPE_PERCENTAGE) return 0;
    if (length.unitType === SVGLength.SVG_LENGTHTYPE_EMS) return length.valueInSpecifiedUnits * 16;
    if (length.unitType === SVGLength.SVG_LENGTHTYPE_EXS) return length.valueInSpecifiedUnits * 8;
    return length.value;
  };
  const size = { width: lengthOf(svg.width), height: lengthOf(svg.height) };
  if (size.width > 0 && size.height > 0) return size;
  // A browser would crop it to 300 by 150. Measuring it means putting it in the page, where its scripts would run.
  throw new Refusal(
    t('This drawing does not say what size it is. Take a screenshot of it, and choose that.'),
  );
}

function draw(image: CanvasImageSource, drawing: Drawing): HTMLCanvasElement | null {
  const canvas = Object.assign(document.createElement('canvas'), drawing.canvas);
  const context = canvas.getContext('2d');
  if (!context) return null;
  const { width, height } = drawing.picture;
  context.fillStyle = PLATE_COLOUR;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((drawing.quarterTurns * Math.PI) / 2);
  context.scale(drawing.mirrored ? -1 : 1, 1);
  context.drawImage(image, -width / 2, -height / 2, width, height);
  return canvas;
}

function jpegOf(canvas: HTMLCanvasElement): Promise<Blob | null> {
  return new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', PHOTO_QUALITY)).catch(
    () => {
      // A browser may keep the pixels of an SVG with a web page inside to itself.
      throw new Refusal(t('This device cannot copy this drawing. Take a screenshot of it, and choose that.'));
    },
  );
}
