import { createPriceProxy } from '@/dev/price-proxy';
import { createHttpClient } from '@/lib/services/remote/http-client';
import { buildCatalogueFile } from '@/test/fakes/fake-catalogue';
import {
  connectRemoteServices,
  sendJson,
  startLoopbackServer,
} from '@/test/support/loopback-server';

/** The last hourly period and the first hour of quarters. */
const FROM = Date.parse('2025-09-30T21:00:00Z');
const TO = Date.parse('2025-09-30T23:00:00Z');

function buildRow(minuteOffset, price) {
  return { timestamp: FROM / 1000 + minuteOffset * 60, price };
}

async function fetchPrices(data) {
  const { origin } = await startLoopbackServer((_request, response) =>
    sendJson(response, { success: true, data }),
  );
  return connectRemoteServices(origin).gridOperator.getPrices(FROM, TO);
}

describe('the price client', () => {
  test('sends UTC bounds, the end inclusive', async () => {
    const server = await startLoopbackServer((_request, response) =>
      sendJson(response, { success: true, data: {} }),
    );
    await connectRemoteServices(server.origin).gridOperator.getPrices(FROM, TO);
    expect(server.requests[0].query).toEqual({
      start: '2025-09-30T21:00:00Z',
      end: '2025-09-30T22:59:59Z',
    });
  });

  test('reads hours and quarters from one response, for Estonia only', async () => {
    const prices = await fetchPrices({
      ee: [buildRow(0, 82.59), buildRow(60, 0), buildRow(75, -1.5)],
      fi: [buildRow(0, 999)],
    });
    expect(prices.map(({ eurPerMWh, resolutionMin }) => [eurPerMWh, resolutionMin])).toEqual([
      [82.59, 60],
      [0, 15],
      [-1.5, 15],
    ]);
  });

  test('drops repeated rows and rows outside the range', async () => {
    expect(
      await fetchPrices({ ee: [buildRow(0, 1), buildRow(0, 1), buildRow(120, 2)] }),
    ).toHaveLength(1);
  });

  test.each([{}, { ee: [] }])('accepts the unpublished response %j', async (data) => {
    expect(await fetchPrices(data)).toEqual([]);
  });

  test.each([buildRow(0, 1e12), buildRow(0, '82'), buildRow(7, 82)])(
    'refuses a whole response with the row %j',
    async (row) => {
      await expect(fetchPrices({ ee: [buildRow(60, 1), row] })).rejects.toMatchObject({
        code: 'invalid-response',
      });
    },
  );
});

test('the catalogue client reads a catalogue file', async () => {
  const { origin } = await startLoopbackServer((_request, response) =>
    sendJson(response, buildCatalogueFile('2027-01-13')),
  );
  const { entries } = await connectRemoteServices(origin).catalogueSource.getCatalogue();
  expect(entries.map((entry) => entry.name)).toContain('Öökull 24');
});

describe.each([
  ['the price client', (services) => services.gridOperator.getPrices(FROM, TO)],
  ['the catalogue client', (services) => services.catalogueSource.getCatalogue()],
])('%s', (_name, sendRequest) => {
  test.each([
    [
      'an HTML 502',
      'service-error',
      (response) => response.writeHead(502).end('<h1>Bad Gateway</h1>'),
    ],
    ['an HTML 200', 'invalid-response', (response) => response.end('<h1>Wi-Fi sign-in</h1>')],
    [
      'truncated JSON',
      'invalid-response',
      (response) => response.end('{"success":true,"data":{"ee":['),
    ],
    [
      'JSON of another shape',
      'invalid-response',
      (response) => sendJson(response, { success: false }),
    ],
    [
      'a 9 MB body',
      'invalid-response',
      (response) => sendJson(response, { success: true, data: {}, padding: ' '.repeat(9e6) }),
    ],
    [
      'a connection cut mid-body',
      'network',
      (response) => response.write('{', () => response.destroy()),
    ],
  ])('reports %s as %s', async (_case, code, sendResponse) => {
    const { origin } = await startLoopbackServer((_request, response) => sendResponse(response));
    await expect(sendRequest(connectRemoteServices(origin))).rejects.toMatchObject({ code });
  });

  test.each([
    ['before the headers', () => undefined],
    ['within the body', (response) => response.write('{')],
  ])('times out on a server that stalls %s', async (_case, sendResponse) => {
    const { origin } = await startLoopbackServer((_request, response) => sendResponse(response));
    await expect(
      sendRequest(connectRemoteServices(origin, { timeoutMs: 100 })),
    ).rejects.toMatchObject({ code: 'timeout' });
  });

  test('reports a server that is down as a network error', async () => {
    const { origin, stopServer } = await startLoopbackServer(() => undefined);
    stopServer();
    await expect(sendRequest(connectRemoteServices(origin))).rejects.toMatchObject({
      code: 'network',
    });
  });
});

describe('the HTTP function', () => {
  test('sends nothing to an origin outside its list', async () => {
    const allowed = await startLoopbackServer((_request, response) => response.end());
    const other = await startLoopbackServer((_request, response) => response.end());
    await expect(createHttpClient([allowed.origin])(other.origin)).rejects.toThrow(
      'is not allowed',
    );
    expect(other.requests).toEqual([]);
  });

  test('does not follow a redirect', async () => {
    const other = await startLoopbackServer((_request, response) => response.end());
    const allowed = await startLoopbackServer((_request, response) =>
      response.writeHead(307, { Location: other.origin }).end(),
    );
    await expect(createHttpClient([allowed.origin])(allowed.origin)).rejects.toMatchObject({
      code: 'network',
    });
    expect(other.requests).toEqual([]);
  });
});

test('the dev server forwards a price request with its query', async () => {
  const upstream = await startLoopbackServer((_request, response) =>
    sendJson(response, { success: true, data: { ee: [buildRow(0, 5)] } }),
  );
  const forwardRequest = createPriceProxy(`${upstream.origin}/prices`, () => undefined);
  const devServer = await startLoopbackServer(({ path, query }, response) =>
    forwardRequest({ url: `${path}?${new URLSearchParams(query)}` }, response),
  );
  expect(
    await connectRemoteServices(devServer.origin).gridOperator.getPrices(FROM, TO),
  ).toMatchObject([{ eurPerMWh: 5 }]);
  expect(upstream.requests[0].query).toEqual(devServer.requests[0].query);
});
