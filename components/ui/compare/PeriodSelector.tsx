import { Banner, ChoiceTiles, Footnote } from '@/components/design';
import { useGatedAction } from '@/hooks/use-gated-action';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import type { RunTask } from '@/hooks/use-task';
import { getPeriodRange, RECENT_PERIOD_MONTHS } from '@/lib/core/comparison/period';
import { isConsumptionOutdated } from '@/lib/core/imports';
import { getLastDay } from '@/lib/core/time/tallinn-calendar';
import { selectNow } from '@/lib/store/selectors/app-selectors';
import type { GatedAction } from '@/types/navigation';
import type { TimeRange } from '@/types/time';

import { ProBadge } from '../ProBadge';

type PeriodChoice = number | 'custom';

const PERIOD_CHOICES: PeriodChoice[] = [...RECENT_PERIOD_MONTHS, 'custom'];

function toAction(choice: PeriodChoice): GatedAction {
  return choice === 'custom'
    ? { feature: 'custom-period' }
    : { feature: 'period', period: { kind: 'recent', months: choice } };
}

export function PeriodSelector({ dataRange, runTask }: { dataRange: TimeRange; runTask: RunTask }) {
  const { t, formatDay, formatDayRange } = useLocalizer();
  const { isLocked, requestAction } = useGatedAction();
  const period = useAppSelector((state) => state.comparison.period);
  const now = useAppSelector(selectNow);
  const choices = PERIOD_CHOICES.map((value) => ({
    value,
    label: value === 'custom' ? t('compare.custom') : t('units.months', { count: value }),
    badge: isLocked(toAction(value)) && <ProBadge />,
  }));

  return (
    <>
      <ChoiceTiles
        label={t('compare.period')}
        choices={choices}

        selected={period.kind === 'custom' ? 'custom' : period.months}
        onSelect={(choice) => runTask(() => requestAction(toAction(choice)))}
      />
      <Footnote>
        {t('compare.periodDates', { dates: formatDayRange(getPeriodRange(period, dataRange)) })}
      </Footnote>
      {isConsumptionOutdated(dataRange, now) && (
        <Banner message={t('compare.outdatedData', { date: formatDay(getLastDay(dataRange)) })} />
      )}
    </>
  );
}
