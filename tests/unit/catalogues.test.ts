import { expect, test } from 'vitest';
import { en } from '@/i18n/en';
import { ko } from '@/i18n/ko';

const phrases = (catalogue, prefix = '') =>
  Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : phrases(value, `${prefix}${key}.`),
  );

const blanksOf = (catalogue) =>
  Object.fromEntries(phrases(catalogue).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]));

test('each Korean phrase has the blanks of its English one', () => {
  expect(blanksOf(ko)).toEqual(blanksOf(en));
});

test('nothing claims that a push was delivered', () => {
  expect(phrases(en).filter(([, text]) => /deliver/i.test(text))).toEqual([]);
});
