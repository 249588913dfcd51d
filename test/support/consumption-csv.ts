import { HOUR_MS } from '@/lib/core/time/range';
import type { HourlySeries, Instant } from '@/types/time';

// Intl rather than the app's calendar, so that tests do not share a fault with the code under test.
const TALLINN_CLOCK = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Tallinn',
  dateStyle: 'short',
  timeStyle: 'short',
});

export function getTallinnParts(instant: Instant) {
  const [year = '', month = '', day = '', hour = '', minute = ''] =
    TALLINN_CLOCK.format(instant).split(/\D/);
  return { year, month, day, hour, minute };
}

/** Writes `series` as Elering's portal does. A missing hour gets an empty value. */
export function toEleringCsv(series: HourlySeries, meterEic = '38ZEE-00000001-A'): string {
  const rows = series.values.map((kWh, index) => {
    const { year, month, day, hour, minute } = getTallinnParts(series.from + index * HOUR_MS);
    return `${day}.${month}.${year} ${hour}:${minute};${Number.isNaN(kWh) ? '' : String(kWh).replace('.', ',')}`;
  });
  const preamble = [
    `\uFEFFMõõtepunkti kood;${meterEic}`,
    'Mõõtepunkti aadress;Proovi tee 7, Tartu',
    ';',
    ';',
  ];
  return [...preamble, 'Periood;Tarbitud energia (võrgust) / kWh', ...rows].join('\r\n');
}
