import { AppError } from '@/lib/core/errors';
import { addDays } from '@/lib/core/time/calendar-day';
import { getCalendarDay } from '@/lib/core/time/tallinn-calendar';
import type { CatalogueSource, Clock } from '@/lib/services/interfaces';
import { parseCatalogue } from '@/lib/services/remote/catalogue-parser';
import type { CalendarDay } from '@/types/time';

import type { RemoteFault } from './fake-grid-operator';
import SAMPLE_ENTRIES from './sample-entries.json';

type SampleEntry = Record<string, unknown> & { id: string; ageDays?: number };

interface FakeCatalogueSource extends CatalogueSource {
  fault: RemoteFault | null;
  entries: SampleEntry[];
}

/** Builds a catalogue file of invented suppliers, dated relative to `today`. */
export function buildCatalogueFile(today: CalendarDay, entries: SampleEntry[] = SAMPLE_ENTRIES) {
  return {
    version: today,
    entries: entries.map(({ ageDays = 0, ...entry }) => ({
      pricesIncludeVat: false,
      validAsOf: addDays(today, -ageDays),
      url: `https://example.com/${entry.id}`,
      ...entry,
    })),
  };
}

export function createFakeCatalogueSource(clock: Clock): FakeCatalogueSource {
  const fake: FakeCatalogueSource = {
    fault: null,
    entries: SAMPLE_ENTRIES,
    async getCatalogue() {
      await clock.sleep(0);
      if (fake.fault) throw new AppError(fake.fault, 'injected fault');
      return parseCatalogue(buildCatalogueFile(getCalendarDay(clock.getTime()), fake.entries));
    },
  };
  return fake;
}
