/** Arguments that make `node` run the Expo CLI. */
export const expoCommand = (...args: string[]): string[] => [require.resolve('expo/bin/cli'), ...args];

/** Nothing here needs an Expo account or its servers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
