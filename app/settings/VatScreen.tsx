import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormScreen } from '@/components/ui/forms/FormScreen';
import { TextField } from '@/components/ui/forms/TextField';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import { createVatSchema } from '@/lib/forms/settings-forms';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';

export function VatScreen() {
  const localizer = useLocalizer();
  const { t, formatInputNumber } = localizer;
  const vatPct = useAppSelector((state) => state.settings.vatPct);
  const form = useForm({
    resolver: zodResolver(createVatSchema(localizer)),
    defaultValues: { vatPct: formatInputNumber(vatPct) },
  });
  return (
    <FormScreen title={t('settings.vat')} form={form} createSaveThunk={updateSettings}>
      <TextField
        name="vatPct"
        label={t('settings.vatRate')}
        hint={t('settings.vatHint')}
        unit="%"
        keyboardType="decimal-pad"
      />
    </FormScreen>
  );
}
