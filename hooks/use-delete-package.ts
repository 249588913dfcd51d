import { formatOfferTitle } from '@/lib/i18n/offer-descriptions';
import { deletePackage } from '@/lib/store/thunks/package-thunks';
import type { Package } from '@/types/package';

import { useConfirmedDelete } from './use-confirmed-delete';
import { useLocalizer } from './use-localizer';

export function useDeletePackage() {
  const localizer = useLocalizer();
  const confirmDelete = useConfirmedDelete();
  return (saved: Package) =>
    confirmDelete({
      title: localizer.t('common.deleteQuestion', { name: formatOfferTitle(localizer, saved) }),
      message: localizer.t(saved.isCurrent ? 'myPackage.deleteMessage' : 'compare.deleteMessage'),
      thunk: deletePackage(saved.id),
    });
}
