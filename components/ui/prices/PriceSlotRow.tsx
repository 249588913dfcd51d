import { View } from 'react-native';

import { Badge, Divider, Icon, Stack, Text } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import type { PriceSlot } from '@/lib/core/prices/day-prices';

import { LEVEL_MARKERS } from './price-levels';

export function PriceSlotRow({ slot, isNow }: { slot: PriceSlot; isNow: boolean }) {
  const { t, formatCents, formatTimeRange } = useLocalizer();
  return (
    <Stack accessible>
      <Divider />
      <Stack direction="spread" gap="xs">
        <Text variant={isNow ? 'label' : 'explanation'} isFigure>
          {formatTimeRange(slot)}
        </Text>
        {isNow && <Badge label={t('prices.now')} />}
        <Stack direction="row" gap="xs">
          {slot.level !== 'normal' && (
            <View role="img" aria-label={t(`prices.level.${slot.level}`)}>
              <Icon
                name={LEVEL_MARKERS[slot.level].icon}
                tone={LEVEL_MARKERS[slot.level].tone}
                size={18}
              />
            </View>
          )}
          <Text variant="label" tone={LEVEL_MARKERS[slot.level]?.tone} isFigure>
            {formatCents(slot.cents)}
          </Text>
        </Stack>
      </Stack>
    </Stack>
  );
}
