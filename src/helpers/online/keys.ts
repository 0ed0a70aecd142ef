import { Capacitor } from '@capacitor/core';

/** A service with no key is left out, and shows nothing. */
export interface Keys {
  readonly bannerId?: string;
  readonly tipsKey?: string;
  readonly sentryDsn?: string;
}

/** This platform's keys, which scripts/keys.ts wrote into the page at build time. */
export function readKeys(): Keys {
  const written = document.querySelector<HTMLMetaElement>('meta[name=keys]')?.content ?? '{}';
  return (JSON.parse(written) as Partial<Record<string, Keys>>)[Capacitor.getPlatform()] ?? {};
}
