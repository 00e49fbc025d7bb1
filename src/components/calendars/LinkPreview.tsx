import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { feedUrl } from '@domain/feeds/feed';
import { previewCalendar } from '@/api/calendars';
import { Banner } from '@/components/ui/Banner';
import { IconLine } from '@/components/ui/Icon';
import { useToday } from '@/hooks/useNow';
import { useSettled } from '@/hooks/useSettled';
import { t } from '@/i18n';
import { problemText } from '@/i18n/problems';
import { checkoutsText } from './CalendarCard';

const TYPING_PAUSE = 700;

/** What a link holds, before it is saved. */
export function LinkPreview({
  accommodationId,
  typed,
}: {
  accommodationId: string;
  typed: string;
}): ReactElement | null {
  const today = useToday();
  const url = feedUrl.safeParse(typed).data ?? '';
  const settled = useSettled(url, TYPING_PAUSE);
  const { data, error } = useQuery({
    queryKey: ['calendar', accommodationId, url],
    queryFn: () => previewCalendar({ accommodationId, url }),
    enabled: url !== '' && url === settled,
    retry: false,
    gcTime: 0,
    staleTime: Infinity,
  });

  if (!url) return null;
  if (error) return <Banner text={problemText(error)} />;
  if (!data) return <IconLine icon="hourglass-outline" text={t('feed.checking')} />;
  if ('error' in data) return <Banner text={t('feed.notLinked')} detail={t(`syncError.${data.error}`)} />;
  return (
    <Banner
      tone="primary"
      icon="calendar"
      text={t('feed.found', { name: t(`feed.platform.${data.platform}`) })}
      detail={checkoutsText(data.checkouts, today)}
    />
  );
}
