import { unique } from './lists';

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .split(/[\s\-.,#()]+/)
    .filter(Boolean);

const LONGEST_KEY = 20;

const prefixesOf = (text: string): string[] =>
  [...text].slice(0, LONGEST_KEY).map((_, index, letters) => letters.slice(0, index + 1).join(''));

/** All that finds a manager: the start of her code, of her name from any word on, or of a Korean given name. */
export function searchKeysOf({ name, code }: { name: string; code: string }): string[] {
  const words = wordsOf(name);
  const fromEachWord = words.map((_, index) => [...words.slice(index), ...words.slice(0, index)].join(''));
  const givenNames = words
    .filter((word) => /^[가-힣]{2,4}$/.test(word))
    .flatMap((word) => [word.slice(1), word.slice(-2)]);
  return unique([code.toLowerCase(), ...fromEachWord, ...givenNames].flatMap(prefixesOf));
}

/** The key for what was typed. A name with its code, as a manager shares it, is looked up by the code. */
export const searchKeyOf = (typed: string): string =>
  prefixesOf(wordsOf(/[#＃]\s*(\S+)/.exec(typed)?.[1] ?? typed).join('')).at(-1) ?? '';
