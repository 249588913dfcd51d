import type { AppThunk } from '@/lib/store/create-thunk';

import { useLocalizer } from './use-localizer';
import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

interface DeleteRequest {
  title: string;
  message: string;
  thunk: AppThunk;
}

/** Returns a function that asks the user and then dispatches the deleting thunk. */
export function useConfirmedDelete() {
  const dispatch = useAppDispatch();
  const { systemUi } = useServices();
  const { t } = useLocalizer();

  return async ({ title, message, thunk }: DeleteRequest) => {
    const labels = { confirmLabel: t('common.delete'), cancelLabel: t('common.cancel') };
    if (await systemUi.confirmDestructiveAction({ title, message, ...labels })) {
      await dispatch(thunk);
    }
  };
}
