import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';
import { useQueue } from '@/features/queue';
import { countOf, workOf } from '@/features/queue/state';
import { t } from '@/i18n';

export function UploadBadge({ cleaningId }: { cleaningId: string }): ReactElement | null {
  const count = useQueue(({ items }) => countOf(workOf(items, cleaningId)));
  const refused = useQueue(({ items }) => workOf(items, cleaningId).some((item) => item.refusal));
  if (count === 0) return null;
  return refused ? (
    <Pill tone="danger" label={t('offline.failed')} />
  ) : (
    <Pill tone="warning" label={`${t('offline.pending')} · ${count}`} />
  );
}
