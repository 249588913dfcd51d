import { FigureGrid } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import type { DayPrices } from '@/lib/core/prices/day-prices';

export function PriceStrip({ prices }: { prices: DayPrices }) {
  const { t, formatNumber } = useLocalizer();
  const figures = [
    { label: t('prices.min'), value: formatNumber(prices.minCents, 2) },
    { label: t('prices.average'), value: formatNumber(prices.averageCents, 2) },
    { label: t('prices.max'), value: formatNumber(prices.maxCents, 2) },
  ];
  return <FigureGrid figures={figures} columnCount={3} />;
}
