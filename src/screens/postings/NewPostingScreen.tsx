import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { because } from '@domain/fields';
import { postingForm } from '@domain/postings';
import { addDays, dayOf } from '@domain/time';
import { createPosting } from '@/api/postings';
import { ChoiceField, REGION_CHOICES } from '@/components/form/ChoiceField';
import { SpanFields } from '@/components/form/SpanFields';
import { Submit } from '@/components/form/Submit';
import { FEE_INPUT, TextField } from '@/components/form/TextField';
import { Body, Screen } from '@/components/ui/Screen';
import { services } from '@/config/services';
import { useEditor } from '@/hooks/useEditor';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';

export function NewPostingScreen(): ReactElement {
  // Fixed now, so that a save sent again after a lost reply writes the same posting.
  const [createdAt] = useState(() => services().clock.now());
  const startDate = dayOf(createdAt);
  const initial = {
    id: randomUUID(),
    region: '',
    startDate,
    endDate: addDays(startDate, 30),
    fee: '',
    description: '',
  };
  const today = useToday();
  const notPassed = postingForm.refine(({ endDate }) => endDate >= today, {
    path: ['endDate'],
    ...because('date_passed'),
  });
  const form = useEditor(notPassed, initial, (fields) => createPosting(fields, createdAt), 'close');
  const { control } = form;
  return (
    <Screen title={t('postings.newPosting')}>
      <Body footer={<Submit form={form} label={t('postings.post')} />}>
        <ChoiceField control={control} name="region" label={t('common.region')} choices={REGION_CHOICES} />
        <SpanFields control={control} mode="date" names={['startDate', 'endDate']} />
        <TextField control={control} name="fee" label={t('postings.feePerCleaning')} {...FEE_INPUT} />
        <TextField control={control} name="description" label={t('postings.description')} multiline />
      </Body>
    </Screen>
  );
}
