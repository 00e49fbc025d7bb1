import type { MediaStore } from '@domain/ports';
import type { Services } from '@server/services';
import { PROJECT_ID, urlOf } from '../addresses';
import { devServices } from '../services';
import { devClock } from './clock';

async function ask(path: string, init?: RequestInit): Promise<string> {
  const response = await fetch(urlOf('standIns') + path, init);
  if (!response.ok) throw new Error(`The dev server answered ${response.status}`);
  return response.text();
}

const fileOf = (key: string): string => `/media/${encodeURIComponent(key)}`;

const media: MediaStore = {
  put: (key, bytes, contentType) =>
    ask(fileOf(key), { method: 'PUT', body: bytes, headers: { 'Content-Type': contentType } }),
  urlFor: (key) => ask(`${fileOf(key)}/link`),
  remove: async (key) => void (await ask(fileOf(key), { method: 'DELETE' })),
};

/** Services for a process other than the one that holds the stand-ins, such as an emulator worker. */
export const remoteServices = (): Services =>
  devServices(PROJECT_ID, devClock, media, {
    isUp: async () => (await ask('/gateway')) === 'true',
    record: (push) =>
      ask('/pushes', {
        method: 'POST',
        body: JSON.stringify(push),
        headers: { 'Content-Type': 'application/json' },
      }),
  });
