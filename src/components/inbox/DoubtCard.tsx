import type { ReactElement } from 'react';
import { wordNotice } from '@domain/notices/wording';
import { inboxRowSource } from '@/api/notices';
import { Banner } from '@/components/ui/Banner';
import { useLive } from '@/hooks/useLive';
import { useToday } from '@/hooks/useNow';
import { language } from '@/i18n';
import { DoubtButton } from './InboxCard';

/** Repeats sync's question on the cleaning that its notice opened, so that the host can answer it there. */
export function DoubtCard({ inboxId }: { inboxId: string }): ReactElement | null {
  const today = useToday();
  const { data: row } = useLive(inboxRowSource(inboxId));
  if (!row?.subject.doubt) return null;
  const { title, body } = wordNotice(row, row.subject, language(), today);
  return (
    <>
      <Banner tone="warning" icon="help-circle" text={title} detail={body} />
      <DoubtButton row={row} />
    </>
  );
}
