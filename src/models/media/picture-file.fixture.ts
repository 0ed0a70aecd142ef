import { crc32, deflateSync } from 'node:zlib';

/** A whole, black PNG of one bit a pixel, which is tiny however large it is. */
export function blackPng(width: number, height: number): Buffer {
  const number = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (name: string, data: Buffer) => {
    const body = Buffer.concat([Buffer.from(name), data]);
    return Buffer.concat([number(data.length), body, number(crc32(body))]);
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.concat([number(width), number(height), Buffer.from([1, 0, 0, 0, 0])])),
    chunk('IDAT', deflateSync(Buffer.alloc((1 + Math.ceil(width / 8)) * height), { level: 1 })),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Adds EXIF to a WebP of the extended kind. `lead` is what some writers put before it. */
export function withWebpOrientation(webp: Buffer, orientation: number, { little = false, lead = '' } = {}) {
  const tiff = little
    ? `49492a0008000000010012010300010000000${orientation}00000000000000`
    : `4d4d002a0000000800010112000300000001000${orientation}000000000000`;
  const exif = Buffer.concat([Buffer.from(lead), Buffer.from(tiff, 'hex')]);
  const file = Buffer.concat([webp, Buffer.from('EXIF'), Buffer.from([exif.length, 0, 0, 0]), exif]);
  file.writeUInt32LE(file.length - 8, 4);
  // The header's flag for EXIF.
  file[20] |= 0x08;
  return file;
}
