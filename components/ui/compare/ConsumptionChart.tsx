import { useLocalizer } from '@/hooks/use-localizer';
import { findMaxBy } from '@/lib/core/numbers';
import { isKnown } from '@/lib/core/time/hourly-series';

import { TitledCard } from '../cards/TitledCard';
import type { ChartColumn } from '../charts/chart-model';
import { ColumnChart } from '../charts/ColumnChart';

interface ConsumptionChartProps {
  title: string;
  points: readonly { kWh: number; label: string; axisLabel: string | undefined }[];
}

export function ConsumptionChart({ title, points }: ConsumptionChartProps) {
  const { t, formatKWh } = useLocalizer();
  const peak = findMaxBy(
    points.filter(({ kWh }) => isKnown(kWh)),
    ({ kWh }) => kWh,
  );
  if (!peak) return null;
  const columns = points.map(({ kWh, label, axisLabel }): ChartColumn => ({
    bars: [{ value: kWh, tone: 'accent' }],
    axisLabel,
    getReadout: () => ({
      label,
      value: isKnown(kWh) ? formatKWh(kWh, 2) : t('common.notAvailable'),
    }),
  }));
  const summary = t('usage.chartSummary', {
    title,
    label: peak.label,
    value: formatKWh(peak.kWh, 2),
  });

  return (
    <TitledCard title={title}>
      <ColumnChart
        columns={columns}
        unit={t('units.kWh')}
        summary={summary}
        initialIndex={points.indexOf(peak)}
      />
    </TitledCard>
  );
}
