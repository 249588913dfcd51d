import { getFullDownloadRange } from '@/lib/core/imports';
import { addDays } from '@/lib/core/time/calendar-day';
import { getCalendarDay } from '@/lib/core/time/tallinn-calendar';
import { createThunk } from '@/lib/store/create-thunk';
import { selectImports } from '@/lib/store/selectors/import-selectors';
import {
  selectAlternatives,
  selectCatalogueEntries,
} from '@/lib/store/selectors/package-selectors';
import { confirmImport, previewImport } from '@/lib/store/thunks/import-thunks';
import { initializeStore } from '@/lib/store/thunks/lifecycle-thunks';
import { saveCatalogueAlternative, savePackage } from '@/lib/store/thunks/package-thunks';
import { refreshCatalogue } from '@/lib/store/thunks/refresh-thunks';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';
import { HOME_METER } from '@/test/fakes/fake-grid-operator';
import { generateSeries } from '@/test/fakes/generated-data';
import type { PackageDraft } from '@/types/package';

const SAMPLE_FILE_NAME = 'sample-household.csv';
const CONTRACT_DAYS_LEFT = 45;

const SAMPLE_PACKAGE: Omit<PackageDraft, 'contractEnd'> = {
  id: 'sample-current',
  isCurrent: true,
  supplier: 'Paekalda Vool',
  name: 'Kindel 24',
  tariff: { type: 'fixed', fixedCents: 17.9, pricesIncludeVat: true },
  monthlyFeeEur: 1.99,
  exitFeeEur: 40,
  contractMonths: 24,
  catalogueId: null,
  url: null,
};

/** A year of readings, a fixed contract that ends soon, and one spot alternative. Idempotent. */
export const loadSampleHousehold = createThunk(async ({ dispatch, getState, services }) => {
  await dispatch(initializeStore());
  if (selectImports(getState()).some(({ fileName }) => fileName === SAMPLE_FILE_NAME)) return;
  const now = services.clock.getTime();
  const series = generateSeries(getFullDownloadRange(now));
  const rowCount = series.values.length;

  await dispatch(
    previewImport({
      source: 'csv',
      fileName: SAMPLE_FILE_NAME,
      meterEic: HOME_METER.eic,
      series,
      rowCount,
      skippedRows: [],
    }),
  );
  await dispatch(confirmImport('merge'));
  await dispatch(
    savePackage({
      ...SAMPLE_PACKAGE,
      contractEnd: addDays(getCalendarDay(now), CONTRACT_DAYS_LEFT),
    }),
  );
  await dispatch(refreshCatalogue());
  const spotEntry = selectCatalogueEntries(getState()).find(({ tariff }) => tariff.type === 'spot');
  if (spotEntry && selectAlternatives(getState()).length === 0) {
    await dispatch(saveCatalogueAlternative(spotEntry));
  }
  await dispatch(updateSettings({ onboardingCompleted: true }));
});
