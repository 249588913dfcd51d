import { hasValidDayHours, SETTING_LIMITS } from '@/lib/core/settings';
import type { Localizer } from '@/lib/i18n/localizer';

import { createFormSchema, type FormReader } from './form-schema';

interface DayNightValues {
  dayStart: string;
  dayEnd: string;
  dayWeekdaysOnly: boolean;
  holidaysAreNight: boolean;
}

/** `7`, `07`, `7:00` or `7.00`. */
const WHOLE_HOUR_PATTERN = /^(\d\d?)([:.,]00)?$/;

export function createVatSchema(localizer: Localizer) {
  return createFormSchema(localizer, ({ readNumber }: FormReader<{ vatPct: string }>) => ({
    vatPct: readNumber('vatPct', SETTING_LIMITS.vatPct),
  }));
}

export function createAlertThresholdSchema(localizer: Localizer) {
  return createFormSchema(
    localizer,
    ({ readNumber }: FormReader<{ alertThresholdPct: string; alertMinDiffCents: string }>) => ({
      alertThresholdPct: readNumber('alertThresholdPct', SETTING_LIMITS.alertThresholdPct),
      alertMinDiffCents: readNumber('alertMinDiffCents', SETTING_LIMITS.alertMinDiffCents),
    }),
  );
}

export function createDayNightSchema(localizer: Localizer) {
  const { t } = localizer;
  return createFormSchema(localizer, ({ values, rejectField }: FormReader<DayNightValues>) => {
    const readHour = (name: 'dayStart' | 'dayEnd') => {
      const { min, max } = SETTING_LIMITS[name];
      const hour = Number(WHOLE_HOUR_PATTERN.exec(values[name].trim())?.[1]);
      if (hour >= min && hour <= max) return hour;
      rejectField(name, t('validation.wholeHour', { min, max }));
      return NaN;
    };
    const hours = { dayStart: readHour('dayStart'), dayEnd: readHour('dayEnd') };
    if (Object.values(hours).every(Number.isFinite) && !hasValidDayHours(hours)) {
      rejectField('dayEnd', t('validation.dayOrder'));
    }
    return { ...values, ...hours };
  });
}
