import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { createRemoteServices } from '@/lib/services/remote/remote-services';

const openServers = [];

afterEach(() => {
  for (const server of openServers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

export function sendJson(response, body, status = 200) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Starts an HTTP server on a free loopback port, which is closed after the test. */
export async function startLoopbackServer(handleRequest) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const url = new URL(incoming.url, origin);
    const request = {
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: incoming.headers,
      body: await text(incoming),
    };
    requests.push(request);
    handleRequest(request, response);
  });
  openServers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  return { origin, requests, stopServer: () => server.close() };
}

/** The real clients, with every address pointing at `origin`. */
export function connectRemoteServices(origin, { clock = undefined, timeoutMs = undefined } = {}) {
  const endpoints = {
    pricesUrl: `${origin}/prices`,
    tokenUrl: `${origin}/token`,
    estfeedUrl: origin,
    catalogueUrl: `${origin}/catalogue`,
  };
  return createRemoteServices(endpoints, clock, timeoutMs);
}
