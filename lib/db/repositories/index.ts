import type { Database } from '../database';
import { eraseDatabase } from '../erase';
import { createAlertRepository } from './alert-repository';
import { createCatalogueRepository } from './catalogue-repository';
import { createImportRepository } from './import-repository';
import { createPackageRepository } from './package-repository';
import { createPriceRepository } from './price-repository';
import { createReadingRepository } from './reading-repository';
import { createReminderRepository } from './reminder-repository';

export function createRepositories(database: Database) {
  return {
    alerts: createAlertRepository(database),
    catalogue: createCatalogueRepository(database),
    imports: createImportRepository(database),
    packages: createPackageRepository(database),
    prices: createPriceRepository(database),
    readings: createReadingRepository(database),
    reminders: createReminderRepository(database),
    eraseAll: () => eraseDatabase(database),
  };
}

export type Repositories = ReturnType<typeof createRepositories>;
