import type { ReactElement } from 'react';
import type { OfferedRun } from '@domain/offeredRun';
import { judgeRun, offeredRunSource } from '@/api/cleanings';
import { ReportView } from '@/components/run/ReportView';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/Loaded';
import { Pill } from '@/components/ui/Pill';
import { Body, Screen } from '@/components/ui/Screen';
import { TitleLine } from '@/components/ui/TitleLine';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { dayText, won } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';
import { confirm } from '@/store/prompts';

function Verdict({ offer }: { offer: OfferedRun }): ReactElement {
  const judge = useAction(async (verdict: 'take' | 'leave') => {
    const question = {
      title: t(`offered.${verdict}Title`),
      body: t(`offered.${verdict}Body`),
      action: t(`offered.${verdict}`),
    };
    if (await confirm(question)) await judgeRun({ offerId: offer.id, take: verdict === 'take' });
  });
  return (
    <ButtonRow>
      <Button
        look="soft"
        label={t('offered.leave')}
        disabled={judge.busy}
        onPress={() => judge.run('leave')}
      />
      <Button label={t('offered.take')} disabled={judge.busy} onPress={() => judge.run('take')} />
    </ButtonRow>
  );
}

export function OfferedRunScreen({ route }: ScreenProps<'OfferedRun'>): ReactElement {
  const { user } = useMember();
  return (
    <Screen title={t('offered.title')}>
      <Loaded live={useLive(offeredRunSource(route.params.offerId))}>
        {(offer) => (
          <Body footer={offer.status === 'offered' && offer.hostId === user.id && <Verdict offer={offer} />}>
            <Card>
              <TitleLine title={offer.placeName} amount={won(offer.fee)} />
              <IconLine icon="person-outline" text={`${offer.managerName} · ${dayText(offer.date)}`} />
              <Row wrap>
                <Pill
                  tone={offer.status === 'taken' ? 'success' : 'neutral'}
                  label={t(`offered.status.${offer.status}`)}
                />
                {offer.run.finishedAt === null && <Pill tone="warning" label={t('offered.unfinished')} />}
              </Row>
            </Card>
            <ReportView run={offer.run} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
