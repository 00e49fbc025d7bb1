import type { ReactElement } from 'react';
import { type Cleaning, isOverdue } from '@domain/cleaning';
import { Pill } from '@/components/ui/Pill';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';

const TONES = {
  scheduled: 'neutral',
  unassigned: 'danger',
  requested: 'warning',
  accepted: 'primary',
  in_progress: 'primary',
  done: 'success',
  cancelled: 'neutral',
  overdue: 'danger',
} as const;

export function StatusPill({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const standing = cleaning.unassignedReason === 'waiting' ? 'scheduled' : cleaning.status;
  const shown = isOverdue(cleaning, useToday()) ? 'overdue' : standing;
  return <Pill label={t(`status.${shown}`)} tone={TONES[shown]} />;
}
