import { Mutex } from 'async-mutex';

import { createDatabase } from '@/lib/db/database';
import { createRepositories, type Repositories } from '@/lib/db/repositories';
import type { Services } from '@/lib/services/interfaces';
import { createDocuments, type Documents } from '@/lib/services/storage/documents';
import type { ImportDraft } from '@/types/consumption';
import type { HourlySeries } from '@/types/time';

/** In-memory state that is too large for Redux or not serialisable. Deleting all data replaces it. */
export interface DataScope {
  /** Aborts when all data is deleted, which ends every thunk that started before. */
  abortController: AbortController;
  inFlightTasks: Map<symbol, Promise<unknown>>;
  /** The readings behind the preview that awaits confirmation. */
  importDraft: ImportDraft | null;
  /** The completed windows of interrupted consumption downloads, by meter and range. */
  downloadCheckpoints: Map<string, HourlySeries[]>;
}

/** The thunks' extra argument. */
export interface Runtime {
  services: Services;
  repositories: Repositories;
  documents: Documents;
  writeLock: Mutex;
  scope: DataScope;
}

export function createDataScope(): DataScope {
  return {
    abortController: new AbortController(),
    inFlightTasks: new Map(),
    importDraft: null,
    downloadCheckpoints: new Map(),
  };
}

export function createRuntime(services: Services): Runtime {
  return {
    services,
    repositories: createRepositories(createDatabase(services.openSqlConnection)),
    documents: createDocuments(services),
    writeLock: new Mutex(),
    scope: createDataScope(),
  };
}
