import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { cleaningForm, DEFAULT_WINDOW } from '@domain/cleaning';
import type { Accommodation } from '@domain/place';
import { addDays } from '@domain/time';
import { addCleaning } from '@/api/cleanings';
import { placesSource } from '@/api/places';
import { ChoiceField, placeChoices } from '@/components/form/ChoiceField';
import { MomentField } from '@/components/form/MomentField';
import { Submit } from '@/components/form/Submit';
import { TextField } from '@/components/form/TextField';
import { NoPlaces } from '@/components/places/NoPlaces';
import { Column, Row } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/Loaded';
import { Body, Screen } from '@/components/ui/Screen';
import { useEditor } from '@/hooks/useEditor';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import type { Routes, ScreenProps } from '@/navigation/routes';

function CleaningForm({
  places,
  prefill,
}: {
  places: Accommodation[];
  prefill: Routes['AddCleaning'];
}): ReactElement {
  const tomorrow = addDays(useToday(), 1);
  const initial = {
    id: randomUUID(),
    accommodationId: prefill?.accommodationId ?? (places.length === 1 ? places[0]?.id : ''),
    date: prefill?.date ?? tomorrow,
    ...DEFAULT_WINDOW,
    note: '',
  };
  const form = useEditor(cleaningForm, initial, (cleaning) => addCleaning(cleaning), 'close');
  const { control } = form;
  return (
    <Body footer={<Submit form={form} />}>
      <ChoiceField
        control={control}
        name="accommodationId"
        label={t('common.accommodation')}
        choices={placeChoices(places)}
      />
      <MomentField control={control} name="date" mode="date" label={t('common.date')} />
      <Row top>
        <Column fill>
          <MomentField control={control} name="windowStart" mode="time" label={t('common.from')} />
        </Column>
        <Column fill>
          <MomentField control={control} name="windowEnd" mode="time" label={t('common.until')} />
        </Column>
      </Row>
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
