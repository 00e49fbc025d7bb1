import escape from 'escape-html';
import type { Stay } from '@domain/feeds/stays';
import { addDays, DAY, dayOf, HOUR, type Instant, MINUTE, nextTime, timeOf } from '@domain/time';
import { readMany } from '@server/data/collections';
import { urlOf } from './addresses';
import { LOGINS, PASSWORD } from './logins';
import type { Backend } from './standIns';
import { calendarUrl } from './standIns/calendars';

const STYLE = `
  body { font: 15px/1.5 system-ui, sans-serif; max-width: 760px; margin: 24px auto; padding: 0 16px; }
  button, input { font: inherit; padding: 4px 10px; margin: 2px 0; }
  h2 { margin-top: 32px; border-bottom: 1px solid; }
  td { padding: 4px 12px 4px 0; vertical-align: top; }
  td:not(:last-child) { white-space: nowrap; }`;

const stamp = (at: Instant): string => `${dayOf(at)} ${timeOf(at)}`;

const form = (action: string, content: string): string =>
  `<form method="post" action="/controls/${escape(action)}">${content}</form>`;

const button = (label: string, name = '', value: string | number | boolean = ''): string =>
  `<button name="${name}" value="${value}">${label}</button> `;

function stayRow(calendar: string, { uid, checkIn, checkOut }: Stay): string {
  const dates = `<input type="date" name="checkIn" aria-label="Check-in" value="${checkIn}" required> to
    <input type="date" name="checkOut" aria-label="Checkout" value="${checkOut}" required> `;
  const buttons = uid ? button('Move') + button('Remove', 'remove', true) : button('Add');
  return form(
    `calendars/${calendar}`,
    `<input type="hidden" name="uid" value="${escape(uid)}">${dates}${buttons}`,
  );
}

export async function renderPage({ services, calendars, pushes, switches }: Backend): Promise<string> {
  const now = services.clock.now();
  const moves = {
    'Next 18:00': nextTime(now, '18:00'),
    'Next 08:00': nextTime(now, '08:00'),
    'Next 13:30': nextTime(now, '13:30'),
    '+30 minutes': now + 30 * MINUTE,
    '+12 hours': now + 12 * HOUR,
    '+1 day': now + DAY,
  };
  const blankStay = { uid: '', checkIn: dayOf(now), checkOut: addDays(dayOf(now), 2) };
  const latest = pushes.slice(-20).reverse();
  const users = await readMany(
    services.db,
    'users',
    latest.map(({ data }) => data.userId),
  );

  const pushRows = latest.map(
    ({ at, data, title, body }) =>
      `<tr><td>${stamp(at)}<td>${escape(users.get(data.userId)?.value.displayName ?? '')}<td><b>${escape(title)}</b> (${data.loudness})<br>${escape(body)}`,
  );
  const calendarSections = [...calendars].map(
    ([name, stays]) =>
      `<h3><code>${escape(calendarUrl(name))}</code></h3>${[...stays, blankStay].map((stay) => stayRow(name, stay)).join('')}`,
  );
  const toggles = [
    button(
      switches.notifications ? 'Deny notification permission' : 'Allow notifications again',
      'notifications',
      !switches.notifications,
    ),
    button(
      switches.storage ? 'Take photo storage down' : 'Bring photo storage back',
      'storage',
      !switches.storage,
    ),
    button(
      switches.gateway ? 'Take the push gateway down' : 'Bring the push gateway back',
      'gateway',
      !switches.gateway,
    ),
  ];

  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="color-scheme" content="light dark">
    <meta name="viewport" content="width=device-width"><title>Danjang dev page</title><style>${STYLE}</style>
    <h1>Danjang dev page</h1>
    <p><a href="${urlOf('app')}">Open the app</a> as ${Object.values(LOGINS)
      .map(({ email }) => `<code>${email}</code>`)
      .join(', ')}.
    The password is <code>${PASSWORD}</code>.
    <h2>Clock: ${stamp(now)} in Seoul</h2>
    ${form(
      'clock',
      Object.entries(moves)
        .map(([label, to]) => button(label, 'to', to))
        .join(''),
    )}
    <h2>Latest pushes</h2>
    <p>A push also shows in each window where its person is signed in. <a href="/">Refresh</a><table>${pushRows.join('')}</table>
    <h2>Sample calendars</h2>
    ${form('sync', button('Sync all feeds now'))}${calendarSections.join('')}
    <h2>Faults</h2>
    ${form('switches', toggles.join(''))}`;
}
