import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { groupBy } from '@domain/lists';
import { type Accommodation, checklistForm, type ChecklistItem } from '@domain/place';
import { placeListSource, savePlaceList } from '@/api/places';
import { FieldError } from '@/components/form/Field';
import { Submit } from '@/components/form/Submit';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Body } from '@/components/ui/Screen';
import { useLive } from '@/hooks/useLive';
import { useStoredEditor } from '@/hooks/useStoredEditor';
import { t } from '@/i18n';
import { type ChecklistValues, newItem, ZoneFields } from './ZoneFields';

/** Each phrase is a zone's name, then its items, a line each. */
const starterZones = (): ChecklistValues['zones'] =>
  (['bedroom', 'bathroom', 'kitchen', 'leaving'] as const).map((zone) => {
    const [name = '', ...labels] = t(`checklist.starter.${zone}`).split('\n');
    return { id: name, name, items: labels.map((label) => newItem(label)) };
  });

function ChecklistForm({
  accommodationId,
  stored,
}: {
  accommodationId: string;
  stored: ChecklistItem[];
}): ReactElement {
  const initial = [...groupBy(stored, (item) => item.zone)].map(([name, items]) => ({
    id: name,
    name,
    items: items.map(({ id, label }) => ({ id, label })),
  }));
  const save = (values: ChecklistValues): Promise<void> =>
    savePlaceList(
      accommodationId,
      'checklist',
      values.zones.flatMap(({ name, items }) => items.map((item) => ({ ...item, zone: name }))),
      stored,
    );
  const form = useStoredEditor(checklistForm, { zones: initial }, save, 'stay');
  const zones = useFieldArray({ control: form.control, name: 'zones' });
  return (
    <Body
      footer={
        <>
          <FieldError code={form.formState.errors.zones?.root?.message} />
          <Submit form={form} />
        </>
      }
    >
      {zones.fields.length === 0 && (
        <Blank
          icon="checkbox-outline"
          title={t('checklist.empty')}
          body={t('checklist.emptyBody')}
          action={{
            label: t('checklist.useStarter'),
            onPress: () => zones.append(starterZones(), { shouldFocus: false }),
          }}
        />
      )}
      {zones.fields.map((zone, index) => (
        <ZoneFields key={zone.id} form={form} index={index} list={zones} />
      ))}
      <Button
        look="soft"
        icon="add"
        label={t('checklist.addZone')}
        onPress={() => zones.append({ id: randomUUID(), name: '', items: [newItem()] })}
      />
    </Body>
  );
}

export function ChecklistTab({ place }: { place: Accommodation }): ReactElement {
  return (
    <Loaded live={useLive(placeListSource(place.id, 'checklist'))}>
      {(stored) => <ChecklistForm accommodationId={place.id} stored={stored} />}
    </Loaded>
  );
}
