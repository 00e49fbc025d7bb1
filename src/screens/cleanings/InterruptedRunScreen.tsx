import type { ReactElement } from 'react';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/Loaded';
import { Body, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { changeQueue, useQueue } from '@/features/offline/queue';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { dayText, grouped, placeText } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';
import { confirm } from '@/store/prompts';

export function InterruptedRunScreen({ route, navigation }: ScreenProps<'InterruptedRun'>): ReactElement {
  const { runId } = route.params;
  const run = useQueue(({ interrupted }) => interrupted.find(({ id }) => id === runId) ?? null);
  const discard = useAction(async () => {
    const question = {
      title: t('interrupted.discardTitle'),
      body: t('interrupted.discardBody'),
      action: t('common.discard'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    navigation.goBack();
    changeQueue(({ interrupted }) => ({ interrupted: interrupted.filter(({ id }) => id !== runId) }));
  });

  return (
    <Screen title={t('interrupted.title')}>
      <Loaded live={{ data: run }}>
        {({ cleaning, reason, photoIds }) => {
          const prefill = { date: cleaning.date, placeText: placeText(cleaning), fee: grouped(cleaning.fee) };
          return (
            <Body
              footer={
                <Button
                  label={t('earnings.addOutside')}
                  onPress={() => navigation.navigate('OutsideCleaning', prefill)}
                />
              }
            >
              <Banner
                text={t(`problem.${reason}`)}
                detail={`${prefill.placeText} · ${dayText(cleaning.date)}`}
              />
              <Text>{t('interrupted.body')}</Text>
              <Card title={t('report.photos')}>
                <Row wrap>
                  {photoIds.map((photoId) => (
                    <Thumbnail key={photoId} photoId={photoId} label={t('chat.photo')} />
                  ))}
                </Row>
              </Card>
              <Button look="danger" icon="trash-outline" label={t('common.discard')} onPress={discard.run} />
            </Body>
          );
        }}
      </Loaded>
    </Screen>
  );
}
