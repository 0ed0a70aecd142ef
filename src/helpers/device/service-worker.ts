/**
 * Keeps each build of the web app in a cache of its own. It runs as the service worker, outside the page.
 * Serving a file writes nothing and remembers nothing, so neither a full disk nor a failed update can stop it.
 */

export interface Build {
  readonly id: string;
  /** How each file's SHA-1 starts, by its path. */
  readonly hashes: Readonly<Record<string, string>>;
}

interface WorkerEvent {
  waitUntil(work: Promise<unknown>): void;
}

/** TypeScript's own types for a worker cannot be loaded beside those for a page. */
declare const self: {
  readonly registration: ServiceWorkerRegistration;
  readonly clients: {
    claim(): Promise<void>;
    matchAll(options: { includeUncontrolled: boolean }): Promise<{ url: string }[]>;
  };
  skipWaiting(): Promise<void>;
  oninstall: (event: WorkerEvent) => void;
  onactivate: (event: WorkerEvent) => void;
  onmessage: (event: WorkerEvent & { data: unknown }) => void;
  onfetch: (event: { request: Request; respondWith(response: Promise<Response>): void }) => void;
};

/** Filled in by `scripts/add-service-worker.ts`. */
declare const BUILD: Build;

const DOWNLOADS_AT_ONCE = 6;

const { scope } = self.registration;
const hashes = new Map(Object.entries(BUILD.hashes).map(([path, hash]) => [scope + path, hash]));
const cachePrefix = `children-routine:${scope}:`;
const cacheName = cachePrefix + BUILD.id;
/** Where Angular's worker kept releases up to 0.2. */
const angularPrefix = `ngsw:${new URL(scope).pathname}:`;

self.oninstall = (event) => event.waitUntil(install());

self.onactivate = (event) => event.waitUntil(self.clients.claim());

// A page that has started sends the address of its main script.
self.onmessage = (event) => event.waitUntil(fillCache().finally(() => dropOtherBuilds(String(event.data))));

self.onfetch = (event) => {
  const { method, mode, url } = event.request;
  if (method !== 'GET' || !url.startsWith(scope)) return;
  const address = url.replace(/[?#].*/, '');
  const file = address === scope ? `${scope}index.html` : address;
  if (hashes.has(file)) event.respondWith(serve(event.request, file, cacheName));
  // A page that was open before an update still asks for the scripts of its own build.
  else if (mode !== 'navigate') event.respondWith(serve(event.request, file));
};

async function serve(request: Request, file: string, from?: string): Promise<Response> {
  return (await cached(file, from)) ?? fetch(request);
}

/** `caches.match` only reads, where `caches.open` may need space. */
function cached(file: string, from?: string): Promise<Response | undefined> {
  return caches.match(file, { cacheName: from, ignoreVary: true }).catch(() => undefined);
}

/** A failure leaves the worker before this one in charge, and the browser tries again at the next start. */
async function install(): Promise<void> {
  try {
    await fillCache();
  } catch (error) {
    await caches.delete(cacheName);
    throw error;
  }
  await self.skipWaiting();
}

/** Adds whatever the cache lacks: everything at first, and later what the browser has evicted. */
async function fillCache(): Promise<void> {
  const cache = await caches.open(cacheName);
  const held = new Set((await cache.keys()).map(({ url }) => url));
  const missing = [...hashes.keys()].filter((file) => !held.has(file)).values();
  const addNext = async (): Promise<void> => {
    for (const file of missing) await cache.put(file, await obtain(file));
  };
  const results = await Promise.allSettled(Array.from({ length: DOWNLOADS_AT_ONCE }, addNext));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}

/** A file that an earlier build shares is not downloaded again. */
async function obtain(file: string): Promise<Response> {
  const response =
    (await verified(file, await cached(file))) ??
    (await verified(file, await fetch(file, { cache: 'reload' })));
  if (!response) throw new Error(`The host does not have this build's ${file}`);
  return response;
}

async function verified(file: string, response: Response | undefined): Promise<Response | undefined> {
  const body = response?.ok ? await response.arrayBuffer().catch(() => undefined) : undefined;
  if (!body) return undefined;
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-1', body));
  const hash = Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  const expected = hashes.get(file);
  // A new response, since some hosts redirect index.html and a page cannot be opened from a redirected one.
  return expected && hash.startsWith(expected)
    ? new Response(body, { headers: response?.headers })
    : undefined;
}

/** Only once the one open page is of this build, and no newer build is on its way. */
async function dropOtherBuilds(pageScript: string): Promise<void> {
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  const names = await caches.keys();
  const isAlone = pages.filter(({ url }) => url.startsWith(scope)).length <= 1;
  if (!hashes.has(pageScript) || !isAlone || self.registration.installing || self.registration.waiting)
    return;
  const others = names.filter(
    (name) => name !== cacheName && [cachePrefix, angularPrefix].some((prefix) => name.startsWith(prefix)),
  );
  await Promise.all(others.map((name) => caches.delete(name)));
}
