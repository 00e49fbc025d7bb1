import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { type Accommodation, MAX_SUPPLIES, suppliesForm, type SupplyItem } from '@domain/place';
import { placeListSource, savePlaceList } from '@/api/places';
import { FieldError } from '@/components/form/Field';
import { Submit } from '@/components/form/Submit';
import { listEntryInput, TextField } from '@/components/form/TextField';
import { Blank } from '@/components/ui/Blank';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/Loaded';
import { Body } from '@/components/ui/Screen';
import { useLive } from '@/hooks/useLive';
import { useStoredEditor } from '@/hooks/useStoredEditor';
import { t } from '@/i18n';
import { space } from '@/theme';

const newSupply = (name = ''): z.input<typeof suppliesForm>['supplies'][number] => ({
  id: randomUUID(),
  name,
  minQty: '1',
});

function SuppliesForm({
  accommodationId,
  stored,
}: {
  accommodationId: string;
  stored: SupplyItem[];
}): ReactElement {
  const initial = stored.map(({ id, name, minQty }) => ({ id, name, minQty: String(minQty) }));
  const form = useStoredEditor(
    suppliesForm,
    { supplies: initial },
    ({ supplies }) => savePlaceList(accommodationId, 'supplies', supplies, stored),
    'stay',
  );
  const { fields, append, insert, remove } = useFieldArray({ control: form.control, name: 'supplies' });
  const isFull = fields.length >= MAX_SUPPLIES;
  return (
    <Body
      footer={
        <>
          <FieldError code={form.formState.errors.supplies?.root?.message} />
          <Submit form={form} />
        </>
      }
    >
      {fields.length === 0 && (
        <Blank icon="cube-outline" title={t('supplies.empty')} body={t('supplies.emptyBody')} />
      )}
      {fields.map((supply, index) => {
        const label = t('supplies.row', { number: index + 1 });
        return (
          <Card key={supply.id} label={label} style={styles.card}>
            <Row top>
              <Column fill>
                <TextField
                  control={form.control}
                  name={`supplies.${index}.name`}
                  label={t('supplies.name')}
                  {...listEntryInput(
                    (text) =>
                      form.setValue(`supplies.${index}.name`, text, {
                        shouldDirty: true,
                        shouldValidate: form.formState.isSubmitted,
                      }),
                    (lines) =>
                      insert(
                        index + 1,
                        lines.map((line) => newSupply(line)),
                      ),
                  )}
                />
              </Column>
              <View style={styles.quantity}>
                <TextField
                  control={form.control}
                  name={`supplies.${index}.minQty`}
                  label={t('supplies.minimum')}
                  inputMode="numeric"
                />
              </View>
              <View style={styles.remove}>
                <IconButton
                  icon="close"
                  look="quiet"
                  label={t('common.remove', { name: label })}
                  onPress={() => remove(index)}
                />
              </View>
            </Row>
          </Card>
        );
      })}
      <Button
        look="soft"
        icon="add"
        label={isFull ? t('field.too_many', { limit: MAX_SUPPLIES }) : t('supplies.add')}
        disabled={isFull}
        onPress={() => append(newSupply())}
      />
    </Body>
  );
}

export function SuppliesTab({ place }: { place: Accommodation }): ReactElement {
  return (
    <Loaded live={useLive(placeListSource(place.id, 'supplies'))}>
      {(stored) => <SuppliesForm accommodationId={place.id} stored={stored} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: 0 },
  quantity: { width: 76 },
  remove: { marginTop: space.lg, marginLeft: -space.sm },
});
