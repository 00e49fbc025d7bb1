import type { ReactElement } from 'react';
import { type Cleaning, cleaningForm, isNotStarted } from '@domain/cleaning';
import { editedFields } from '@domain/rebase';
import { editCleaning } from '@/api/cleanings';
import { WithCleaning } from '@/components/cleanings/WithCleaning';
import { MomentField } from '@/components/form/MomentField';
import { SpanFields } from '@/components/form/SpanFields';
import { Submit } from '@/components/form/Submit';
import { TextField } from '@/components/form/TextField';
import { IconLine } from '@/components/ui/Icon';
import { Body, Screen } from '@/components/ui/Screen';
import { useStoredEditor } from '@/hooks/useStoredEditor';
import { t } from '@/i18n';
import { dayText, placeText } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';

function PlanForm({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const { id, accommodationId, date, windowStart, windowEnd, note } = cleaning;
  const stored = { id, accommodationId, date, windowStart, windowEnd, note };
  const form = useStoredEditor(
    cleaningForm,
    stored,
    (plan) => editCleaning({ cleaningId: id, ...editedFields(stored, plan) }),
    'close',
  );
  const { control } = form;
  const isMovable = cleaning.source === 'manual' && isNotStarted(cleaning);
  return (
    <Body footer={<Submit form={form} />}>
      {isMovable && <MomentField control={control} name="date" mode="date" label={t('common.date')} />}
      {cleaning.source === 'booking' && (
        <IconLine icon="calendar-outline" text={t('cleaning.followsStay', { day: dayText(date) })} />
      )}
      <SpanFields control={control} mode="time" names={['windowStart', 'windowEnd']} />
      <TextField control={control} name="note" label={t('cleaning.noteForManager')} multiline />
      {cleaning.managerId ? (
        <IconLine
          icon="notifications-outline"
          text={t(isMovable ? 'cleaning.editHelpWithDate' : 'cleaning.editHelp')}
        />
      ) : null}
    </Body>
  );
}

export function EditCleaningScreen({ route }: ScreenProps<'EditCleaning'>): ReactElement {
  const title = t('cleaning.edit');
  return (
    <WithCleaning cleaningId={route.params.cleaningId} title={title}>
      {(cleaning) => (
        <Screen title={title} subtitle={placeText(cleaning)}>
          <PlanForm cleaning={cleaning} />
        </Screen>
      )}
    </WithCleaning>
  );
}
