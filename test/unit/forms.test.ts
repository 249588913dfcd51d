import { validateCustomPeriod } from '@/lib/core/comparison/period';
import { getDayRange } from '@/lib/core/time/tallinn-calendar';
import {
  createPackageSchema,
  inheritOriginFields,
  toPackageFormValues,
} from '@/lib/forms/package-form';
import { createDayNightSchema, createVatSchema } from '@/lib/forms/settings-forms';
import { getLocalizer } from '@/lib/i18n/localizer';
import { buildCurrentPackage, buildFixedTariff } from '@/test/support/builders';

const localizer = getLocalizer('et');

function listInvalidFields(result) {
  return result.error?.issues.map((issue) => issue.path[0]) ?? [];
}

describe('the package form', () => {
  const parseForm = (overrides) =>
    createPackageSchema(localizer).safeParse({
      ...toPackageFormValues(localizer, buildCurrentPackage()),
      ...overrides,
    });

  test.each(['12,5', '12.5', ' 12,50 '])('reads "%s" as 12.5', (fixedCents) => {
    expect(parseForm({ fixedCents }).data.tariff.fixedCents).toBe(12.5);
  });

  test.each(['', 'abc', '12,5,1', '-3', '0,12', '1200'])(
    'refuses the price "%s" at its field',
    (fixedCents) => {
      expect(listInvalidFields(parseForm({ fixedCents }))).toEqual(['fixedCents']);
    },
  );

  test("reports every invalid field of the chosen type, and none of another type's", () => {
    expect(
      listInvalidFields(parseForm({ type: 'daynight', supplier: ' ', fixedCents: 'abc' })),
    ).toEqual(['supplier', 'dayCents', 'nightCents']);
  });

  test('returns a saved package unchanged when nothing is edited', () => {
    const tariff = {
      type: 'mixed',
      fixedCents: 10.832,
      marginCents: 0.43,
      fixedShare: 0.35,
      pricesIncludeVat: false,
    };
    const saved = buildCurrentPackage({
      tariff,
      monthlyFeeEur: 1.54,
      exitFeeEur: 30,
      contractEnd: '2027-05-31',
    });
    expect(saved).toMatchObject(parseForm(toPackageFormValues(localizer, saved)).data);
  });

  test.each([
    ['a new name', { name: 'Renamed' }, 'entry'],
    ['an edited price', { tariff: buildFixedTariff(13) }, null],
  ])('after %s the catalogue link is %j', (_name, change, catalogueId) => {
    const origin = buildCurrentPackage({ catalogueId: 'entry' });
    expect(inheritOriginFields({ ...origin, ...change }, origin).catalogueId).toBe(catalogueId);
  });
});

test.each([
  ['24%', []],
  ['0', []],
  ['101', ['vatPct']],
  ['', ['vatPct']],
])('the VAT rate "%s" has the invalid fields %j', (vatPct, expectedFields) => {
  expect(listInvalidFields(createVatSchema(localizer).safeParse({ vatPct }))).toEqual(
    expectedFields,
  );
});

test.each([
  ['07:00', '24', []],
  ['7,5', '22', ['dayStart']],
  ['7', '25', ['dayEnd']],
  ['22', '7', ['dayEnd']],
])('day hours "%s" to "%s" have the invalid fields %j', (dayStart, dayEnd, expectedFields) => {
  expect(
    listInvalidFields(createDayNightSchema(localizer).safeParse({ dayStart, dayEnd })),
  ).toEqual(expectedFields);
});

test.each([
  ['2024-01-01', '2025-12-31', undefined],
  ['2024-01-01', '2026-01-01', 'period-too-long'],
  ['2025-06-01', '2025-06-01', 'period-reversed'],
  ['2023-12-31', '2024-06-01', 'period-outside-data'],
  ['2026-06-01', '2027-01-01', 'period-outside-data'],
])(
  'with data for 2024 to 2026, the period %s to %s has the error %s',
  (firstDay, lastDay, code) => {
    expect(
      validateCustomPeriod({ firstDay, lastDay }, getDayRange('2024-01-01', '2026-12-31'))?.code,
    ).toBe(code);
  },
);
