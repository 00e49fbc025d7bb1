import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Cleaning } from '@domain/cleaning';
import { UploadBadge } from '@/components/run/UploadBadge';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { TitleLine } from '@/components/ui/TitleLine';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { nearDayText, placeText, regionText, windowText, won } from '@/i18n/format';
import { StatusPill } from './StatusPill';

function managerText({ managerName, status, unassignedReason }: Cleaning): string {
  if (unassignedReason) return t(`unassigned.${unassignedReason}`);
  return managerName ?? t(status === 'done' ? 'common.deletedUser' : 'cleaning.noManager');
}

export function CleaningSummary({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const { role } = useMember();
  return (
    <Column gap="sm">
      <TitleLine title={placeText(cleaning)} amount={won(cleaning.fee)} />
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
