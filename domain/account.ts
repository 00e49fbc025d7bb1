import { z } from 'zod';
import { because, id, optionalText, requiredText, typed } from './fields';
import type { PushToken } from './ports';
import { region } from './regions';
import type { Instant } from './time';

export const ROLES = ['host', 'manager'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

export const NOTICE_SWITCHES = ['day_before', 'day_of', 'other'] as const;
export type NoticeSwitch = (typeof NOTICE_SWITCHES)[number];

export interface User {
  id: string;
  authId: string;
  displayName: string;
  language: Language;
  notify: Record<NoticeSwitch, boolean>;
  roles: Role[];
  pushToken: string | null;
  pushPlatform: PushToken['platform'] | null;
  createdAt: Instant;
  deletionRequestedAt: Instant | null;
}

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

export interface ManagerProfile extends ProfileFields {
  id: string;
  /** The name in lower case, which is what the manager picker searches. */
  nameKey: string;
  /** Tells two managers with one name apart. */
  code: string;
  hidden: boolean;
}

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

export interface SettlementAccount {
  id: string;
  bankName: string;
  holderName: string;
  lastDigits: string;
}
