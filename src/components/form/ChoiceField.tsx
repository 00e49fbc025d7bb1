import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { Accommodation } from '@domain/place';
import { searchRegions } from '@domain/regions';
import { regionText } from '@/i18n/format';
import { type Choices, ChoiceSheet } from './ChoiceSheet';
import type { Bound } from './Field';
import { PickerField } from './PickerField';

export const REGION_CHOICES: Choices = { search: searchRegions, labelOf: regionText };

export const placeChoices = (places: Accommodation[]): Choices => ({
  search: (text) =>
    places
      .filter(({ archived, name }) => !archived && name.toLowerCase().includes(text.trim().toLowerCase()))
      .map(({ id }) => id),
  labelOf: (id) => places.find((place) => place.id === id)?.name ?? '',
});

export function ChoiceField<Values extends FieldValues, Output>({
  label,
  choices,
  ...bound
}: Bound<Values, Output> & { choices: Choices }): ReactElement {
  const { field, fieldState } = useController(bound);
  return (
    <PickerField
      label={label}
      shown={field.value && choices.labelOf(field.value)}
      error={fieldState.error?.message}
    >
      {(close) => (
        <ChoiceSheet
          title={label}
          choices={choices}
          chosen={field.value}
          onChoose={field.onChange}
          onClose={close}
        />
      )}
    </PickerField>
  );
}
