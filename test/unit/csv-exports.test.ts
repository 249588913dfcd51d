import { readFileSync } from 'node:fs';

import { parseConsumptionCsv, readConsumptionFile } from '@/lib/core/csv/read-consumption';
import { summarizeSeries } from '@/lib/core/time/hourly-series';
import { buildConstantSeries } from '@/test/support/builders';
import { toEleringCsv } from '@/test/support/consumption-csv';

function readBytes(bytes) {
  return readConsumptionFile({ sizeBytes: bytes.length, readBytes: async () => bytes });
}

function loadFixture(name) {
  return readFileSync(`test/fixtures/exports/${name}.csv`);
}

test.each([
  ['comma-quoted-decimals', 48, 49.798, '2026-06-14T21:00Z'],
  ['elektrilevi-autumn-quarters', 48, 239.371, '2025-10-25T21:00Z'],
  ['elektrilevi-solar', 48, 49.798, '2026-06-14T21:00Z'],
  ['elering-autumn-25-hours', 73, 91.604, '2025-10-24T21:00Z'],
  ['elering-autumn-newest-first', 73, 91.604, '2025-10-24T21:00Z'],
  ['elering-resaved', 72, 81.355, '2026-05-22T21:00Z'],
  ['elering-spring-23-hours', 71, 87.755, '2026-03-27T22:00Z'],
  ['elering-unread-hours', 48, 55.745, '2025-09-29T21:00Z'],
  ['enefit-spring-placeholder', 71, 87.755, '2026-03-27T22:00Z'],
  ['start-end-no-header', 73, 91.604, '2025-10-24T21:00Z'],
])('%s has %i hours and %f kWh', async (name, hourCount, kWh, start) => {
  const { series, skippedRows } = await readBytes(loadFixture(name));
  expect(summarizeSeries(series)).toEqual({
    knownHourCount: hourCount,
    sum: expect.closeTo(kWh, 6),
    coveragePct: 100,
  });
  expect(series.from).toBe(Date.parse(start));
  expect(skippedRows).toEqual([]);
});

test('only the EIC code is taken from above the table', async () => {
  const parsed = await readBytes(loadFixture('enefit-spring-placeholder'));
  expect(parsed.meterEic).toBe('38ZEE-00000000-0');
  expect(JSON.stringify(parsed)).not.toContain('klient');
});

test('a re-save in a Windows code page reads the same', async () => {
  const original = loadFixture('elering-spring-23-hours');
  const resaved = Buffer.from(original.toString().slice(1), 'latin1');
  expect(await readBytes(resaved)).toEqual(await readBytes(original));
});

describe('refusals', () => {
  test.each([
    ['elering-daily', 'too-coarse'],
    ['elering-production', 'not-consumption'],
    ['header-only', 'no-readings'],
  ])('%s is refused as %s', async (name, code) => {
    await expect(readBytes(loadFixture(name))).rejects.toMatchObject({ code });
  });

  test.each([
    ['an empty file', '', 'no-readings'],
    ['a workbook', 'PK\x03\x04\x14\0', 'not-csv'],
    ['a PDF', '%PDF-1.7', 'not-csv'],
    ['a web page', '<!doctype html><p>Sign in</p>', 'not-csv'],
    ['monthly totals', 'Periood;Tarbimine\n01.2026;300\n02.2026;280', 'too-coarse'],
    ['days with a midnight time', 'Aeg;kWh\n01.01.2026 00:00;9\n02.01.2026 00:00;8', 'too-coarse'],
    ['prices', 'Aeg;Hind (senti/kWh)\n01.01.2026 00:00;9', 'not-consumption'],
    [
      "the dashboard's price export",
      'Ajatempel (UTC);Kuupäev;NPS Eesti\n1767218400;01.01.2026 00:00;9',
      'not-consumption',
    ],
    [
      'production in English',
      'Period;Produced energy (to grid) / kWh\n01.01.2026 00:00;9',
      'not-consumption',
    ],
    [
      'production in Russian',
      'Период;Произведённая энергия / кВтч\n01.01.2026 00:00;9',
      'not-consumption',
    ],
    [
      'production named above the header',
      'Andmete tüüp:;Tootmine\nAlgus;Kogus (kWh)\n01.01.2026 00:00;9',
      'not-consumption',
    ],
    [
      'two consumption columns',
      'Aeg;Tarbimine 1;Tarbimine 2\n01.01.2026 00:00;9;8',
      'ambiguous-columns',
    ],
    ['two unlabelled number columns', '01.01.2026 00:00;9;8', 'ambiguous-columns'],
    [
      'two columns of unquoted decimal commas',
      'Aeg,kWh,Hind\n01.01.2026 00:00,2,3,4',
      'ambiguous-columns',
    ],
    ['end times only', 'Lõpp;Kogus (kWh)\n01.01.2026 01:00;9', 'ambiguous-columns'],
    [
      'two meters',
      'EIC;Aeg;kWh\n38ZEE-00000001-A;01.01.2026 00:00;9\n38ZEE-00000002-B;01.01.2026 01:00;9',
      'ambiguous-columns',
    ],
    [
      'one day written 01/02/2026',
      'Time;kWh\n01/02/2026 00:00;9\n01/02/2026 01:00;8',
      'ambiguous-dates',
    ],
    [
      'five-minute rows',
      'Aeg;kWh\n01.01.2026 00:00;1\n01.01.2026 00:05;1\n01.01.2026 00:10;1',
      'no-readings',
    ],
    ['over a million lines', '\n'.repeat(1_000_001), 'too-large'],
  ])('%s is refused', (_name, text, code) => {
    expect(() => parseConsumptionCsv(text)).toThrow(expect.objectContaining({ code }));
  });

  test.each([
    'Generated (kWh)',
    'Sold energy (kWh)',
    'PV yield (kWh)',
    'Müüdud energia / kWh',
    'Проданная энергия / кВт·ч',
    'Тариф (центов/кВт·ч)',
    'Tarbitud gaas / m3',
  ])('the column "%s" is not consumption', (label) => {
    expect(() => parseConsumptionCsv(`Aeg;${label}\n01.01.2026 00:00;9`)).toThrow(
      'not-consumption',
    );
  });

  test.each(['Periood;Toodetud energia', 'EIC;38ZEE-00000002-B'])(
    'a second table under "%s" is refused',
    (line) => {
      const text = `${loadFixture('elering-spring-23-hours')}\n${line}\n28.03.2026 00:00;9`;
      expect(() => parseConsumptionCsv(text)).toThrow('ambiguous-columns');
    },
  );

  test('hours numbered 1 to 24 are refused', () => {
    expect(() => parseConsumptionCsv('Kuupäev;Tund;kWh\n01.01.2026;23;1\n01.01.2026;24;1')).toThrow(
      'ambiguous-columns',
    );
  });

  test.each([
    'Aeg;kWh\n01.01.2026 23:00;1\n01.01.2026 24:00;1',
    'Kuupäev;Kell;kWh\n01.01.2026;23:00;1\n01.01.2026;24:00;1',
    'Kuupäev;Kell;kWh\n01.01.2026;23.00;1\n01.01.2026;24.00;1',
  ])('times that run to 24:00 are refused in %j', (text) => {
    expect(() => parseConsumptionCsv(text)).toThrow('ambiguous-columns');
  });

  test.each([
    'Kuupäev;Algus;Lõpp;kWh\n01.01.2026;21:00;22:00;1\n01.01.2026;22:00;23:00;1\n01.01.2026;23:00;24:00;1',
    'Aeg;kWh\n01.01.2026 21:00-22:00;1\n01.01.2026 22:00-23:00;1\n01.01.2026 23:00-24:00;1',
  ])("24:00 as an interval's end is accepted in %j", (text) => {
    expect(parseConsumptionCsv(text)).toMatchObject({
      rowCount: 3,
      series: { from: Date.parse('2026-01-01T21:00+02:00') },
    });
  });

  test("a re-save that dropped the fractions' leading zeros is refused", () => {
    const resaved = toEleringCsv(buildConstantSeries('2026-06-01', '2026-06-07', 0.064))
      .replace('kWh', 'kWh,')
      .replaceAll(',064', ',64');
    expect(() => parseConsumptionCsv(resaved)).toThrow('corrupted-decimals');
  });

  test('a file over 20 MB is refused without being read', async () => {
    const file = { sizeBytes: 20 * 1024 * 1024 + 1, readBytes: jest.fn() };
    await expect(readConsumptionFile(file)).rejects.toMatchObject({ code: 'too-large' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
