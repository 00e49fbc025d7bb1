import type { Stay } from '@domain/feeds/stays';
import type { Clock } from '@domain/ports';
import { createFunctions } from '@server/createFunctions';
import type { Server } from '../actors';
import { urlOf } from '../addresses';
import { devServices } from '../services';
import { createMemoryStore, type MemoryStore } from './memoryStore';
import type { RecordedPush } from './pushRecorder';

/** The functions, running in this process, with the stand-ins that they talk to. */
export interface Backend extends Server {
  pushes: RecordedPush[];
  media: MemoryStore;
  calendars: Map<string, Stay[]>;
  switches: { notifications: boolean; storage: boolean; gateway: boolean };
}

export function createBackend(projectId: string, clock: Clock): Backend {
  const pushes: RecordedPush[] = [];
  const media = createMemoryStore(urlOf('standIns'));
  const switches = { notifications: true, storage: true, gateway: true };
  const services = devServices(projectId, clock, media, {
    isUp: () => switches.gateway,
    record: (push) => pushes.push(push),
  });
  return {
    services,
    functions: createFunctions(() => services),
    pushes,
    media,
    calendars: new Map(),
    switches,
  };
}
