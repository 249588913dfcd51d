import type { IncomingMessage, ServerResponse } from 'node:http';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

async function forwardRequest(url: string, response: ServerResponse): Promise<void> {
  try {
    const upstream = await fetch(url);
    const body = await upstream.text();
    response.writeHead(upstream.status, { 'Content-Type': 'application/json' }).end(body);
  } catch {
    response.writeHead(502).end();
  }
}

/** Forwards requests for the path of `pricesUrl`, and only those, to that fixed address. */
export function createPriceProxy(pricesUrl: string, fallback: Middleware): Middleware {
  const pricesPath = new URL(pricesUrl).pathname;
  return (request, response, next) => {
    const [path, query = ''] = (request.url ?? '').split('?');
    if (path === pricesPath) void forwardRequest(`${pricesUrl}?${query}`, response);
    else fallback(request, response, next);
  };
}
