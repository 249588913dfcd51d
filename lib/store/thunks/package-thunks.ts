import uuid from 'react-native-uuid';

import { copyEntryTerms } from '@/lib/core/catalogue';
import { assertAllowedByPlan } from '@/lib/core/plan';
import type { CatalogueEntry, PackageDraft } from '@/types/package';

import { createSingleFlightThunk, createThunk } from '../create-thunk';
import { syncNotifications } from './reminder-thunks';
import { selectIsPro } from '../selectors/app-selectors';
import { selectAlternatives } from '../selectors/package-selectors';
import { setPackages } from '../slices/packages-slice';

/** Inserts or updates by `draft.id`, so saving the same form twice stores one package. */
export const savePackage = createThunk(
  async ({ dispatch, getState, services, repositories, runWrite }, draft: PackageDraft) => {
    await runWrite(async () => {
      const alternatives = selectAlternatives(getState());
      if (!draft.isCurrent && !alternatives.some(({ saved }) => saved.id === draft.id)) {
        assertAllowedByPlan(
          { feature: 'alternatives', count: alternatives.length + 1 },
          selectIsPro(getState()),
        );
      }
      dispatch(
        setPackages(await repositories.packages.savePackage(draft, services.clock.getTime())),
      );
    });
    if (draft.isCurrent) await dispatch(syncNotifications());
  },
);

export const deletePackage = createThunk(
  async ({ dispatch, repositories, runWrite }, id: string) => {
    await runWrite(async () =>
      dispatch(setPackages(await repositories.packages.deletePackage(id))),
    );
    await dispatch(syncNotifications());
  },
);

/** Adds `entry` as an alternative, or updates the alternative that was copied from it. */
export const saveCatalogueAlternative = createSingleFlightThunk(
  async ({ dispatch, getState }, entry: CatalogueEntry) => {
    const existing = selectAlternatives(getState()).find(
      ({ saved }) => saved.catalogueId === entry.id,
    );
    const id = existing?.saved.id ?? uuid.v4();
    await dispatch(
      savePackage({
        id,
        isCurrent: false,
        contractEnd: null,
        exitFeeEur: null,
        ...copyEntryTerms(entry),
      }),
    );
  },
);
