import { ENDPOINTS } from '@/constants/endpoints';
import { buildConstantSeries } from '@/test/support/builders';
import { toEleringCsv } from '@/test/support/consumption-csv';

import { expect, test } from './support/fixtures';
import { mockRemoteHosts } from './support/remote-hosts';

const KEY = { clientId: 'private-id', clientSecret: 'private-secret' };
const ALLOWED_QUERY_FIELDS = [
  'services',
  'start',
  'end',
  'startDateTime',
  'endDateTime',
  'resolution',
  'meteringPointEics',
];

test('privacy: a full journey on the real clients sends no reading, and the key only for a token', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  const consoleLines = [];
  context.on('request', (request) =>
    requests.push({
      url: new URL(request.url()),
      body: request.postData(),
      headers: request.headers(),
    }),
  );
  page.on('console', (message) => consoleLines.push(message.text()));
  await mockRemoteHosts(page);

  await app.openAsNewUser('services=live');
  await app.setUpPackage({ fixedCents: '20', contractEnd: '2027-06-01' });
  await app.importFile(toEleringCsv(buildConstantSeries('2026-10-01', '2026-12-31', 0.7317)));
  await app.openImport();
  await app.pressButton('apiKey.enter');
  await app.submitApiKey(KEY);
  await app.pressButton('download.full');
  await expect(app.getText('Readings saved')).toBeVisible();
  await app.pressButton('common.back');
  await app.pressButton('features.market.title');
  await app.pressButton('paywall.buy');
  await expect(app.getRegion('verdict.label')).toBeVisible();
  await app.pressPanelButton('Trigger background check');
  await expect(app.getNotifications('delivered')).toHaveCount(1);

  const listUrls = (predicate) => requests.filter(predicate).map(({ url }) => url.href);
  // The page's own origin serves the app's files and stands for the price host.
  expect(new Set(requests.map(({ url }) => url.origin))).toEqual(
    new Set([
      baseURL,
      'https://kc.elering.ee',
      'https://estfeed.elering.ee',
      'https://raw.githubusercontent.com',
    ]),
  );
  expect(listUrls(({ body }) => body)).toEqual([ENDPOINTS.tokenUrl]);
  expect(listUrls((request) => JSON.stringify(request).includes('private-'))).toEqual([
    ENDPOINTS.tokenUrl,
  ]);
  expect(listUrls((request) => /0(\.|,|%2C)7317/.test(JSON.stringify(request)))).toEqual([]);
  expect(
    listUrls(({ url }) =>
      [...url.searchParams.keys()].some((field) => !ALLOWED_QUERY_FIELDS.includes(field)),
    ),
  ).toEqual([]);
  expect(consoleLines.join() + JSON.stringify(await context.storageState())).not.toContain(
    'private-',
  );
});
