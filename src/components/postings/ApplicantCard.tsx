import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { CALLABLE_INPUTS } from '@domain/callables';
import { SLOTS } from '@domain/place';
import type { Application } from '@domain/postings';
import { placesSource } from '@/api/places';
import { chooseApplicant } from '@/api/postings';
import { profileSource } from '@/api/users';
import { ChoiceField, placeChoices } from '@/components/form/ChoiceField';
import { Submit } from '@/components/form/Submit';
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
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { PostingPill } from './PostingSummary';

function ChoiceForm({
  application: { postingId, managerId, hostId },
  onDone,
}: {
  application: Application;
  onDone(): void;
}): ReactElement {
  const places = useLive(placesSource(hostId)).data;
  const form = useSubmitForm(
    CALLABLE_INPUTS.chooseApplicant,
    { postingId, managerId, accommodationId: '', slot: 'dedicated' },
    async (choice) => {
      await chooseApplicant(choice);
      onDone();
    },
  );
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
      <Text variant="small" color="muted">
        {t('postings.choiceHelp')}
      </Text>
    </Body>
  );
}

export function ApplicantCard({
  application,
  open,
}: {
  application: Application;
  open: boolean;
}): ReactElement {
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
          <ChoiceForm application={application} onDone={() => setChoosing(false)} />
        </Sheet>
      )}
    </Card>
  );
}
