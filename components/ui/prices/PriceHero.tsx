import { StyleSheet } from 'react-native';

import { GradientCard, Icon, Stack, Text } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import type { PriceSlot } from '@/lib/core/prices/day-prices';
import { isKnown } from '@/lib/core/time/hourly-series';
import { selectVatPct } from '@/lib/store/selectors/app-selectors';
import { selectCurrentPackage } from '@/lib/store/selectors/package-selectors';

import { LEVEL_MARKERS } from './price-levels';

export function PriceHero({ slot }: { slot: PriceSlot }) {
  const { t, formatNumber, formatPercent, formatTimeRange } = useLocalizer();
  const vatPct = useAppSelector(selectVatPct);
  const hasMargin = useAppSelector(selectCurrentPackage)?.tariff.type === 'spot';

  return (
    <GradientCard type="spot" role="region" aria-label={t('prices.priceNow')} style={styles.hero}>
      <Text variant="label" tone="onFill" isCentered>
        {t('prices.now')} · {formatTimeRange(slot)}
      </Text>
      <Stack accessible gap="xs" isCentered>
        <Text variant="heroFigure" tone="onFill" isCentered isFigure>
          {isKnown(slot.cents) ? formatNumber(slot.cents, 2) : t('common.notAvailable')}
        </Text>
        {isKnown(slot.cents) && <Text tone="onFill">{t('units.centsPerKWh')}</Text>}
        {slot.level !== 'normal' && (
          <Stack direction="row" gap="xs">
            <Icon name={LEVEL_MARKERS[slot.level].icon} size={18} tone="onFill" />
            <Text variant="label" tone="onFill">
              {t(`prices.levelToday.${slot.level}`)}
            </Text>
          </Stack>
        )}
      </Stack>
      <Text variant="caption" tone="onFill" isCentered>
        {t(hasMargin ? 'prices.includesMargin' : 'prices.includesVat', {
          vat: formatPercent(vatPct),
        })}
      </Text>
    </GradientCard>
  );
}

const styles = StyleSheet.create({ hero: { minHeight: 230, justifyContent: 'space-between' } });
