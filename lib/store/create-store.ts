import { configureStore } from '@reduxjs/toolkit';

import type { Services } from '@/lib/services/interfaces';

import { rootReducer } from './root-reducer';
import { createRuntime } from './runtime';

export function createAppStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: createRuntime(services) } }),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
