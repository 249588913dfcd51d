import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import type { DayPrices } from '@/lib/core/prices/day-prices';
import { containsInstant } from '@/lib/core/time/range';
import { selectNow } from '@/lib/store/selectors/app-selectors';

import { LEVEL_MARKERS } from './price-levels';
import { ChartLegend } from '../charts/ChartLegend';
import { ColumnChart } from '../charts/ColumnChart';

const LABELLED_TIMES = ['00:00', '06:00', '12:00', '18:00'];

export function DayPriceChart({ prices }: { prices: DayPrices }) {
  const { t, formatCents, formatDay, formatTime, formatTimeRange } = useLocalizer();
  const now = useAppSelector(selectNow);
  const nowIndex = prices.slots.findIndex((slot) => containsInstant(slot, now));
  const columns = prices.slots.map((slot) => {
    const marker = LEVEL_MARKERS[slot.level];
    const startTime = formatTime(slot.from);
    const levelLabels = slot.level === 'normal' ? [] : [t(`prices.level.${slot.level}`)];
    return {
      bars: [{ value: slot.cents, tone: marker?.tone ?? ('accent' as const) }],
      axisLabel: LABELLED_TIMES.includes(startTime) ? startTime : undefined,
      marker,
      getReadout: () => ({
        label: [formatTimeRange(slot), ...levelLabels].join(' · '),
        value: formatCents(slot.cents),
      }),
    };
  });
  const summary = t('prices.chartSummary', {
    date: formatDay(prices.day),
    min: formatCents(prices.minCents),
    average: formatCents(prices.averageCents),
    max: formatCents(prices.maxCents),
  });

  return (
    <>
      <ColumnChart
        // A new day, hour or resolution returns the readout to the present.
        key={[prices.day, columns.length, nowIndex].join()}
        columns={columns}
        unit={t('units.centsPerKWh')}
        summary={summary}
        nowIndex={nowIndex < 0 ? undefined : nowIndex}
      />
      <ChartLegend
        items={[
          { ...LEVEL_MARKERS.cheap, label: t('prices.level.cheap') },
          { ...LEVEL_MARKERS.expensive, label: t('prices.level.expensive') },
        ]}
      />
    </>
  );
}
