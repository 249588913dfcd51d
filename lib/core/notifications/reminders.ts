import type { PermissionStatus, Reminder } from '@/types/notifications';
import type { Package } from '@/types/package';
import type { CalendarDay, Instant } from '@/types/time';

import { addDays, countDaysBetween } from '../time/calendar-day';
import { getInstantAt } from '../time/tallinn-calendar';

const REMINDER_OFFSET_DAYS = [30, 7] as const;
const REMINDER_HOUR = 9;
/** Elering requires a new supplier's contract to be signed this long before it starts. */
const SIGNING_NOTICE_DAYS = 14;

interface ContractStatus {
  phase: 'can-switch' | 'signing-closed' | 'ended';
  daysLeft: number;
  lastSigningDay: CalendarDay;
}

/** The id depends only on the offset, so scheduling again replaces a reminder and never doubles it. */
function getReminderNotificationId(offsetDays: Reminder['offsetDays']): string {
  return `contract-reminder-${offsetDays}`;
}

export function getLastSigningDay(contractEnd: CalendarDay): CalendarDay {
  return addDays(contractEnd, -SIGNING_NOTICE_DAYS);
}

export function getContractStatus(contractEnd: CalendarDay, today: CalendarDay): ContractStatus {
  const lastSigningDay = getLastSigningDay(contractEnd);
  const daysLeft = countDaysBetween(today, contractEnd);
  if (daysLeft < 0) return { phase: 'ended', daysLeft: 0, lastSigningDay };
  return {
    phase: today > lastSigningDay ? 'signing-closed' : 'can-switch',
    daysLeft,
    lastSigningDay,
  };
}

export function planReminders(
  current: Package | null,
  permission: PermissionStatus,
  now: Instant,
): Reminder[] {
  if (!current?.contractEnd) return [];
  const { id: packageId, contractEnd } = current;
  const upcomingStatus = permission === 'granted' ? 'scheduled' : 'not-deliverable';
  return REMINDER_OFFSET_DAYS.map((offsetDays) => {
    const fireAt = getInstantAt(addDays(contractEnd, -offsetDays), REMINDER_HOUR);
    const notificationId = getReminderNotificationId(offsetDays);
    return {
      packageId,
      offsetDays,
      notificationId,
      fireAt,
      status: fireAt > now ? upcomingStatus : 'past',
    };
  });
}

/** An unchanged reminder that has just fallen due is not obsolete: Android may deliver it late. */
export function listObsoleteReminderIds(
  previous: readonly Reminder[],
  planned: readonly Reminder[],
): string[] {
  return REMINDER_OFFSET_DAYS.map(getReminderNotificationId).filter((id) => {
    const before = previous.find(({ notificationId }) => notificationId === id);
    const after = planned.find(({ notificationId }) => notificationId === id);
    return !after || after.fireAt !== before?.fireAt || after.status === 'not-deliverable';
  });
}
