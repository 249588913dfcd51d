import { HOUR_MS } from '@/lib/core/time/range';
import { getDayRange } from '@/lib/core/time/tallinn-calendar';
import { generateSeries } from '@/test/fakes/generated-data';

export function buildFixedTariff(fixedCents, pricesIncludeVat = true) {
  return { type: 'fixed', fixedCents, pricesIncludeVat };
}

export function buildSpotTariff(marginCents, pricesIncludeVat = false) {
  return { type: 'spot', marginCents, pricesIncludeVat };
}

export function buildPackage(id, tariff, overrides = {}) {
  return {
    id,
    tariff,
    supplier: 'Proovi Elekter',
    name: id,
    monthlyFeeEur: 0,
    contractMonths: null,
    url: null,
    isCurrent: false,
    contractEnd: null,
    exitFeeEur: null,
    catalogueId: null,
    ...overrides,
  };
}

export function buildCurrentPackage(overrides = {}) {
  return buildPackage('current', buildFixedTariff(12), { isCurrent: true, ...overrides });
}

export function buildSeries(isoStart, values) {
  const from = Date.parse(isoStart);
  return { from, to: from + values.length * HOUR_MS, values };
}

export function buildConstantSeries(firstDay, lastDay, value) {
  return generateSeries(getDayRange(firstDay, lastDay), () => value);
}

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Replaces no-break spaces, so that expectations can be written with plain ones. */
export function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}
