import { vi } from 'vitest';
import { Filesystem } from './phone-filesystem.fixture';

const device = vi.hoisted(() => ({ disk: null }));

vi.mock('@capacitor/filesystem', async (original) => ({
  ...(await original()),
  Filesystem: new Proxy({}, { get: (_, method) => (options) => device.disk[method](options) }),
}));

/** Gives the app a phone's empty disk, which lasts through restarts. Import this before any helper. */
export function newDisk() {
  return (device.disk = new Filesystem());
}
