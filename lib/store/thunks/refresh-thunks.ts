import { getErrorCode } from '@/lib/core/errors';
import { mergePrices } from '@/lib/core/prices/history';
import { addDays } from '@/lib/core/time/calendar-day';
import { getCalendarDay, getDayRange } from '@/lib/core/time/tallinn-calendar';

import { createSingleFlightThunk, createThunk } from '../create-thunk';
import { catalogueSlice, pricesSlice } from '../slices/refreshable-slices';

export const refreshPrices = createSingleFlightThunk(
  async ({ dispatch, getState, services, documents, runWrite }) => {
    const { actions } = pricesSlice;
    const today = getCalendarDay(services.clock.getTime());
    const range = getDayRange(today, addDays(today, 1));
    dispatch(actions.startRefresh());
    try {
      const fetched = await services.gridOperator.getPrices(range.from, range.to);
      const prices = mergePrices(getState().prices.data?.prices ?? [], fetched, range);
      const cache = { prices, fetchedAt: services.clock.getTime() };
      // Shown even when caching fails, so that a full disk does not hide today's prices.
      await runWrite(() => documents.priceCache.save(cache)).finally(() =>
        dispatch(actions.completeRefresh(cache)),
      );
    } catch (error) {
      dispatch(actions.failRefresh(getErrorCode(error)));
    }
  },
);

export const refreshCatalogue = createSingleFlightThunk(
  async ({ dispatch, services, repositories, runWrite }) => {
    const { actions } = catalogueSlice;
    dispatch(actions.startRefresh());
    try {
      const fetched = await services.catalogueSource.getCatalogue();
      const catalogue = { ...fetched, fetchedAt: services.clock.getTime() };
      await runWrite(() => repositories.catalogue.replaceCatalogue(catalogue));
      dispatch(actions.completeRefresh(catalogue));
    } catch (error) {
      dispatch(actions.failRefresh(getErrorCode(error)));
    }
  },
);

/** A failure at launch must not outlast the connection's return. */
export const retryFailedCatalogue = createThunk(async ({ dispatch, getState }) => {
  if (getState().catalogue.errorCode) await dispatch(refreshCatalogue());
});
