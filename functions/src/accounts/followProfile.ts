import type { ManagerProfile } from '@domain/account';
import { present } from '@domain/lists';
import { searchKeysOf } from '@domain/managerSearch';
import { isSame } from '@domain/rebase';
import type { Change } from '../data/change';
import { readMany, readVersioned } from '../data/collections';
import { removePhoto } from '../media/remove';
import type { Services } from '../services';

export const photosOn = (profile: ManagerProfile | undefined): string[] =>
  present([profile?.photoId, ...(profile?.portfolioIds ?? [])]);

/** Keeps a profile findable by its name, and deletes the photos that have been taken off it. */
export async function followProfile(services: Services, { before }: Change<ManagerProfile>): Promise<void> {
  const { db } = services;
  const current = before && (await readVersioned(db, 'managerProfiles', before.id));
  if (!current) return;
  const { value: profile, ref } = current;

  const searchKeys = searchKeysOf(profile);
  if (!isSame(searchKeys, profile.searchKeys)) await ref.update({ searchKeys });

  const dropped = await readMany(
    db,
    'photos',
    photosOn(before).filter((photoId) => !photosOn(profile).includes(photoId)),
  );
  for (const { value: photo } of dropped.values()) {
    if (photo.ownerId === profile.id && photo.target.kind === 'portfolio') await removePhoto(services, photo);
  }
}
