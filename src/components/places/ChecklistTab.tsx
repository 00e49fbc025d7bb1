import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import type { z } from 'zod';
import { groupBy } from '@domain/lists';
import { type Accommodation, checklistForm, type ChecklistItem } from '@domain/place';
import { placeListSource, savePlaceList } from '@/api/places';
import { FieldError } from '@/components/form/Field';
import { Submit } from '@/components/form/Submit';
import { TextField } from '@/components/form/TextField';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Blank } from '@/components/ui/Blank';
import { Column, Row } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/Loaded';
import { Body } from '@/components/ui/Screen';
import { useEditor } from '@/hooks/useEditor';
import { useLive } from '@/hooks/useLive';
import { t } from '@/i18n';

type Values = z.output<typeof checklistForm>;

const blankItem = (): Values['zones'][number]['items'][number] => ({ id: randomUUID(), label: '' });

interface LineProps {
  control: Control<Values>;
  name: `zones.${number}.name` | `zones.${number}.items.${number}.label`;
  label: string;
  index: number;
  list: { move(from: number, to: number): void; remove(index: number): void };
  heading?: boolean;
}

function Line({ index, list, heading, ...field }: LineProps): ReactElement {
  return (
    <Row top gap="none">
      <Column fill>
        <TextField bare placeholder={field.label} style={heading && { fontWeight: '700' }} {...field} />
      </Column>
      <IconButton
        icon="arrow-up"
        look="quiet"
        label={t('common.moveUp', { name: field.label })}
        disabled={index === 0}
        onPress={() => list.move(index, index - 1)}
      />
      <IconButton
        icon={heading ? 'trash-outline' : 'close'}
        look="quiet"
        label={t('common.remove', { name: field.label })}
        onPress={() => list.remove(index)}
      />
    </Row>
  );
}

function Zone({ control, index, list }: Pick<LineProps, 'control' | 'index' | 'list'>): ReactElement {
  const items = useFieldArray({ control, name: `zones.${index}.items` });
  const label = t('checklist.zone', { number: index + 1 });
  // A zone exists only through its items, so it goes with its last one.
  const itemList = items.fields.length > 1 ? items : { ...items, remove: () => list.remove(index) };
  return (
    <Card title={label}>
      <Line
        heading
        control={control}
        name={`zones.${index}.name`}
        label={t('checklist.zoneName')}
        index={index}
        list={list}
      />
      {items.fields.map((item, at) => (
        <Line
          key={item.id}
          control={control}
          name={`zones.${index}.items.${at}.label`}
          label={t('checklist.item', { number: at + 1 })}
          index={at}
          list={itemList}
        />
      ))}
      <Button
        look="plain"
        icon="add"
        label={t('checklist.addItem')}
        onPress={() => items.append(blankItem())}
      />
    </Card>
  );
}

function ChecklistForm({
  accommodationId,
  stored,
}: {
  accommodationId: string;
  stored: ChecklistItem[];
}): ReactElement {
  const initial = [...groupBy(stored, (item) => item.zone)].map(([name, items]) => ({
    name,
    items: items.map(({ id, label }) => ({ id, label })),
  }));
  const save = (values: Values): Promise<void> =>
    savePlaceList(
      accommodationId,
      'checklist',
      values.zones.flatMap(({ name, items }) => items.map((item) => ({ ...item, zone: name }))),
      stored,
    );
  const form = useEditor(checklistForm, { zones: initial }, save, 'stay');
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
        <Blank icon="checkbox-outline" title={t('checklist.empty')} body={t('checklist.emptyBody')} />
      )}
      {zones.fields.map((zone, index) => (
        <Zone key={zone.id} control={form.control} index={index} list={zones} />
      ))}
      <Button
        look="soft"
        icon="add"
        label={t('checklist.addZone')}
        onPress={() => zones.append({ name: '', items: [blankItem()] })}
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
