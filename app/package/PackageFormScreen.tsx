import { Row } from '@/components/design';
import { DateField } from '@/components/ui/forms/DateField';
import { FormScreen } from '@/components/ui/forms/FormScreen';
import { TariffFields } from '@/components/ui/forms/TariffFields';
import { TextField } from '@/components/ui/forms/TextField';
import { useLocalizer } from '@/hooks/use-localizer';
import { usePackageForm } from '@/hooks/use-package-form';
import type { ScreenProps } from '@/types/navigation';

export function PackageFormScreen({ navigation, route }: ScreenProps<'PackageForm'>) {
  const { t } = useLocalizer();
  const { form, createSaveThunk } = usePackageForm(route.params);
  const { isCurrent } = route.params;

  return (
    <FormScreen
      title={t(isCurrent ? 'tabs.package' : 'packageForm.alternativeTitle')}
      form={form}
      createSaveThunk={createSaveThunk}
    >
      <Row
        icon="catalogue"
        title={t('packageForm.pick')}
        onPress={() => navigation.navigate('Catalogue', { purpose: 'prefill-form' })}
      />
      <TextField name="supplier" label={t('packageForm.supplier')} autoCapitalize="words" />
      <TariffFields />
      {isCurrent && (
        <>
          <DateField
            isOptional
            name="contractEnd"
            label={t('packageForm.contractEnd')}
            hint={t('packageForm.contractEndHint')}
          />
          <TextField
            name="exitFeeEur"
            label={t('packageForm.exitFee')}
            hint={t('packageForm.exitFeeHint')}
            unit="€"
            keyboardType="decimal-pad"
          />
        </>
      )}
      <TextField name="name" label={t('packageForm.name')} />
    </FormScreen>
  );
}
