import { createServer } from 'node:http';
import sirv from 'sirv';

/** An ordinary static server, with no fallback to index.html, on a free local port. `live` follows changes. */
export async function serve(folder: string, { live = false } = {}) {
  const server = createServer(sirv(folder, { etag: true, dev: live }));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
