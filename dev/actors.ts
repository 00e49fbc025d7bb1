import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import type { Role } from '@domain/account';
import type { CallableInput, CallableName, CallableResult } from '@domain/callables';
import { byStartTime, type Cleaning } from '@domain/cleaning';
import type { Manual } from '@domain/manual';
import type { RunPhotoKind } from '@domain/photo';
import {
  type AccessInfo,
  type Accommodation,
  accommodationSchema,
  checklistLine,
  NEVER_SYNCED,
} from '@domain/place';
import type { RunAction } from '@domain/run';
import type { Functions } from '@server/createFunctions';
import { readAll, table } from '@server/data/collections';
import { withDelivery } from '@server/notices/deliver';
import { changeSchedule } from '@server/schedule/changeSchedule';
import type { Services } from '@server/services';
import { drawRoom } from './drawRoom';
import { PASSWORD } from './logins';

// What people do in the app, done straight on the server: for the seed, the tests and the benchmarks.

export interface Server {
  services: Services;
  functions: Functions;
}

export function callAs<Name extends CallableName>(
  { functions }: Server,
  uid: string | null,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableResult<Name>> {
  const request = { data: { name, input }, auth: uid ? { uid } : undefined } as CallableRequest<unknown>;
  return functions.act.run(request) as Promise<CallableResult<Name>>;
}

export interface Person {
  id: string;
  email: string;
  name: string;
}

export async function addPerson(
  backend: Server,
  role: Role,
  name: string,
  email = `${randomUUID()}@danjang.test`,
): Promise<Person> {
  const { uid } = await backend.services.auth.createUser({ email, password: PASSWORD });
  await callAs(backend, uid, 'addRole', { role, displayName: name, area: 'seoul-mapo', language: 'en' });
  return { id: uid, email, name };
}

export async function addPlace(
  { services }: Server,
  fields: Pick<Accommodation, 'hostId'> & Partial<Accommodation>,
): Promise<string> {
  const place = accommodationSchema.parse({
    id: randomUUID(),
    name: 'Hongdae Loft',
    region: 'seoul-mapo',
    feeAmount: 40_000,
    dedicatedManagerId: null,
    backupManagerId: null,
    archived: false,
    ...NEVER_SYNCED,
    ...fields,
  });
  await table(services.db, 'accommodations').doc(place.id).create(place);
  await withDelivery(services, (work) => changeSchedule(work, place.id));
  return place.id;
}

export interface Details {
  /** Items by zone. */
  checklist: Record<string, string[]>;
  /** Minimum quantities by name. */
  supplies: Record<string, number>;
  access: AccessInfo;
  manual: Manual;
}

export async function describePlace(
  { services: { db } }: Server,
  accommodationId: string,
  details: Details,
): Promise<void> {
  const batch = db.batch();
  const lists = {
    checklist: Object.entries(details.checklist).flatMap(([zone, labels]) =>
      labels.map((label) => ({ zone, label })),
    ),
    supplies: Object.entries(details.supplies).map(([name, minQty]) => ({ name, minQty })),
  };
  for (const [list, items] of Object.entries(lists)) {
    items.forEach((item, order) => {
      const id = randomUUID();
      batch.set(db.doc(`accommodations/${accommodationId}/${list}/${id}`), { id, order, ...item });
    });
  }
  batch.set(db.doc(`accessInfo/${accommodationId}`), {
    id: accommodationId,
    ...details.access,
    changedAt: FieldValue.serverTimestamp(),
  });
  batch.set(db.doc(`manuals/${accommodationId}`), {
    id: accommodationId,
    ...details.manual,
    changedAt: FieldValue.serverTimestamp(),
  });
  await batch.commit();
}

export const cleaningsAt = async ({ services }: Server, accommodationId: string): Promise<Cleaning[]> =>
  (await readAll(table(services.db, 'cleanings').where('accommodationId', '==', accommodationId))).sort(
    byStartTime,
  );

export const answer = (
  backend: Server,
  { id, date, managerId }: Cleaning,
  given: 'accept' | 'decline',
): Promise<void> => callAs(backend, managerId, 'answerRequest', { cleaningId: id, date, answer: given });

export async function takeSteps(
  backend: Server,
  { id, date, managerId }: Cleaning,
  ...actions: RunAction[]
): Promise<void> {
  const steps = actions.map((action) => ({ id: randomUUID(), at: backend.services.clock.now(), action }));
  await callAs(backend, managerId, 'recordRun', { cleaningId: id, date, steps });
}

export async function photograph(
  backend: Server,
  { id, date, managerId }: Cleaning,
  kind: RunPhotoKind,
): Promise<RunAction> {
  const photoId = randomUUID();
  await callAs(backend, managerId, 'uploadPhoto', {
    photoId,
    target: { kind, cleaningId: id, date },
    base64: drawRoom(kind).toString('base64'),
  });
  return { type: 'photo', photoId, kind, zone: null };
}

/** Starts an accepted cleaning and ticks its checklist. */
export async function startRun(backend: Server, cleaning: Cleaning): Promise<void> {
  const items = await readAll(
    backend.services.db.collection(`accommodations/${cleaning.accommodationId}/checklist`).orderBy('order'),
  );
  const checklist = items.map((item) => checklistLine.parse(item));
  const ticks = checklist.map(({ id }): RunAction => ({
    type: 'answer',
    itemId: id,
    answer: { done: true, note: '' },
  }));
  await takeSteps(
    backend,
    cleaning,
    await photograph(backend, cleaning, 'before'),
    { type: 'start', checklist },
    ...ticks,
  );
}

export async function finishRun(backend: Server, cleaning: Cleaning): Promise<void> {
  await takeSteps(backend, cleaning, await photograph(backend, cleaning, 'after'), { type: 'finish' });
}
