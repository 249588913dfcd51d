import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import en from '@/lib/i18n/locales/en.json';
import et from '@/lib/i18n/locales/et.json';
import ru from '@/lib/i18n/locales/ru.json';

/** Maps each dotted key to its message, or to its object of plural forms. */
function flattenMessages(tree, prefix = '') {
  const entries = Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' || 'other' in value
      ? [[prefix + key, value]]
      : Object.entries(flattenMessages(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

function listForms(message) {
  return typeof message === 'string' ? [message] : Object.values(message);
}

function listPlaceholders(text) {
  return [...new Set(text.match(/%\{\w+\}/g))].sort().join();
}

function readAppSource() {
  return ['app', 'components', 'hooks', 'lib']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((file) => path.join(directory, file)),
    )
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
}

const ENGLISH = flattenMessages(en);

describe.each(Object.entries({ en, et, ru }))('%s', (language, tree) => {
  const messages = flattenMessages(tree);

  test('has exactly the English keys', () => {
    expect(Object.keys(messages)).toEqual(Object.keys(ENGLISH));
  });

  test('has the English placeholders in every form', () => {
    const mismatchedKeys = Object.keys(messages).filter((key) =>
      listForms(messages[key]).some(
        (form) => listPlaceholders(form) !== listPlaceholders(listForms(ENGLISH[key])[0]),
      ),
    );
    expect(mismatchedKeys).toEqual([]);
  });

  test('has every plural form of the language', () => {
    const categories = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const pluralKeys = Object.keys(ENGLISH).filter((key) => typeof ENGLISH[key] !== 'string');
    expect(
      pluralKeys.filter((key) => !categories.every((category) => messages[key][category])),
    ).toEqual([]);
  });
});

test('every key is used, literally or through a template whose variable part the source names', () => {
  const source = readAppSource();
  const templatePatterns = [...source.matchAll(/`([a-zA-Z.]+\.)\$\{[^}]+\}([a-zA-Z.]*)`/g)].map(
    ([, prefix, suffix]) => new RegExp(`^${prefix}([\\w-]+)${suffix}$`),
  );
  const isUsedByTemplate = (key) =>
    templatePatterns.some((pattern) => {
      const variablePart = pattern.exec(key)?.[1];
      return variablePart && source.includes(`'${variablePart}'`);
    });
  expect(
    Object.keys(ENGLISH).filter((key) => !source.includes(`'${key}'`) && !isUsedByTemplate(key)),
  ).toEqual([]);
});
