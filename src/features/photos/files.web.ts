import { createStore, del, get, set } from 'idb-keyval';
import type { PhotoFiles } from './photoFiles';

const store = createStore('danjang', 'photos');

export const photoFiles: PhotoFiles = {
  write: (photoId, base64) => set(photoId, base64, store),
  read: async (photoId) => (await get<string>(photoId, store)) ?? null,
  async uriOf(photoId) {
    const base64 = await photoFiles.read(photoId);
    return base64 && `data:image/jpeg;base64,${base64}`;
  },
  remove: (photoId) => del(photoId, store),
  clearCache: (uris) => uris?.forEach((uri) => URL.revokeObjectURL(uri)),
};
