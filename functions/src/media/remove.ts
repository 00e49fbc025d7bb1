import type { Photo } from '@domain/photo';
import { table } from '../data/collections';
import type { Services } from '../services';

/** The record goes last, so that bytes are never left without one. */
export async function removePhoto({ db, media }: Services, photo: Photo): Promise<void> {
  await media.remove(photo.storageKey);
  await table(db, 'photos').doc(photo.id).delete();
}
