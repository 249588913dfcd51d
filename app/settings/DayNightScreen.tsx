import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormScreen } from '@/components/ui/forms/FormScreen';
import { SwitchField } from '@/components/ui/forms/SwitchField';
import { TextField } from '@/components/ui/forms/TextField';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import { createDayNightSchema } from '@/lib/forms/settings-forms';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';

export function DayNightScreen() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { dayStart, dayEnd, dayWeekdaysOnly, holidaysAreNight } = useAppSelector(
    (state) => state.settings,
  );
  const form = useForm({
    resolver: zodResolver(createDayNightSchema(localizer)),
    defaultValues: {
      dayStart: String(dayStart),
      dayEnd: String(dayEnd),
      dayWeekdaysOnly,
      holidaysAreNight,
    },
  });
  return (
    <FormScreen title={t('dayNight.title')} form={form} createSaveThunk={updateSettings}>
      <TextField name="dayStart" label={t('dayNight.start')} keyboardType="number-pad" />
      <TextField
        name="dayEnd"
        label={t('dayNight.end')}
        hint={t('dayNight.hint')}
        keyboardType="number-pad"
      />
      <SwitchField
        name="dayWeekdaysOnly"
        title={t('dayNight.weekdaysOnly')}
        subtitle={t('dayNight.weekdaysOnlyHint')}
      />
      <SwitchField
        name="holidaysAreNight"
        title={t('dayNight.holidays')}
        subtitle={t('dayNight.holidaysHint')}
      />
    </FormScreen>
  );
}
