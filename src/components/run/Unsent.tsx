import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { queue } from '@/features/queue';
import type { QueueItem } from '@/features/queue/state';
import { t } from '@/i18n';
import { confirm } from '@/store/prompts';

interface Props {
  item: QueueItem;
  /** Takes the place of dropping the item alone. */
  onDiscard?(): void;
}

/** The two ways on from a step or message that has not gone through. */
export function Unsent({ item, onDiscard = () => queue.discard(item) }: Props): ReactElement {
  const discard = async (): Promise<void> => {
    const question = {
      title: t('offline.discardTitle'),
      body: t('offline.discardBody'),
      action: t('common.discard'),
    };
    if (await confirm({ ...question, destructive: true })) onDiscard();
  };
  return (
    <Row wrap>
      <Button look="quiet" label={t('common.discard')} onPress={() => void discard()} />
      <Button look="plain" icon="refresh" label={t('common.retry')} onPress={() => queue.retry(item)} />
    </Row>
  );
}
