import { z } from 'zod';

export const MAX_FEE = 1_000_000;

/** Why an input was rejected. Schemas carry these as their messages and the app translates them. */
export const FIELD_ERRORS = [
  'required',
  'too_long',
  'fee_format',
  'fee_range',
  'quantity',
  'date',
  'time',
  'window_order',
  'date_order',
  'email',
  'password_length',
  'feed_url',
  'account_number',
  'too_many',
  'done_or_not',
  'empty_zone',
  'same_zone',
  'date_passed',
] as const;
export type FieldError = (typeof FIELD_ERRORS)[number];

/** A schema's error option. A limit travels with its code, as in `too_long:60`. */
export const because = (error: FieldError, limit?: number): { error: string } => ({
  error: limit === undefined ? error : `${error}:${limit}`,
});

/** Ids hold no underscore, so that ids joined by one can be taken apart again. */
export const id = z.string(because('required')).regex(/^[A-Za-z0-9-]{1,64}$/, because('required'));

export const optionalText = (max: number): z.ZodString =>
  z.string().trim().max(max, because('too_long', max));

export const requiredText = (max: number): z.ZodString => optionalText(max).min(1, because('required'));

export const day = z.iso.date(because('date'));

export const timeOfDay = z.iso.time({ precision: -1, ...because('time') });

/** Arguments for the `refine` of a form that holds a window. */
export const WINDOW_IN_ORDER: [(form: { windowStart: string; windowEnd: string }) => boolean, object] = [
  ({ windowStart, windowEnd }) => windowStart < windowEnd,
  { path: ['windowEnd'], ...because('window_order') },
];

/** Full-width digits, as some keyboards type them, become plain ones. */
export const typed = z.string().normalize('NFKC').trim();

const IN_DIGITS = /^(\d+|\d{1,3}([, ]\d{3})+)$/;
const IN_UNITS = /^(?=.*[만천])(?:(\d+(?:\.\d{1,2})?)\s*만)?\s*(?:(\d+)\s*천|(\d,?\d{3}))?$/;

function wonIn(text: string): number {
  const amount = text.replace(/^(₩|KRW)\s*|\s*(원|won|KRW)$/gi, '');
  if (IN_DIGITS.test(amount)) return Math.min(Number(amount.replace(/\D/g, '')), Number.MAX_VALUE);
  const [matched, tenThousands = '', thousands = '', rest = ''] = IN_UNITS.exec(amount) ?? [];
  return matched
    ? Math.round(Number(tenThousands) * 10_000) + Number(thousands) * 1000 + Number(rest.replace(',', ''))
    : NaN;
}

/** Won as people type it: `40,000`, `₩40 000`, `4만원`, `3만 5천`. `40.000`, `4,00` and `4만5` are ambiguous. */
export const feeText = typed
  .min(1, because('required'))
  .transform(wonIn)
  .pipe(z.number(because('fee_format')).max(MAX_FEE, because('fee_range')));

export const MAX_QUANTITY = 999;

export const quantityText = typed.regex(/^\d{1,3}$/, because('quantity', MAX_QUANTITY)).transform(Number);
