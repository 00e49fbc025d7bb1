import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Modal, Platform } from 'react-native';
import { capture } from '@/features/photos/capture';
import { backend } from './backend';
import { launch, press } from './launch';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => {
  const image = {
    resize: () => image,
    renderAsync: async () => image,
    release() {},
    saveAsync: async () => ({ base64: 'AAAA', uri: 'file:///resized.jpg' }),
  };
  return { ImageManipulator: { manipulate: () => image }, SaveFormat: {} };
});

const forChat = { type: 'chat', threadId: 'thread' };
const uploads = () => backend.calls.filter(([name]) => name === 'uploadPhoto');

async function launchWithCamera(granted, assets = null) {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted });
  for (const picker of [ImagePicker.launchCameraAsync, ImagePicker.launchImageLibraryAsync])
    jest.mocked(picker).mockReset().mockResolvedValue({ assets });
  await launch();
  await screen.findByRole('tab', { name: 'Home' });
}

test('a photo is queued, and the picked file is deleted', async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.create();
  await launchWithCamera(true, [{ uri: picked.uri, width: 4000, height: 3000 }]);
  expect(picked.exists).toBe(true);
  await act(() => capture('camera', forChat));
  await waitFor(() => expect(uploads()).not.toEqual([]));
  expect(picked.exists).toBe(false);
});

test('a denied camera offers the library, which on iOS opens only once the question has gone', async () => {
  await launchWithCamera(false);
  await act(async () => void capture('camera', forChat));
  await press('Choose from library');
  if (Platform.OS === 'ios') {
    expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
    await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
  }
  await waitFor(() => expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledTimes(1));
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a file over the limit is refused before it is opened', async () => {
  await launchWithCamera(true, [{ uri: 'file:///panorama.jpg', fileSize: 60_000_000 }]);
  await expect(capture('camera', forChat)).rejects.toThrow('photo_too_large');
});

test('a photo taken while the app was killed behind the camera is queued at the next launch', async () => {
  await launchWithCamera(true);
  jest.mocked(ImagePicker.launchCameraAsync).mockReturnValue(new Promise(() => undefined));
  await act(async () => void capture('camera', forChat));
  await screen.unmountAsync();

  jest
    .mocked(ImagePicker.getPendingResultAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///taken.jpg', width: 4000, height: 3000 }] });
  await launch();
  await waitFor(() =>
    expect(uploads()[0]).toMatchObject(['uploadPhoto', { target: { threadId: 'thread' } }]),
  );
});
