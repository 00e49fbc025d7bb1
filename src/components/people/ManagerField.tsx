import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { profileSource } from '@/api/users';
import type { Bound } from '@/components/form/Field';
import { PickerField } from '@/components/form/PickerField';
import { useLive } from '@/hooks/useLive';
import { ManagerPicker } from './ManagerPicker';
import { nameWithCode } from './ProfileSummary';

/** Null for an empty slot, and an ellipsis while the name loads. */
export function useManagerName(managerId: string | null): string | null {
  const { data, error } = useLive(managerId ? profileSource(managerId) : null);
  if (!managerId || error === 'denied') return null;
  return data ? nameWithCode(data) : '…';
}

export function ManagerField<Values extends FieldValues, Output>({
  label,
  region,
  ...bound
}: Bound<Values, Output> & { region: string }): ReactElement {
  const { value, onChange } = useController(bound).field;
  return (
    <PickerField label={label} shown={useManagerName(value)}>
      {(close) => (
        <ManagerPicker
          title={label}
          region={region}
          currentId={value}
          onPick={onChange}
          onClear={value ? () => onChange(null) : undefined}
          onClose={close}
        />
      )}
    </PickerField>
  );
}
