import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { defineTask } from 'expo-task-manager';

/** Evaluates `index.ts` offline, on the storage of `services`. It can run once in a test file. */
export async function startProductionEntry({ sqlite, keyValueStore }) {
  globalThis.fetch = () => Promise.reject(new Error('offline'));
  for (const [key, value] of keyValueStore.items) await AsyncStorage.setItem(key, value);
  openDatabaseAsync.mockResolvedValue({
    prepareAsync: async (sql) => ({
      executeForRawResultAsync: async (params) => ({
        getAllAsync: () => sqlite.executeStatement(sql, params),
      }),
      finalizeAsync: async () => undefined,
    }),
  });

  jest.requireActual('@/index');
  return {
    Root: registerRootComponent.mock.lastCall[0],
    runBackgroundTask: defineTask.mock.lastCall[1],
  };
}
