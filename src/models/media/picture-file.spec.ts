import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pictureFileOf, pixelsProblem, undecodableProblem } from './picture-file';
import { blackPng, withWebpOrientation } from './picture-file.fixture';
import { takeWebpOrientation } from './webp-orientation';

const bytesOf = (text: string) => new Uint8Array(Buffer.from(text, 'latin1'));
/** 4000 by 3000, with nothing between the start of its pixels and its end. */
const JPEG = Buffer.from('ffd8ffe000040000ffc00011080bb80fa003012200021101031101ffda0002ffd9', 'hex');
/** A header, and a chunk of odd length. */
const WEBP = Buffer.from('RIFF\0\0\0\0WEBPVP8X\n\0\0\0\0\0\0\0\0\0\0\0\0\0ICCP\x01\0\0\0a\0');

describe('a picture file', () => {
  it('may have 210 megapixels and no more', () => {
    expect(pixelsProblem(pictureFileOf(blackPng(15_000, 14_000)))).toBeNull();
    expect(pixelsProblem({ format: 'png', pixels: 210_000_001 })).toContain('211 megapixels');
  });

  it.each([
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
    `\xef\xbb\xbf<?xml version="1.0"?>\r\n<!--${'x'.repeat(5000)}-->\n<svg\r\nwidth="90000" height="90000">`,
    '\n<svg:svg xmlns:svg="http://www.w3.org/2000/svg">',
  ])('is known as a drawing, of no size to refuse (%#)', (text) => {
    expect(pictureFileOf(bytesOf(text))).toEqual({ format: 'svg', pixels: 0 });
  });

  it.each([
    ['a whole, large PNG', blackPng(4000, 3000), 'too little memory'],
    ['a whole, large JPEG', JPEG, 'too little memory'],
    ['a PNG that is cut short', blackPng(4000, 3000).subarray(0, 200), 'damaged'],
    ['a JPEG that is cut short', JPEG.subarray(0, -2), 'damaged'],
    ['a small PNG', blackPng(40, 30), 'damaged'],
    ['HEIC', bytesOf('\0\0\0\x18ftypheic'), 'cannot open HEIC'],
    ['a film', bytesOf('\0\0\0\x18ftypmp42'), 'not a picture'],
    ['a web page', bytesOf('<html><p>Not found'), 'not a picture'],
    [
      'words that begin like a bitmap',
      bytesOf('BMX bike, helmet, gloves and a bottle of water'),
      'not a picture',
    ],
  ])('that will not decode has its cause named: %s', (_, bytes, cause) => {
    expect(undecodableProblem(bytes)).toContain(cause);
  });

  it('gets an answer however it is cut or changed', () => {
    const file = fc.constantFrom(JPEG, blackPng(40, 30), withWebpOrientation(WEBP, 6));
    fc.assert(
      fc.property(file, fc.nat(80), fc.nat(80), fc.nat(255), (whole, length, at, byte) => {
        const bytes = new Uint8Array(whole.subarray(0, length));
        bytes[at] = byte;
        expect(undecodableProblem(bytes)).toContain('Choose');
        expect(takeWebpOrientation(bytes).bytes).toHaveLength(bytes.length);
      }),
      { seed: 8, numRuns: 500 },
    );
  });
});

it.each([{}, { little: true }, { lead: 'Exif\0\0' }])("a WebP's orientation is taken once: %j", (form) => {
  const { orientation, bytes } = takeWebpOrientation(new Uint8Array(withWebpOrientation(WEBP, 6, form)));
  expect([orientation, takeWebpOrientation(bytes).orientation]).toEqual([6, 1]);
});
