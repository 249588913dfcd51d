import { TEST_KEY } from '@/dev/test-key';
import { DAY_MS, HOUR_MS } from '@/lib/core/time/range';

import { sendJson, startLoopbackServer } from './loopback-server';

export function buildMeteringPoint(eic, overrides = {}) {
  return {
    eic,
    commodityType: 'ELECTRICITY',
    periods: [{ from: '2022-04-30T21:00:00Z' }],
    ...overrides,
  };
}

/** Estfeed's three endpoints, with its token lifetime, rate limit and 31-day limit on `clock`. */
export async function startEstfeedServer(clock) {
  const tokenExpiries = new Map();
  let lastRequestAt = -Infinity;
  const estfeed = {
    key: TEST_KEY,
    tokenLifetimeSeconds: 300,
    meteringPoints: [buildMeteringPoint('HOME')],
    getKWh: (_eic, _instant) => 0.5,
    /** Returns true when it has answered a metering-data request itself. */
    interceptData: (_response, _dataRequestCount) => false,
    rejectedStatuses: [],
    listRequests: (path) => server.requests.filter((request) => request.path === path),
  };

  function rejectRequest(response, status) {
    estfeed.rejectedStatuses.push(status);
    response.writeHead(status).end();
  }

  function sendToken({ body }, response) {
    const form = new URLSearchParams(body);
    const isValid =
      form.get('grant_type') === 'client_credentials' &&
      form.get('client_id') === estfeed.key.clientId &&
      form.get('client_secret') === estfeed.key.clientSecret;
    if (!isValid) return rejectRequest(response, 401);
    const token = `token-${tokenExpiries.size}`;
    tokenExpiries.set(`Bearer ${token}`, clock.getTime() + estfeed.tokenLifetimeSeconds * 1000);
    sendJson(response, { access_token: token, expires_in: estfeed.tokenLifetimeSeconds });
  }

  function sendMeteringData({ query }, response) {
    const [from, to] = [query.startDateTime, query.endDateTime].map(Date.parse);
    if (to - from > 31 * DAY_MS || query.resolution !== 'one_hour') {
      return rejectRequest(response, 400);
    }
    if (estfeed.interceptData(response, estfeed.listRequests('/metering-data').length)) return;
    // The end bound is served inclusively, which is the less convenient of the two reported behaviours.
    const hourStarts = Array.from(
      { length: (to - from) / HOUR_MS + 1 },
      (_, index) => from + index * HOUR_MS,
    );
    const points = estfeed.meteringPoints.filter(
      ({ eic }) => (query.meteringPointEics ?? eic) === eic,
    );
    sendJson(
      response,
      points.map(({ eic }) => ({
        meteringPointEic: eic,
        accountingIntervals: hourStarts.map((start) => ({
          periodStart: new Date(start).toISOString(),
          consumptionKwh: estfeed.getKWh(eic, start),
          productionKwh: 9,
        })),
      })),
    );
  }

  const server = await startLoopbackServer((request, response) => {
    if (request.path === '/token') return sendToken(request, response);
    if (!(tokenExpiries.get(request.headers.authorization) > clock.getTime())) {
      return rejectRequest(response, 401);
    }
    if (clock.getTime() - lastRequestAt < 5000) return rejectRequest(response, 429);
    lastRequestAt = clock.getTime();
    if (request.path === '/metering-point-eics') return sendJson(response, estfeed.meteringPoints);
    sendMeteringData(request, response);
  });
  return Object.assign(estfeed, server);
}
