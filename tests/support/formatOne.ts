import { readFileSync } from 'node:fs';
import { Timestamp } from 'firebase-admin/firestore';
import { migrate } from '@server/migration/migrate';
import { PASSWORD } from '../../dev/logins';

/** What 1.0.0 left in a project and on a manager's phone, on 3 September 2026 at 08:00. */
export const formatOne = JSON.parse(readFileSync('tests/fixtures/format1.json', 'utf8'));

const withTimestamps = (_key, value) =>
  value?._seconds ? new Timestamp(value._seconds, value._nanoseconds) : value;

export const formatOneDocuments = Object.fromEntries(
  readFileSync('tests/fixtures/format1.documents.jsonl', 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line, withTimestamps)),
);

export async function loadFormatOne({ db, auth }) {
  const batch = db.batch();
  for (const [path, document] of Object.entries(formatOneDocuments)) batch.create(db.doc(path), document);
  await batch.commit();
  for (const { id, email } of Object.values(formatOne.people))
    await auth.createUser({ uid: id, email, password: PASSWORD });
}

/** Runs the migration to its end, or up to the first line of progress that starts with `stopAt`. */
export async function runMigration({ db, clock }, stopAt?) {
  for await (const line of migrate(db, clock)) if (stopAt && line.startsWith(stopAt)) return;
}
