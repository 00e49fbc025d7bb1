import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { cleaningForm, hasSameWindow } from '@domain/cleaning';
import { offeredWindow } from '@domain/hostChoices';
import { type Accommodation, DEFAULT_WINDOW } from '@domain/place';
import { addDays, type Day, dayOf } from '@domain/time';
import { addCleaning, daySource } from '@/api/cleanings';
import { readOnce } from '@/api/firestore';
import { placesSource } from '@/api/places';
import { dismissQuestion } from '@/api/questions';
import { ChoiceField, placeChoices } from '@/components/form/ChoiceField';
import { MomentField } from '@/components/form/MomentField';
import { SpanFields } from '@/components/form/SpanFields';
import { Submit } from '@/components/form/Submit';
import { TextField } from '@/components/form/TextField';
import { NoPlaces } from '@/components/places/NoPlaces';
import { Loaded } from '@/components/ui/Loaded';
import { Body, Screen } from '@/components/ui/Screen';
import { CALLED_OFF, useEditor } from '@/hooks/useEditor';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { dayText, windowText } from '@/i18n/format';
import type { Routes, ScreenProps } from '@/navigation/routes';
import { confirm } from '@/store/prompts';

function CleaningForm({
  places,
  prefill,
}: {
  places: Accommodation[];
  prefill: Routes['AddCleaning'];
}): ReactElement {
  const { user } = useMember();
  const now = useNow();
  const windowAt = (accommodationId: string, date: Day): ReturnType<typeof offeredWindow> =>
    offeredWindow(places.find(({ id }) => id === accommodationId) ?? DEFAULT_WINDOW, date, now);
  const where = prefill ?? {
    accommodationId: (places.length === 1 && places[0]?.id) || '',
    date: addDays(dayOf(now), 1),
  };
  const initial = { id: randomUUID(), ...where, ...windowAt(where.accommodationId, where.date), note: '' };

  async function save(cleaning: z.output<typeof cleaningForm>): Promise<unknown> {
    const other = (await readOnce(daySource('host', user.id, cleaning.date))).find(
      ({ id, accommodationId, status }) =>
        id !== cleaning.id && accommodationId === cleaning.accommodationId && status !== 'cancelled',
    );
    const isMeant =
      !other ||
      (await confirm({
        title: t('cleaning.secondTitle'),
        body: t('cleaning.secondBody', { day: dayText(other.date), window: windowText(other) }),
        action: t('cleaning.addAnother'),
      }));
    if (!isMeant) return CALLED_OFF;
    await addCleaning(cleaning);
    // On the question's own date, the server has taken it away.
    return prefill?.questionId && dismissQuestion(prefill.questionId);
  }

  const form = useEditor(cleaningForm, initial, save, 'close');
  const { control } = form;

  // The window follows the place and the date, until the host sets it.
  const [accommodationId, date] = useWatch({ control, name: ['accommodationId', 'date'] });
  const offered = useRef(windowAt(accommodationId, date));
  const offerWindow = useEffectEvent(() => {
    if (!hasSameWindow(form.getValues(), { date, ...offered.current })) return;
    offered.current = windowAt(accommodationId, date);
    for (const end of ['windowStart', 'windowEnd'] as const) form.setValue(end, offered.current[end]);
  });
  useEffect(() => offerWindow(), [accommodationId, date]);
  return (
    <Body footer={<Submit form={form} />}>
      <ChoiceField
        control={control}
        name="accommodationId"
        label={t('common.accommodation')}
        choices={placeChoices(places)}
      />
      <MomentField control={control} name="date" mode="date" label={t('common.date')} />
      <SpanFields control={control} mode="time" names={['windowStart', 'windowEnd']} />
      <TextField control={control} name="note" label={t('cleaning.noteForManager')} multiline />
    </Body>
  );
}

export function AddCleaningScreen({ route }: ScreenProps<'AddCleaning'>): ReactElement {
  const places = useLive(placesSource(useMember().user.id));
  return (
    <Screen title={t('cleaning.add')}>
      <Loaded live={{ ...places, data: places.data?.filter((place) => !place.archived) }}>
        {(active) =>
          active.length > 0 ? <CleaningForm places={active} prefill={route.params} /> : <NoPlaces />
        }
      </Loaded>
    </Screen>
  );
}
