import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { fitLongEdge, MAX_ORIGINAL_BYTES } from '@domain/photo';
import { uploadPhoto } from '@/api/photos';
import { LocalProblem } from '@/api/problems';
import { t } from '@/i18n';
import { confirm } from '@/store/prompts';
import { photoFiles } from './files';

export type PhotoOrigin = 'camera' | 'library';

async function choose(origin: PhotoOrigin): Promise<ImagePicker.ImagePickerAsset | undefined> {
  if (origin === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (granted) return (await ImagePicker.launchCameraAsync()).assets?.[0];
    const offer = {
      title: t('photos.cameraOffTitle'),
      body: t('photos.cameraOffBody'),
      action: t('photos.fromLibrary'),
    };
    if (!(await confirm(offer))) return undefined;
  }
  return (await ImagePicker.launchImageLibraryAsync()).assets?.[0];
}

/** Drawing the picture afresh turns it upright and leaves its metadata, location included, behind. */
export async function shrink(asset: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(asset.uri);
  // The picker reports the upright size, or 0 where the system gave it none.
  const size = asset.width > 0 ? asset : await context.renderAsync();
  const resized = await context.resize(fitLongEdge(size)).renderAsync();
  const { base64, uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
  for (const held of [resized, context]) held.release();
  photoFiles.clearCache([asset.uri, uri]);
  if (!base64) throw new LocalProblem('photo_broken');
  return base64;
}

/** A JPEG ready for upload, in base64, or null if the user backs out. */
export async function pick(origin: PhotoOrigin): Promise<string | null> {
  try {
    const asset = await choose(origin);
    if (!asset) return null;
    if ((asset.fileSize ?? 0) > MAX_ORIGINAL_BYTES) throw new LocalProblem('photo_too_large');
    return await shrink(asset);
  } catch (error) {
    throw error instanceof LocalProblem ? error : new LocalProblem('photo_broken');
  }
}

/** Uploads a photo for the user's profile, and returns its id. */
export async function pickForProfile(): Promise<string | null> {
  const [base64, photoId] = [await pick('library'), randomUUID()];
  if (base64) await uploadPhoto({ photoId, base64, target: { kind: 'portfolio' } });
  return base64 && photoId;
}
