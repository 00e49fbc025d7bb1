import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// Firebase exports this on React Native only, and leaves it out of its shared types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export const persistence: Persistence = getReactNativePersistence(AsyncStorage);
