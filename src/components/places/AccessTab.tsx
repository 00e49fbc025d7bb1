import type { ReactElement } from 'react';
import { accessForm, type AccessInfo, type Accommodation } from '@domain/place';
import { editedFields } from '@domain/rebase';
import { accessSource, saveAccess } from '@/api/places';
import { Submit } from '@/components/form/Submit';
import { EXACT_TEXT, TextField } from '@/components/form/TextField';
import { IconLine } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Body } from '@/components/ui/Screen';
import { useLive } from '@/hooks/useLive';
import { useStoredEditor } from '@/hooks/useStoredEditor';
import { t } from '@/i18n';

function AccessForm({
  accommodationId,
  stored,
}: {
  accommodationId: string;
  stored: AccessInfo;
}): ReactElement {
  const form = useStoredEditor(
    accessForm,
    stored,
    (access) => saveAccess(accommodationId, editedFields(stored, access)),
    'stay',
  );
  return (
    <Body footer={<Submit form={form} />}>
      <TextField control={form.control} name="address" label={t('access.address')} />
      <TextField control={form.control} name="doorCode" label={t('access.doorCode')} {...EXACT_TEXT} />
      <TextField control={form.control} name="instructions" label={t('access.instructions')} multiline />
      <IconLine icon="lock-closed-outline" text={t('access.whoSees')} />
    </Body>
  );
}

export function AccessTab({ place }: { place: Accommodation }): ReactElement {
  return (
    <Loaded live={useLive(accessSource(place.id))}>
      {(stored) => <AccessForm accommodationId={place.id} stored={stored} />}
    </Loaded>
  );
}
