import { Banner } from '@/components/design';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDeletePackage } from '@/hooks/use-delete-package';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { RunTask } from '@/hooks/use-task';
import { describeTariff, describeTerms, formatOfferTitle } from '@/lib/i18n/offer-descriptions';
import { selectVatPct } from '@/lib/store/selectors/app-selectors';
import type { Alternative } from '@/lib/store/selectors/package-selectors';
import { saveCatalogueAlternative } from '@/lib/store/thunks/package-thunks';

import { ProBadge } from '../ProBadge';
import { SwipeableRow } from '../SwipeableRow';

export function AlternativeRow({
  saved,
  isLocked,
  changedEntry,
  runTask,
}: Alternative & { runTask: RunTask }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const localizer = useLocalizer();
  const vatPct = useAppSelector(selectVatPct);
  const deletePackage = useDeletePackage();

  return (
    <>
      <SwipeableRow
        icon={saved.tariff.type}
        title={formatOfferTitle(localizer, saved)}
        subtitle={
          isLocked ? localizer.t('compare.locked') : describeTariff(localizer, saved.tariff, vatPct)
        }
        badge={isLocked && <ProBadge />}
        onEdit={() =>
          isLocked
            ? navigation.navigate('Paywall', {})
            : navigation.navigate('PackageForm', { packageId: saved.id })
        }
        onDelete={() => runTask(() => deletePackage(saved))}
      />
      {changedEntry && !isLocked && (
        <Banner
          title={localizer.t('compare.priceChanged')}
          message={`${describeTariff(localizer, changedEntry.tariff, vatPct)}\n${describeTerms(localizer, changedEntry, vatPct)}`}
          action={{
            label: localizer.t('compare.updatePrice'),
            onPress: () => runTask(() => dispatch(saveCatalogueAlternative(changedEntry))),
          }}
        />
      )}
    </>
  );
}
