import type { ApiKey } from '@/types/consumption';

import { createThunk } from '../create-thunk';
import { setHasApiKey } from '../slices/imports-slice';

export const loadApiKeyStatus = createThunk(async ({ dispatch, documents }) => {
  const { value } = await documents.apiKey.load();
  dispatch(setHasApiKey(value !== null));
});

/** A null `key` forgets the stored one. */
export const replaceApiKey = createThunk(
  ({ dispatch, documents, scope, runWrite }, key: ApiKey | null) =>
    runWrite(async () => {
      await (key ? documents.apiKey.save(key) : documents.apiKey.remove());
      // Another key may belong to another meter, so its download must not resume this one's.
      scope.downloadCheckpoints.clear();
      dispatch(setHasApiKey(key !== null));
    }),
);
