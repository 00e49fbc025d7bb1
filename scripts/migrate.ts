import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { migrate } from '@server/migration/migrate';
import { main } from './main';

main(async () => {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error('Set GCLOUD_PROJECT to the id of the project to migrate.');
  // An emulator needs no credentials, so none are looked for.
  if (process.env.FIRESTORE_EMULATOR_HOST) process.env.METADATA_SERVER_DETECTION = 'none';
  for await (const line of migrate(getFirestore(initializeApp({ projectId })), Date)) console.log(line);
});
