import DataLoader from 'dataloader';
import { MAX_LINKS_PER_CALL } from '@domain/photo';
import { serverAction } from './call';

export const uploadPhoto = serverAction('uploadPhoto');

const photoLinks = serverAction('photoLinks');

const links = new DataLoader<string, string | null>(
  async (photoIds) => {
    const found = await photoLinks({ photoIds: [...photoIds] });
    return photoIds.map((id) => found[id] ?? null);
  },
  { cache: false, maxBatchSize: MAX_LINKS_PER_CALL },
);

/** A short-lived link, or null for a photo that is gone or not the user's to see. A screenful takes one call. */
export const photoLink = (photoId: string): Promise<string | null> => links.load(photoId);
