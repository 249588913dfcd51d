import { readConsumptionFile } from '@/lib/core/csv/read-consumption';
import { maskErrors } from '@/lib/core/errors';
import { buildImportPreview } from '@/lib/core/imports';
import type { ImportDraft, ImportMode } from '@/types/consumption';

import { createThunk, type ThunkContext } from '../create-thunk';
import { selectImports } from '../selectors/import-selectors';
import { setImports } from '../slices/imports-slice';

export async function loadImportPreview(
  { getState, repositories }: ThunkContext,
  draft: ImportDraft,
) {
  const stored = await repositories.readings.loadConsumption(draft.series);
  return buildImportPreview(draft, stored, selectImports(getState()));
}

/** Must be called inside `runWrite`. */
export async function writeImport(
  { dispatch, services, repositories }: ThunkContext,
  draft: ImportDraft,
  mode: ImportMode,
) {
  dispatch(
    setImports(await repositories.imports.saveImport(draft, mode, services.clock.getTime())),
  );
}

/** Holds `draft` for `confirmImport` and returns its preview. Nothing is stored yet. */
export const previewImport = createThunk(async (context, draft: ImportDraft) => {
  const preview = await loadImportPreview(context, draft);
  context.scope.importDraft = draft;
  return preview;
});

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

export const confirmImport = createThunk((context, mode: ImportMode) =>
  context.runWrite(async () => {
    const { scope } = context;
    // A repeated call finds the draft gone, and a failed write leaves it for a retry.
    if (!scope.importDraft) return;
    await writeImport(context, scope.importDraft, mode);
    scope.importDraft = null;
  }),
);

export const deleteImport = createThunk(({ dispatch, repositories, runWrite }, id: number) =>
  runWrite(async () => {
    dispatch(setImports(await repositories.imports.deleteImport(id)));
  }),
);
