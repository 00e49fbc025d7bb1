import type { ReactElement } from 'react';
import { type Feed, type LinkedCalendar, syncedAt } from '@domain/feeds/feed';
import type { Day } from '@domain/time';
import { lastRoundSource, unlinkFeed } from '@/api/calendars';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { dayText, momentText } from '@/i18n/format';
import { confirm } from '@/store/prompts';

const NAMED_CHECKOUTS = 3;

export function checkoutsText(checkouts: Day[], today: Day): string {
  const coming = checkouts.filter((date) => date >= today).slice(0, NAMED_CHECKOUTS);
  return coming.length > 0
    ? t('feed.nextCheckouts', { days: coming.map(dayText).join(' · ') })
    : t('feed.noCheckouts');
}

export function CalendarCard({ feed, calendar }: { feed: Feed; calendar: LinkedCalendar }): ReactElement {
  const round = useLive(lastRoundSource()).data;
  const { id: calendarId, url, error, checkouts } = calendar;
  const name = t(`feed.platform.${calendar.platform}`);
  const lastSync = syncedAt(feed, calendar, round?.startedAt);
  const unlink = useAction(async () => {
    const question = { title: t('feed.unlinkTitle'), body: t('feed.unlinkBody'), action: t('feed.unlink') };
    if (await confirm({ ...question, destructive: true }))
      await unlinkFeed({ accommodationId: feed.id, calendarId });
  });
  return (
    <Card label={name} invalid={error !== null}>
      <Row>
        <Column gap="none" fill>
          <Text variant="strong">{name}</Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {url.replace(/^https?:\/\/(www\.)?/, '')}
          </Text>
        </Column>
        <Button look="danger" label={t('feed.unlink')} busy={unlink.busy} onPress={unlink.run} />
      </Row>
      {error && <Banner text={t('feed.failed')} detail={t(`syncError.${error}`)} />}
      <Column gap="xs">
        {round !== undefined && (
          <IconLine
            icon="sync"
            text={lastSync ? t('feed.lastSync', { when: momentText(lastSync) }) : t('feed.neverSynced')}
          />
        )}
        <IconLine icon="log-out-outline" text={checkoutsText(checkouts, useToday())} />
      </Column>
    </Card>
  );
}
