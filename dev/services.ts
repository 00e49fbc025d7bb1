import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Clock, MediaStore } from '@domain/ports';
import { createFeedDownloader } from '@server/feeds/download';
import type { Services } from '@server/services';
import { HOST, PORTS, urlOf } from './addresses';
import { type Recorder, recordingSender } from './standIns/pushRecorder';

const EMULATOR_ENV = {
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  // Without this, firebase-admin looks for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
};

/** The server's services on the emulators, with stand-ins for push and media. */
export function devServices(
  projectId: string,
  clock: Clock,
  media: MediaStore,
  recorder: Recorder,
): Services {
  Object.assign(process.env, EMULATOR_ENV);
  const app = initializeApp({ projectId }, randomUUID());
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock,
    push: recordingSender(clock, recorder),
    media,
    downloadFeed: createFeedDownloader({ trustedOrigin: urlOf('standIns'), clock }),
    encryptionKey: Buffer.alloc(32, 'dev'),
  };
}

/** An emulator project with nothing in it. */
export const freshProject = (): string => `demo-${randomUUID().slice(0, 13)}`;

export async function emptyProject(projectId: string): Promise<void> {
  const [project, request] = [`/emulator/v1/projects/${projectId}`, { method: 'DELETE' }];
  await fetch(`${urlOf('firestore')}${project}/databases/(default)/documents`, request);
  await fetch(`${urlOf('auth')}${project}/accounts`, request);
}
