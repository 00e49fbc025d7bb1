import { randomUUID } from 'expo-crypto';
import type { ReactElement, ReactNode } from 'react';
import { useFieldArray, type UseFormReturn, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import type { checklistForm } from '@domain/place';
import { FieldError } from '@/components/form/Field';
import { listEntryInput, TextField } from '@/components/form/TextField';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { t } from '@/i18n';

export type ChecklistValues = z.output<typeof checklistForm>;

export const newItem = (label = ''): ChecklistValues['zones'][number]['items'][number] => ({
  id: randomUUID(),
  label,
});

interface Listed {
  index: number;
  list: { move(from: number, to: number): void; remove(index: number): void };
}

function Line({
  index,
  list,
  label,
  icon,
  children,
}: Listed & { label: string; icon: IconName; children: ReactNode }): ReactElement {
  return (
    <Row top gap="none">
      <Column fill>{children}</Column>
      <IconButton
        icon="arrow-up"
        look="quiet"
        label={t('common.moveUp', { name: label })}
        disabled={index === 0}
        onPress={() => list.move(index, index - 1)}
      />
      <IconButton
        icon={icon}
        look="quiet"
        label={t('common.remove', { name: label })}
        onPress={() => list.remove(index)}
      />
    </Row>
  );
}

export function ZoneFields({
  form: { control, setValue },
  index,
  list,
}: Listed & { form: Pick<UseFormReturn<ChecklistValues>, 'control' | 'setValue'> }): ReactElement {
  const zone = `zones.${index}` as const;
  const items = useFieldArray({ control, name: `${zone}.items` });
  const error = useFormState({ control }).errors.zones?.[index]?.items;
  const nameLabel = t('checklist.zoneName');
  return (
    <Card title={t('checklist.zone', { number: index + 1 })}>
      <Line index={index} list={list} label={nameLabel} icon="trash-outline">
        <TextField
          bare
          control={control}
          name={`${zone}.name`}
          label={nameLabel}
          placeholder={nameLabel}
          style={styles.name}
        />
      </Line>
      {items.fields.map((item, at) => {
        const [name, label] = [`${zone}.items.${at}.label` as const, t('checklist.item', { number: at + 1 })];
        const entry = listEntryInput(
          (text) => setValue(name, text, { shouldDirty: true }),
          (lines) =>
            items.insert(
              at + 1,
              lines.map((line) => newItem(line)),
              { focusName: `${zone}.items.${at + lines.length}.label` },
            ),
        );
        return (
          <Line key={item.id} index={at} list={items} label={label} icon="close">
            <TextField bare control={control} name={name} label={label} placeholder={label} {...entry} />
          </Line>
        );
      })}
      <FieldError code={error?.root?.message ?? error?.message} />
      <Button
        look="plain"
        icon="add"
        label={t('checklist.addItem')}
        onPress={() => items.append(newItem())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ name: { fontWeight: '700' } });
