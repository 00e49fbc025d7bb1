import { z } from 'zod';
import { because } from './fields';
import type { Language } from './language';
import provinces from './regions.json';

interface Region {
  id: string;
  province: Record<Language, string>;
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

/** Ids of the regions whose English or Korean name holds every word of `text`. */
export function searchRegions(text: string): string[] {
  const words = text.toLowerCase().split(/[\s,]+/);
  return [...BY_ID.keys()].filter((regionId) => {
    const names = `${regionName(regionId, 'en')} ${regionName(regionId, 'ko')}`.toLowerCase();
    return words.every((word) => names.includes(word));
  });
}

/** The region named by the parts of a reverse-geocoded address, or null when they name none or several. */
export function regionOfAddress(parts: readonly string[]): string | null {
  const words = parts.flatMap((part) => part.split(/\s+/));
  const inDistrict = ({ district }: Region): boolean =>
    words.some((word) => district && (word === district.ko || slug(word) === slug(district.en)));
  const inProvince = ({ province }: Region): boolean =>
    words.some((word) => word.startsWith(province.ko) || word.startsWith(province.en));
  const [matches] = [
    REGIONS.filter((entry) => inDistrict(entry) && inProvince(entry)),
    REGIONS.filter((entry) => !entry.district && inProvince(entry)),
    REGIONS.filter(inDistrict),
  ].filter((found) => found.length > 0);
  return matches?.length === 1 ? (matches[0]?.id ?? null) : null;
}
