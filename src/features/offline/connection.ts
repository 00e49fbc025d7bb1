import { addEventListener, configure } from '@react-native-community/netinfo';
import { restartNetwork } from '@/api/network';
import type { Stop } from '@/config/services';
import { useConnection } from '@/store/connection';

export function watchConnection(): Stop {
  // By default NetInfo tests the connection by calling Google.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener(({ isConnected }) => {
    const connected = isConnected !== false;
    if (connected && !useConnection.getState().connected) void restartNetwork();
    useConnection.setState({ connected });
  });
}
