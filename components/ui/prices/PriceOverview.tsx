import { Banner, Card, ChoiceTiles, Footnote, Row } from '@/components/design';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import {
  PRICE_RESOLUTIONS,
  type DayPrices,
  type PriceResolution,
} from '@/lib/core/prices/day-prices';
import { containsInstant } from '@/lib/core/time/range';
import { selectNow } from '@/lib/store/selectors/app-selectors';
import { selectCurrentPackage } from '@/lib/store/selectors/package-selectors';

import { CheapestWindowCard } from './CheapestWindowCard';
import { DayPriceChart } from './DayPriceChart';
import { PriceHero } from './PriceHero';
import { PriceStrip } from './PriceStrip';
import { TitledCard } from '../cards/TitledCard';
import { DeferredContent } from '../layout/DeferredContent';

interface PriceOverviewProps {
  today: DayPrices;
  tomorrow: DayPrices | null;
  resolution: PriceResolution;
  onChangeResolution(resolution: PriceResolution): void;
}

export function PriceOverview({
  today,
  tomorrow,
  resolution,
  onChangeResolution,
}: PriceOverviewProps) {
  const navigation = useAppNavigation();
  const { t, formatDay } = useLocalizer();
  const now = useAppSelector(selectNow);
  const current = useAppSelector(selectCurrentPackage);
  const currentSlot = today.slots.find((slot) => containsInstant(slot, now));
  const choices = PRICE_RESOLUTIONS.map((value) => ({
    value,
    label: t(`prices.resolution.${value}`),
  }));

  return (
    <>
      {currentSlot && <PriceHero slot={currentSlot} />}
      <Card>
        <PriceStrip prices={today} />
      </Card>
      {current && current.tariff.type !== 'spot' && <Banner message={t('prices.notYourPrice')} />}
      <TitledCard title={t('prices.today')} caption={formatDay(today.day)}>
        <DayPriceChart prices={today} />
        {!today.isComplete && <Footnote>{t('prices.partialDay')}</Footnote>}
      </TitledCard>
      <ChoiceTiles
        label={t('prices.resolutionLabel')}

        choices={choices}
        selected={resolution}
        onSelect={onChangeResolution}
      />
      <DeferredContent>
        {tomorrow ? (
          <TitledCard title={t('prices.tomorrow')} caption={formatDay(tomorrow.day)}>
            <PriceStrip prices={tomorrow} />
            <DayPriceChart prices={tomorrow} />
          </TitledCard>
        ) : (
          <Row
            icon="calendar"
            tone="muted"
            title={t('prices.tomorrowUnpublished')}
            subtitle={t('prices.tomorrowHint')}
          />
        )}
        <CheapestWindowCard slots={[...today.slots, ...(tomorrow?.slots ?? [])]} />
        <Row
          icon="list"
          title={t('prices.list')}
          onPress={() => navigation.navigate('PriceList', { resolution })}
        />
        <Footnote>{t('prices.footnote')}</Footnote>
      </DeferredContent>
    </>
  );
}
