import { configureStore } from '@reduxjs/toolkit';

import type { Services } from '@/lib/services/interfaces';

import { rootReducer } from './root-reducer';
import { createRuntime } from './runtime';

/** The default of 32 ms warns about a busy machine rather than a large state. */
const DEV_CHECK_OPTIONS = { warnAfter: 500 };

export function createAppStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: createRuntime(services) },
        immutableCheck: DEV_CHECK_OPTIONS,
        serializableCheck: DEV_CHECK_OPTIONS,
      }),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
