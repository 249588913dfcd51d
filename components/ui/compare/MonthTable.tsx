import { Divider, Footnote, Stack, Text } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import type { MonthCost } from '@/lib/core/pricing/backtest';

import { TitledCard } from '../cards/TitledCard';

export function MonthTable({ months }: { months: readonly MonthCost[] }) {
  const { t, formatCents, formatEur, formatKWh, formatMonth } = useLocalizer();
  return (
    <TitledCard title={t('detail.monthByMonth')}>
      <Footnote>{t('detail.billHint')}</Footnote>
      {months.map(({ month, kWh, eur, effectiveCents, isPartial }) => (
        <Stack key={month} accessible>
          <Divider />
          <Stack gap="none">
            <Stack direction="spread" gap="xs">
              <Text>{formatMonth(month)}</Text>
              <Text variant="label" isFigure>
                {formatEur(eur)}
              </Text>
            </Stack>
            <Footnote>
              {[
                formatKWh(kWh),
                formatCents(effectiveCents),
                ...(isPartial ? [t('detail.partialMonth')] : []),
              ].join(' · ')}
            </Footnote>
          </Stack>
        </Stack>
      ))}
    </TitledCard>
  );
}
