import type { ReactElement } from 'react';
import { type Cleaning, isConfirmed } from '@domain/cleaning';
import { REFUSAL_IN } from '@domain/transitions';
import { WithCleaning } from '@/components/cleanings/WithCleaning';
import { InterruptedBanners } from '@/components/run/InterruptedBanners';
import { Stepper } from '@/components/run/Stepper';
import { Blank } from '@/components/ui/Blank';
import { Placeholder } from '@/components/ui/Loaded';
import { Body, Screen } from '@/components/ui/Screen';
import { useRun } from '@/features/run/useRun';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { placeText } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';

function RunOf({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const { data, error } = useRun(cleaning);
  const early = useToday() < cleaning.date ? 'too_early' : null;
  const closed = isConfirmed(cleaning) || cleaning.status === 'done' ? early : REFUSAL_IN[cleaning.status];
  if (data && !closed) return <Stepper {...data} />;
  return (
    <Screen title={placeText(cleaning)}>
      <Body>
        <InterruptedBanners cleaningId={cleaning.id} />
        {closed ? (
          <Blank icon="hand-left-outline" title={t(`problem.${closed}`)} />
        ) : (
          <Placeholder error={error} />
        )}
      </Body>
    </Screen>
  );
}

export function RunScreen({ route }: ScreenProps<'Run'>): ReactElement {
  return (
    <WithCleaning cleaningId={route.params.cleaningId} title={t('cleaning.title')}>
      {(cleaning) => <RunOf cleaning={cleaning} />}
    </WithCleaning>
  );
}
