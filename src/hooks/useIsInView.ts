import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Stop } from '@/config/services';

function subscribe(listener: () => void): Stop {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether this screen is the top one, in an app that is in front. */
export function useIsInView(): boolean {
  const isInFront = useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
  return useIsFocused() && isInFront;
}
