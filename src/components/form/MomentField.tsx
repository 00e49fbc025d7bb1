import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { dayOf, instantOf, timeOf } from '@domain/time';
import { Button } from '@/components/ui/Button';
import { Body } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { dayText } from '@/i18n/format';
import type { Bound } from './Field';
import { PickerField } from './PickerField';

/** A Seoul date or time, whatever zone the phone is in. */
export function MomentField<Values extends FieldValues, Output>({
  label,
  mode,
  ...bound
}: Bound<Values, Output> & { mode: 'date' | 'time' }): ReactElement {
  const { field, fieldState } = useController(bound);
  const today = useToday();
  const isDate = mode === 'date';
  const picker = {
    mode,
    timeZoneName: 'Asia/Seoul',
    value: new Date(isDate ? instantOf(field.value) : instantOf(today, field.value)),
  };
  const set = (picked: Date): void => field.onChange((isDate ? dayOf : timeOf)(picked.getTime()));

  return (
    <PickerField
      label={label}
      shown={isDate ? dayText(field.value) : field.value}
      error={fieldState.error?.message}
      icon={isDate ? 'calendar-outline' : 'time-outline'}
    >
      {(close) =>
        Platform.OS === 'android' ? (
          <DateTimePicker
            {...picker}
            onDismiss={close}
            onValueChange={(_event, picked) => {
              close();
              set(picked);
            }}
          />
        ) : (
          <Sheet title={label} onClose={close}>
            <Body footer={<Button label={t('common.done')} onPress={close} />}>
              <DateTimePicker
                {...picker}
                display={isDate ? 'inline' : 'spinner'}
                onValueChange={(_event, picked) => set(picked)}
              />
            </Body>
          </Sheet>
        )
      }
    </PickerField>
  );
}
