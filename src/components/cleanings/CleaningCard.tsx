import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type Cleaning, isOpen } from '@domain/cleaning';
import { UploadBadge } from '@/components/run/UploadBadge';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { TitleLine } from '@/components/ui/TitleLine';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { nearDayText, placeText, recentText, regionText, windowText, won } from '@/i18n/format';
import { StatusPill } from './StatusPill';

export function managerText({
  managerName,
  secondName,
  status,
  unassignedReason,
  onMyWayAt,
  unreached,
  closedByHost,
}: Cleaning): string {
  if (unassignedReason) return t(`unassigned.${unassignedReason}`);
  return [
    managerName ?? t(status === 'done' && !closedByHost ? 'common.deletedUser' : 'cleaning.noManager'),
    unreached && t('cleaning.unreached'),
    status === 'accepted' && onMyWayAt && t('cleaning.onTheWay', { when: recentText(onMyWayAt) }),
    secondName && t('cleaning.alsoAsked', { name: secondName }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function CleaningSummary({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const { user, role } = useMember();
  const { findings, secondId, secondFee } = cleaning;
  return (
    <Column gap="sm">
      <TitleLine
        title={placeText(cleaning)}
        amount={won((secondId === user.id ? secondFee : null) ?? cleaning.fee)}
      />
      <IconLine icon="calendar-outline" text={`${nearDayText(cleaning.date)} · ${windowText(cleaning)}`} />
      {role === 'host' ? (
        <IconLine icon="person-outline" text={managerText(cleaning)} />
      ) : (
        <IconLine
          icon="location-outline"
          text={`${regionText(cleaning.region)} · ${cleaning.hostName ?? t('common.deletedUser')}`}
        />
      )}
      <Row wrap>
        <StatusPill cleaning={cleaning} />
        {cleaning.guestArrives && isOpen(cleaning) && <Pill tone="warning" label={t('cleaning.sameDay')} />}
        {findings?.missing.length ? <Pill tone="danger" label={t('cleaning.short')} /> : null}
        {findings?.notDone.length ? <Pill tone="danger" label={t('cleaning.itemNotDone')} /> : null}
        <UploadBadge cleaningId={cleaning.id} />
      </Row>
    </Column>
  );
}

export function CleaningCard({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Cleaning', { cleaningId: cleaning.id })}>
      <CleaningSummary cleaning={cleaning} />
    </Card>
  );
}
