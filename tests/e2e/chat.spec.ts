import { expect } from '@playwright/test';
import { cleaningThreadId } from '@domain/chat';
import { answerTo, button, field, pickPhoto, tab, tap, text } from '../../dev/browser';
import { drawRoom } from '../../dev/drawRoom';
import { expectPhoto, SERVER, test, todaysCleaning } from './fixtures';

async function say(page, words) {
  await field(page, 'Message').fill(words);
  await tap(page, 'Send');
}

test('a message shows as unread and keeps its order, is there offline, and one that cannot go is not lost from sight', async ({
  world,
  phone,
}) => {
  const cleaning = await todaysCleaning(world);
  const [host, manager] = [await phone(world.host), await phone(world.manager, { failingRequests: true })];
  const unread = tab(host, 'Chat').getByLabel('Unread');
  await tap(manager, /^Hongdae Loft/, 'Chat');
  await world.control('switches', { storage: false });
  await Promise.all([
    answerTo(manager, 'uploadPhoto'),
    pickPhoto(manager, 'Choose from library', drawRoom('before')),
  ]);
  await say(manager, 'This is the stain');
  await expect(unread).toBeVisible();
  await world.control('switches', { storage: true });

  await tab(host, 'Chat').click();
  await tap(host, /^Cleaning on Thu, Sep 3.*Park Jisoo: /);
  await expectPhoto(host, 'Photo', '320x240');
  const [photo, line] = [
    await button(host, 'Enlarge: Photo').boundingBox(),
    await text(host, 'This is the stain').boundingBox(),
  ];
  expect(photo.y).toBeLessThan(line.y);
  await tap(host, 'Back');
  await expect(unread).toBeHidden();
  expect(await world.titlesTo(world.host)).toEqual(['New message']);

  await manager.route(SERVER, (route) => route.abort());
  await manager.goto('/chats');
  await tap(manager, /^Cleaning on Thu, Sep 3/);
  await expect(text(manager, 'This is the stain')).toBeVisible();
  await say(manager, 'I have a fever');
  await world.call(world.host, 'reassignCleaning', { cleaningId: cleaning.id, managerId: world.backup.id });
  await manager.unroute(SERVER);
  await manager.goto('/chats');
  await tap(manager, /^A message was not sent.*I have a fever/);
  await expect(text(manager, 'You are no longer in this chat.')).toBeVisible();

  const backup = await phone(world.backup);
  await backup.goto(`/chats/${cleaningThreadId(cleaning)}`);
  await say(backup, 'I can go');
  await expect(text(backup, 'Sending…')).toBeHidden();
  await expect(text(backup, 'I can go')).toBeVisible();
  await expect(text(backup, 'This is the stain')).toBeHidden();
});
