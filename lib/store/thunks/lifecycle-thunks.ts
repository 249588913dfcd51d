import { getErrorCode } from '@/lib/core/errors';
import { restoreSettings } from '@/lib/core/settings';

import { createSingleFlightThunk, createThunk, type AppThunk } from '../create-thunk';
import { createDataScope, type Runtime } from '../runtime';
import { checkAlert } from './alert-thunks';
import { refreshEntitlement } from './billing-thunks';
import { refreshCatalogue, refreshPrices, retryFailedCatalogue } from './refresh-thunks';
import { reconcileReminders } from './reminder-thunks';
import { failStartup, setNow } from '../slices/app-slice';
import { resetState, type StoredState } from '../slices/reset-state';
import { setSettings } from '../slices/settings-slice';

type Storage = Pick<Runtime, 'services' | 'repositories' | 'documents'>;

async function loadSettings({ services, documents }: Storage) {
  const { value, isCorrupt } = await documents.settings.load();
  const { settings, hasInvalidFields } = restoreSettings(
    value ?? {},
    services.getDeviceLanguageCodes(),
  );
  return { settings, wereSettingsCorrupt: isCorrupt || hasInvalidFields };
}

async function loadStoredState(storage: Storage): Promise<StoredState> {
  const { services, repositories, documents } = storage;
  const [loadedSettings, priceCache, packages, imports, catalogue, reminders, alert] =
    await Promise.all([
      loadSettings(storage),
      documents.priceCache.load(),
      repositories.packages.listPackages(),
      repositories.imports.listImports(),
      repositories.catalogue.loadCatalogue(),
      repositories.reminders.listReminders(),
      repositories.alerts.loadAlertState(),
    ]);
  return {
    ...loadedSettings,
    now: services.clock.getTime(),
    priceCache: priceCache.value,
    packages,
    imports,
    catalogue,
    reminders,
    alert,
  };
}

/** Loads the stored state once. It never rejects: a failure becomes the startup error screen. */
export const initializeStore = createSingleFlightThunk(async (context) => {
  const { dispatch, getState } = context;
  if (getState().app.isReady) return;
  try {
    dispatch(resetState(await loadStoredState(context)));
  } catch (error) {
    // The error screen should still be in the user's language.
    const loaded = await loadSettings(context).catch(() => null);
    if (loaded) dispatch(setSettings(loaded.settings));
    dispatch(failStartup(getErrorCode(error)));
  }
});

export const advanceClock = createThunk(async ({ dispatch, services }) => {
  dispatch(setNow(services.clock.getTime()));
  await Promise.allSettled([dispatch(refreshPrices()), dispatch(reconcileReminders())]);
});

/** Each step reports its own failure in its slice, or is retried at the next launch. */
export const launchApp = createThunk(async ({ dispatch, getState }) => {
  await dispatch(initializeStore());
  if (!getState().app.isReady) return;
  const alertInputs = Promise.allSettled([
    dispatch(refreshEntitlement()),
    dispatch(refreshCatalogue()),
  ]);
  await Promise.allSettled([
    // The store may have been loaded long ago, by the background task of the same process.
    dispatch(advanceClock()),
    alertInputs.then(() => dispatch(checkAlert())),
  ]);
});

export const resumeApp = createThunk(async ({ dispatch }) => {
  await Promise.allSettled([
    dispatch(advanceClock()),
    dispatch(retryFailedCatalogue()).then(() => dispatch(checkAlert())),
  ]);
});

/** The background task's handler. It may be the first thing that runs in the process. */
export const checkAlertInBackground = createThunk(async ({ dispatch }) => {
  await dispatch(initializeStore());
  await dispatch(checkAlert());
});

/** A plain thunk, because it outlives the data scope that it ends. */
export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, runtime) => {
    const { services, repositories, documents, writeLock } = runtime;
    await writeLock.runExclusive(async () => {
      runtime.scope.abortController.abort();
      try {
        await repositories.eraseAll();
        await services.notifier.cancelAll();
        await documents.apiKey.remove();
        await documents.priceCache.remove();
        // Last, so that after a failure the app does not look as if it had been reset.
        await documents.settings.remove();
      } finally {
        runtime.scope = createDataScope();
        dispatch(resetState(await loadStoredState(runtime)));
      }
    });
    await dispatch(launchApp());
  };
}
