import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { offerRun } from '@/api/cleanings';
import { InterruptedBanner } from '@/components/run/InterruptedBanners';
import { ReportView } from '@/components/run/ReportView';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Body, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { queue, useQueue } from '@/features/queue';
import type { InterruptedRun } from '@/features/queue/state';
import { useInterrupted } from '@/features/run/useInterrupted';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { grouped, placeText } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';
import { confirm } from '@/store/prompts';

function KeptRun({ kept }: { kept: InterruptedRun }): ReactElement {
  const navigation = useNavigation();
  const { id, cleaning, run } = kept;
  const { id: cleaningId, date } = cleaning;
  const { offer, outside, standing } = useInterrupted(id);
  const isCounted = standing === 'taken' || Boolean(outside);

  const send = useAction(async () =>
    queue.upload(kept, await offerRun({ offerId: id, cleaningId, date, run })),
  );
  const remove = useAction(async () => {
    const question = {
      title: t('interrupted.discardTitle'),
      body: t('interrupted.discardBody'),
      action: t('interrupted.remove'),
    };
    if (standing !== 'taken' && !(await confirm({ ...question, destructive: true }))) return;
    navigation.goBack();
    queue.forgetInterrupted(id);
  });
  const prefill = { id, cleaningId, date, placeText: placeText(cleaning), fee: grouped(cleaning.fee) };

  return (
    <Body
      footer={
        (!offer || !isCounted) && (
          <>
            {!offer && <Button label={t('interrupted.send')} busy={send.busy} onPress={send.run} />}
            {!isCounted && (
              <Button
                look="soft"
                label={t('earnings.addOutside')}
                onPress={() => navigation.navigate('OutsideCleaning', prefill)}
              />
            )}
          </>
        )
      }
    >
      <InterruptedBanner run={kept} />
      {standing === 'unrecorded' && <Text>{t('interrupted.body')}</Text>}
      <ReportView run={run} />
      <Button look="danger" icon="trash-outline" label={t('interrupted.remove')} onPress={remove.run} />
    </Body>
  );
}

export function InterruptedRunScreen({ route }: ScreenProps<'InterruptedRun'>): ReactElement {
  const kept = useQueue(({ interrupted }) => interrupted.find(({ id }) => id === route.params.runId) ?? null);
  return (
    <Screen title={t('interrupted.title')}>
      <Loaded live={{ data: kept }}>{(found) => <KeptRun kept={found} />}</Loaded>
    </Screen>
  );
}
