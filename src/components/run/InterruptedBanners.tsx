import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useQueue } from '@/features/queue';
import type { InterruptedRun } from '@/features/queue/state';
import { useInterrupted } from '@/features/run/useInterrupted';
import { t } from '@/i18n';
import { dayText, placeText } from '@/i18n/format';

const TONES = {
  unrecorded: 'danger',
  left: 'warning',
  offered: 'neutral',
  counted: 'success',
  taken: 'success',
} as const;

export function InterruptedBanner({ run, onPress }: { run: InterruptedRun; onPress?(): void }): ReactElement {
  const { standing } = useInterrupted(run.id);
  const tone = TONES[standing];
  return (
    <Banner
      tone={tone}
      icon={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
      text={t(`interrupted.${standing}`, { name: placeText(run.cleaning) })}
      detail={standing === 'unrecorded' ? t(`problem.${run.reason}`) : dayText(run.cleaning.date)}
      onPress={onPress}
    />
  );
}

/** Leads to each run that was interrupted: all of them, or one cleaning's. */
export function InterruptedBanners({ cleaningId }: { cleaningId?: string }): ReactElement[] {
  const navigation = useNavigation();
  return useQueue(({ interrupted }) => interrupted)
    .filter(({ cleaning }) => !cleaningId || cleaning.id === cleaningId)
    .map((run) => (
      <InterruptedBanner
        key={run.id}
        run={run}
        onPress={() => navigation.navigate('InterruptedRun', { runId: run.id })}
      />
    ));
}
