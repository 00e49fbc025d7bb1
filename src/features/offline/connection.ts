import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { restartNetwork, watchReachable } from '@/api/network';
import type { Stop } from '@/config/services';
import { onlineNow, useConnection } from '@/store/connection';

export function watchConnection(): Stop {
  // By default NetInfo tests the connection by calling Google.
  configure({ reachabilityShouldRun: () => false });
  let hadNetwork = true;
  const stopNetInfo = addEventListener(({ isConnected }) => {
    if (hadNetwork !== (isConnected !== false)) void restartNetwork();
    hadNetwork = isConnected !== false;
  });
  // NetInfo can miss a change made while the app was in the background.
  const resume = AppState.addEventListener(
    'change',
    (state) => state === 'active' && !onlineNow() && void restartNetwork(),
  );
  const stopServer = watchReachable((online) => useConnection.setState({ online }));
  return () => {
    stopNetInfo();
    resume.remove();
    stopServer();
  };
}
