import { useEffect } from 'react';

import { refreshCatalogue, retryFailedCatalogue } from '@/lib/store/thunks/refresh-thunks';

import { useAppDispatch, useAppSelector } from './use-store';
import { useTask } from './use-task';

/** The stored catalogue and its refresh status. A failed refresh is retried when the screen opens. */
export function useCatalogue() {
  const dispatch = useAppDispatch();
  const { runTask, isPending } = useTask();
  const { data: catalogue, isRefreshing, errorCode } = useAppSelector((state) => state.catalogue);
  const onRefresh = () => runTask(() => dispatch(refreshCatalogue()));

  useEffect(() => void Promise.allSettled([dispatch(retryFailedCatalogue())]), [dispatch]);

  return {
    catalogue,
    isUserRefreshing: isPending,
    status: { fetchedAt: catalogue?.fetchedAt, isRefreshing, errorCode, onRefresh },
  };
}
