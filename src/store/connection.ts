import { create } from 'zustand';

interface Connection {
  /** Whether the phone has a network. */
  connected: boolean;
  /** Whether the server answers over it. */
  reachable: boolean;
}

export const useConnection = create<Connection>(() => ({ connected: true, reachable: true }));

const isOnline = ({ connected, reachable }: Connection): boolean => connected && reachable;

export const useOnline = (): boolean => useConnection(isOnline);

export const onlineNow = (): boolean => isOnline(useConnection.getState());

export const onReconnect = (listener: () => void): (() => void) =>
  useConnection.subscribe((now, before) => {
    if (isOnline(now) && !isOnline(before)) listener();
  });
