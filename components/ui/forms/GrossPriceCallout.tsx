import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import { createTariffSchema } from '@/lib/forms/package-form';
import { describeTariff } from '@/lib/i18n/offer-descriptions';
import { selectVatPct } from '@/lib/store/selectors/app-selectors';

/** Shows what prices entered without VAT come to with it. */
export function GrossPriceCallout() {
  const localizer = useLocalizer();
  const vatPct = useAppSelector(selectVatPct);
  const values = useWatch();
  const tariff = createTariffSchema(localizer).safeParse(values).data;
  if (!tariff || tariff.pricesIncludeVat) return null;
  const title = localizer.t('packageForm.withVat', { vat: localizer.formatPercent(vatPct) });
  return <Banner title={title} message={describeTariff(localizer, tariff, vatPct)} />;
}
