import { Inflate } from 'fflate';
import { BACKUP } from '../../models/backup/backup';
import { damaged, refusal, refuseOverLimit, type ZipKind } from '../../models/backup/zip-kind';
import { Refusal } from '../../models/refusal';
import { t } from '../../models/words';

// fflate reads a zip either whole in memory, or as a stream that it searches for signatures, which a photo
// can hold by chance. Reading the zip's own directory lets each file be fetched alone.

const SIGNATURES = { local: 0x04034b50, entry: 0x02014b50, end: 0x06054b50, end64Locator: 0x07064b50 };
const END_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const IN_ZIP64 = 0xffffffff;
const STORED = 0;
const DEFLATED = 8;
/** Deflate unpacks to at most about a thousand times its size. */
const PIECE_BYTES = 16 * 1024;
const AHEAD_BYTES = 1024 ** 2;

export interface ZipEntry {
  readonly path: string;
  readonly size: number;
  readonly packedSize: number;
  readonly offset: number;
  readonly method: number;
  readonly encrypted: boolean;
}

export async function listZip(kind: ZipKind, zip: Blob): Promise<ZipEntry[]> {
  const [offset, size] = await findDirectory(kind, zip);
  // Even a backup is listed, so that one chosen in the wrong place is known for what it is.
  if (size > BACKUP.maxFileBytes) throw new Refusal(kind.tooLarge());
  const directory = await viewOf(zip, offset, size);
  try {
    return [...entriesIn(directory)];
  } catch {
    throw damaged(t('the zip’s list of files cannot be read'));
  }
}

/** Fetches a part of a zip. */
export type Parts = (start: number, length: number) => Promise<DataView<ArrayBuffer>>;

/** Each read of a Blob is a call to another process, and a zip's files are mostly wanted in their order. */
export function readingAhead(zip: Blob): Parts {
  let ahead = { start: 0, bytes: new ArrayBuffer(0) };
  return async (start, length) => {
    if (start < ahead.start || start + length > ahead.start + ahead.bytes.byteLength) {
      const { buffer } = await viewOf(zip, start, Math.max(length, Math.min(AHEAD_BYTES, zip.size - start)));
      ahead = { start, bytes: buffer };
    }
    return new DataView(ahead.bytes.slice(start - ahead.start, start - ahead.start + length));
  };
}

export async function unzip(kind: ZipKind, partOf: Parts, entry: ZipEntry): Promise<Uint8Array<ArrayBuffer>> {
  if (entry.encrypted || ![STORED, DEFLATED].includes(entry.method)) throw refusal('locked');
  refuseOverLimit(kind, [entry.size, entry.packedSize]);
  const header = await partOf(entry.offset, 30);
  if (header.getUint32(0, true) !== SIGNATURES.local) throw damaged(t('a file is not where the zip says'));
  const start = entry.offset + 30 + header.getUint16(26, true) + header.getUint16(28, true);
  const packed = new Uint8Array((await partOf(start, entry.packedSize)).buffer);
  return entry.method === STORED ? packed : inflate(packed, entry.size);
}

function inflate(packed: Uint8Array, size: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(size);
  let length = 0;
  // `set` throws as soon as there is more than the zip declared.
  const stream = new Inflate((piece) => {
    bytes.set(piece, length);
    length += piece.length;
  });
  try {
    for (let at = 0; at < packed.length; at += PIECE_BYTES)
      stream.push(packed.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= packed.length);
  } catch {
    throw damaged(t('a file does not unpack to the size that the zip gives'));
  }
  return bytes;
}

async function findDirectory(kind: ZipKind, zip: Blob): Promise<[offset: number, size: number]> {
  const length = Math.min(zip.size, END_BYTES + MAX_COMMENT_BYTES);
  const tail = await viewOf(zip, zip.size - length, length);
  for (let at = length - END_BYTES; at >= 0; at--) {
    if (tail.getUint32(at, true) !== SIGNATURES.end) continue;
    if (at < 20 || tail.getUint32(at - 20, true) !== SIGNATURES.end64Locator)
      return [tail.getUint32(at + 16, true), tail.getUint32(at + 12, true)];
    const end64 = await viewOf(zip, uint64(tail, at - 12), 56);
    return [uint64(end64, 48), uint64(end64, 40)];
  }
  const startsAsZip = zip.size >= 4 && (await viewOf(zip, 0, 4)).getUint32(0, true) === SIGNATURES.local;
  throw startsAsZip || zip.size === 0 ? refusal('cutShort') : new Refusal(kind.wrongFile());
}

function* entriesIn(directory: DataView<ArrayBuffer>): Generator<ZipEntry> {
  const decoder = new TextDecoder();
  for (let at = 0; at < directory.byteLength;) {
    const short = (offset: number): number => directory.getUint16(at + offset, true);
    if (directory.getUint32(at, true) !== SIGNATURES.entry) throw new Error('Not an entry of a zip.');
    const extraStart = 46 + short(28);
    const extraEnd = 46 + short(28) + short(30);
    let extra = extraStart;
    while (extra < extraEnd && short(extra) !== 1) extra += 4 + short(extra + 2);
    // Numbers that are marked as too large follow one another in the extra field whose id is 1.
    let wide = at + extra - 4;
    const long = (offset: number): number => {
      const number = directory.getUint32(at + offset, true);
      return number === IN_ZIP64 ? uint64(directory, (wide += 8)) : number;
    };
    yield {
      // PowerShell has written backslashes.
      path: decoder.decode(new Uint8Array(directory.buffer, at + 46, short(28))).replaceAll('\\', '/'),
      size: long(24),
      packedSize: long(20),
      offset: long(42),
      method: short(10),
      encrypted: (short(8) & 1) === 1,
    };
    at += extraEnd + short(32);
  }
}

function uint64(view: DataView, at: number): number {
  return Number(view.getBigUint64(at, true));
}

async function viewOf(zip: Blob, start: number, length: number): Promise<DataView<ArrayBuffer>> {
  if (start + length > zip.size) throw damaged(t('a part of the zip is missing'));
  const reading = zip.slice(start, start + length).arrayBuffer();
  return new DataView(
    await reading.catch((cause: unknown) => {
      throw refusal('unreadable', { cause });
    }),
  );
}
