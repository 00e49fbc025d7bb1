import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { capture } from '@/features/photos/capture';
import { queue, useQueue } from '@/features/queue';
import { type Queued, workOf } from '@/features/queue/state';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { toast } from '@/store/prompts';
import { Unsent } from './Unsent';

/** The photo leaves the run too, if the run can do without it. */
function discardPhoto(upload: Queued<'upload'>): void {
  const local = queue.store.getState().runs.find(({ cleaning }) => cleaning.id === upload.cleaningId);
  const reason =
    local && queue.takeStep(local.cleaning, local.run, { type: 'removePhoto', photoId: upload.id });
  if (reason === 'needs_before_photo') toast(t('run.replaceFirst'), 'danger');
  else queue.discard(upload);
}

function RefusedUpload({ upload }: { upload: Queued<'upload'> }): ReactElement {
  const replace = useAction(() => capture('camera', { type: 'replacement', photoId: upload.id }));
  return (
    <Row wrap>
      <Unsent item={upload} onDiscard={() => discardPhoto(upload)} />
      <Button look="plain" label={t('run.replacePhoto')} busy={replace.busy} onPress={replace.run} />
    </Row>
  );
}

/** The first step or photo that the server has refused, of one run or of any. */
export function RefusedWork({ cleaningId }: { cleaningId?: string }): ReactElement | null {
  const item = useQueue(({ items }) => workOf(items, cleaningId).find(({ refusal }) => refusal));
  if (!item?.refusal) return null;
  return (
    <Column gap="none">
      <Banner
        text={t(`run.refused.${item.type === 'step' ? item.step.action.type : 'photo'}`)}
        detail={t(`problem.${item.refusal}`)}
      />
      {item.type === 'step' ? <Unsent item={item} /> : <RefusedUpload upload={item} />}
    </Column>
  );
}
