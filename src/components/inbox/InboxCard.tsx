import type { ReactElement } from 'react';
import { isAlert, isParting, type NoticeKind } from '@domain/notices/kinds';
import type { InboxRow } from '@domain/notices/outbox';
import { targetOf } from '@domain/notices/subject';
import { isUnsettledReminder, wordNotice } from '@domain/notices/wording';
import { timeOf } from '@domain/time';
import { Card } from '@/components/ui/Card';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { UnreadDot } from '@/components/ui/UnreadDot';
import { useOpenNotice } from '@/features/push/useOpenNotice';
import { useNow } from '@/hooks/useNow';
import { language } from '@/i18n';
import { space, themedStyles, type Tone } from '@/theme';

const LOOKS: Partial<Record<NoticeKind, [IconName, Tone]>> = {
  day_before: ['alarm-outline', 'primary'],
  day_of: ['sunny-outline', 'primary'],
  request: ['paper-plane-outline', 'warning'],
  nudge: ['walk-outline', 'danger'],
  short_notice: ['flash-outline', 'warning'],
  moved: ['calendar-outline', 'warning'],
  window_changed: ['time-outline', 'warning'],
  note_changed: ['document-text-outline', 'warning'],
  cancelled: ['close-circle-outline', 'danger'],
  replaced: ['hand-left-outline', 'danger'],
  covered: ['shield-checkmark-outline', 'success'],
  started: ['sparkles-outline', 'primary'],
  finished: ['checkmark-done', 'success'],
  marked_done: ['checkmark-done', 'success'],
  run_taken: ['checkmark-done', 'success'],
  run_offered: ['help-circle-outline', 'warning'],
  hidden_checkout: ['help-circle-outline', 'warning'],
  calendar_down: ['sync', 'danger'],
  manager_stopped: ['person-remove-outline', 'danger'],
  applied: ['briefcase-outline', 'primary'],
  chosen: ['ribbon-outline', 'success'],
};

function lookOf(row: InboxRow): [IconName, Tone] {
  const { kind, subject } = row;
  if (isAlert(kind)) return ['alert-circle', 'danger'];
  if (isUnsettledReminder(row, subject) || (subject.type === 'cleaning' && subject.findings))
    return ['warning', 'danger'];
  return LOOKS[kind] ?? [isParting(kind) ? 'swap-horizontal' : 'information-circle-outline', 'neutral'];
}

export function InboxCard({ row }: { row: InboxRow }): ReactElement {
  const styles = useStyles();
  const open = useOpenNotice();
  const { id: inboxId, userId, role, subject, overtaken } = row;
  const { title, body } = wordNotice(row, subject, language(), useNow(), { overtaken });
  const [icon, tone] = lookOf(row);
  const unread = row.openedAt === null && !overtaken;
  return (
    <Card style={unread && styles.unread}>
      <Tap onPress={() => open({ userId, role, inboxId, ...targetOf(subject) }, unread)}>
        <Row top gap="md">
          <IconDisc name={icon} tone={overtaken ? 'neutral' : tone} />
          <Column gap="xs" fill>
            <Row>
              <Text variant="strong" color={overtaken ? 'muted' : 'text'} fill>
                {title}
              </Text>
              <Text variant="small" color="muted">
                {timeOf(row.createdAt)}
              </Text>
              {unread && <UnreadDot />}
            </Row>
            <Text variant="small" color="muted">
              {body}
            </Text>
          </Column>
        </Row>
      </Tap>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  unread: { borderLeftWidth: space.xs, borderLeftColor: colors.primary },
}));
