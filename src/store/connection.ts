import { create } from 'zustand';

/** Whether the server answers. The phone's own word on its network is only a cue to find out. */
export const useConnection = create(() => ({ online: true }));

export const useOnline = (): boolean => useConnection(({ online }) => online);

export const onlineNow = (): boolean => useConnection.getState().online;

export const onReconnect = (listener: () => void): (() => void) =>
  useConnection.subscribe((now, before) => {
    if (now.online && !before.online) listener();
  });
