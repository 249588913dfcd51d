import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { ru as getRussianPluralCategory } from 'make-plural';

import type { Language } from '@/lib/core/settings';

import en from './locales/en.json';
import et from './locales/et.json';
import ru from './locales/ru.json';

/** The dotted paths of a message tree's leaves. An object of plural forms is a leaf. */
type LeafPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { other: string }
    ? Key
    : `${Key}.${LeafPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = LeafPaths<typeof en>;

/** The parameter `count` also selects the plural form. */
export type Translate = (key: MessageKey, params?: Record<string, string | number>) => string;

const i18n = new I18n({ en, et, ru } satisfies Record<Language, typeof en>);

// English and Estonian use the default rule. Hermes has no Intl.PluralRules.
i18n.pluralization.register('ru', createPluralizer({ pluralizer: getRussianPluralCategory }));

// The default interpolates one parameter after another, so it would expand a placeholder in user text.
i18n.interpolate = (_i18n, message, params) =>
  message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(params[name]));

export function createTranslator(language: Language): Translate {
  return (key, params) => i18n.t(key, { ...params, locale: language });
}
