import { expect, jest, test } from '@jest/globals';
import * as ImagePicker from 'expo-image-picker';
import { pickForQueue } from '@/features/photos/pick';
import { usePrompts } from '@/store/prompts';

jest.mock('expo-image-picker');

async function takePhoto({ granted, offerTaken, assets = null }) {
  const opened = [];
  const open = (name) => async () => opened.push(name) && { assets };
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted });
  jest.mocked(ImagePicker.launchCameraAsync).mockImplementation(open('camera'));
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockImplementation(open('library'));
  const stop = usePrompts.subscribe(({ question }) => question?.answer(offerTaken));
  await pickForQueue('camera').finally(stop);
  return opened;
}

test('an allowed camera opens', async () => {
  expect(await takePhoto({ granted: true })).toEqual(['camera']);
});

test('a denied camera offers the library', async () => {
  expect(await takePhoto({ granted: false, offerTaken: true })).toEqual(['library']);
  expect(await takePhoto({ granted: false, offerTaken: false })).toEqual([]);
});

test('a file over the limit is refused before it is opened', async () => {
  const assets = [{ uri: 'file:///panorama.jpg', fileSize: 60_000_000 }];
  await expect(takePhoto({ granted: true, assets })).rejects.toThrow('photo_too_large');
});
