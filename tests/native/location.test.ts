import { expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';
import { suggestArea } from '@/features/location/suggestArea';

jest.mock('expo-location');

test('location suggests an area, and is not read without permission', async () => {
  const permission = jest.mocked(Location.requestForegroundPermissionsAsync);
  const position = jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords: {} });
  jest.mocked(Location.reverseGeocodeAsync).mockResolvedValue([{ region: '서울특별시', district: '마포구' }]);

  permission.mockResolvedValue({ granted: false });
  await expect(suggestArea()).rejects.toThrow('no_location');
  expect(position).not.toHaveBeenCalled();

  permission.mockResolvedValue({ granted: true });
  expect(await suggestArea()).toBe('seoul-mapo');
});
