import { StyleSheet } from 'react-native';

import { Badge, Card, Footnote, IconDisc, ProgressBar, Stack, Text } from '@/components/design';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useLocalizer } from '@/hooks/use-localizer';
import type { RankedResult } from '@/lib/core/comparison/report';
import { formatOfferName } from '@/lib/i18n/offer-descriptions';
import type { ResultSource } from '@/types/navigation';

import { DifferenceText } from './DifferenceText';

interface ResultCardProps {
  result: RankedResult;
  source: ResultSource;
}

export function ResultCard({ result, source }: ResultCardProps) {
  const navigation = useAppNavigation();
  const localizer = useLocalizer();
  const isCompact = useIsCompact();
  const { t, formatCents, formatEur } = localizer;
  const { offer, isBest, isCurrent } = result;
  const tone = isBest ? 'success' : 'accent';

  return (
    <Card
      testID="result-card"
      onPress={() => navigation.navigate('ResultDetail', { offerId: offer.id, source })}
    >
      <Stack direction={isCompact ? 'column' : 'row'}>
        <Stack direction="row" isFlexible={!isCompact}>
          <IconDisc tone={tone}>
            <Text variant="headerTitle" tone={tone}>
              {result.rank}
            </Text>
          </IconDisc>
          <Stack gap="none" isFlexible>
            <Text variant="label">{formatOfferName(localizer, offer)}</Text>
            <Footnote>{offer.supplier}</Footnote>
          </Stack>
        </Stack>
        <Stack gap="none" style={!isCompact && styles.amounts}>
          <Text variant="amount" isFigure>
            {formatEur(result.totalEur)}
          </Text>
          <Footnote>
            {result.feesEur > 0
              ? t('results.plusFees', { amount: formatEur(result.feesEur) })
              : t('tariff.noMonthlyFee')}
          </Footnote>
        </Stack>
      </Stack>
      <ProgressBar fraction={result.costFraction} tone={tone} />
      <Stack direction="spread" gap="xs">
        <Footnote>{`${t('results.perMonth', { amount: formatEur(result.eurPerMonth) })} · ${formatCents(result.effectiveCents)}`}</Footnote>
        {isCurrent && <Badge label={t('results.yours')} />}
        {result.differenceEur !== null && <DifferenceText differenceEur={result.differenceEur} />}
        {isBest && <Badge tone="success" icon="check" label={t('results.best')} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ amounts: { alignItems: 'flex-end' } });
