import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { queue, useQueue } from '@/features/queue';
import { t } from '@/i18n';

export function SetAsideBanner(): ReactElement | null {
  const isUntold = useQueue(({ acknowledged }) => acknowledged < queue.setAside);
  return isUntold ? (
    <Banner
      text={t('offline.setAside')}
      detail={t('offline.setAsideDetail')}
      onPress={() => queue.acknowledgeSetAside()}
    />
  ) : null;
}
