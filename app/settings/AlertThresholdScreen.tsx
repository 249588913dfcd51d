import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/design';
import { FormScreen } from '@/components/ui/forms/FormScreen';
import { TextField } from '@/components/ui/forms/TextField';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import { createAlertThresholdSchema } from '@/lib/forms/settings-forms';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';

export function AlertThresholdScreen() {
  const localizer = useLocalizer();
  const { t, formatInputNumber } = localizer;
  const settings = useAppSelector((state) => state.settings);
  const form = useForm({
    resolver: zodResolver(createAlertThresholdSchema(localizer)),
    defaultValues: {
      alertThresholdPct: formatInputNumber(settings.alertThresholdPct),
      alertMinDiffCents: formatInputNumber(settings.alertMinDiffCents),
    },
  });
  return (
    <FormScreen title={t('threshold.title')} form={form} createSaveThunk={updateSettings}>
      <Banner message={t('threshold.hint')} />
      <TextField
        name="alertThresholdPct"
        label={t('threshold.percent')}
        unit="%"
        keyboardType="decimal-pad"
      />
      <TextField
        name="alertMinDiffCents"
        label={t('threshold.cents')}
        unit={t('units.centsPerKWh')}
        keyboardType="decimal-pad"
      />
    </FormScreen>
  );
}
