import type { ReactElement, ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { type placesForm, SLOTS } from '@domain/place';
import { ChoiceField, REGION_CHOICES } from '@/components/form/ChoiceField';
import { SpanFields } from '@/components/form/SpanFields';
import { FEE_INPUT, TextField } from '@/components/form/TextField';
import { ManagerField } from '@/components/people/ManagerField';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';

interface Props {
  control: Control<z.input<typeof placesForm>, unknown, z.output<typeof placesForm>>;
  index: number;
  invalid: boolean;
  /** The row's own button. */
  children: ReactNode;
}

export function PlaceRowFields({ control, index, invalid, children }: Props): ReactElement {
  const row = `rows.${index}` as const;
  const region = useWatch({ control, name: `${row}.region` });
  const label = t('places.row', { number: index + 1 });
  return (
    <Card label={label} invalid={invalid}>
      <Row>
        <Text variant="strong" color={invalid ? 'danger' : 'primary'} fill>
          {label}
        </Text>
        {children}
      </Row>
      <TextField control={control} name={`${row}.name`} label={t('places.name')} />
      <Row top>
        <Column fill>
          <ChoiceField
            control={control}
            name={`${row}.region`}
            label={t('common.region')}
            choices={REGION_CHOICES}
          />
        </Column>
        <Column fill>
          <TextField control={control} name={`${row}.feeAmount`} label={t('common.fee')} {...FEE_INPUT} />
        </Column>
      </Row>
      <Row top>
        {SLOTS.map((slot) => (
          <Column key={slot} fill>
            <ManagerField
              control={control}
              name={`${row}.${slot}ManagerId`}
              label={t(`slot.${slot}`)}
              region={region}
            />
          </Column>
        ))}
      </Row>
      <SpanFields
        control={control}
        mode="time"
        names={[`${row}.windowStart`, `${row}.windowEnd`]}
        labels={[t('places.windowStart'), t('places.windowEnd')]}
      />
    </Card>
  );
}
