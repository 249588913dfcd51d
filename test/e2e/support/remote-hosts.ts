import { ENDPOINTS } from '@/constants/endpoints';
import { buildCatalogueFile } from '@/test/fakes/fake-catalogue';
import { generatePrices } from '@/test/fakes/generated-data';

const METER_EIC = '38ZEE-00000001-A';

function buildPriceResponse(query, getPrice) {
  const range = { from: Date.parse(query.get('start')), to: Date.parse(query.get('end')) };
  const ee = generatePrices(range, getPrice).map((price) => ({
    timestamp: price.periodStart / 1000,
    price: price.eurPerMWh,
  }));
  return { success: true, data: { ee } };
}

/** Answers the real clients inside the browser, and aborts every other outside request. */
export async function mockRemoteHosts(page, { getPrice = undefined } = {}) {
  const respondersByUrl = {
    [ENDPOINTS.catalogueUrl]: () => buildCatalogueFile('2027-01-13', hosts.catalogueEntries),
    [ENDPOINTS.tokenUrl]: () => ({ access_token: 'token', expires_in: 300 }),
    [`${ENDPOINTS.estfeedUrl}/metering-point-eics`]: () => [
      { eic: METER_EIC, commodityType: 'ELECTRICITY', periods: [{ from: '2026-12-31T22:00:00Z' }] },
    ],
    [`${ENDPOINTS.estfeedUrl}/metering-data`]: (query) => [
      {
        meteringPointEic: METER_EIC,
        accountingIntervals: [{ periodStart: query.get('startDateTime'), consumptionKwh: 1 }],
      },
    ],
  };
  const hosts = { catalogueEntries: undefined };

  await page.context().route(
    (url) => url.hostname !== '127.0.0.1',
    (route) => {
      const { origin, pathname, searchParams } = new URL(route.request().url());
      const buildResponse = respondersByUrl[origin + pathname];
      return buildResponse ? route.fulfill({ json: buildResponse(searchParams) }) : route.abort();
    },
  );
  // In a browser, price requests go to the page's own server, which forwards them.
  await page.context().route('**/api/nps/price?*', (route) =>
    route.fulfill({
      json: buildPriceResponse(new URL(route.request().url()).searchParams, getPrice),
    }),
  );
  return hosts;
}
