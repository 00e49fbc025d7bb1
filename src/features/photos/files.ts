import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './photoFiles';

// Documents rather than the cache, which the system may empty while a photo is still unsent.
const fileOf = (photoId: string): File => new File(Paths.document, 'photos', `${photoId}.jpg`);

const existing = (photoId: string): File | null => (fileOf(photoId).exists ? fileOf(photoId) : null);

export const photoFiles: PhotoFiles = {
  async write(photoId, base64) {
    const file = fileOf(photoId);
    file.create({ intermediates: true, overwrite: true });
    file.write(base64, { encoding: 'base64' });
  },
  read: async (photoId) => existing(photoId)?.base64() ?? null,
  uriOf: async (photoId) => existing(photoId)?.uri ?? null,
  remove: async (photoId) => existing(photoId)?.delete(),
  clearCache(uris) {
    const left =
      uris?.map((uri) => new File(uri)) ??
      ['ImagePicker', 'ImageManipulator'].map((name) => new Directory(Paths.cache, name));
    for (const entry of left) if (entry.uri.startsWith(Paths.cache.uri) && entry.exists) entry.delete();
  },
};
