import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import sirv from 'sirv';

/** An ordinary static server, with no fallback to index.html, on a free local port. `live` follows changes. */
export async function serve(folder: string, { live = false } = {}) {
  const files = sirv(folder, { etag: true, dev: live });
  const server = createServer(
    (request, response) => host.fault?.(request, response) || files(request, response),
  );
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const host = {
    origin: `http://127.0.0.1:${server.address().port}`,
    /** Sees each request first, and returns something truthy if it has dealt with it. */
    fault: undefined as ((request: IncomingMessage, response: ServerResponse) => unknown) | undefined,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return host;
}
