import { z } from 'zod';
import { because, id, optionalText, requiredText, typed } from './fields';
import { LANGUAGES } from './language';
import { region } from './regions';
import { instant, reference } from './stored';

export const ROLES = ['host', 'manager'] as const;
export type Role = (typeof ROLES)[number];

/** `other` is for starts and finishes. */
export const NOTICE_SWITCHES = ['day_before', 'day_of', 'other', 'chat'] as const;
export type NoticeSwitch = (typeof NOTICE_SWITCHES)[number];

export const PUSH_PLATFORMS = ['ios', 'android'] as const;

export const MAX_DEVICES = 5;

const device = z.object({
  token: z.string(),
  platform: z.enum(PUSH_PLATFORMS),
  language: z.enum(LANGUAGES),
  registeredAt: instant,
});
export type Device = z.output<typeof device>;

export const userSchema = z.object({
  id: reference,
  authId: reference,
  displayName: z.string(),
  language: z.enum(LANGUAGES),
  notify: z.object({
    day_before: z.boolean(),
    day_of: z.boolean(),
    other: z.boolean(),
    chat: z.boolean().default(true),
  }),
  /** The weekdays on which a manager is not asked, from 0 for Sunday. */
  daysOff: z.array(z.int()).default([]),
  roles: z.array(z.enum(ROLES)),
  /** By a digest of the token, which can be shown where the token cannot. */
  devices: z.record(z.string(), device).default({}),
  /** The token of the device that registered last. */
  pushToken: z.string().nullable(),
  createdAt: instant,
  deletionRequestedAt: instant.nullable(),
});
export type User = z.output<typeof userSchema>;

const MAX_AREAS = 10;
export const MAX_PORTFOLIO_PHOTOS = 12;

const personName = requiredText(40);

export const nameForm = z.object({ name: personName });

export const profileForm = nameForm.extend({
  bio: optionalText(1000),
  areas: z.array(region).min(1, because('required')).max(MAX_AREAS, because('too_many', MAX_AREAS)),
  photoId: id.nullable(),
  portfolioIds: z.array(id).max(MAX_PORTFOLIO_PHOTOS, because('too_many', MAX_PORTFOLIO_PHOTOS)),
});
export type ProfileFields = z.output<typeof profileForm>;

export const profileSchema = z.object({
  id: reference,
  name: z.string(),
  /** The name in lower case, which the manager picker sorts by. */
  nameKey: z.string(),
  /** Tells two managers with one name apart. */
  code: z.string(),
  bio: z.string(),
  areas: z.array(z.string()),
  photoId: reference.nullable(),
  portfolioIds: z.array(reference),
  hidden: z.boolean(),
  searchKeys: z.array(z.string()).default([]),
});
export type ManagerProfile = z.output<typeof profileSchema>;

export const nameKeyOf = (name: string): string => name.trim().toLowerCase();

export const roleForm = z
  .object({ role: z.enum(ROLES, because('required')), displayName: personName, area: region.nullable() })
  .refine(({ role, area }) => role === 'host' || area !== null, { path: ['area'], ...because('required') });

const email = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(because('email')));
const MIN_PASSWORD = 8;

export const resetForm = z.object({ email });
export const signInForm = z.object({ email, password: z.string().min(1, because('required')) });
export const signUpForm = z.object({
  email,
  password: z.string().min(MIN_PASSWORD, because('password_length', MIN_PASSWORD)),
});

export const settlementForm = z.object({
  bankName: requiredText(40),
  accountNumber: typed
    .overwrite((text) => text.replace(/[\s‐–-]/g, ''))
    .regex(/^\d{8,20}$/, because('account_number')),
  holderName: personName,
});

export const settlementAccountSchema = z.object({
  id: reference,
  bankName: z.string(),
  holderName: z.string(),
  lastDigits: z.string(),
  /** Whether hosts for whom she has finished a cleaning may see the whole account. */
  shared: z.boolean().default(false),
});
export type SettlementAccount = z.output<typeof settlementAccountSchema>;
