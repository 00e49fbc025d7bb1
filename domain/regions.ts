import { z } from 'zod';
import { because } from './fields';
import type { Language } from './language';
import provinces from './regions.json';

interface Region {
  id: string;
  /** `also` holds its official and everyday names. */
  province: Record<Language, string> & { also: string[] };
  /** Null for a city that is one region as a whole. */
  district: Record<Language, string> | null;
}

const slug = (name: string): string => name.toLowerCase().replace(/-(gu|gun|si)$/, '');

const REGIONS: Region[] = provinces.flatMap(({ districts, ...province }): Region[] => {
  const names = Object.entries(districts);
  if (names.length === 0) return [{ id: slug(province.en), province, district: null }];
  return names.map(([en, ko]: [string, string]) => ({
    id: `${slug(province.en)}-${slug(en)}`,
    province,
    district: { en, ko },
  }));
});

const BY_ID = new Map(REGIONS.map((entry) => [entry.id, entry]));

export const region = z.string(because('required')).refine((value) => BY_ID.has(value), because('required'));

export function regionName(regionId: string, language: Language): string {
  const entry = BY_ID.get(regionId);
  if (!entry) return '';
  const { province, district } = entry;
  if (!district) return province[language];
  return language === 'ko' ? `${province.ko} ${district.ko}` : `${district.en}, ${province.en}`;
}

const isBorough = (word: string): boolean => /.(구|군|-gu|-gun)$/.test(word);

const namesOf = ({ province: { en, ko, also } }: Region): string[] =>
  [en, ko, ...also].map((name) => name.toLowerCase());

/** Ids of the regions whose English or Korean names hold every word of `text`. */
export function searchRegions(text: string): string[] {
  const words = text
    .normalize()
    .toLowerCase()
    .trim()
    .split(/[\s,]+/);
  return REGIONS.filter((entry) => {
    const names = [...namesOf(entry), entry.district?.en.toLowerCase(), entry.district?.ko].join(' ');
    // A city that is one region as a whole is still found with one of its boroughs after it.
    return words.every(
      (word, index) => names.includes(word) || (index > 0 && !entry.district && isBorough(word)),
    );
  }).map((entry) => entry.id);
}

/** The region named by the parts of a reverse-geocoded address, or null when they name none or several. */
export function regionOfAddress(parts: readonly string[]): string | null {
  const words = parts.flatMap((part) => part.toLowerCase().split(/\s+/));
  const inProvince = REGIONS.filter((entry) =>
    namesOf(entry).some((name) => ` ${words.join(' ')} `.includes(` ${name} `)),
  );
  const inDistrict = (inProvince.length > 0 ? inProvince : REGIONS).filter(({ district }) =>
    words.some((word) => district && (word === district.ko || slug(word) === slug(district.en))),
  );
  const wholeCities = inProvince.filter(
    ({ district }) => !district && (inProvince.length === 1 || words.some(isBorough)),
  );
  const [match, another] = inDistrict.length > 0 ? inDistrict : wholeCities;
  return match && !another ? match.id : null;
}
