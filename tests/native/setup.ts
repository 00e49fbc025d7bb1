import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-notifications', () => jest.requireActual('./phone').notifications);
jest.mock('firebase/app', () => ({ FirebaseError: class extends Error {} }));
jest.mock('firebase/auth', () => jest.requireActual('./backend').auth);
jest.mock('firebase/firestore', () => jest.requireActual('./backend').firestore);
jest.mock('firebase/functions', () => jest.requireActual('./backend').functions);

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
