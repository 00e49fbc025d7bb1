import type { CSSProperties, ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useScheme } from '@/theme';
import { type Bound, Field, useInputStyles } from './Field';

export function MomentField<Values extends FieldValues, Output>({
  label,
  mode,
  ...bound
}: Bound<Values, Output> & { mode: 'date' | 'time' }): ReactElement {
  const { field, fieldState } = useController(bound);
  const { box, text, invalid } = useInputStyles();
  const style = { ...RESET, ...box, ...text, ...(fieldState.error && invalid), colorScheme: useScheme() };
  return (
    <Field label={label} error={fieldState.error?.message}>
      <input type={mode} aria-label={label} style={style} {...field} />
    </Field>
  );
}

const RESET: CSSProperties = {
  width: '100%',
  boxSizing: 'border-box',
  borderStyle: 'solid',
  fontFamily: 'system-ui, sans-serif',
};
