import { isEntryOutdated, matchesFilter, NO_FILTER } from '@/lib/core/catalogue';
import { parseCatalogue } from '@/lib/services/remote/catalogue-parser';
import { buildCatalogueFile } from '@/test/fakes/fake-catalogue';

const FEED_PACKAGE = {
  id: 'fixed',
  name: 'Kindel',
  type: 'fixed',
  rate_cents_kwh: 10.5,
  margin_cents_kwh: null,
  day_rate_cents_kwh: null,
  night_rate_cents_kwh: null,
  fixed_share: null,
  monthly_fee_cents: 150,
  contract_months: 12,
  source_url: 'https://example.com/kindel',
  fetched_at: '2027-01-01T22:30:00Z',
};

function parseFeed(...packageOverrides) {
  const packages = packageOverrides.map((overrides) => ({ ...FEED_PACKAGE, ...overrides }));
  return parseCatalogue({
    schema_version: 2,
    generated_at: '2027-01-02T05:00:00Z',
    suppliers: [{ name: 'Proovi', stale: true, packages }],
  });
}

test("a feed's entry is read without VAT, with its fee in euros and its Tallinn date", () => {
  expect(parseFeed({})).toEqual({
    version: '2027-01-02T05:00:00Z',
    entries: [
      {
        id: 'fixed',
        supplier: 'Proovi',
        name: 'Kindel',
        tariff: { type: 'fixed', fixedCents: 10.5, pricesIncludeVat: false },
        monthlyFeeEur: 1.5,
        contractMonths: 12,
        url: 'https://example.com/kindel',
        validAsOf: '2027-01-02',
        isUnconfirmed: true,
      },
    ],
  });
});

test.each([
  [
    { type: 'spot', margin_cents_kwh: 0 },
    { type: 'spot', marginCents: 0 },
  ],
  [
    { type: 'day_night', day_rate_cents_kwh: 12, night_rate_cents_kwh: 8 },
    { type: 'daynight', dayCents: 12, nightCents: 8 },
  ],
  [
    { type: 'mixed', margin_cents_kwh: 0.4, fixed_share: 0.5 },
    { type: 'mixed', fixedCents: 10.5, marginCents: 0.4, fixedShare: 0.5 },
  ],
])("the feed's %j becomes a tariff", (overrides, expectedTariff) => {
  expect(parseFeed(overrides).entries[0].tariff).toEqual({
    ...expectedTariff,
    pricesIncludeVat: false,
  });
});

test("an entry in the app's own shape needs no fee or contract length", () => {
  const entry = {
    id: 'a',
    supplier: 'S',
    name: 'N',
    type: 'fixed',
    fixedCents: 12,
    pricesIncludeVat: true,
    validAsOf: '2025-01-15',
    url: 'https://example.com',
  };
  expect(parseCatalogue({ version: '1', entries: [entry] }).entries).toMatchObject([
    {
      validAsOf: '2025-01-15',
      monthlyFeeEur: 0,
      contractMonths: null,
      tariff: { pricesIncludeVat: true },
    },
  ]);
});

test.each([
  { type: 'seasonal' },
  { rate_cents_kwh: null },
  { rate_cents_kwh: 1e9 },
  { rate_cents_kwh: 0 },
  { monthly_fee_cents: -5 },
  { fetched_at: 'yesterday' },
  { id: 'fixed' },
])('an entry with %j is left out and the rest are kept', (overrides) => {
  expect(parseFeed({}, { id: 'second', ...overrides }).entries.map(({ id }) => id)).toEqual([
    'fixed',
  ]);
});

test.each([
  'javascript:alert(1)',
  'http://example.com',
  'intent://example',
  ' https://example.com',
])('the link %s is dropped', (url) => {
  expect(parseFeed({ source_url: url }).entries[0].url).toBeNull();
});

test.each([
  [null],
  [[]],
  [{ version: '1', entries: [{}] }],
  [{ schema_version: 3, suppliers: [] }],
])('the file %j is a failed refresh', (json) => {
  expect(() => parseCatalogue(json)).toThrow(expect.objectContaining({ code: 'invalid-response' }));
});

test.each([
  ['2027-03-02', false],
  ['2027-03-03', true],
])('on %s an entry of 1 January is outdated: %s', (today, expected) => {
  expect(isEntryOutdated({ validAsOf: '2027-01-01' }, today)).toBe(expected);
});

test.each([
  [{ type: 'spot' }, ['kajaka-spot', 'rukki-spot']],
  [{ contractLength: 'long' }, ['kajaka-daynight-24', 'rukki-fixed-36']],
  [{ type: 'fixed', contractLength: 'short' }, ['kajaka-fixed-12', 'paekalda-fixed-6']],
])('the filter %j keeps %j', (filter, expectedIds) => {
  const { entries } = parseCatalogue(buildCatalogueFile('2027-01-13'));
  expect(
    entries
      .filter((entry) => matchesFilter(entry, { ...NO_FILTER, ...filter }))
      .map(({ id }) => id),
  ).toEqual(expectedIds);
});
