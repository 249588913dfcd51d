import { useLocalizer } from '@/hooks/use-localizer';
import type { RankedResult } from '@/lib/core/comparison/report';
import { formatOfferTitle } from '@/lib/i18n/offer-descriptions';

import { TitledCard } from '../cards/TitledCard';
import { ChartLegend } from '../charts/ChartLegend';
import { ColumnChart } from '../charts/ColumnChart';

function getTone(result: RankedResult) {
  return result.isCurrent ? 'muted' : 'accent';
}

/** Charts one result, or the current package's next to one alternative's. */
export function MonthlyCostChart({ results }: { results: readonly RankedResult[] }) {
  const localizer = useLocalizer();
  const { t, formatEur, formatMonth, formatShortMonth } = localizer;
  const columns = (results[0]?.monthly ?? []).map(({ month }, index) => {
    const bars = results.map(
      (result) => ({ value: result.monthly[index]?.eur ?? NaN, tone: getTone(result) }) as const,
    );
    return {
      bars,
      axisLabel: formatShortMonth(month),
      getReadout: () => ({
        label: formatMonth(month),
        value: bars.map(({ value }) => formatEur(value)).join(' → '),
      }),
    };
  });
  const totals = results.map(
    (result) => `${formatOfferTitle(localizer, result.offer)} ${formatEur(result.totalEur)}`,
  );

  return (
    <TitledCard title={t('results.monthly')}>
      <ColumnChart
        columns={columns}
        unit="€"
        summary={t('results.chartSummary', { totals: totals.join(', ') })}
        initialIndex={columns.length - 1}
      />
      <ChartLegend
        items={results.map((result) => ({
          label: formatOfferTitle(localizer, result.offer),
          tone: getTone(result),
        }))}
      />
    </TitledCard>
  );
}
