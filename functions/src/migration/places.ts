import { FieldValue } from 'firebase-admin/firestore';
import { type Format, type Manual, manualOf } from '@domain/manual';
import { completed, type Upgrade } from './step';

/** The one link becomes a calendar with the place's id. It runs before `upgradePlace`, which drops what it reads. */
export const upgradeFeed: Upgrade = async (old, { db, now }) => {
  const place = (await db.collection('accommodations').doc(old.id).get()).data() ?? {};
  const calendar = {
    id: old.id,
    url: old.get('url'),
    lastSyncAt: place.lastSyncAt,
    emptySince: place.emptySince,
    error: place.syncError,
    failingSince: place.syncError ? now : null,
  };
  return {
    ...completed('feeds', old, { calendars: [calendar], paused: place.archived }),
    url: FieldValue.delete(),
  };
};

export const upgradeBooking: Upgrade = (old) =>
  completed('bookings', old, { calendarId: old.get('accommodationId') });

export const upgradePlace: Upgrade = (old) => ({
  ...completed('accommodations', old),
  syncDigest: FieldValue.delete(),
  emptySince: FieldValue.delete(),
});

/** Converts only a leading `## ` or `- ` and paired `**`. Every other character is text. */
export const manualFromMarkdown = (text: string): Manual =>
  manualOf(
    text.split(/(\n)/).flatMap((line) => {
      const [lead = ''] = /^(## |- )/.exec(line) ?? [];
      const ofLine: Format[] = lead ? [lead === '- ' ? 'list' : 'heading'] : [];
      return line
        .slice(lead.length)
        .split(/\*\*([^\s*](?:.*?[^\s*])??)\*\*/)
        .map((piece, index): [string, ...Format[]] =>
          index % 2 ? [piece, 'bold', ...ofLine] : [piece, ...ofLine],
        );
    }),
  );

/** One that has its marks was saved by the new app while the migration was waiting. */
export const upgradeManual: Upgrade = (old) => {
  const manual = completed('manuals', old);
  return 'marks' in old.data() ? manual : { ...manualFromMarkdown(manual.text), changedAt: old.updateTime };
};
