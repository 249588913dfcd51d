import { Banner, Card, FigureGrid, Row, SectionTitle } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import { getContractStatus } from '@/lib/core/notifications/reminders';
import { selectToday } from '@/lib/store/selectors/app-selectors';
import type { CalendarDay } from '@/types/time';

const REMINDER_STYLES = {
  scheduled: { icon: 'bell', tone: 'accent' },
  'not-deliverable': { icon: 'bellOff', tone: 'warning' },
  past: { icon: 'bell', tone: 'muted' },
} as const;

export function ContractSection({ contractEnd }: { contractEnd: CalendarDay }) {
  const { t, formatDateTime, formatDay } = useLocalizer();
  const reminders = useAppSelector((state) => state.notifications.reminders);
  const today = useAppSelector(selectToday);
  const { phase, daysLeft, lastSigningDay } = getContractStatus(contractEnd, today);
  const figures = [
    { label: t('contract.left'), value: t('units.days', { count: daysLeft }) },
    { label: t('contract.endDate'), value: formatDay(contractEnd) },
  ];

  return (
    <>
      <SectionTitle>{t('contract.title')}</SectionTitle>
      <Card>
        <FigureGrid figures={figures} columnCount={2} />
      </Card>
      <Banner
        tone={phase === 'can-switch' ? 'accent' : 'warning'}
        message={t(`contract.phase.${phase}`, { date: formatDay(lastSigningDay) })}
      />
      {reminders.map(({ offsetDays, fireAt, status }) => (
        <Row
          key={offsetDays}
          {...REMINDER_STYLES[status]}
          title={t('contract.reminder', { days: t('units.days', { count: offsetDays }) })}
          subtitle={`${t(`contract.reminderStatus.${status}`)} · ${formatDateTime(fireAt)}`}
        />
      ))}
    </>
  );
}
