import * as Location from 'expo-location';
import { present } from '@domain/lists';
import { regionOfAddress } from '@domain/regions';
import { withinPatience } from '@/api/firestore';
import { LocalProblem } from '@/api/problems';

async function locate(): Promise<string | null> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
  const { coords } = await withinPatience(
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }),
  );
  const [address] = await Location.reverseGeocodeAsync(coords);
  return regionOfAddress(present([address?.region, address?.subregion, address?.city, address?.district]));
}

/** The region that the phone is in. The position itself is not kept. */
export async function suggestArea(): Promise<string> {
  const region = await locate().catch(() => null);
  if (!region) throw new LocalProblem('no_location');
  return region;
}
