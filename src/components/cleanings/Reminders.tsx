import type { ReactElement } from 'react';
import type { Cleaning } from '@domain/cleaning';
import { present, unique } from '@domain/lists';
import { REMINDER_KINDS, type ReminderKind } from '@domain/notices/outbox';
import { type ReminderStatus, reminderStatus } from '@domain/notices/reminders';
import { reminderSource } from '@/api/notices';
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

const TONES: Record<ReminderStatus['state'], Tone> = {
  scheduled: 'neutral',
  pending: 'neutral',
  sent: 'primary',
  opened: 'success',
  retrying: 'warning',
  failed: 'danger',
  no_device: 'warning',
  muted: 'warning',
  skipped: 'neutral',
};

function detailOf(status: ReminderStatus): string {
  if (status.state === 'skipped') return t(`reminders.skipped.${status.reason}`);
  const when = momentText(status.at);
  return ['failed', 'no_device', 'muted'].includes(status.state) ? t('reminders.inboxOnly', { when }) : when;
}

function OneReminder({ cleaning, kind }: { cleaning: Cleaning; kind: ReminderKind }): ReactElement {
  const { user } = useMember();
  const now = useNow();
  const { data: entry } = useLive(reminderSource(cleaning.id, kind));
  const title = t(`reminders.${kind}`);
  return (
    <Column gap="sm">
      <Text variant="label" color="primary">
        {title}
      </Text>
      {unique(present([cleaning.hostId, cleaning.managerId])).map((userId) => {
        const fullName = userId === cleaning.hostId ? cleaning.hostName : cleaning.managerName;
        const name = userId === user.id ? t('common.you') : (fullName ?? t('common.deletedUser'));
        const status = entry === undefined ? null : reminderStatus(kind, cleaning, entry, userId, now);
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

export function Reminders({ cleaning }: { cleaning: Cleaning }): ReactElement {
  return (
    <Card title={t('reminders.title')}>
      {REMINDER_KINDS.map((kind) => (
        <OneReminder key={kind} cleaning={cleaning} kind={kind} />
      ))}
    </Card>
  );
}
