import type { ReactElement, Ref } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { TARGET, useColors } from '@/theme';
import { type Bound, Field, useInputStyles } from './Field';

interface InputProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where the input's place says enough. */
  bare?: boolean;
  error?: string;
  ref?: Ref<TextInput>;
}

// A browser's text area grows only when told to.
const GROWS = Platform.select<object>({ web: { fieldSizing: 'content' } });

export function Input({ label, bare, error, style, ...rest }: InputProps): ReactElement {
  const styles = useInputStyles();
  return (
    <Field label={bare ? null : label} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={useColors().muted}
        // iOS keeps a multiline field above the keyboard only if it grows, and leaves scrolling to the page.
        scrollEnabled={false}
        style={[
          rest.multiline && GROWS,
          styles.box,
          styles.text,
          rest.multiline && styles.tall,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...rest}
      />
    </Field>
  );
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & InputProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/** Props for one entry of a list. It wraps when long, and lines pasted into it go to `onLines`. */
export const listEntryInput = (
  onText: (text: string) => void,
  onLines: (more: string[]) => void,
): TextInputProps => ({
  multiline: true,
  style: { minHeight: TARGET },
  onChangeText(text) {
    const lines = text.split(/[\r\n]+/);
    const [first = '', ...more] = lines.map((line) => line.trim()).filter(Boolean);
    onText(lines.length > 1 ? first : text);
    if (lines.length > 1) onLines(more.length > 0 ? more : ['']);
  },
});

export const EXACT_TEXT = { autoCapitalize: 'none', autoCorrect: false } as const;
export const FEE_INPUT = { inputMode: 'numeric', placeholder: '40,000' } as const;
export const EMAIL_INPUT = { ...EXACT_TEXT, inputMode: 'email', autoComplete: 'email' } as const;

export function SearchInput(props: InputProps): ReactElement {
  return <Input bare placeholder={props.label} {...EXACT_TEXT} {...props} />;
}
