import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { SLOTS } from '@domain/place';
import { type Application, hiringForm, isOpenPosting, type Posting } from '@domain/postings';
import { placesSource } from '@/api/places';
import { chooseApplicant } from '@/api/postings';
import { profileSource } from '@/api/users';
import { ChoiceField, placeChoices } from '@/components/form/ChoiceField';
import { Submit } from '@/components/form/Submit';
import { FEE_INPUT, TextField } from '@/components/form/TextField';
import { ProfileSummary } from '@/components/people/ProfileSummary';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { Option } from '@/components/ui/Option';
import { Body } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLive } from '@/hooks/useLive';
import { useToday } from '@/hooks/useNow';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { dayText, grouped } from '@/i18n/format';
import { PostingPill } from './PostingSummary';

function ChoiceForm({
  posting,
  managerId,
  onDone,
}: {
  posting: Posting;
  managerId: string;
  onDone(): void;
}): ReactElement {
  const places = useLive(placesSource(posting.hostId)).data;
  const today = useToday();
  const [keep, setKeep] = useState(false);
  const form = useSubmitForm(
    hiringForm,
    { accommodationId: '', slot: 'dedicated', fee: grouped(posting.fee) },
    async (choice) => {
      await chooseApplicant({ ...choice, postingId: posting.id, managerId, keep });
      onDone();
    },
  );
  const [accommodationId, slotChosen] = useWatch({
    control: form.control,
    name: ['accommodationId', 'slot'],
  });
  const holderId = places?.find(({ id }) => id === accommodationId)?.[`${slotChosen}ManagerId`];
  const replaces = Boolean(holderId) && holderId !== managerId;
  const { value: chosen, onChange } = useController({ control: form.control, name: 'slot' }).field;
  return (
    <Body footer={<Submit form={form} label={t('postings.confirmChoice')} />}>
      {places?.every((place) => place.archived) && <Banner tone="warning" text={t('postings.needsPlace')} />}
      <ChoiceField
        control={form.control}
        name="accommodationId"
        label={t('common.accommodation')}
        choices={placeChoices(places ?? [])}
      />
      <Column role="radiogroup" gap="none">
        {SLOTS.map((slot) => (
          <Option
            key={slot}
            label={t(`slot.${slot}`)}
            selected={slot === chosen}
            onPress={() => onChange(slot)}
          />
        ))}
      </Column>
      <TextField control={form.control} name="fee" label={t('postings.feePerCleaning')} {...FEE_INPUT} />
      {replaces && posting.startDate > today && (
        <IconLine
          icon="calendar-outline"
          text={t('postings.beginsOn', { day: dayText(posting.startDate) })}
        />
      )}
      {replaces && (
        <Option several label={t('postings.keep')} selected={keep} onPress={() => setKeep(!keep)} />
      )}
      <Text variant="small" color="muted">
        {t('postings.choiceHelp')}
      </Text>
    </Body>
  );
}

export function ApplicantCard({
  application,
  posting,
}: {
  application: Application;
  posting: Posting;
}): ReactElement {
  const open = isOpenPosting(posting, useToday());
  const { data: profile, error } = useLive(profileSource(application.managerId));
  const [choosing, setChoosing] = useState(false);
  if (!profile)
    return (
      <Card>
        <Text color="muted">{t(error === 'denied' ? 'common.deletedUser' : 'common.loading')}</Text>
      </Card>
    );
  return (
    <Card label={profile.name}>
      <ProfileSummary profile={profile} />
      {application.message ? (
        <IconLine icon="chatbubble-outline" color="text" text={application.message} />
      ) : null}
      {open ? (
        <Button label={t('common.choose')} onPress={() => setChoosing(true)} />
      ) : (
        <PostingPill status={application.status} />
      )}
      {choosing && (
        <Sheet title={profile.name} onClose={() => setChoosing(false)}>
          <ChoiceForm posting={posting} managerId={application.managerId} onDone={() => setChoosing(false)} />
        </Sheet>
      )}
    </Card>
  );
}
