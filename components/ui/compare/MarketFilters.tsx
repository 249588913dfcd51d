import { ChoiceTiles, Disclosure } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { CONTRACT_LENGTH_FILTERS, type OfferFilter } from '@/lib/core/catalogue';
import { TARIFF_TYPES } from '@/lib/core/pricing/tariff';

import { FieldFrame } from '../forms/FieldFrame';

interface MarketFiltersProps {
  filter: OfferFilter;
  onChange(filter: OfferFilter): void;
}

export function MarketFilters({ filter, onChange }: MarketFiltersProps) {
  const { t } = useLocalizer();
  const typeChoices = [
    { value: 'all' as const, label: t('market.allTypes') },
    ...TARIFF_TYPES.map((value) => ({ value, label: t(`tariff.type.${value}`) })),
  ];
  const lengthChoices = CONTRACT_LENGTH_FILTERS.map((value) => ({
    value,
    label: t(`market.length.${value}`),
  }));
  const selectedChoices = [
    typeChoices.find(({ value }) => value === filter.type),
    lengthChoices.find(({ value }) => value === filter.contractLength),
  ];
  const summary = selectedChoices.map((choice) => choice?.label).join(' · ');

  return (
    <Disclosure icon="sliders" title={t('market.filter')} subtitle={summary}>
      <FieldFrame label={t('packageForm.type')}>
        <ChoiceTiles
          label={t('packageForm.type')}
          choices={typeChoices}
          selected={filter.type}
          onSelect={(type) => onChange({ ...filter, type })}
        />
      </FieldFrame>
      <FieldFrame label={t('detail.contractLength')}>
        <ChoiceTiles
          label={t('detail.contractLength')}
          choices={lengthChoices}
          selected={filter.contractLength}
          onSelect={(contractLength) => onChange({ ...filter, contractLength })}
        />
      </FieldFrame>
    </Disclosure>
  );
}
