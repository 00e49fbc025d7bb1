import type { BrowserContextOptions, LaunchOptions, Locator, Page, Request } from '@playwright/test';
import type { CallableName } from '@domain/callables';
import { HOST, urlOf } from './addresses';
import { PASSWORD } from './logins';
import { chromiumPath } from './prerequisites';

// What people do in the app, done in a browser: for the tests and the benchmarks.

const UNWANTED_FEATURES = [
  // The address bar's own pages, which cost a second of CPU for each window.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
  // This list replaces Playwright's, so it repeats those that use the network or hold back a frame.
  ...['MediaRouter', 'OptimizationHints', 'NetworkTimeServiceQuerying', 'PreconnectToSearch', 'AimEnabled'],
  ...[
    'HttpsUpgrades',
    'PaintHolding',
    'DestroyProfileOnBrowserClose',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
  ],
];

export const launchOptions = (): LaunchOptions => ({
  executablePath: chromiumPath(),
  args: [
    '--disable-background-networking',
    '--disable-gpu',
    `--disable-features=${UNWANTED_FEATURES.join()}`,
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
  ],
});

/** A small phone that is not in Korea. */
export const PHONE: BrowserContextOptions = {
  baseURL: urlOf('app'),
  viewport: { width: 360, height: 740 },
  locale: 'en-US',
  timezoneId: 'America/Los_Angeles',
};

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });
export const tab = (scope: Scope, name: string): Locator => scope.getByRole('tab', { name, exact: true });
export const card = (scope: Scope, name: string | RegExp): Locator =>
  scope.getByRole('group', { name, exact: true });
export const field = (scope: Scope, name: string): Locator =>
  scope.getByRole('textbox', { name, exact: true });

/** Screens under the top one stay in the page, so their text is left out. */
export const text = (page: Page, words: string | RegExp): Locator =>
  page.getByText(words, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)'));

export async function tap(scope: Scope, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await button(scope, name).click();
}

export const isAction = (request: Request, name: CallableName): boolean =>
  request.url().endsWith('/act') && request.postDataJSON()?.data.name === name;

export const answerTo = (page: Page, name: CallableName): Promise<unknown> =>
  page.waitForResponse((response) => isAction(response.request(), name));

export async function signIn(page: Page, email: string): Promise<void> {
  await page.locator('[autocomplete=email]').fill(email);
  await page.locator('[type=password]').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await page.getByRole('tab').first().waitFor();
}

export async function pickPhoto(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Keeps the stand-in for the notification tray from covering the app's header. */
export async function hideTray(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('[data-testid=tray] { display: none !important }');
    document.adoptedStyleSheets.push(sheet);
  });
}
