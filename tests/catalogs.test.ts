import { readFileSync } from 'node:fs';
import { INTERFACE_LANGUAGES } from '@obt/rules';
import { expect, test } from 'vitest';
import * as english from '../apps/mobile/src/i18n/en';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const placeholdersIn = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const ENGLISH = new Map(flatten(english));

test.each(Object.keys(INTERFACE_LANGUAGES))('the catalog %s has every key, placeholder and plural form', (code) => {
  const file = new URL(`../apps/mobile/src/i18n/catalogs/${code}.json`, import.meta.url);
  const catalog = code === 'en' ? ENGLISH : new Map(flatten(JSON.parse(readFileSync(file, 'utf8'))));
  const forms = new Intl.PluralRules(code).resolvedOptions().pluralCategories;
  const needed = new Set(
    [...ENGLISH.keys()].flatMap((key) =>
      key.endsWith('_other') ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key.endsWith('_one') ? [] : key,
    ),
  );
  expect([...needed].filter((key) => !catalog.get(key)?.trim())).toEqual([]);
  expect([...catalog.keys()].filter((key) => !needed.has(key))).toEqual([]);

  const miswritten = [...catalog].filter(([key, text]) => {
    // These forms may say their number in a word.
    const mayLack = (name) => name === '{{count}}' && /_(zero|one|two)$/.test(key);
    const [found, wanted] = [text, ENGLISH.get(key.replace(PLURAL, '_other'))].map((each) =>
      placeholdersIn(each).filter((name) => !mayLack(name)),
    );
    return found.join() !== wanted.join();
  });
  expect(miswritten).toEqual([]);
});
