import { Banner } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import type { UsageReport } from '@/lib/core/comparison/usage-report';

import { ConsumptionChart } from './ConsumptionChart';
import { SummaryCard } from '../cards/SummaryCard';

const LABELLED_HOURS = [0, 6, 12, 18];

export function UsageDetails({ report }: { report: UsageReport }) {
  const {
    t,
    formatDayRange,
    formatHourOfDay,
    formatKWh,
    formatMonth,
    formatPercent,
    formatShortMonth,
  } = useLocalizer();
  const { timing } = report;
  const monthPoints = report.months.map(({ month, kWh }) => ({
    kWh,
    label: formatMonth(month),
    axisLabel: formatShortMonth(month),
  }));
  const hourPoints = report.averageDay.map((kWh, hour) => ({
    kWh,
    label: formatHourOfDay(hour),
    axisLabel: LABELLED_HOURS.includes(hour) ? formatHourOfDay(hour) : undefined,
  }));

  return (
    <>
      <SummaryCard
        label={t('results.consumption')}
        figure={formatKWh(report.kWh, 0)}
        caption={formatDayRange(report.range)}
        details={[
          { label: t('usage.dayShare'), value: formatPercent(report.daySharePct) },
          { label: t('usage.nightShare'), value: formatPercent(report.nightSharePct) },
          { label: t('detail.perMonth'), value: formatKWh(report.kWhPerMonth, 0) },
          { label: t('results.coverage'), value: formatPercent(report.coveragePct) },
        ]}
      />
      {timing && (
        <Banner
          message={t(`usage.timing.${timing.direction}`, {
            percent: formatPercent(timing.differencePct),
          })}
        />
      )}
      <ConsumptionChart title={t('usage.byMonth')} points={monthPoints} />
      <ConsumptionChart title={t('usage.averageDay')} points={hourPoints} />
    </>
  );
}
