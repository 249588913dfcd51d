import { TEST_KEY } from '@/dev/test-key';
import { summarizeSeries } from '@/lib/core/time/hourly-series';
import { HOUR_MS } from '@/lib/core/time/range';
import { getDayRange } from '@/lib/core/time/tallinn-calendar';
import { createManualClock } from '@/test/fakes/manual-clock';
import { buildMeteringPoint, startEstfeedServer } from '@/test/support/estfeed-server';
import { connectRemoteServices, sendJson } from '@/test/support/loopback-server';

const YEAR = getDayRange('2026-01-01', '2026-12-31');
const DAY = getDayRange('2026-12-31');

let clock;
let estfeed;

beforeEach(async () => {
  clock = createManualClock('2027-01-13T12:00:00Z');
  estfeed = await startEstfeedServer(clock);
});

function fetchConsumption(
  { from, to },
  { key = TEST_KEY, timeoutMs = undefined, ...options } = {},
) {
  return connectRemoteServices(estfeed.origin, { clock, timeoutMs }).gridOperator.getConsumption(
    from,
    to,
    key,
    options,
  );
}

/** Answers the first `requestCount` metering-data requests with `sendResponse`. */
function interceptData(sendResponse, requestCount = Infinity) {
  estfeed.interceptData = (response, dataRequestCount) => {
    if (dataRequestCount > requestCount) return false;
    sendResponse(response);
    return true;
  };
}

test('a year is fetched whole without breaking the rate limit or the 31-day limit', async () => {
  const { series } = await fetchConsumption(YEAR);
  expect(summarizeSeries(series)).toEqual({ knownHourCount: 8760, sum: 4380, coveragePct: 100 });
  expect(estfeed.rejectedStatuses).toEqual([]);
});

test('October, which is over 31 days long, is split', async () => {
  await fetchConsumption(getDayRange('2026-10-01', '2026-10-31'));
  expect(estfeed.listRequests('/metering-data')).toHaveLength(2);
});

test('a token is renewed before it expires', async () => {
  estfeed.tokenLifetimeSeconds = 40;
  await fetchConsumption(YEAR);
  expect(estfeed.listRequests('/token').length).toBeGreaterThan(1);
  expect(estfeed.rejectedStatuses).toEqual([]);
});

test('a secret with reserved characters reaches the token endpoint intact, and no other endpoint', async () => {
  estfeed.key = { clientId: 'id', clientSecret: 'top-secret &=+%õ' };
  await fetchConsumption(DAY, { key: estfeed.key });
  const pathsWithSecret = estfeed.requests
    .filter((request) => JSON.stringify(request).includes('top-secret'))
    .map(({ path }) => path);
  expect(pathsWithSecret).toEqual(['/token']);
});

test('a wrong key is rejected without being quoted', async () => {
  const error = await fetchConsumption(DAY, {
    key: { clientId: 'id', clientSecret: 'wrong-secret' },
  }).catch((thrown) => thrown);
  expect(error.code).toBe('key-rejected');
  expect(error.stack).not.toContain('wrong-secret');
});

test('one 401 renews the token and retries', async () => {
  interceptData((response) => response.writeHead(401).end(), 1);
  expect(await fetchConsumption(DAY)).toMatchObject({ kind: 'readings' });
  expect(estfeed.listRequests('/token')).toHaveLength(2);
});

test('a 429 is retried after its Retry-After', async () => {
  interceptData((response) => response.writeHead(429, { 'Retry-After': '30' }).end(), 1);
  const startedAt = clock.getTime();
  await fetchConsumption(DAY);
  expect(clock.getTime() - startedAt).toBe(5000 + 30_000);
});

test.each([
  ['a second 401', 'key-rejected', (response) => response.writeHead(401).end()],
  ['a 403', 'key-rejected', (response) => response.writeHead(403).end()],
  ['a lasting 429', 'rate-limited', (response) => response.writeHead(429).end()],
  ['a 500', 'service-error', (response) => response.writeHead(500).end()],
  [
    'an error inside a 200',
    'service-error',
    (response) =>
      sendJson(response, [{ meteringPointEic: 'HOME', error: { code: 'E1', message: 'Failed' } }]),
  ],
])('%s is reported as %s', async (_name, code, sendResponse) => {
  interceptData(sendResponse);
  await expect(fetchConsumption(DAY)).rejects.toMatchObject({ code });
});

test('a response that stalls halfway times out', async () => {
  interceptData((response) => response.write('[{"meteringPointEic":"HOME",'));
  await expect(fetchConsumption(DAY, { timeoutMs: 500 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

test.each([-1, 1e9])('a reading of %d kWh invalidates the response', async (kWh) => {
  estfeed.getKWh = () => kWh;
  await expect(fetchConsumption(DAY)).rejects.toMatchObject({ code: 'invalid-response' });
});

test('an empty response is a range of gaps', async () => {
  interceptData((response) => sendJson(response, []));
  expect((await fetchConsumption(DAY)).series.values).toEqual(new Array(24).fill(NaN));
});

test('a null or absent value is a gap, and zero is a reading', async () => {
  estfeed.getKWh = (_eic, instant) => [null, 0][(instant - DAY.from) / HOUR_MS];
  expect((await fetchConsumption(DAY)).series.values.slice(0, 3)).toEqual([NaN, 0, NaN]);
});

test('cancelling stops before the next request', async () => {
  const controller = new AbortController();
  const download = fetchConsumption(YEAR, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(download).rejects.toMatchObject({ code: 'cancelled' });
  expect(estfeed.listRequests('/metering-data')).toHaveLength(1);
});

describe('several meters', () => {
  beforeEach(() => {
    estfeed.getKWh = (eic) => ({ HOME: 1, GAS: 100, FORMER: 2 })[eic];
    estfeed.meteringPoints = [
      buildMeteringPoint('GAS', { commodityType: 'NATURAL_GAS' }),
      buildMeteringPoint('FORMER', {
        periods: [{ from: '2020-01-01T00:00:00Z', to: '2026-01-02T22:00:00Z' }],
      }),
      buildMeteringPoint('HOME'),
    ];
  });

  test('a gas meter and a meter that ended before the range are ignored', async () => {
    expect(await fetchConsumption(DAY)).toMatchObject({
      meterEic: 'HOME',
      series: { values: new Array(24).fill(1) },
    });
  });

  test("a former home's meter within the range is offered as a choice", async () => {
    expect(await fetchConsumption(YEAR)).toMatchObject({
      kind: 'meter-choice',
      meters: [{ eic: 'FORMER' }, { eic: 'HOME', accessTo: null }],
    });
  });

  test('a chosen meter is read only for the period of access', async () => {
    const { series } = await fetchConsumption(YEAR, { meterEic: 'FORMER' });
    expect(summarizeSeries(series)).toMatchObject({ knownHourCount: 48, sum: 96 });
  });

  test('a key with only a gas meter has no meter', async () => {
    estfeed.meteringPoints.length = 1;
    await expect(fetchConsumption(DAY)).rejects.toMatchObject({ code: 'no-meter' });
  });
});
