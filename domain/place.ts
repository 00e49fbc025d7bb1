import { z } from 'zod';
import { SYNC_ERRORS } from './feeds/syncError';
import {
  because,
  feeText,
  id,
  optionalText,
  quantityText,
  requiredText,
  timeOfDay,
  WINDOW_IN_ORDER,
} from './fields';
import { present, uniqueById } from './lists';
import { editedFields, isSame } from './rebase';
import { region } from './regions';
import { instant, orNull, reference } from './stored';

export const MAX_CHECKLIST_ITEMS = 200;
export const MAX_PLACES = 500;
export const MAX_SUPPLIES = 100;

export const DEFAULT_WINDOW = { windowStart: '11:00', windowEnd: '15:00' } as const;

export const SLOTS = ['dedicated', 'backup'] as const;
export type Slot = (typeof SLOTS)[number];

const placeRow = z
  .object({
    id,
    name: requiredText(60),
    region,
    feeAmount: feeText,
    dedicatedManagerId: id.nullable(),
    backupManagerId: id.nullable(),
    windowStart: timeOfDay,
    windowEnd: timeOfDay,
  })
  .refine(...WINDOW_IN_ORDER);
export type PlaceRow = z.output<typeof placeRow>;

/** A row of the editor. An added one has `blank`, which is the row as it was added. */
export type TypedRow = z.input<typeof placeRow> & { blank?: z.input<typeof placeRow> };

const unlessUntouched = ({ blank, ...row }: TypedRow): z.input<typeof placeRow> | null =>
  isSame(row, blank) ? null : row;

export const placesForm = z.object({
  rows: z.array(z.custom<TypedRow>().transform(unlessUntouched).pipe(placeRow.nullable())).transform(present),
});

export type PlaceDoubt = 'lowFee' | 'sameName' | 'bothSlots';

/** What in the edits to a host's places is allowed, but probably not meant. */
export function doubtsAbout(
  rows: PlaceRow[],
  stored: Accommodation[],
): { doubt: PlaceDoubt; row: PlaceRow }[] {
  const all = uniqueById([...stored.filter(({ archived }) => !archived), ...rows]);
  const nameKey = ({ name }: PlaceRow): string => name.normalize().toLowerCase().replace(/\s/g, '');
  return rows.flatMap((row) => {
    const edited = editedFields(stored.find((place) => place.id === row.id) ?? {}, row);
    const doubts: [PlaceDoubt, unknown][] = [
      ['lowFee', edited.feeAmount && row.feeAmount < 1000],
      [
        'sameName',
        edited.name && all.some((other) => other.id !== row.id && nameKey(other) === nameKey(row)),
      ],
      [
        'bothSlots',
        (edited.dedicatedManagerId ?? edited.backupManagerId) &&
          row.dedicatedManagerId === row.backupManagerId,
      ],
    ];
    return doubts.flatMap(([doubt, holds]) => (holds ? { doubt, row } : []));
  });
}

/** The fields of an accommodation that only the server changes. */
const syncState = z.object({
  syncStatus: z.enum(['ok', 'failed', 'none']),
  syncError: z.enum(SYNC_ERRORS).nullable(),
  /** The last sync that changed anything or that the host asked for. Each calendar has its own exact time. */
  lastSyncAt: instant.nullable(),
});
export type SyncState = z.output<typeof syncState>;

export const NEVER_SYNCED: SyncState = {
  syncStatus: 'none',
  syncError: null,
  lastSyncAt: null,
};

/** The fields of an accommodation that its host writes. The security rules list them too. */
const hostFields = z.object({
  name: z.string(),
  region: z.string(),
  feeAmount: z.int(),
  dedicatedManagerId: reference.nullable(),
  backupManagerId: reference.nullable(),
  archived: z.boolean(),
  windowStart: timeOfDay.default(DEFAULT_WINDOW.windowStart),
  windowEnd: timeOfDay.default(DEFAULT_WINDOW.windowEnd),
  /** Those whom the last change of managers took out of a slot, and left with the cleanings that they had accepted. */
  keptIds: z.array(reference).default([]),
  /** Shared by the places of one save, so that their notices go together. It starts with the first one's id. */
  saveId: orNull(z.string()),
});
export const HOST_FIELDS = hostFields.keyof().options;

export const accommodationSchema = z.object({
  id: reference,
  hostId: reference,
  ...hostFields.shape,
  ...syncState.shape,
});
export type Accommodation = z.output<typeof accommodationSchema>;

export const accessForm = z.object({
  address: optionalText(200),
  doorCode: optionalText(40),
  instructions: optionalText(2000),
});

export const accessInfoSchema = z.object({
  address: z.string(),
  doorCode: z.string(),
  instructions: z.string(),
});
export type AccessInfo = z.output<typeof accessInfoSchema>;

export const zoneName = requiredText(40);
const LABEL_LENGTH = 120;

export const checklistLine = z.object({ id, zone: zoneName, label: requiredText(LABEL_LENGTH) });
export type ChecklistLine = z.output<typeof checklistLine>;

export const checklistItemSchema = z.object({
  id: reference,
  zone: z.string(),
  label: z.string(),
  order: z.int(),
});
export type ChecklistItem = z.output<typeof checklistItemSchema>;

export const checklistForm = z.object({
  zones: z
    .array(
      z.object({
        id: z.string(),
        name: zoneName,
        items: z
          .array(z.object({ id, label: optionalText(LABEL_LENGTH) }))
          .overwrite((items) => items.filter(({ label }) => label !== ''))
          .min(1, because('empty_zone')),
      }),
    )
    .superRefine((zones, context) =>
      zones.forEach(({ name }, index) => {
        if (zones.findIndex((zone) => zone.name === name) < index)
          context.addIssue({ code: 'custom', path: [index, 'name'], message: because('same_zone').error });
      }),
    )
    .refine(
      (zones) => zones.flatMap((zone) => zone.items).length <= MAX_CHECKLIST_ITEMS,
      because('too_many', MAX_CHECKLIST_ITEMS),
    ),
});

export const supplyName = requiredText(60);
const supplyRow = z.object({ id, name: supplyName, minQty: quantityText });

export const supplyItemSchema = z.object({
  id: reference,
  name: z.string(),
  minQty: z.int(),
  order: z.int(),
});
export type SupplyItem = z.output<typeof supplyItemSchema>;

export const suppliesForm = z.object({
  supplies: z.array(supplyRow).max(MAX_SUPPLIES, because('too_many', MAX_SUPPLIES)),
});
