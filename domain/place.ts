import { z } from 'zod';
import { because, feeText, id, optionalText, quantityText, requiredText } from './fields';
import type { SyncError } from './feeds/syncError';
import { region } from './regions';
import type { Instant } from './time';

export const MAX_CHECKLIST_ITEMS = 200;
export const MAX_SUPPLIES = 100;

export const SLOTS = ['dedicated', 'backup'] as const;
export type Slot = (typeof SLOTS)[number];

const placeRow = z.object({
  id,
  name: requiredText(60),
  region,
  feeAmount: feeText,
  dedicatedManagerId: id.nullable(),
  backupManagerId: id.nullable(),
});
export type PlaceRow = z.output<typeof placeRow>;

export const placesForm = z.object({
  rows: z.array(placeRow),
});

/** The fields of an accommodation that only the server changes. */
export interface SyncState {
  syncStatus: 'ok' | 'failed' | 'none';
  syncError: SyncError | null;
  /** The last sync that succeeded. */
  lastSyncAt: Instant | null;
  /** A digest of the stays at that sync. */
  syncDigest: string | null;
  /** Since when a feed that was full has been empty. */
  emptySince: Instant | null;
}

export const NEVER_SYNCED: SyncState = {
  syncStatus: 'none',
  syncError: null,
  lastSyncAt: null,
  syncDigest: null,
  emptySince: null,
};

export interface Accommodation extends PlaceRow, SyncState {
  hostId: string;
  archived: boolean;
}

export interface Feed {
  /** The accommodation's id. */
  id: string;
  url: string;
}

export const feedForm = z.object({
  url: requiredText(2000)
    .overwrite((text) => text.replace(/^webcals?:\/\//i, 'https://'))
    .regex(/^https?:\/\/[^\s/]\S*$/i, because('feed_url')),
});

export const accessForm = z.object({
  address: optionalText(200),
  doorCode: optionalText(40),
  instructions: optionalText(2000),
});
export type AccessInfo = z.output<typeof accessForm>;

export const manualForm = z.object({ text: optionalText(20_000) });
export type Manual = z.output<typeof manualForm>;

export const zoneName = requiredText(40);
export const checklistLine = z.object({ id, zone: zoneName, label: requiredText(120) });
export type ChecklistLine = z.output<typeof checklistLine>;

export interface ChecklistItem extends ChecklistLine {
  order: number;
}

export const checklistForm = z.object({
  zones: z
    .array(
      z.object({
        name: zoneName,
        items: z.array(checklistLine.omit({ zone: true })).min(1, because('required')),
      }),
    )
    .refine(
      (zones) => zones.flatMap((zone) => zone.items).length <= MAX_CHECKLIST_ITEMS,
      because('too_many', MAX_CHECKLIST_ITEMS),
    ),
});

export const supplyName = requiredText(60);
const supplyRow = z.object({ id, name: supplyName, minQty: quantityText });

export interface SupplyItem extends z.output<typeof supplyRow> {
  order: number;
}

export const suppliesForm = z.object({
  supplies: z.array(supplyRow).max(MAX_SUPPLIES, because('too_many', MAX_SUPPLIES)),
});
