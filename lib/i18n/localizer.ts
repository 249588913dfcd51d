import type { Language } from '@/lib/core/settings';

import { createDateFormatters } from './date-formatters';
import { createNumberFormatters } from './number-formatters';
import { createTranslator } from './translator';

function createLocalizer(language: Language, locale: string) {
  const t = createTranslator(language);
  return { locale, t, ...createNumberFormatters(locale, t), ...createDateFormatters(locale) };
}

/** The messages and formats of one language. */
export type Localizer = ReturnType<typeof createLocalizer>;

const LOCALIZERS: Record<Language, Localizer> = {
  et: createLocalizer('et', 'et-EE'),
  ru: createLocalizer('ru', 'ru-RU'),
  en: createLocalizer('en', 'en-GB'),
};

export function getLocalizer(language: Language): Localizer {
  return LOCALIZERS[language];
}
