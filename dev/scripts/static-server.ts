import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import serveFiles from 'serve-handler';

/** Serves the output of `npm run export:web` on a free loopback port. */
export async function startStaticServer() {
  const server = createServer(
    (request, response) => void serveFiles(request, response, { public: 'dev/dist', etag: true }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopServer() {
      server.closeAllConnections();
      server.close();
    },
  };
}
