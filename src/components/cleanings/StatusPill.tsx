import type { ReactElement } from 'react';
import { askedAt, type Cleaning, isOverdue } from '@domain/cleaning';
import type { Instant } from '@domain/time';
import { Pill } from '@/components/ui/Pill';
import { useProgress } from '@/features/run/useProgress';
import { useMember } from '@/hooks/useMember';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import type { Member } from '@/store/session';

const TONES = {
  scheduled: 'neutral',
  expected: 'neutral',
  unassigned: 'danger',
  requested: 'warning',
  toAnswer: 'warning',
  accepted: 'primary',
  no_start: 'danger',
  in_progress: 'primary',
  done: 'success',
  cancelled: 'neutral',
  overdue: 'danger',
} as const;

function standingOf(cleaning: Cleaning, { user, role }: Member, now: Instant): keyof typeof TONES {
  if (role === 'manager' && askedAt(cleaning, user.id) !== null) return 'toAnswer';
  if (isOverdue(cleaning, now)) return 'overdue';
  if (cleaning.unassignedReason === 'waiting') return role === 'host' ? 'scheduled' : 'expected';
  return cleaning.status === 'accepted' && cleaning.trouble === 'no_start' ? 'no_start' : cleaning.status;
}

export function StatusPill({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const shown = standingOf({ ...cleaning, status: useProgress(cleaning) }, useMember(), useNow());
  return <Pill label={t(`status.${shown}`)} tone={TONES[shown]} />;
}
