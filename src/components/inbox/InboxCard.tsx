import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { InboxRow, NoticeKind } from '@domain/notices/outbox';
import { wordNotice } from '@domain/notices/wording';
import { timeOf } from '@domain/time';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useOpenNotice } from '@/features/push/useOpenNotice';
import { useToday } from '@/hooks/useNow';
import { language, t } from '@/i18n';
import { radius, space, themedStyles, type Tone } from '@/theme';

const LOOKS: Record<NoticeKind, { name: IconName; tone: Tone }> = {
  day_before: { name: 'alarm-outline', tone: 'primary' },
  day_of: { name: 'sunny-outline', tone: 'primary' },
  request: { name: 'paper-plane-outline', tone: 'warning' },
  short_notice: { name: 'flash-outline', tone: 'warning' },
  unassigned: { name: 'alert-circle-outline', tone: 'danger' },
  moved: { name: 'calendar-outline', tone: 'warning' },
  cancelled: { name: 'close-circle-outline', tone: 'danger' },
  taken_off: { name: 'swap-horizontal', tone: 'neutral' },
  started: { name: 'sparkles-outline', tone: 'primary' },
  finished: { name: 'checkmark-done', tone: 'success' },
  chosen: { name: 'ribbon-outline', tone: 'success' },
};

/** Offers a cleaning for the checkout that sync could not be sure of. */
export function DoubtButton({ row: { subject, userId } }: { row: InboxRow }): ReactElement | null {
  const navigation = useNavigation();
  const { doubt, cleaning, movedFrom, hostId } = subject;
  if (!doubt || !cleaning || userId !== hostId) return null;
  const prefill = { accommodationId: cleaning.accommodationId, date: movedFrom ?? cleaning.date };
  return (
    <Button
      look="soft"
      icon="add"
      label={t('cleaning.add')}
      onPress={() => navigation.navigate('AddCleaning', prefill)}
    />
  );
}

export function InboxCard({ row }: { row: InboxRow }): ReactElement {
  const styles = useStyles();
  const open = useOpenNotice();
  const { title, body } = wordNotice(row, row.subject, language(), useToday());
  const unread = row.openedAt === null;
  return (
    <Card style={unread && styles.unread}>
      <Tap
        onPress={() =>
          open(
            {
              userId: row.userId,
              role: row.role,
              inboxId: row.id,
              cleaningId: row.subject.cleaning?.id ?? null,
            },
            unread,
          )
        }
      >
        <Row top gap="md">
          <IconDisc {...LOOKS[row.kind]} />
          <Column gap="xs" fill>
            <Row>
              <Text variant="strong" fill>
                {title}
              </Text>
              <Text variant="small" color="muted">
                {timeOf(row.createdAt)}
              </Text>
              {unread && <View role="img" aria-label={t('inbox.unread')} style={styles.dot} />}
            </Row>
            <Text variant="small" color="muted">
              {body}
            </Text>
          </Column>
        </Row>
      </Tap>
      <DoubtButton row={row} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  unread: { borderLeftWidth: space.xs, borderLeftColor: colors.primary },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.full, backgroundColor: colors.primary },
}));
