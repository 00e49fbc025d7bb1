import type { ReactElement } from 'react';
import { type Cleaning, managersOf } from '@domain/cleaning';
import { present, unique } from '@domain/lists';
import { isParting, type NoticeKind, REMINDER_KINDS, type ReminderKind } from '@domain/notices/kinds';
import { NOTICE_LIFETIME_DAYS, type OutboxEntry, UNREACHED } from '@domain/notices/outbox';
import {
  deliveryStatus,
  type DeliveryStatus,
  reminderId,
  reminderStatus,
  reminderTime,
} from '@domain/notices/reminders';
import { cleaningIn } from '@domain/notices/subject';
import { dayOf, daysBetween } from '@domain/time';
import { entriesSource } from '@/api/notices';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import type { Tone } from '@/theme';

const TONES: Record<DeliveryStatus['state'], Tone> = {
  scheduled: 'neutral',
  pending: 'neutral',
  waiting: 'warning',
  sent: 'primary',
  unconfirmed: 'warning',
  opened: 'success',
  retrying: 'warning',
  failed: 'danger',
  no_device: 'warning',
  muted: 'warning',
  capped: 'danger',
  skipped: 'neutral',
};

const NEWS = ['request', 'change', 'cancellation'] as const;

function newsOf(kind: NoticeKind): (typeof NEWS)[number] | null {
  if (kind === 'request') return 'request';
  if (kind === 'cancelled') return 'cancellation';
  return isParting(kind) || ['short_notice', 'moved', 'window_changed', 'note_changed'].includes(kind)
    ? 'change'
    : null;
}

function detailOf(status: DeliveryStatus): string {
  if (status.state === 'skipped') return t(`reminders.skipped.${status.reason}`);
  const when = momentText(status.at);
  return UNREACHED.some((state) => state === status.state) ? t('reminders.inboxOnly', { when }) : when;
}

interface Props {
  cleaning: Cleaning;
  title: string;
  /** By person. A status is undefined until it has loaded. */
  statuses: Map<string, DeliveryStatus | undefined>;
}

function Part({ cleaning, title, statuses }: Props): ReactElement | null {
  const { user } = useMember();
  if (statuses.size === 0) return null;
  const names = new Map([
    [cleaning.hostId, cleaning.hostName],
    [cleaning.managerId, cleaning.managerName],
    [cleaning.secondId, cleaning.secondName],
    [user.id, t('common.you')],
  ]);
  return (
    <Column gap="sm">
      <Text variant="label" color="primary">
        {title}
      </Text>
      {[...statuses].map(([userId, status]) => {
        const name =
          names.get(userId) ?? t(names.has(userId) ? 'common.deletedUser' : 'reminders.otherManager');
        return (
          <Row key={userId} role="group" aria-label={`${title}: ${name}`}>
            <Column gap="none" fill>
              <Text>{name}</Text>
              <Text variant="small" color="muted">
                {status ? detailOf(status) : '…'}
              </Text>
            </Column>
            {status && <Pill label={t(`reminders.state.${status.state}`)} tone={TONES[status.state]} />}
          </Row>
        );
      })}
    </Column>
  );
}

/** What became of the latest request, change and cancellation, and of both reminders. */
export function DeliveryLog({ cleaning }: { cleaning: Cleaning }): ReactElement | null {
  const { user } = useMember();
  const now = useNow();
  const entries = useLive(entriesSource(cleaning.id, user.id)).data;
  const people = unique(present([cleaning.hostId, ...managersOf(cleaning)]));
  if (!people.includes(user.id) || daysBetween(cleaning.date, dayOf(now)) >= NOTICE_LIFETIME_DAYS - 1)
    return null;

  const revisionOf = ({ subject }: OutboxEntry): number => cleaningIn(subject)?.revision ?? 0;
  const inOrder = [...(entries ?? [])]
    .sort((a, b) => revisionOf(a) - revisionOf(b) || a.createdAt - b.createdAt)
    .flatMap(({ deliveries }) => Object.values(deliveries));
  const latest = (news: (typeof NEWS)[number]): Props['statuses'] =>
    new Map(
      inOrder
        .filter(
          ({ kind, userId }) => newsOf(kind) === news && (news !== 'request' || people.includes(userId)),
        )
        .map((delivery) => [delivery.userId, deliveryStatus(delivery)]),
    );

  function reminded(kind: ReminderKind): Props['statuses'] {
    const entry = entries?.find(({ id }) => id === reminderId(cleaning.id, kind));
    // A manager who came after a reminder cannot read it, and so cannot speak for the others.
    const known =
      entry || user.id === cleaning.hostId || now < reminderTime(kind, cleaning) ? people : [user.id];
    return new Map(
      known.map((userId) => [userId, entries && reminderStatus(kind, cleaning, entry, userId, now)]),
    );
  }

  return (
    <Card title={t('reminders.title')}>
      {NEWS.map((news) => (
        <Part key={news} cleaning={cleaning} title={t(`reminders.${news}`)} statuses={latest(news)} />
      ))}
      {REMINDER_KINDS.map((kind) => (
        <Part key={kind} cleaning={cleaning} title={t(`reminders.${kind}`)} statuses={reminded(kind)} />
      ))}
    </Card>
  );
}
