import { parseConsumptionCsv } from '@/lib/core/csv/read-consumption';
import { buildSeries } from '@/test/support/builders';

function parseRows(...rows) {
  return parseConsumptionCsv(['Periood;Tarbimine', ...rows].join('\n'), Date.parse('2027-01-01'));
}

test('an empty value is a gap: neither zero nor a skipped row', () => {
  const parsed = parseRows('15.06.2026 00:00;1', '15.06.2026 01:00;', '15.06.2026 02:00;0');
  expect(parsed).toMatchObject({ rowCount: 2, skippedRows: [], series: { values: [1, NaN, 0] } });
});

test.each([
  ['15.06.2026 01:00;-0,5', 'negative-value'],
  ['15.06.2026 01:00;n/a', 'invalid-value'],
  ['15.06.2026 01:00;1e9', 'invalid-value'],
  ['15.06.2026 01:00;0x10', 'invalid-value'],
  ['31.06.2026 01:00;1', 'invalid-time'],
  ['15.06.2026 25:00;1', 'invalid-time'],
  ['"unclosed quote;1', 'invalid-time'],
  ['15.06.2026 01:07;1', 'unaligned-time'],
  ['29.03.2026 03:00;1', 'nonexistent-time'],
  ['15.06.2062 01:00;1', 'future-time'],
])('the row %s is skipped as %s', (row, reason) => {
  const parsed = parseRows('15.06.2026 00:00;1', row, '15.06.2026 02:00;2');
  expect(parsed).toMatchObject({
    series: { values: [1, NaN, 2] },
    skippedRows: [{ lineNumber: 3, reason }],
  });
});

test('a malformed first row is skipped, not taken for the header', () => {
  const parsed = parseRows('broken;no value', '15.06.2026 00:00;1', '15.06.2026 01:00;2');
  expect(parsed.skippedRows).toEqual([{ lineNumber: 2, reason: 'invalid-time' }]);
});

test('of a repeated time, the last row counts', () => {
  const parsed = parseRows('15.06.2026 00:00;1', '15.06.2026 01:00;2', '15.06.2026 00:00;3');
  expect(parsed).toMatchObject({
    series: { values: [3, 2] },
    skippedRows: [{ lineNumber: 2, reason: 'duplicate-time' }],
  });
});

describe("autumn's repeated 03:00", () => {
  const rows = [
    '25.10.2026 02:00;1',
    '25.10.2026 03:00;2',
    '25.10.2026 03:00;3',
    '25.10.2026 04:00;4',
  ];

  test('the earlier row is summer time', () => {
    expect(parseRows(...rows).series.values).toEqual([1, 2, 3, 4]);
  });

  test('in a newest-first file the later row is summer time', () => {
    expect(parseRows(...[...rows].reverse()).series.values).toEqual([1, 2, 3, 4]);
  });

  test('a lone row is the first hour', () => {
    expect(parseRows(rows[0], rows[1], rows[3]).series.values).toEqual([1, 2, NaN, 4]);
  });

  test('an empty first row leaves the second in winter time', () => {
    expect(parseRows(rows[0], '25.10.2026 03:00;', rows[2], rows[3]).series.values).toEqual([
      1,
      NaN,
      3,
      4,
    ]);
  });
});

describe('quarters', () => {
  const buildQuarters = (hour, minutes = ['00', '15', '30', '45']) =>
    minutes.map((minute) => `15.06.2026 ${hour}:${minute};0,25`);

  test('rows are hourly until the first hour with an off-hour time', () => {
    expect(parseRows('15.06.2026 00:00;3', ...buildQuarters('01')).series.values).toEqual([3, 1]);
  });

  test('an hour needs all four', () => {
    const parsed = parseRows(
      ...buildQuarters('00'),
      ...buildQuarters('01', ['00']),
      ...buildQuarters('02'),
    );
    expect(parsed).toMatchObject({ rowCount: 9, series: { values: [1, NaN, 1] } });
  });
});

test.each([
  [
    'unquoted decimal commas before a text column',
    'Aeg,kWh,Liik\n15.06.2026 00:00,0,5,Tegelik\n15.06.2026 01:00,2,Tegelik\n15.06.2026 02:00,1,25,Tegelik',
  ],
  [
    'an extra unlabelled number column',
    'Aeg;kWh\n15.06.2026 00:00;0,5;7\n15.06.2026 01:00;2;7\n15.06.2026 02:00;1,25;7',
  ],
  [
    'unquoted decimal commas',
    'Aeg,kWh\n15.06.2026 00:00,0,5\n15.06.2026 01:00,2\n15.06.2026 02:00,1,25',
  ],
  ['a column of hours', 'Kuupäev;Tund;kWh\n15.06.2026;0;0,5\n15.06.2026;1;2\n15.06.2026;2;1,25'],
  [
    'a column of dotted times',
    'Kuupäev;Kell;kWh\n15.06.2026;00.00;0,5\n15.06.2026;01.00;2\n15.06.2026;02.00;1,25',
  ],
  [
    'a column of hour ranges',
    'Date;Hour;kWh\n15.06.2026;00-01;0,5\n15.06.2026;01-02;2\n15.06.2026;02-03;1,25',
  ],
  [
    "a day's total under its date",
    'Aeg;kWh\n15.06.2026 00:00;0,5\n15.06.2026 01:00;2\n15.06.2026 02:00;1,25\n15.06.2026;3,75',
  ],
  [
    'a total from midnight to midnight',
    'Algus;Lõpp;kWh\n15.06.2026 00:00;01:00;0,5\n15.06.2026 01:00;02:00;2\n15.06.2026 02:00;03:00;1,25\n15.06.2026 00:00;00:00;3,75',
  ],
  [
    'an anonymised label',
    'Periood;N/A\n15.06.2026 00:00;0,5\n15.06.2026 01:00;2\n15.06.2026 02:00;1,25',
  ],
  [
    'intervals in one cell',
    'Aeg;kWh\n15.06.2026 00:00-01:00;0,5\n15.06.2026 01:00-02:00;2\n15.06.2026 02:00-03:00;1,25',
  ],
  [
    'midnight without a time',
    'Aeg;kWh\n15.06.2026;0,5\n15.06.2026 0:59:59;2\n15.06.2026 2:00;1,25',
  ],
  ['a 12-hour clock', 'Time,kWh\n6/15/26 12:00 AM,0.5\n6/15/26 1:00 AM,2\n6/15/26 2:00 AM,1.25'],
  [
    'month names',
    'Aeg;kWh\n15. juuni 2026 00:00;0,5\n15 Jun 2026 01:00;2\n15 июня 2026 02:00;1,25',
  ],
  [
    'watt-hours',
    'Time;Consumption (Wh)\n15.06.2026 00:00;500\n15.06.2026 01:00;2 000\n15.06.2026 02:00;1250',
  ],
  [
    'a spaced unit label',
    'Time;Consumption (K Wh)\n15.06.2026 00:00;0,5\n15.06.2026 01:00;2 kWh\n15.06.2026 02:00;1,25',
  ],
  ['mixed line ends', 'Aeg;kWh\r\n15.06.2026 00:00;0,5\n15.06.2026 01:00;2\r15.06.2026 02:00;1,25'],
  [
    'a row of units',
    'Aeg;Tootmine;Tarbimine\n;kWh;kWh\n15.06.2026 00:00;9;0,5\n15.06.2026 01:00;9;2\n15.06.2026 02:00;9;1,25',
  ],
  [
    'a dated total above the header',
    '15.06.2026;3,75\nAeg;Tarbimine\n15.06.2026 00:00;0,5\n15.06.2026 01:00;2\n15.06.2026 02:00;1,25',
  ],
  [
    'whole lines in quotes',
    '"Aeg;Tarbimine"\n"15.06.2026 00:00;0,5"\n15.06.2026 01:00;2\n"15.06.2026 02:00;1,25"',
  ],
  [
    'a production column pair before the consumption pair',
    [
      'Andmete tüüp:;;Tootmine;;Tarbimine;',
      'Algus;Lõpp;Kogus (kWh);Börsihind (EUR / MWh);Kogus (kWh);Börsihind (EUR / MWh)',
      '15.06.2026 00:00;15.06.2026 01:00;9;80;0,5;80',
      '15.06.2026 01:00;15.06.2026 02:00;9;80;2;80',
      '15.06.2026 02:00;15.06.2026 03:00;9;80;1,25;80',
    ].join('\n'),
  ],
])('a file with %s reads like a clean one', (_name, text) => {
  expect(parseConsumptionCsv(text)).toMatchObject({
    series: buildSeries('2026-06-15T00:00+03:00', [0.5, 2, 1.25]),
    skippedRows: [],
  });
});
