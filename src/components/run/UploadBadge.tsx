import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';
import { stepsOf, useQueue } from '@/features/offline/queue';
import { t } from '@/i18n';

export function UploadBadge({ cleaningId }: { cleaningId: string }): ReactElement | null {
  const count = useQueue(({ items }) => stepsOf(items, cleaningId).length);
  const refused = useQueue(({ items }) => stepsOf(items, cleaningId).some((item) => item.refusal));
  if (count === 0) return null;
  return refused ? (
    <Pill tone="danger" label={t('offline.failed')} />
  ) : (
    <Pill tone="warning" label={`${t('offline.pending')} · ${count}`} />
  );
}
