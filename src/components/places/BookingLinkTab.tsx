import type { ReactElement } from 'react';
import { type Accommodation, type Feed, feedForm } from '@domain/place';
import { syncNow, unlinkFeed } from '@/api/calendars';
import { feedSource, saveFeed } from '@/api/places';
import { Submit } from '@/components/form/Submit';
import { EXACT_TEXT, TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/Icon';
import { Placeholder } from '@/components/ui/Loaded';
import { Body } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useEditor';
import { useLive } from '@/hooks/useLive';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import { confirm, toast } from '@/store/prompts';

function LinkForm({ place, feed }: { place: Accommodation; feed: Feed | null }): ReactElement {
  const { id: accommodationId, syncError, lastSyncAt } = place;
  const form = useSubmitForm(feedForm, { url: feed?.url ?? '' }, async ({ url }, { reset }) => {
    if (url !== feed?.url) await saveFeed({ id: accommodationId, url });
    reset({ url });
    if ((await syncNow({ accommodationId })).error === null) toast(t('feed.synced'));
  });
  useLeaveGuard(form.formState.isDirty);
  const unlink = useAction(async () => {
    if (
      !(await confirm({
        title: t('feed.unlinkTitle'),
        body: t('feed.unlinkBody'),
        action: t('feed.unlink'),
        destructive: true,
      }))
    )
      return;
    await unlinkFeed({ accommodationId });
    form.reset({ url: '' });
  });

  return (
    <Body footer={<Submit form={form} label={t('feed.syncNow')} />}>
      {syncError && <Banner text={t('feed.failed')} detail={t(`syncError.${syncError}`)} />}
      <TextField
        control={form.control}
        name="url"
        label={t('feed.url')}
        inputMode="url"
        placeholder="https://…/calendar.ics"
        {...EXACT_TEXT}
      />
      <IconLine
        icon="sync"
        text={lastSyncAt ? t('feed.lastSync', { when: momentText(lastSyncAt) }) : t('feed.neverSynced')}
      />
      <Text variant="small" color="muted">
        {t('feed.help')}
      </Text>
      {feed && (
        <Button
          look="danger"
          icon="unlink-outline"
          label={t('feed.unlink')}
          busy={unlink.busy}
          onPress={unlink.run}
        />
      )}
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
    <LinkForm place={place} feed={feed} />
  );
}
