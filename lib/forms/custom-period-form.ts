import { validateCustomPeriod, type CustomPeriod } from '@/lib/core/comparison/period';
import type { Localizer } from '@/lib/i18n/localizer';
import type { TimeRange } from '@/types/time';

import { createFormSchema } from './form-schema';

export function createCustomPeriodSchema(localizer: Localizer, dataRange: TimeRange) {
  return createFormSchema<CustomPeriod, CustomPeriod>(localizer, ({ values, rejectField }) => {
    const error = validateCustomPeriod(values, dataRange);
    if (error) rejectField(error.field, localizer.t(`errors.${error.code}`));
    return values;
  });
}
