import { posix } from 'node:path';

const ROOTS = {
  LIBRARY_NO_CLOUD: '/app/files',
  CACHE: '/app/cache',
  TEMPORARY: '/app/tmp',
  EXTERNAL: '/app/external',
};
const MEDIA = `${ROOTS.LIBRARY_NO_CLOUD}/media`;

const failure = (code: number, message: string) =>
  Object.assign(new Error(message), { code: `OS-PLUG-FILE-${String(code).padStart(4, '0')}` });

const isDatabase = (path: string) => path.startsWith('file:///databases/');

function pathOf({ path, directory }) {
  if (typeof path !== 'string') throw failure(5, "The input parameters aren't valid.");
  if (directory ? !ROOTS[directory] : !path.startsWith('file://')) throw failure(6, 'Invalid path.');
  return directory ? posix.join(ROOTS[directory], path) : path.slice('file://'.length);
}

function existing({ files, folders }: Filesystem, options) {
  const path = pathOf(options);
  if (!files.has(path) && !folders.has(path)) throw failure(8, `File at '${path}' does not exist.`);
  return path;
}

function makeParents({ folders }: Filesystem, path: string, recursive: boolean) {
  if (!recursive && !folders.has(posix.dirname(path))) throw failure(11, 'Missing parent directory.');
  for (let at = posix.dirname(path); at !== '/'; at = posix.dirname(at)) folders.add(at);
}

function save(disk: Filesystem, options, append: boolean) {
  const path = pathOf(options);
  const bytes = typeof options.data === 'string' && Buffer.from(options.data, 'base64');
  if (!bytes || bytes.toString('base64') !== options.data)
    throw failure(5, "The input parameters aren't valid.");
  makeParents(disk, path, options.recursive);
  // As on a real disk, what fitted stays behind.
  const fits = bytes.subarray(0, Math.min(bytes.length, disk.freeBytes));
  disk.freeBytes -= fits.length;
  disk.files.set(path, Buffer.concat([(append && disk.files.get(path)) || Buffer.alloc(0), fits]));
  if (fits.length < bytes.length) throw failure(13, 'write failed: ENOSPC (No space left on device)');
  return path;
}

const describe = ({ files }: Filesystem, path: string) => ({
  name: posix.basename(path),
  type: files.has(path) ? 'file' : 'directory',
  size: files.get(path)?.length ?? 4096,
  uri: `file://${path}`,
});

export class Filesystem {
  /** By absolute path. A file's URI is `file://` and its path. */
  files = new Map<string, Buffer>();
  folders = new Set(Object.values(ROOTS));
  freeBytes = Infinity;

  /** For tests: the media files by name. */
  media = {
    names: () =>
      [...this.files.keys()].filter((path) => posix.dirname(path) === MEDIA).map((p) => posix.basename(p)),
    get: (name: string) => this.files.get(`${MEDIA}/${name}`),
    set: (name: string, bytes: Buffer) => {
      this.folders.add(MEDIA);
      this.files.set(`${MEDIA}/${name}`, bytes);
    },
    delete: (name: string) => this.files.delete(`${MEDIA}/${name}`),
  };

  constructor(public phone?) {}

  async writeFile(options) {
    return { uri: `file://${save(this, options, false)}` };
  }

  async appendFile(options) {
    save(this, options, true);
  }

  async readFile(options) {
    const bytes = this.files.get(existing(this, options));
    if (!bytes) throw failure(9, "'readFile' not supported for directories.");
    return { data: bytes.toString('base64') };
  }

  async stat(options) {
    return describe(this, existing(this, options));
  }

  async deleteFile(options) {
    if (isDatabase(options.path)) {
      if (this.phone?.sqlite.removeFile(options.path)) return;
      throw failure(8, `File at '${options.path}' does not exist.`);
    }
    if (!this.files.delete(existing(this, options))) throw failure(12, 'Cannot delete a directory.');
  }

  /** The app moves only databases. */
  async rename({ from, to }) {
    if (!this.phone.sqlite.moveFile(from, to)) throw failure(8, `File at '${from}' does not exist.`);
  }

  async mkdir(options) {
    const path = pathOf(options);
    if (this.folders.has(path)) throw failure(10, `Directory at '${path}' already exists.`);
    makeParents(this, path, options.recursive);
    this.folders.add(path);
  }

  async readdir(options) {
    const folder = existing(this, options);
    const inside = [...this.folders, ...this.files.keys()].filter((path) => posix.dirname(path) === folder);
    return { files: inside.map((path) => describe(this, path)) };
  }

  async rmdir(options) {
    const folder = existing(this, options);
    const inside = [...this.folders, ...this.files.keys()].filter((path) => path.startsWith(`${folder}/`));
    if (inside.length > 0 && !options.recursive) throw failure(12, 'Cannot delete directory with children.');
    for (const path of [folder, ...inside]) if (!this.files.delete(path)) this.folders.delete(path);
  }
}
