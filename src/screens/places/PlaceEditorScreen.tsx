import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { FlatList, StyleSheet } from 'react-native';
import { type Accommodation, DEFAULT_WINDOW, type PlaceRow, placesForm, type TypedRow } from '@domain/place';
import { placesSource } from '@/api/places';
import { Submit } from '@/components/form/Submit';
import { PlaceRowFields } from '@/components/places/PlaceRowFields';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Footer, Screen } from '@/components/ui/Screen';
import { saveRows } from '@/features/places/saveRows';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { useStoredEditor } from '@/hooks/useStoredEditor';
import { useStoppedSubmits } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { grouped } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';
import { space } from '@/theme';

const typedRow = (place?: PlaceRow): TypedRow => ({
  id: place?.id ?? randomUUID(),
  name: place?.name ?? '',
  region: place?.region ?? '',
  feeAmount: place ? grouped(place.feeAmount) : '',
  dedicatedManagerId: place?.dedicatedManagerId ?? null,
  backupManagerId: place?.backupManagerId ?? null,
  windowStart: (place ?? DEFAULT_WINDOW).windowStart,
  windowEnd: (place ?? DEFAULT_WINDOW).windowEnd,
});

function rowAfter({ blank: _blank, ...above }: TypedRow): TypedRow {
  const row = { ...above, id: randomUUID(), name: '' };
  return { ...row, blank: row };
}

/** `places` are all of the host's, and `edited` those that the editor opened with. */
function Rows({ places, edited }: { places: Accommodation[]; edited: Accommodation[] }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const list = useRef<FlatList>(null);
  const [first] = useState(() => typedRow());
  const stored = { rows: edited.length > 0 ? edited.map((place) => typedRow(place)) : [first] };
  const form = useStoredEditor(placesForm, stored, ({ rows }) => saveRows(rows, places, today), 'close');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rows' });
  const badRows = fields.flatMap((_, index) => (form.formState.errors.rows?.[index] ? [index + 1] : []));
  const showBadRow = useEffectEvent(
    () => badRows[0] && list.current?.scrollToIndex({ index: badRows[0] - 1 }),
  );
  useEffect(() => useStoppedSubmits.subscribe(() => showBadRow()), []);

  function rowButton(index: number): ReactElement | null {
    const place = edited.find(({ id }) => id === form.getValues(`rows.${index}.id`));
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
        ref={list}
        data={fields}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength })
        }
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
          <Button
            look="soft"
            icon="add"
            label={t('places.addRow')}
            onPress={() => append(rowAfter(form.getValues('rows').at(-1) ?? first))}
          />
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
          <Rows
            places={places}
            edited={places.filter(({ id, archived }) => (edit === 'all' ? !archived : id === edit))}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.md, padding: space.lg, paddingTop: space.xs } });
