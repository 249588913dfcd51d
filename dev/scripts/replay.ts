import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { analyzePeriod, getRequiredPriceRange } from '@/lib/core/comparison/analysis';
import { getPeriodRange } from '@/lib/core/comparison/period';
import { buildReport } from '@/lib/core/comparison/report';
import { readConsumptionFile } from '@/lib/core/csv/read-consumption';
import { AppError } from '@/lib/core/errors';
import { parseDecimal } from '@/lib/core/numbers';
import { toHourlyPrices } from '@/lib/core/prices/hourly-prices';
import { DEFAULT_SETTINGS } from '@/lib/core/settings';
import { combineSeries, sliceSeries, summarizeSeries } from '@/lib/core/time/hourly-series';
import { parseCatalogue } from '@/lib/services/remote/catalogue-parser';
import { toSpotPrice } from '@/lib/services/remote/elering-prices';
import type { ParsedConsumption } from '@/types/consumption';
import type { HourlySeries, TimeRange } from '@/types/time';
import { parse as parseCsv } from 'papaparse';

const USAGE = 'Usage: npm run -s replay -- FILE [--prices CSV --catalogue JSON --months N]';

interface ComparisonOptions {
  pricesPath: string;
  cataloguePath: string;
  months: number;
}

function parseArguments(): { filePath: string; comparison: ComparisonOptions | null } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      prices: { type: 'string' },
      catalogue: { type: 'string' },
      months: { type: 'string', default: '12' },
    },
  });
  const [filePath] = positionals;
  if (!filePath) throw new Error('FILE is required');
  if (!values.prices) return { filePath, comparison: null };
  if (!values.catalogue) throw new Error('--prices requires --catalogue');
  if (!/^[1-9]\d{0,2}$/.test(values.months)) {
    throw new Error(`--months must be 1 to 999, got "${values.months}"`);
  }
  return {
    filePath,
    comparison: {
      pricesPath: values.prices,
      cataloguePath: values.catalogue,
      months: Number(values.months),
    },
  };
}

function formatRange({ from, to }: TimeRange) {
  return { from: new Date(from).toISOString(), to: new Date(to).toISOString() };
}

function describeImport({ series, rowCount, skippedRows }: ParsedConsumption) {
  const { knownHourCount, sum, coveragePct } = summarizeSeries(series);
  return {
    rows: rowCount,
    skipped: skippedRows.length,
    hours: knownHourCount,
    kWh: sum,
    ...formatRange(series),
    coveragePct,
  };
}

async function readPrices(path: string) {
  const { data: rows } = parseCsv<[string, string]>(await readFile(path, 'utf8'), {
    skipEmptyLines: true,
  });
  return rows
    .slice(1)
    .map(([unixSeconds, price]) => toSpotPrice(Number(unixSeconds), parseDecimal(price)));
}

async function describeComparison(
  series: HourlySeries,
  { pricesPath, cataloguePath, months }: ComparisonOptions,
) {
  const { entries } = parseCatalogue(JSON.parse(await readFile(cataloguePath, 'utf8')));
  const range = getPeriodRange({ kind: 'recent', months }, series);
  const consumption = combineSeries(range, [sliceSeries(series, range)]);
  const prices = toHourlyPrices(await readPrices(pricesPath), getRequiredPriceRange(range));
  const analysis = analyzePeriod(consumption, prices, DEFAULT_SETTINGS);
  const report = buildReport({
    analysis,
    current: null,
    alternatives: entries,
    catalogueOffers: entries,
    vatPct: DEFAULT_SETTINGS.vatPct,
  });

  return {
    comparison: {
      ...formatRange(range),
      kWh: analysis.usage.kWh,
      coveragePct: analysis.usage.coveragePct,
      results: (report?.results ?? []).map(
        ({ offer, totalEur, feesEur, atYearPricesEur, monthly }) => ({
          packageId: offer.id,
          totalEur,
          feesEur,
          atYearPricesEur,
          monthly: monthly.map(({ month, eur }) => ({ month, eur })),
        }),
      ),
    },
    verdict: report && {
      bestPackageId: report.verdict.best.offer.id,
      breakEvenCents: report.breakEvenCents,
    },
  };
}

async function replayFile() {
  const { filePath, comparison } = parseArguments();
  const { size } = await stat(filePath);
  const parsed = await readConsumptionFile({
    sizeBytes: size,
    readBytes: () => readFile(filePath),
  });
  return {
    import: describeImport(parsed),
    ...(comparison && (await describeComparison(parsed.series, comparison))),
  };
}

replayFile().then(
  (output) => console.log(JSON.stringify(output)),
  (error: unknown) => {
    if (error instanceof AppError) console.log(JSON.stringify({ error: error.code }));
    else console.error(`${String(error)}\n${USAGE}`);
    process.exitCode = error instanceof AppError ? 1 : 2;
  },
);
