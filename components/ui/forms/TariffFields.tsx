import { useController } from 'react-hook-form';
import { Platform } from 'react-native';

import { ChoiceTiles } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { TARIFF_TYPES } from '@/lib/core/pricing/tariff';
import { TARIFF_FIELDS, type PackageFormValues } from '@/lib/forms/package-form';

import { FieldFrame } from './FieldFrame';
import { GrossPriceCallout } from './GrossPriceCallout';
import { SwitchField } from './SwitchField';
import { TextField } from './TextField';

/** A margin can be negative, and the iOS decimal pad has no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function TariffFields() {
  const { t } = useLocalizer();
  const { field } = useController<PackageFormValues, 'type'>({ name: 'type' });
  const choices = TARIFF_TYPES.map((type) => ({
    value: type,
    label: t(`tariff.type.${type}`),
    icon: type,
  }));

  return (
    <>
      <FieldFrame label={t('packageForm.type')}>
        <ChoiceTiles
          label={t('packageForm.type')}
          choices={choices}

          selected={field.value}
          onSelect={field.onChange}
        />
      </FieldFrame>
      {TARIFF_FIELDS[field.value].map((name) => (
        <TextField
          key={name}
          name={name}
          label={t(`packageForm.fields.${name}`)}
          unit={name === 'fixedSharePct' ? '%' : t('units.centsPerKWh')}
          keyboardType={name === 'marginCents' ? SIGNED_KEYBOARD : 'decimal-pad'}
        />
      ))}
      <TextField
        name="monthlyFeeEur"
        label={t('packageForm.monthlyFee')}
        unit="€"
        keyboardType="decimal-pad"
      />
      <SwitchField
        name="pricesIncludeVat"
        title={t('packageForm.includesVat')}
        subtitle={t('packageForm.includesVatHint')}
      />
      <GrossPriceCallout />
    </>
  );
}
