import { getLastSigningDay } from '@/lib/core/notifications/reminders';
import { addDays } from '@/lib/core/time/calendar-day';
import { getCalendarDay } from '@/lib/core/time/tallinn-calendar';
import type { AlertComparison, Reminder } from '@/types/notifications';

import type { Localizer } from './localizer';

export function buildReminderMessage(
  { t, formatDay }: Localizer,
  { offsetDays, fireAt }: Reminder,
) {
  const contractEnd = addDays(getCalendarDay(fireAt), offsetDays);
  return {
    title: t('notifications.reminderTitle', { count: offsetDays }),
    body:
      offsetDays === 30
        ? t('notifications.switchReminderBody', { date: formatDay(getLastSigningDay(contractEnd)) })
        : t('notifications.renewReminderBody', { date: formatDay(contractEnd) }),
  };
}

export function buildAlertMessage(
  { t, formatCents, formatEur }: Localizer,
  comparison: AlertComparison,
) {
  return {
    title: t('notifications.alertTitle'),
    body: t('notifications.alertBody', {
      userPrice: formatCents(comparison.userCents),
      marketPrice: formatCents(comparison.marketCents),
      amount: formatEur(comparison.monthlyDifferenceEur),
    }),
  };
}
