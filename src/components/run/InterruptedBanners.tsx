import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useQueue } from '@/features/offline/queue';
import { t } from '@/i18n';
import { placeText } from '@/i18n/format';

/** Leads to each run that the server turned away: all of them, or one cleaning's. */
export function InterruptedBanners({ cleaningId }: { cleaningId?: string }): ReactElement[] {
  const navigation = useNavigation();
  return useQueue((queue) => queue.interrupted)
    .filter(({ cleaning }) => !cleaningId || cleaning.id === cleaningId)
    .map(({ id, cleaning, reason }) => (
      <Banner
        key={id}
        text={t('interrupted.banner', { name: placeText(cleaning) })}
        detail={t(`problem.${reason}`)}
        onPress={() => navigation.navigate('InterruptedRun', { runId: id })}
      />
    ));
}
