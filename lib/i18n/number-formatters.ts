import type { Translate } from './translator';

export function createNumberFormatters(locale: string, t: Translate) {
  // Constructing an Intl formatter is slow on Hermes, so each is created on first use and kept.
  const formats = new Map<string, Intl.NumberFormat>();

  function formatNumber(value: number, minDecimals = 0, maxDecimals = minDecimals): string {
    const formatKey = `${minDecimals}-${maxDecimals}`;
    const format =
      formats.get(formatKey) ??
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: minDecimals,
        maximumFractionDigits: maxDecimals,
      });
    formats.set(formatKey, format);
    // The sign is added after rounding, so that a tiny negative value never reads "-0.00".
    const magnitude = format.format(Math.abs(value));
    return value < 0 && /[1-9]/.test(magnitude) ? `−${magnitude}` : magnitude;
  }

  function formatEur(eur: number): string {
    const amount = formatNumber(eur, 2);
    const sign = amount.startsWith('−') ? '−' : '';
    return sign + t('units.eur', { value: amount.slice(sign.length) });
  }

  return {
    formatNumber,
    formatEur,
    /** Formats a price per kWh. Null or `NaN` reads "not available". */
    formatCents: (cents: number | null) =>
      cents === null || Number.isNaN(cents)
        ? t('common.notAvailable')
        : `${formatNumber(cents, 2)}\u00A0${t('units.centsPerKWh')}`,
    formatKWh: (kWh: number, maxDecimals = 1) =>
      `${formatNumber(kWh, 0, maxDecimals)}\u00A0${t('units.kWh')}`,
    formatPercent: (pct: number) => `${formatNumber(pct, 0, 1)}%`,
    /** Formats a number for a text field: unrounded and without digit groups. */
    formatInputNumber: (value: number) => String(value).replace('.', t('units.decimalMark')),
  };
}
