import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/design';
import { DateField } from '@/components/ui/forms/DateField';
import { FormScreen } from '@/components/ui/forms/FormScreen';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import { getDefaultCustomPeriod } from '@/lib/core/comparison/period';
import { createCustomPeriodSchema } from '@/lib/forms/custom-period-form';
import { requireDataRange } from '@/lib/store/selectors/import-selectors';
import { changePeriod } from '@/lib/store/thunks/comparison-thunks';

export function CustomPeriodScreen() {
  const localizer = useLocalizer();
  const { t, formatDayRange } = localizer;
  const dataRange = useAppSelector(requireDataRange);
  const period = useAppSelector((state) => state.comparison.period);
  const form = useForm({
    resolver: zodResolver(createCustomPeriodSchema(localizer, dataRange)),
    defaultValues: period.kind === 'custom' ? period : getDefaultCustomPeriod(dataRange),
  });

  return (
    <FormScreen title={t('customPeriod.title')} form={form} createSaveThunk={changePeriod}>
      <Banner message={t('customPeriod.hint', { dates: formatDayRange(dataRange) })} />
      <DateField name="firstDay" label={t('customPeriod.firstDay')} />
      <DateField name="lastDay" label={t('customPeriod.lastDay')} />
    </FormScreen>
  );
}
