import { readConsumptionFile } from '@/lib/core/csv/read-consumption';
import { maskErrors } from '@/lib/core/errors';
import { buildImportPreview } from '@/lib/core/imports';
import type { ImportDraft, ImportMode } from '@/types/consumption';

import { createThunk } from '../create-thunk';
import { selectImports } from '../selectors/import-selectors';
import { setImports } from '../slices/imports-slice';

/** Holds `draft` for `confirmImport` and returns its preview. Nothing is stored yet. */
export const previewImport = createThunk(
  async ({ getState, repositories, scope }, draft: ImportDraft) => {
    const stored = await repositories.readings.loadConsumption(draft.series);
    scope.importDraft = draft;
    return buildImportPreview(draft, stored, selectImports(getState()));
  },
);

/** Resolves to null when the user closes the picker. */
export const previewFileImport = createThunk(async ({ dispatch, services }) => {
  const draft = await maskErrors(
    'file-unreadable',
    'picking or reading the file failed',
    async () => {
      const file = await services.systemUi.pickFile();
      if (!file) return null;
      try {
        return {
          ...(await readConsumptionFile(file, services.clock.getTime())),
          fileName: file.name,
        };
      } finally {
        file.deleteCopy();
      }
    },
  );
  return draft && dispatch(previewImport({ ...draft, source: 'csv' }));
});

export const confirmImport = createThunk(
  ({ dispatch, services, repositories, scope, runWrite }, mode: ImportMode) =>
    runWrite(async () => {
      // A repeated call finds the draft gone, and a failed write leaves it for a retry.
      if (!scope.importDraft) return;
      const records = await repositories.imports.saveImport(
        scope.importDraft,
        mode,
        services.clock.getTime(),
      );
      scope.importDraft = null;
      dispatch(setImports(records));
    }),
);

export const deleteImport = createThunk(({ dispatch, repositories, runWrite }, id: number) =>
  runWrite(async () => {
    dispatch(setImports(await repositories.imports.deleteImport(id)));
  }),
);
