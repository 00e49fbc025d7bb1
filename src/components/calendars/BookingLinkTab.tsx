import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { type Feed, feedForm, MAX_CALENDARS } from '@domain/feeds/feed';
import type { Accommodation } from '@domain/place';
import { feedSource, syncNow } from '@/api/calendars';
import { Submit } from '@/components/form/Submit';
import { EXACT_TEXT, TextField } from '@/components/form/TextField';
import { IconLine } from '@/components/ui/Icon';
import { Placeholder } from '@/components/ui/Loaded';
import { Body } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/useEditor';
import { useLive } from '@/hooks/useLive';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { toast } from '@/store/prompts';
import { CalendarCard } from './CalendarCard';
import { LinkPreview } from './LinkPreview';
import { PassedOver } from './PassedOver';

function Calendars({ accommodationId, feed }: { accommodationId: string; feed: Feed | null }): ReactElement {
  const form = useSubmitForm(feedForm, { url: '' }, async ({ url }, { reset }) => {
    const { error } = await syncNow({ accommodationId, url });
    if (error) return toast(t(url ? 'feed.nothingLinked' : 'feed.notAllSynced'), 'danger');
    reset();
    toast(t('feed.synced'));
  });
  useLeaveGuard(form.formState.isDirty);
  const typed = useWatch({ control: form.control, name: 'url' });

  return (
    <Body footer={<Submit form={form} label={t('feed.syncNow')} />}>
      {feed?.calendars.map((calendar) => (
        <CalendarCard key={calendar.id} feed={feed} calendar={calendar} />
      ))}
      {feed?.calendars.length === MAX_CALENDARS && !typed ? (
        <IconLine icon="information-circle-outline" text={t('problem.too_many_feeds')} />
      ) : (
        <>
          <TextField
            control={form.control}
            name="url"
            label={t('feed.url')}
            inputMode="url"
            placeholder="https://…/calendar.ics"
            {...EXACT_TEXT}
          />
          {!form.busy && <LinkPreview accommodationId={accommodationId} typed={typed} />}
          <Text variant="small" color="muted">
            {t('feed.help')}
          </Text>
        </>
      )}
      {feed && <PassedOver feed={feed} />}
    </Body>
  );
}

export function BookingLinkTab({ place }: { place: Accommodation }): ReactElement {
  const { data: feed, error } = useLive(feedSource(place.id));
  return feed === undefined ? (
    <Body>
      <Placeholder error={error} />
    </Body>
  ) : (
    <Calendars accommodationId={place.id} feed={feed} />
  );
}
