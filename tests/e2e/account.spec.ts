import { expect } from '@playwright/test';
import { PROJECT_ID, urlOf } from '../../dev/addresses';
import { button, card, field, tab, tap, text } from '../../dev/browser';
import { PASSWORD } from '../../dev/logins';
import { choose, confirm, test } from './fixtures';

async function submitLogin(page, email, password) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await tap(page, 'Sign in');
}

test('sign-in shows a refusal, times out with a retry, and then survives a restart', async ({
  world,
  phone,
}) => {
  const host = await phone(null, { failingRequests: true });
  await host.clock.install();
  await submitLogin(host, world.host.email, 'not the password');
  await expect(text(host, 'The e-mail or password is wrong.')).toBeVisible();

  await host.route(/signInWithPassword/, () => undefined, { times: 1 });
  await Promise.all([
    host.waitForRequest(/signInWithPassword/),
    submitLogin(host, world.host.email, PASSWORD),
  ]);
  await expect(host.getByRole('progressbar')).toBeVisible();
  await host.clock.fastForward(15_000);
  await tap(host, 'Retry');
  await expect(text(host, 'Hello, Kim Minji')).toBeVisible();
  await host.reload();
  await expect(text(host, 'Add your first place')).toBeVisible();
});

test('a password reset sends its link', async ({ world, phone }) => {
  const host = await phone();
  await tap(host, 'Forgot your password?');
  await field(host, 'E-mail').fill(world.host.email);
  await tap(host, 'Send reset link');
  await expect(text(host, /a reset link is on its way/)).toBeVisible();
  const { oobCodes } = await (
    await fetch(`${urlOf('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`)
  ).json();
  expect(oobCodes.at(-1)).toMatchObject({ email: world.host.email, requestType: 'PASSWORD_RESET' });
});

test('social sign-in leads to a manager profile with a name, an area and a code', async ({
  world,
  phone,
}) => {
  const page = await phone();
  await tap(page, 'Continue with Google');
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await choose(page, page, 'Activity area', 'Mapo');
  await tap(page, 'Continue');
  await tab(page, 'Settings').click();
  await expect(text(page, /^Choi Yuna #[2-9A-Z]{5}$/)).toBeVisible();
  const { uid, providerData } = await world.services.auth.getUserByEmail('social@danjang.test');
  expect(providerData).toMatchObject([{ providerId: 'google.com' }]);
  expect((await world.read('managerProfiles', uid)).areas).toEqual(['seoul-mapo']);
});

test('a second role is added and switched to, and a push opens in the role that it is for', async ({
  world,
  phone,
}) => {
  const page = await phone(world.manager, { tray: true });
  await tab(page, 'Settings').click();
  await tap(page, 'Add the host role', 'Continue', 'Switch to host');
  await expect(text(page, 'Add your first place')).toBeVisible();
  await page.reload();
  await expect(tab(page, 'Places')).toBeVisible();

  await world.addCleaning(await world.addPlace(), '2026-09-03');
  await tap(page, /^Cleaning request/, 'Accept');
  await expect(card(page, 'Summary')).toContainText('Accepted');
  await tap(page, 'Back');
  await expect(tab(page, 'Earnings')).toBeVisible();
});

test('a deletion request signs the manager out for good and passes their cleaning on', async ({
  world,
  phone,
}) => {
  await world.addCleaning(await world.addPlace(), '2026-09-03', 'accept');
  const [host, manager] = [await phone(world.host), await phone(world.manager, { failingRequests: true })];
  await tab(manager, 'Settings').click();
  await tap(manager, 'Delete account');
  await confirm(manager, 'Delete my account');
  await expect(text(manager, 'Your account will be deleted')).toBeVisible();
  await expect(button(host, /^Hongdae Loft/)).toContainText(/Lee Hyunwoo.*Requested/);
  await submitLogin(manager, world.manager.email, PASSWORD);
  await expect(text(manager, 'This account is being deleted.')).toBeVisible();
});
