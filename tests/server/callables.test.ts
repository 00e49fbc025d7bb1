import { expect, test } from 'vitest';
import { CALLABLE_INPUTS } from '@domain/callables';
import { emptyRun } from '@domain/run';
import { furnish, JPEG } from '../support/furnish';
import { createWorld, dump, refusalOf } from '../support/world';

/** For each callable: the role that it is for, a good input, and what a stranger who sends that input is told. */
function callsIn({ place, next, host, manager, thread }) {
  const cleaning = { cleaningId: next.id, date: next.date };
  const window = { windowStart: '11:00', windowEnd: '15:00' };
  return {
    addRole: ['anyone', { role: 'host', displayName: 'Name', area: null, language: 'en' }],
    registerPushToken: ['member', { token: 'token', platform: 'ios', language: 'en' }],
    releasePushToken: ['member', { token: 'token' }],
    forgetDevice: ['nobody', { userId: manager, token: 'token' }],
    sendTestPush: ['member', { token: 'token' }],
    markSeen: ['member', { cleaningId: next.id, revision: 1, ago: 0 }],
    readInbox: ['member', {}],
    saveSettlementAccount: ['manager', { bankName: 'Woori', accountNumber: '12345678', holderName: 'Name' }],
    shareSettlementAccount: ['manager', { shared: true }, 'not_yours'],
    showSettlementAccount: ['host', { managerId: manager }],
    photoLinks: ['member', { photoIds: ['portfolio'] }],
    uploadPhoto: [
      'member',
      { photoId: 'new', target: { kind: 'chat', threadId: thread }, base64: JPEG },
      'not_yours',
    ],
    syncNow: ['host', { accommodationId: place }, 'not_yours'],
    previewCalendar: ['host', { accommodationId: place, url: 'https://calendar.example/other' }, 'not_yours'],
    addCleaning: [
      'host',
      { id: 'new', accommodationId: place, date: '2027-03-08', ...window, note: '' },
      'not_yours',
    ],
    chooseApplicant: [
      'host',
      { postingId: 'posting', managerId: manager, accommodationId: place, slot: 'dedicated' },
      'not_yours',
    ],
    answerRequest: ['manager', { ...cleaning, answer: 'accept' }, 'reassigned'],
    sayOnMyWay: ['manager', cleaning, 'reassigned'],
    askBackup: ['host', { cleaningId: next.id }, 'not_yours'],
    editCleaning: ['host', { cleaningId: next.id }, 'not_yours'],
    endTerm: ['host', { accommodationId: place, managerId: manager, term: 'fee' }, 'not_yours'],
    recordRun: [
      'manager',
      { ...cleaning, steps: [{ id: 'step', at: 0, action: { type: 'removePhoto', photoId: 'none' } }] },
      'reassigned',
    ],
    reassignCleaning: ['host', { cleaningId: next.id, managerId: manager }, 'not_yours'],
    cancelCleaning: ['host', { cleaningId: next.id }, 'not_yours'],
    offerRun: ['manager', { ...cleaning, offerId: 'offer', run: emptyRun(next.id) }, 'not_yours'],
    judgeRun: ['host', { offerId: 'offer', take: false }, 'not_yours'],
    markDone: ['host', { cleaningId: 'new', managerId: null }, 'not_yours'],
    stopWorkingWith: ['manager', { hostId: host, stopped: true }, 'not_yours'],
    unlinkFeed: ['host', { accommodationId: place }, 'not_yours'],
    requestDeletion: ['member', { confirmed: true }],
  };
}

test('every callable refuses the signed out, the wrong role, strangers, leavers and malformed input', async () => {
  const world = await furnish(await createWorld());
  world.setTime('2027-03-02 12:00');
  world.feeds.set('https://calendar.example/other', () => '');
  const leaver = await world.person('host', 'Leaver');
  await world.call(leaver, 'requestDeletion', { confirmed: true });
  const calls = Object.entries(callsIn(world));
  expect(calls.map(([name]) => name).sort()).toEqual(Object.keys(CALLABLE_INPUTS).sort());
  const before = await dump(world);

  for (const [name, [role, input, toStranger]] of calls) {
    const refusal = (userId, data = input) => refusalOf(world.call(userId, name, data));
    const wrongRole = { host: world.manager, manager: world.host, member: 'no-role-yet' }[role];
    if (role !== 'nobody') expect.soft(await refusal(null), name).toBe('signed_out');
    expect.soft(await refusal(leaver), name).toBe('account_deleted');
    if (wrongRole) expect.soft(await refusal(wrongRole), name).toBe('wrong_role');
    if (toStranger) expect.soft(await refusal(world.stranger), name).toBe(toStranger);

    const withEachFieldBroken = Object.keys(input).flatMap((field) =>
      [undefined, 0.5, ...(/id$/i.test(field) ? ['a/b', ''] : [])].map((value) => ({
        ...input,
        [field]: value,
      })),
    );
    for (const data of [null, 'text', [], ...withEachFieldBroken]) {
      expect
        .soft(await refusal(world[role] ?? world.host, data), `${name} ${JSON.stringify(data)}`)
        .toBe('invalid_input');
    }
  }
  expect(await dump(world)).toEqual(before);

  // The same inputs go through for their owners, so the refusals above were about the caller.
  for (const [name, [role, input]] of calls) {
    if (name === 'sayOnMyWay') world.setTime('2027-03-09 11:00');
    expect.soft(await refusalOf(world.call(world[role] ?? world.host, name, input)), name).toBeNull();
  }
});
