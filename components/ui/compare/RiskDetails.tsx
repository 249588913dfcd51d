import { Footnote } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import type { RiskReport } from '@/lib/core/comparison/risk';
import { formatOfferTitle } from '@/lib/i18n/offer-descriptions';

import { SummaryCard } from '../cards/SummaryCard';
import { TitledCard } from '../cards/TitledCard';
import type { ChartColumn } from '../charts/chart-model';
import { ChartLegend } from '../charts/ChartLegend';
import { ColumnChart } from '../charts/ColumnChart';

export function RiskDetails({ report }: { report: RiskReport }) {
  const localizer = useLocalizer();
  const { t, formatDayRange, formatEur } = localizer;
  const { years, worstYear, fixed, missingYears } = report;
  const columns = years.map(({ year, spotEur }): ChartColumn => ({
    bars: [{ value: spotEur, tone: 'accent' }],
    axisLabel: String(year),
    getReadout: () => ({ label: t('risk.atPricesOf', { year }), value: formatEur(spotEur) }),
  }));
  const summary = t('risk.chartSummary', {
    years: years.map(({ year, spotEur }) => `${year}: ${formatEur(spotEur)}`).join(', '),
    amount: formatEur(fixed.totalWithFeesEur),
  });

  return (
    <>
      <SummaryCard
        label={t('risk.worstYear')}
        sentence={t('risk.sentence', {
          year: worstYear.year,
          amount: formatEur(worstYear.spotEur),
        })}
        caption={t('risk.caption', { dates: formatDayRange(report.range) })}
        details={[
          { label: t('risk.bestFixed'), value: formatEur(worstYear.fixedEur) },
          { label: t('risk.spotWins'), value: `${report.spotWinCount} / ${years.length}` },
        ]}
      />
      <TitledCard title={t('risk.chartTitle')}>
        <ColumnChart
          columns={columns}
          unit="€"
          summary={summary}
          initialIndex={years.indexOf(worstYear)}
          referenceValue={fixed.totalWithFeesEur}
        />
        <ChartLegend
          items={[
            { tone: 'accent', label: formatOfferTitle(localizer, report.spotOffer) },
            { label: formatOfferTitle(localizer, fixed.offer) },
          ]}
        />
      </TitledCard>
      {missingYears.length > 0 && (
        <Footnote>{t('risk.missingYears', { years: missingYears.join(', ') })}</Footnote>
      )}
      <Footnote>{t('risk.footnote')}</Footnote>
    </>
  );
}
