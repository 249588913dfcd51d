import { StyleSheet } from 'react-native';

import { GradientCard, Icon, Stack, Text } from '@/components/design';
import { SPACING } from '@/constants/design';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import { describeTariff, describeTerms, formatOfferName } from '@/lib/i18n/offer-descriptions';
import { selectVatPct } from '@/lib/store/selectors/app-selectors';
import type { Offer } from '@/types/package';

export function PackageCard({ offer }: { offer: Offer }) {
  const localizer = useLocalizer();
  const isCompact = useIsCompact();
  const vatPct = useAppSelector(selectVatPct);
  const { tariff } = offer;
  return (
    <GradientCard type={tariff.type} style={styles.card}>
      <Stack direction="row">
        <Stack gap="none" isFlexible>
          <Text variant="cardTitle" tone="onFill">
            {formatOfferName(localizer, offer)}
          </Text>
          <Text variant="explanation" tone="onFill">
            {offer.supplier}
          </Text>
        </Stack>
        {!isCompact && <Icon name={tariff.type} size={28} tone="onFill" />}
      </Stack>
      <Stack gap="xs">
        <Text
          variant={tariff.type === 'fixed' && !isCompact ? 'summaryFigure' : 'section'}
          tone="onFill"
        >
          {describeTariff(localizer, tariff, vatPct)}
        </Text>
        <Text variant="caption" tone="onFill">
          {`${localizer.t('tariff.withVat')}\n${describeTerms(localizer, offer, vatPct)}`}
        </Text>
      </Stack>
    </GradientCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xxxl } });
