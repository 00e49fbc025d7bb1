import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { cleaningThreadId } from '@domain/chat';
import { type Cleaning, isNotStarted, isConfirmed } from '@domain/cleaning';
import { AnswerButtons } from '@/components/cleanings/AnswerButtons';
import { CleaningSummary } from '@/components/cleanings/CleaningCard';
import { HostActions } from '@/components/cleanings/HostActions';
import { Progress } from '@/components/cleanings/Progress';
import { Reminders } from '@/components/cleanings/Reminders';
import { WithCleaning } from '@/components/cleanings/WithCleaning';
import { DoubtCard } from '@/components/inbox/DoubtCard';
import { PlaceInfo } from '@/components/places/PlaceInfo';
import { InterruptedBanners } from '@/components/run/InterruptedBanners';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Body, Screen } from '@/components/ui/Screen';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { dayText } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';

function Detail({ cleaning, inboxId }: { cleaning: Cleaning; inboxId?: string }): ReactElement {
  const navigation = useNavigation();
  const { user, role } = useMember();
  const today = useToday();
  const { id: cleaningId, status } = cleaning;
  const asHost = cleaning.hostId === user.id && (role === 'host' || cleaning.managerId !== user.id);

  function mainAction(): ReactElement | null {
    if (status === 'done')
      return (
        <Button
          icon="document-text-outline"
          label={t('report.title')}
          onPress={() => navigation.navigate('Report', { cleaningId })}
        />
      );
    if (asHost) return isNotStarted(cleaning) ? <HostActions cleaning={cleaning} /> : null;
    if (status === 'requested') return <AnswerButtons cleaning={cleaning} />;
    if (!isConfirmed(cleaning)) return null;
    const early = today < cleaning.date;
    const label = early
      ? t('run.opensOn', { day: dayText(cleaning.date) })
      : t(status === 'accepted' ? 'run.open' : 'run.continue');
    return (
      <Button label={label} disabled={early} onPress={() => navigation.navigate('Run', { cleaningId })} />
    );
  }

  return (
    <Body footer={mainAction()}>
      <InterruptedBanners cleaningId={cleaningId} />
      {asHost && inboxId ? <DoubtCard inboxId={inboxId} /> : null}
      <Card label={t('cleaning.summary')}>
        <CleaningSummary cleaning={cleaning} />
        {cleaning.note ? <IconLine icon="document-text-outline" color="text" text={cleaning.note} /> : null}
        {cleaning.cancelReason && (
          <Banner
            tone="neutral"
            icon="close-circle"
            text={t(`cleaning.cancelledBecause.${cleaning.cancelReason}`)}
          />
        )}
        {cleaning.hostId ? (
          <Row>
            <Column fill>
              <Button
                look="soft"
                icon="chatbubbles-outline"
                label={t('tab.Chats')}
                onPress={() =>
                  navigation.navigate('ChatRoom', { threadId: cleaningThreadId(cleaning) }, { pop: true })
                }
              />
            </Column>
            {!asHost && (isConfirmed(cleaning) || status === 'done') && (
              <Column fill>
                <PlaceInfo cleaning={cleaning} />
              </Column>
            )}
          </Row>
        ) : null}
      </Card>
      <Reminders cleaning={cleaning} />
      {status !== 'cancelled' && <Progress cleaning={cleaning} />}
    </Body>
  );
}

export function CleaningScreen({ route: { params } }: ScreenProps<'Cleaning'>): ReactElement {
  const title = t('cleaning.title');
  return (
    <WithCleaning cleaningId={params.cleaningId} title={title}>
      {(cleaning) => (
        <Screen title={title}>
          <Detail cleaning={cleaning} inboxId={params.inboxId} />
        </Screen>
      )}
    </WithCleaning>
  );
}
