import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import Papa from 'papaparse';

import { parseConsumptionCsv, readConsumptionFile } from '@/lib/core/csv/read-consumption';
import { HOUR_MS } from '@/lib/core/time/range';
import { getTallinnParts } from '@/test/support/consumption-csv';

const LABELS = [
  {
    start: 'Algus',
    end: 'Lõpp',
    time: 'Kell',
    kWh: 'Tarbitud energia (võrgust) / kWh',
    other: 'Võrku andmine',
    price: 'Börsihind (EUR / MWh)',
    total: 'Kokku',
  },
  {
    start: 'Start',
    end: 'End',
    time: 'Time',
    kWh: 'CONSUMPTION',
    other: 'Production (kWh)',
    price: 'Price c/kWh',
    total: 'Total',
  },
  {
    start: 'Начало',
    end: 'Конец',
    time: 'Время',
    kWh: 'Количество (кВт·ч)',
    other: 'Отдача в сеть',
    price: 'Биржевая цена',
    total: 'Итого',
  },
];

const DATE_FORMATS = {
  dotted: ({ year, month, day }) => `${day}.${month}.${year}`,
  unpadded: ({ year, month, day }) => `${Number(day)}.${Number(month)}.${year.slice(2)}`,
  iso: ({ year, month, day }) => `${year}-${month}-${day}`,
  british: ({ year, month, day }) => `${day}/${month}/${year}`,
  american: ({ year, month, day }) => `${Number(month)}/${Number(day)}/${year}`,
};

const layoutArbitrary = fc.record({
  labels: fc.constantFrom(...LABELS),
  delimiter: fc.constantFrom(';', ',', '\t'),
  newline: fc.constantFrom('\n', '\r\n'),
  decimalMark: fc.constantFrom(',', '.'),
  dateFormat: fc.constantFrom(...Object.keys(DATE_FORMATS)),
  timeStyle: fc.constantFrom('padded', 'unpadded-seconds', 'utc', 'own-column'),
  columnOrder: fc.shuffledSubarray(['start', 'time', 'kWh', 'end', 'other', 'price'], {
    minLength: 6,
  }),
  omittedColumns: fc.subarray(['end', 'other', 'price']),
  rowsPerHour: fc.constantFrom(1, 4),
  quotes: fc.boolean(),
  isNewestFirst: fc.boolean(),
  hasTitle: fc.boolean(),
  hasBlankRows: fc.boolean(),
  hasTotal: fc.boolean(),
});

function formatTimestamp(instant, { dateFormat, timeStyle }) {
  const parts = getTallinnParts(instant);
  const date = DATE_FORMATS[dateFormat](parts);
  const time =
    timeStyle === 'unpadded-seconds'
      ? `${Number(parts.hour)}:${parts.minute}:00`
      : `${parts.hour}:${parts.minute}`;
  return {
    date,
    time,
    combined: timeStyle === 'utc' ? new Date(instant).toISOString() : `${date} ${time}`,
  };
}

function writeCsv(from, wattHours, layout) {
  const { labels, rowsPerHour, decimalMark } = layout;
  const hasTimeColumn = layout.timeStyle === 'own-column';
  const columns = layout.columnOrder.filter(
    (name) => !layout.omittedColumns.includes(name) && (name !== 'time' || hasTimeColumn),
  );
  const stepMs = HOUR_MS / rowsPerHour;
  const records = Array.from({ length: wattHours.length * rowsPerHour }, (_, index) => {
    const start = formatTimestamp(from + index * stepMs, layout);
    return {
      start: hasTimeColumn ? start.date : start.combined,
      time: start.time,
      end: formatTimestamp(from + (index + 1) * stepMs, layout).combined,
      kWh: String(wattHours[Math.floor(index / rowsPerHour)] / 1000 / rowsPerHour).replace(
        '.',
        decimalMark,
      ),
      other: '7',
      price: `81${decimalMark}5`,
    };
  });
  if (layout.isNewestFirst) records.reverse();
  if (layout.hasBlankRows) records.splice(3, 0, {}, {});
  if (layout.hasTotal) records.push({ start: labels.total, kWh: '999' });
  const title = layout.hasTitle
    ? [['Report, 2026'], ['EIC', '38ZEE-00000001-A'], ['Created', '2026-11-01'], []]
    : [];
  const table = [labels, ...records].map((record) => columns.map((name) => record[name] ?? ''));
  return Papa.unparse([...title, ...table], layout);
}

test('readings written in any supported form read back the same across both clock changes', () => {
  const startArbitrary = fc
    .tuple(
      fc.constantFrom('2026-03-29T01:00Z', '2026-10-25T01:00Z'),
      fc.integer({ min: 2, max: 26 }),
    )
    .map(([clockChange, hoursBefore]) => Date.parse(clockChange) - hoursBefore * HOUR_MS);
  const wattHoursArbitrary = fc.array(fc.nat(20_000), { minLength: 30, maxLength: 50 });

  const property = fc.property(
    startArbitrary,
    wattHoursArbitrary,
    layoutArbitrary,
    (from, wattHours, layout) => {
      const { series, skippedRows } = parseConsumptionCsv(writeCsv(from, wattHours, layout));
      expect(series.from).toBe(from);
      expect(series.values.map((kWh) => Math.round(kWh * 1000))).toEqual(wattHours);
      expect(skippedRows).toEqual([]);
    },
  );
  fc.assert(property, { seed: 2, numRuns: 500 });
});

const REFUSAL_CODES = [
  'not-csv',
  'not-consumption',
  'too-coarse',
  'no-readings',
  'ambiguous-columns',
  'ambiguous-dates',
];
const sampleBytes = readFileSync('test/fixtures/exports/enefit-spring-placeholder.csv').subarray(
  0,
  500,
);
const corruptedSampleArbitrary = fc
  .array(fc.tuple(fc.nat(499), fc.nat(255)), { maxLength: 80, size: 'max' })
  .map((edits) => {
    const bytes = Uint8Array.from(sampleBytes);
    for (const [index, byte] of edits) bytes[index] = byte;
    return bytes;
  });

test.each([
  ['arbitrary bytes', fc.uint8Array({ maxLength: 400, size: 'max' })],
  ['the bytes of a corrupted export', corruptedSampleArbitrary],
])('%s give a result or a named refusal', async (_name, bytesArbitrary) => {
  const property = fc.asyncProperty(bytesArbitrary, async (bytes) => {
    const outcome = await readConsumptionFile({
      sizeBytes: bytes.length,
      readBytes: async () => bytes,
    }).then(
      () => 'result',
      (error) => error.code ?? error,
    );
    expect(['result', ...REFUSAL_CODES]).toContain(outcome);
  });
  await fc.assert(property, { seed: 3, numRuns: 500 });
});
