import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { type ManagerProfile, MAX_PORTFOLIO_PHOTOS, nameForm, profileForm } from '@domain/account';
import { editedFields } from '@domain/rebase';
import { profileSource, saveName, saveProfile } from '@/api/users';
import { Submit } from '@/components/form/Submit';
import { TextField } from '@/components/form/TextField';
import { AreasField } from '@/components/people/AreasField';
import { Avatar } from '@/components/people/Avatar';
import { CodeCard } from '@/components/people/CodeCard';
import { Portfolio } from '@/components/people/ProfileSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Body, Screen } from '@/components/ui/Screen';
import { pickForProfile } from '@/features/photos/pick';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useStoredEditor } from '@/hooks/useStoredEditor';
import { t } from '@/i18n';

function ManagerForm({ profile }: { profile: ManagerProfile }): ReactElement {
  const { name, bio, areas, photoId, portfolioIds } = profile;
  const stored = { name, bio, areas, photoId, portfolioIds };
  const form = useStoredEditor(
    profileForm,
    stored,
    (values) => saveProfile(editedFields(stored, values)),
    'close',
  );
  const { control } = form;
  const photo = useController({ control, name: 'photoId' }).field;
  const portfolio = useController({ control, name: 'portfolioIds' }).field;
  const chosenAreas = useController({ control, name: 'areas' });
  const isFull = portfolio.value.length >= MAX_PORTFOLIO_PHOTOS;

  const changePhoto = useAction(async () => photo.onChange((await pickForProfile()) ?? photo.value));
  const addPhoto = useAction(async () => {
    const added = await pickForProfile();
    if (added) portfolio.onChange([...form.getValues('portfolioIds'), added]);
  });

  return (
    <Body footer={<Submit form={{ ...form, busy: form.busy || changePhoto.busy || addPhoto.busy }} />}>
      <Avatar large name={useWatch({ control, name: 'name' })} photoId={photo.value} />
      <Button
        look="plain"
        icon="camera-outline"
        label={t('profile.changePhoto')}
        busy={changePhoto.busy}
        onPress={changePhoto.run}
      />
      <TextField control={control} name="name" label={t('profile.name')} />
      <CodeCard profile={profile} />
      <TextField control={control} name="bio" label={t('profile.bio')} multiline />
      <AreasField
        areas={chosenAreas.field.value}
        error={chosenAreas.fieldState.error?.message}
        onChange={chosenAreas.field.onChange}
      />
      <Card title={t('profile.portfolio')}>
        <Portfolio
          photoIds={portfolio.value}
          onRemove={(removed) => portfolio.onChange(portfolio.value.filter((id) => id !== removed))}
        />
        <Button
          look="soft"
          icon="add"
          label={isFull ? t('field.too_many', { limit: MAX_PORTFOLIO_PHOTOS }) : t('photos.add')}
          disabled={isFull}
          busy={addPhoto.busy}
          onPress={addPhoto.run}
        />
      </Card>
    </Body>
  );
}

function HostForm({ name }: { name: string }): ReactElement {
  const form = useStoredEditor(nameForm, { name }, (values) => saveName(values.name), 'close');
  return (
    <Body footer={<Submit form={form} />}>
      <TextField control={form.control} name="name" label={t('profile.name')} />
    </Body>
  );
}

export function ProfileScreen(): ReactElement {
  const { user } = useMember();
  const isManager = user.roles.includes('manager');
  const live = useLive(isManager ? profileSource(user.id) : null);
  return (
    <Screen title={t('profile.title')}>
      {isManager ? (
        <Loaded live={live}>{(profile) => <ManagerForm profile={profile} />}</Loaded>
      ) : (
        <HostForm name={user.displayName} />
      )}
    </Screen>
  );
}
