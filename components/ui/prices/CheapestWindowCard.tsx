import { useState } from 'react';

import { Banner, ChoiceTiles, Text } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import {
  findCheapestWindow,
  WINDOW_HOUR_COUNTS,
  type CheapestWindow,
} from '@/lib/core/prices/cheapest-window';
import type { PriceSlot } from '@/lib/core/prices/day-prices';
import { getCalendarDay } from '@/lib/core/time/tallinn-calendar';
import type { Localizer } from '@/lib/i18n/localizer';
import { selectNow } from '@/lib/store/selectors/app-selectors';
import type { Instant } from '@/types/time';

import { TitledCard } from '../cards/TitledCard';

const DEFAULT_HOUR_COUNT = 2;

function describeWindow(
  { t, formatCents, formatTimeRange }: Localizer,
  window: CheapestWindow,
  now: Instant,
) {
  const day = t(
    getCalendarDay(window.from) === getCalendarDay(now) ? 'prices.today' : 'prices.tomorrow',
  );
  const sentences = [t('cheapest.average', { price: formatCents(window.averageCents) })];
  if (window.startsNow) sentences.push(t('cheapest.startNow'));
  else if (window.savingCents !== null) {
    sentences.push(t('cheapest.saving', { price: formatCents(window.savingCents) }));
  }
  return { title: `${day} ${formatTimeRange(window)}`, message: sentences.join(' ') };
}

export function CheapestWindowCard({ slots }: { slots: readonly PriceSlot[] }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const now = useAppSelector(selectNow);
  const [hourCount, setHourCount] = useState(DEFAULT_HOUR_COUNT);
  const window = findCheapestWindow(slots, hourCount, now);
  const choices = WINDOW_HOUR_COUNTS.map((count) => ({
    value: count,
    label: String(count),
    spokenLabel: t('units.hours', { count }),
  }));

  return (
    <TitledCard title={t('cheapest.title')}>
      <Text variant="explanation" tone="muted">
        {t('cheapest.question')}
      </Text>
      <ChoiceTiles
        isOnCard
        maxColumnCount={4}
        label={t('cheapest.question')}
        choices={choices}
        selected={hourCount}
        onSelect={setHourCount}
      />
      <Banner
        {...(window ? describeWindow(localizer, window, now) : { message: t('cheapest.none') })}
      />
    </TitledCard>
  );
}
