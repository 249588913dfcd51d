import { Banner, Row } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import type { RankedResult } from '@/lib/core/comparison/report';
import { findMostExpensiveMonth } from '@/lib/core/pricing/backtest';
import type { TimeRange } from '@/types/time';

import { SummaryCard } from '../cards/SummaryCard';
import { LinkButton } from '../LinkButton';
import { MonthTable } from './MonthTable';
import { PackageCard } from '../package/PackageCard';

export function ResultDetails({ result, range }: { result: RankedResult; range: TimeRange }) {
  const { t, formatCents, formatDayRange, formatEur, formatMonth } = useLocalizer();
  const { offer, payback } = result;
  const mostExpensive = findMostExpensiveMonth(result);

  return (
    <>
      <PackageCard offer={offer} />
      <SummaryCard
        label={t('results.energy')}
        figure={formatEur(result.totalEur)}
        caption={formatDayRange(range)}
        details={[
          { label: t('detail.perMonth'), value: formatEur(result.eurPerMonth) },
          { label: t('detail.effectivePrice'), value: formatCents(result.effectiveCents) },
          { label: t('results.fees'), value: formatEur(result.feesEur) },
          { label: t('detail.withFees'), value: formatEur(result.totalWithFeesEur) },
        ]}
      />
      {payback && (
        <Banner
          message={
            payback.months === null
              ? t('detail.noPayback', { amount: formatEur(payback.exitFeeEur) })
              : t('detail.payback', {
                  amount: formatEur(payback.exitFeeEur),
                  count: payback.months,
                })
          }
        />
      )}
      {mostExpensive && (
        <Row
          icon="risk"
          title={t('detail.mostExpensiveMonth')}
          subtitle={`${formatMonth(mostExpensive.month)} · ${formatEur(mostExpensive.eur)}`}
        />
      )}
      <Row
        icon="calendar"
        title={t('detail.contractLength')}
        subtitle={
          offer.contractMonths === null
            ? t('market.length.unstated')
            : t('units.months', { count: offer.contractMonths })
        }
      />
      <MonthTable months={result.monthly} />
      {offer.url !== null && <LinkButton label={t('detail.openSupplier')} url={offer.url} />}
    </>
  );
}
