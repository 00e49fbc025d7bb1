import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { dropItems, type QueueItem } from '@/features/offline/queue';
import { retryItem } from '@/features/offline/replay';
import { t } from '@/i18n';
import { confirm } from '@/store/prompts';

/** The two ways on from a step or message that has not gone through. */
export function Unsent({ item }: { item: QueueItem }): ReactElement {
  const discard = async (): Promise<void> => {
    const question = {
      title: t('offline.discardTitle'),
      body: t('offline.discardBody'),
      action: t('common.discard'),
    };
    if (await confirm({ ...question, destructive: true })) dropItems([item.id]);
  };
  return (
    <Row wrap>
      <Button look="quiet" label={t('common.discard')} onPress={() => void discard()} />
      <Button look="plain" icon="refresh" label={t('common.retry')} onPress={() => retryItem(item)} />
    </Row>
  );
}
