import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { FlatList, StyleSheet } from 'react-native';
import type { z } from 'zod';
import { type PlaceRow, placesForm } from '@domain/place';
import { placesSource, savePlaces } from '@/api/places';
import { Submit } from '@/components/form/Submit';
import { PlaceRowFields } from '@/components/places/PlaceRowFields';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Footer, Screen } from '@/components/ui/Screen';
import { useEditor } from '@/hooks/useEditor';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { grouped } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';
import { space } from '@/theme';

const typedRow = (place?: PlaceRow): z.input<typeof placesForm>['rows'][number] => ({
  id: place?.id ?? randomUUID(),
  name: place?.name ?? '',
  region: place?.region ?? '',
  feeAmount: place ? grouped(place.feeAmount) : '',
  dedicatedManagerId: place?.dedicatedManagerId ?? null,
  backupManagerId: place?.backupManagerId ?? null,
});

function Rows({ places }: { places: PlaceRow[] }): ReactElement {
  const navigation = useNavigation();
  const [known] = useState(places);
  const initial = known.length > 0 ? known.map((place) => typedRow(place)) : [typedRow()];
  const form = useEditor(placesForm, { rows: initial }, ({ rows }) => savePlaces(rows, known), 'close');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rows' });
  const badRows = fields.flatMap((_, index) => (form.formState.errors.rows?.[index] ? [index + 1] : []));

  function rowButton(index: number): ReactElement | null {
    const place = known[index];
    if (place)
      return (
        <Button
          look="plain"
          label={t('places.details')}
          onPress={() => navigation.navigate('Place', { accommodationId: place.id })}
        />
      );
    const label = t('common.remove', { name: t('places.row', { number: index + 1 }) });
    return fields.length > 1 ? (
      <IconButton icon="close" look="quiet" label={label} onPress={() => remove(index)} />
    ) : null;
  }

  return (
    <>
      {/* Not a FlashList: a recycled row would carry one place's focus and open picker to another. */}
      <FlatList
        data={fields}
        initialNumToRender={3}
        windowSize={7}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        renderItem={({ index }) => (
          <PlaceRowFields control={form.control} index={index} invalid={badRows.includes(index + 1)}>
            {rowButton(index)}
          </PlaceRowFields>
        )}
        ListFooterComponent={
          <Button look="soft" icon="add" label={t('places.addRow')} onPress={() => append(typedRow())} />
        }
      />
      <Footer>
        {badRows.length > 0 && (
          <Banner text={t('places.fixRows', { count: badRows.length, rows: badRows.join(', ') })} />
        )}
        <Submit form={form} />
      </Footer>
    </>
  );
}

export function PlaceEditorScreen({ route }: ScreenProps<'PlaceEditor'>): ReactElement {
  const edit = route.params?.edit;
  return (
    <Screen title={t(edit ? 'places.edit' : 'places.add')}>
      <Loaded live={useLive(placesSource(useMember().user.id))}>
        {(places) => (
          <Rows places={places.filter(({ id, archived }) => (edit === 'all' ? !archived : id === edit))} />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.md, padding: space.lg, paddingTop: space.xs } });
